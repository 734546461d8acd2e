import { buildProduct, MEMBER } from "@dev/fake-api/builders";
import { renderApp } from "@dev/testing/renderApp";
import { fireEvent, screen } from "@testing-library/react-native";
import { ApiError } from "@/api/errors";

const catalogImageUrls = ["/media/sample/large.jpg"];
const DOWNLIGHT = buildProduct({ modelNo: "LS-DL12", name: "Halo Downlight", catalogImageUrls });
const PENDANT = buildProduct({
  modelNo: "HS-PD40",
  name: "Kupol Dome Pendant",
  type: "Pendant",
  catalogImageUrls,
});

async function openSearch(mode: "Scan" | "Describe" | "Model No.") {
  const app = await renderApp("/", { products: [DOWNLIGHT, PENDANT] });
  await app.user.press(screen.getByRole("tab", { name: mode }));
  return {
    ...app,
    async pressButton(name: string | RegExp) {
      await app.user.press(screen.getByRole("button", { name }));
      await app.flushAsyncWork();
    },
  };
}

describe("Scan", () => {
  it("shows the matches for a photo with their scores", async () => {
    const app = await openSearch("Scan");
    await app.pressButton("Take a photo");
    expect(screen.getByText("2 close matches")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /LS-DL12/ })).toHaveTextContent(/94% match/);
    expect(screen.getByRole("button", { name: /HS-PD40/ })).toHaveTextContent(/81%/);
  });

  it("adds a match to the basket on a long press", async () => {
    const app = await openSearch("Scan");
    await app.pressButton("Take a photo");
    await app.user.longPress(screen.getByRole("button", { name: /HS-PD40/ }));
    await app.flushAsyncWork();
    await app.flushAsyncWork();
    expect(app.backend.getDocument("baskets", MEMBER.id)?.productIds).toEqual([PENDANT.id]);
  });

  it("offers the gallery when the camera is denied", async () => {
    const app = await openSearch("Scan");
    jest.spyOn(app.device.photos, "takePhoto").mockResolvedValue({ status: "denied" });
    await app.pressButton("Take a photo");
    expect(screen.getByText(/Camera access is off/)).toBeOnTheScreen();
    await app.pressButton("Choose from gallery");
    expect(screen.getByText("2 close matches")).toBeOnTheScreen();
  });

  it("keeps the results when a retake is cancelled", async () => {
    const app = await openSearch("Scan");
    await app.pressButton("Take a photo");
    jest.spyOn(app.device.photos, "takePhoto").mockResolvedValue({ status: "cancelled" });
    await app.pressButton("Retake");
    expect(screen.getByText("2 close matches")).toBeOnTheScreen();
  });

  it("searches again with the cropped photo", async () => {
    const app = await openSearch("Scan");
    await app.pressButton("Take a photo");
    const searchImage = jest.spyOn(app.api.search, "searchImage");
    await app.pressButton("Crop photo");
    await app.pressButton("Search this area");
    expect(searchImage.mock.calls[0]?.[0]).toMatchObject({ width: 912, height: 684 });
  });

  it("leads to Describe when nothing matches", async () => {
    const app = await openSearch("Scan");
    jest.spyOn(app.api.search, "searchImage").mockResolvedValue([]);
    await app.pressButton("Take a photo");
    expect(screen.getByText("No close match, try Describe")).toBeOnTheScreen();
    await app.pressButton("Describe it");
    expect(screen.getByLabelText("Describe the light")).toBeOnTheScreen();
  });

  it("retries the same photo after a server error", async () => {
    const app = await openSearch("Scan");
    app.api.failNext("search.searchImage", new ApiError(503, "unavailable", ""));
    await app.pressButton("Take a photo");
    expect(screen.getByText("Needs connection")).toBeOnTheScreen();
    await app.pressButton("Retry");
    expect(screen.getByText("2 close matches")).toBeOnTheScreen();
  });

  it.each([
    ["scan_not_configured", "Scan is not set up"],
    ["scan_indexing", "Scan is getting ready"],
  ])("explains %s", async (code, title) => {
    const app = await openSearch("Scan");
    app.api.failNext("search.searchImage", new ApiError(409, code, ""));
    await app.pressButton("Take a photo");
    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  it("keeps the results across a switch of mode", async () => {
    const app = await openSearch("Scan");
    await app.pressButton("Take a photo");
    await app.user.press(screen.getByRole("tab", { name: "Model No." }));
    await app.user.press(screen.getByRole("tab", { name: "Scan" }));
    expect(screen.getByText("2 close matches")).toBeOnTheScreen();
  });
});

describe("Describe", () => {
  it("sends one request when typing pauses", async () => {
    const app = await openSearch("Describe");
    const searchText = jest.spyOn(app.api.search, "searchText");
    await app.user.type(screen.getByLabelText("Describe the light"), "dome pendant");
    expect(await screen.findByRole("button", { name: /HS-PD40/ })).toBeOnTheScreen();
    expect(searchText.mock.calls.map(([description]) => description)).toEqual(["dome pendant"]);
  });

  it("says when the catalog has nothing like it", async () => {
    const app = await openSearch("Describe");
    await app.user.type(screen.getByLabelText("Describe the light"), "ceiling fan");
    expect(await screen.findByText("Nothing like that")).toBeOnTheScreen();
  });

  it("repeats a recent search after a restart", async () => {
    const app = await openSearch("Describe");
    await app.user.type(screen.getByLabelText("Describe the light"), "pendant");
    await screen.findByRole("button", { name: /HS-PD40/ });
    await app.flushAsyncWork();
    await app.restart("/");
    await app.user.press(screen.getByRole("tab", { name: "Describe" }));
    await app.pressButton("pendant");
    expect(screen.getByRole("button", { name: /HS-PD40/ })).toBeOnTheScreen();
  });
});

it.each(["Scan", "Describe"] as const)("%s leads to Model No. when offline", async (mode) => {
  const app = await openSearch(mode);
  await app.setOnline(false);
  expect(screen.getByText("Needs connection")).toBeOnTheScreen();
  await app.pressButton("Search by model");
  expect(screen.getByLabelText("Model number")).toBeOnTheScreen();
});

describe("Model No.", () => {
  it("lists prefix matches at once and offline, with the match highlighted", async () => {
    const app = await openSearch("Model No.");
    await app.setOnline(false);
    fireEvent.changeText(screen.getByLabelText("Model number"), "lsd");
    expect(screen.getByRole("button", { name: /LS-DL12/ })).toBeOnTheScreen();
    expect(screen.getByText("LS-D")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /HS-PD40/ })).toBeNull();
  });

  it("suggests a model for a typo", async () => {
    const app = await openSearch("Model No.");
    await app.user.type(screen.getByLabelText("Model number"), "LS-DK12");
    expect(await screen.findByText("Did you mean")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /LS-DL12/ })).toBeOnTheScreen();
  });

  it("remembers the search and the product that was opened", async () => {
    const app = await openSearch("Model No.");
    await app.user.type(screen.getByLabelText("Model number"), "hs-p");
    await app.pressButton(/HS-PD40/);
    expect(app.getPathname()).toBe(`/sheet/product/${PENDANT.id}`);
    await app.restart("/");
    await app.user.press(screen.getByRole("tab", { name: "Model No." }));
    expect(screen.getByRole("button", { name: "hs-p" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /HS-PD40/ })).toBeOnTheScreen();
  });
});

it("explains an empty catalog", async () => {
  await renderApp("/", { products: [] });
  expect(screen.getByText("No lights yet")).toBeOnTheScreen();
});
