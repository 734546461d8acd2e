import { buildBasket, buildProduct } from "@dev/fake-api/builders";
import { renderApp } from "@dev/testing/renderApp";
import { fireEvent, screen } from "@testing-library/react-native";
import { ApiError } from "@/api/errors";

const ORBIT = buildProduct({ name: "Orbit Chandelier" });
const HALO = buildProduct({ name: "Halo Downlight" });

async function renderBasket(...products) {
  const baskets = [buildBasket({ productIds: products.map(({ id }) => id) })];
  const app = await renderApp("/basket", { products, baskets });
  return {
    ...app,
    shareText: jest.spyOn(app.device.sharing, "shareText"),
    async pressShare(tapCount = 1) {
      const button = screen.getByRole("button", { name: "Share look-book link" });
      for (let index = 0; index < tapCount; index += 1) fireEvent.press(button);
      await app.flushAsyncWork();
    },
  };
}

it.each([
  [[ORBIT], "Have a look at the Orbit Chandelier from Test Lighting:"],
  [[ORBIT, HALO], "Here are some lights from Test Lighting, chosen for you:"],
])("introduces the link without a price (%#)", async (products, expectedIntroduction) => {
  const app = await renderBasket(...products);

  await app.pressShare();

  expect(app.shareText.mock.calls[0][0].split("\n")).toEqual([
    expectedIntroduction,
    expect.stringMatching(/^https:\/\/quotes\.example\.com\/s\/\w{22}$/),
  ]);
});

it("shares once on five quick taps", async () => {
  const app = await renderBasket(ORBIT, HALO);

  await app.pressShare(5);

  expect(app.shareText).toHaveBeenCalledTimes(1);
});

it("shows the server's reason for a refusal, without Retry", async () => {
  const app = await renderBasket(ORBIT);
  app.api.failNext("sharing.shareLookbook", new ApiError(422, "unknown_product", "It is gone."));

  await app.pressShare();

  expect(screen.getByText("It is gone.")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Retry" })).not.toBeOnTheScreen();
});
