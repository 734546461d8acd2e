import { buildBoqRow, getFakeBoqState } from "@dev/fake-api/boq";
import { buildProduct, buildQuotation } from "@dev/fake-api/builders";
import { renderApp } from "@dev/testing/renderApp";
import { act, screen } from "@testing-library/react-native";
import type { BoqScan } from "@/api/boq";

const DOWNLIGHT = buildProduct({ modelNo: "LS-DL12", name: "Halo Downlight" });
const WALL_LIGHT = buildProduct({ modelNo: "OV-WG15", name: "Luna Wall Light" });
const QUOTATION = buildQuotation({ items: [], customerId: null });
const ROUTE = `/boq/${QUOTATION.id}`;
const ROWS = [
  buildBoqRow("12W downlight", { qty: 24, matchedProductId: DOWNLIGHT.id }),
  buildBoqRow("Globe light", { qty: 4, matchedProductId: WALL_LIGHT.id, isProductDoubtful: true }),
  buildBoqRow("Ceiling fan", { qty: 3 }),
];

async function openScanner() {
  const app = await renderApp(ROUTE, {
    products: [DOWNLIGHT, WALL_LIGHT],
    quotations: [QUOTATION],
  });
  let photoCount = 0;
  jest.spyOn(app.device.photos, "takePhoto").mockImplementation(async () => {
    photoCount += 1;
    const file = { uri: `photo ${photoCount}`, name: "photo.jpg", mimeType: "image/jpeg" };
    return { status: "picked", value: { ...file, width: 3, height: 4 } };
  });
  const createScan = jest.spyOn(app.api.boq, "createScan");

  async function pressButton(name: string | RegExp) {
    await app.user.press(screen.getByRole("button", { name }));
    await app.flushAsyncWork();
  }

  async function advancePastPoll() {
    await act(() => jest.advanceTimersByTimeAsync(2100));
    await app.flushAsyncWork();
  }

  return {
    ...app,
    pressButton,
    advancePastPoll,
    async scanPages(outcome: Partial<BoqScan> = { rows: ROWS }) {
      getFakeBoqState(app.backend).nextOutcome = outcome;
      await pressButton(/^Read \d+ page/);
      await advancePastPoll();
    },
    getUploadedPhotos() {
      const pages = createScan.mock.lastCall?.[0] ?? [];
      return Promise.all(
        pages.map(async ({ uri }) => atob(await app.device.files.readBase64(uri))),
      );
    },
    async getImportedItems() {
      await advancePastPoll();
      const items = app.backend.getDocument("quotations", QUOTATION.id)?.items ?? [];
      return items.map(({ nameSnapshot, qty }) => `${qty} ${nameSnapshot}`);
    },
  };
}

async function openReview(rows = ROWS) {
  const app = await openScanner();
  await app.pressButton("Take photo");
  await app.scanPages({ rows });
  return app;
}

describe("capturing pages", () => {
  it("uploads the pages in the order that the member set", async () => {
    const app = await openScanner();
    await app.pressButton("Take photo");
    await app.pressButton("Add page");

    await app.pressButton("Move page 2 earlier");
    await app.pressButton("Read 2 pages");

    expect(await app.getUploadedPhotos()).toEqual(["photo 2", "photo 1"]);
  });

  it("puts a retaken page in the position of the old one", async () => {
    const app = await openScanner();
    await app.pressButton("Take photo");
    await app.pressButton("Add page");

    await app.pressButton("Retake or remove page 1");
    await app.pressButton("Retake");
    await app.pressButton("Read 2 pages");

    expect(await app.getUploadedPhotos()).toEqual(["photo 3", "photo 2"]);
  });

  it("restores a removed page on Undo", async () => {
    const app = await openScanner();
    await app.pressButton("Take photo");
    await app.pressButton("Retake or remove page 1");
    await app.pressButton("Remove page");

    await app.pressButton("Undo");

    expect(screen.getByRole("button", { name: "Read 1 page" })).toBeOnTheScreen();
  });

  it("stops at ten pages", async () => {
    const app = await openScanner();
    const photo = { uri: "photo", name: "photo.jpg", mimeType: "image/jpeg", width: 3, height: 4 };
    jest
      .spyOn(app.device.photos, "pickPhotos")
      .mockResolvedValue({ status: "picked", value: Array(12).fill(photo) });

    await app.pressButton("Choose from gallery");

    expect(screen.getByRole("button", { name: "Read 10 pages" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Add page" })).toBeNull();
  });

  it("offers the gallery when the camera is denied", async () => {
    const app = await openScanner();
    jest.spyOn(app.device.photos, "takePhoto").mockResolvedValue({ status: "denied" });

    await app.pressButton("Take photo");

    expect(screen.getByText(/Choose photos from the gallery instead/)).toBeOnTheScreen();
  });

  it("keeps the pages while offline and sends them on Retry", async () => {
    const app = await openScanner();
    await app.pressButton("Take photo");
    await app.setOnline(false);
    await app.pressButton("Read 1 page");
    expect(screen.getByText("Needs connection.")).toBeOnTheScreen();

    await app.setOnline(true);
    await app.pressButton("Retry");

    expect(screen.getByText("Reading page 1 of 1")).toBeOnTheScreen();
  });
});

describe("reading", () => {
  it("resumes after a restart", async () => {
    const app = await openScanner();
    await app.pressButton("Take photo");
    await app.pressButton("Read 1 page");

    await app.restart(ROUTE);
    await app.advancePastPoll();

    expect(screen.getByText("3 rows from 1 page")).toBeOnTheScreen();
  });

  it("explains a failure and reads again on Retry", async () => {
    const app = await openScanner();
    await app.pressButton("Take photo");
    await app.scanPages({ status: "failed", error: "No items could be read." });
    expect(screen.getByText("No items could be read.")).toBeOnTheScreen();

    await app.pressButton("Retry");
    await app.advancePastPoll();
    await app.advancePastPoll();

    expect(screen.getByText("3 rows from 1 page")).toBeOnTheScreen();
  });

  it("names a page on which no row was found", async () => {
    const app = await openScanner();
    await app.pressButton("Take photo");
    await app.pressButton("Add page");

    await app.scanPages();

    expect(screen.getByText("No rows were found on page 2.")).toBeOnTheScreen();
  });
});

describe("reviewing", () => {
  it("imports the matched rows in order and leaves out the unmatched one", async () => {
    const app = await openReview();
    expect(screen.getByText("1 row to check. 1 unmatched row will be left out")).toBeOnTheScreen();

    await app.pressButton("Import 2 items");

    expect(await app.getImportedItems()).toEqual(["24 Halo Downlight", "4 Luna Wall Light"]);
  });

  it("does not merge rows of the same product", async () => {
    const app = await openReview([ROWS[0], ROWS[0]].flatMap((row) => row ?? []));

    await app.pressButton("Import 2 items");

    expect(await app.getImportedItems()).toEqual(["24 Halo Downlight", "24 Halo Downlight"]);
  });

  it("imports a row without a quantity only once it is filled in", async () => {
    const app = await openReview([
      buildBoqRow("Downlight, rate only", { qty: null, matchedProductId: DOWNLIGHT.id }),
    ]);
    expect(screen.getByRole("button", { name: "Nothing to import" })).toBeDisabled();

    await app.user.type(screen.getByLabelText("quantity of row 1"), "15");
    await app.flushAsyncWork();
    await app.pressButton("Import 1 item");

    expect(await app.getImportedItems()).toEqual(["15 Halo Downlight"]);
  });

  it("matches an unmatched row to the chosen product", async () => {
    const app = await openReview(ROWS.slice(2));

    await app.pressButton("Row 1: Choose a product, Unmatched");
    await app.user.type(screen.getByLabelText("Model number or name"), "OV");
    await app.pressButton(/OV-WG15/);
    await app.pressButton("Import 1 item");

    expect(await app.getImportedItems()).toEqual(["3 Luna Wall Light"]);
  });

  it("keeps an unmatched row as a custom item", async () => {
    const app = await openReview(ROWS.slice(2));

    await app.pressButton("Options for row 1");
    await app.pressButton(/Keep as a custom item/);
    await app.pressButton("Import 1 item");

    expect(await app.getImportedItems()).toEqual(["3 Ceiling fan"]);
  });

  it("drops one row and adds another", async () => {
    const app = await openReview(ROWS.slice(0, 1));

    await app.pressButton("Options for row 1");
    await app.pressButton("Remove row");
    await app.pressButton("Add a row");
    await app.user.type(screen.getByLabelText("Model number or name"), "OV");
    await app.pressButton(/OV-WG15/);
    await app.pressButton("Import 1 item");

    expect(await app.getImportedItems()).toEqual(["1 Luna Wall Light"]);
  });

  it("clears Check this once the member confirms the row", async () => {
    const app = await openReview();

    await app.pressButton("Row 2 looks right");

    expect(screen.queryByText("Check this")).toBeNull();
  });

  it("keeps the edits and the pages through a restart, offline", async () => {
    const app = await openReview();
    await app.pressButton("Increase quantity of row 1");
    await app.setOnline(false);

    await app.restart(ROUTE);

    expect(screen.getByLabelText("quantity of row 1")).toHaveDisplayValue("25");
    await app.pressButton("See the pages");
    expect(screen.getByLabelText("Photo of page 1")).toBeOnTheScreen();
  });

  it("adds nothing twice when the draft outlives its import", async () => {
    const app = await openReview();
    jest.spyOn(app.device.storage, "removeItems").mockRejectedValue(new Error("disk full"));
    await app.pressButton("Import 2 items");
    await app.restart(ROUTE);

    await app.pressButton("Import 2 items");

    expect(await app.getImportedItems()).toHaveLength(2);
  });

  it("deletes the pages and marks the scan as imported", async () => {
    const app = await openReview();

    await app.pressButton("Import 2 items");

    const scans = [...getFakeBoqState(app.backend).scans.values()];
    expect(scans.map(({ scan }) => scan.status)).toEqual(["imported"]);
    expect(await app.device.files.listFileNames("documents", `boq/${QUOTATION.id}`)).toEqual([]);
  });
});
