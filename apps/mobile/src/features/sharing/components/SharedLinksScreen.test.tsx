import { createFakeBackend } from "@dev/fake-api/backend";
import { ADMIN, buildProduct, MEMBER } from "@dev/fake-api/builders";
import { createFakeApi } from "@dev/fake-api/createFakeApi";
import { getFakeLookbooks } from "@dev/fake-api/sharing";
import { renderApp } from "@dev/testing/renderApp";
import { screen } from "@testing-library/react-native";
import { createNetworkError } from "@/api/errors";

const ORBIT = buildProduct({ name: "Orbit Chandelier" });
const HALO = buildProduct({ name: "Halo Downlight" });

function createApiWithLinks(...selections) {
  const api = createFakeApi(createFakeBackend({ products: [ORBIT, HALO] }));
  getFakeLookbooks(api.backend).push(
    ...selections.map((products, index) => ({
      token: `token${index}`,
      ownerId: MEMBER.id,
      productIds: products.map(({ id }) => id),
      createdAt: new Date().toISOString(),
    })),
  );
  return api;
}

async function pressButtons(app, ...names) {
  for (const name of names) {
    await app.user.press(screen.getByRole("button", { name }));
    await app.flushAsyncWork();
  }
}

it("explains what the list holds when it is empty", async () => {
  await renderApp("/settings/links");

  expect(screen.getByText("No shared links")).toBeOnTheScreen();
});

it("lists look-books and product pages", async () => {
  await renderApp("/settings/links", { api: createApiWithLinks([ORBIT, HALO], [HALO]) });

  expect(screen.getByText("Orbit Chandelier and 1 more")).toBeOnTheScreen();
  expect(screen.getByText("Look-book of 2 lights · just now")).toBeOnTheScreen();
  expect(screen.getByText("Product page · just now")).toBeOnTheScreen();
});

it("removes a link that is turned off", async () => {
  const app = await renderApp("/settings/links", { api: createApiWithLinks([ORBIT], [HALO]) });

  await pressButtons(app, /^Halo Downlight/, "Turn off link", "Turn off");

  expect(screen.queryByText("Halo Downlight")).not.toBeOnTheScreen();
  expect(getFakeLookbooks(app.backend).map(({ token }) => token)).toEqual(["token0"]);
});

it("shows an admin the links of a member", async () => {
  await renderApp(`/settings/links?memberId=${MEMBER.id}`, {
    api: createApiWithLinks([ORBIT]),
    signedInAs: ADMIN,
  });

  expect(screen.getByText("Orbit Chandelier")).toBeOnTheScreen();
});

it("needs a connection, and loads on Retry", async () => {
  const api = createApiWithLinks([ORBIT]);
  const listLinks = jest.spyOn(api.sharing, "listLookbookLinks");
  listLinks.mockRejectedValue(createNetworkError());
  const app = await renderApp("/settings/links", { api });
  expect(screen.getByText("Needs connection")).toBeOnTheScreen();

  listLinks.mockRestore();
  await pressButtons(app, "Retry");

  expect(screen.getByText("Orbit Chandelier")).toBeOnTheScreen();
});
