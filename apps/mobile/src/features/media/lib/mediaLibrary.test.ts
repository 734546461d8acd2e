import { createFakeBackend } from "@dev/fake-api/backend";
import {
  buildProduct,
  buildQuotation,
  buildQuoteItem,
  MEMBER,
  TEST_PASSWORD,
} from "@dev/fake-api/builders";
import { createFakeApi } from "@dev/fake-api/createFakeApi";
import { startSyncedApp } from "@dev/headless/fakeApps";
import { HeadlessApp } from "@dev/headless/headlessApp";
import { MediaLibrary } from "./mediaLibrary";
import { startMediaSync } from "./startMediaSync";

const API = { resolveUrl: (url) => `https://server.test${url}` };

function getUrl(mediaKey) {
  return `/media/${mediaKey}/large.jpg`;
}

function createFiles(storedNames = []) {
  const paths = new Set(storedNames.map((name) => `images/${name}`));
  return {
    listNames: () => [...paths].map((path) => path.replace("images/", "")),
    getUri: (_location, path) => `file:///${path}`,
    async listFileNames() {
      return this.listNames();
    },
    downloadFile: jest.fn(async (_url, _location, path) => void paths.add(path)),
    deleteFile: async (_location, path) => void paths.delete(path),
    readBase64: async (uri) => btoa(uri),
  };
}

describe("MediaLibrary", () => {
  it("gives the stored file when there is one, and the server's URL otherwise", async () => {
    const library = await MediaLibrary.open(API, createFiles(["a.thumbnail.jpg"]));

    expect(library.getUri(getUrl("a"), "thumbnail")).toBe("file:///images/a.thumbnail.jpg");
    expect(library.getUri(getUrl("a"), "medium")).toBe("https://server.test/media/a/medium.jpg");
  });

  it("downloads an image once for concurrent data URIs", async () => {
    const files = createFiles();
    const library = await MediaLibrary.open(API, files);

    const dataUris = await Promise.all([1, 2].map(() => library.getDataUri(getUrl("a"), "medium")));

    expect(dataUris[1]).toBe(`data:image/jpeg;base64,${btoa("file:///images/a.medium.jpg")}`);
    expect(files.downloadFile).toHaveBeenCalledTimes(1);
  });

  it("falls back to another stored size, then to null, when offline", async () => {
    const files = createFiles(["a.thumbnail.jpg"]);
    files.downloadFile.mockRejectedValue(new Error("Offline"));
    const library = await MediaLibrary.open(API, files);

    expect(await library.getDataUri(getUrl("a"), "medium")).toContain(
      btoa("file:///images/a.thumbnail.jpg"),
    );
    expect(await library.getDataUri(getUrl("b"), "medium")).toBeNull();
  });

  it("gets past images that always fail on the next run", async () => {
    const files = createFiles();
    files.downloadFile.mockImplementation(async (url) => {
      if (url.includes("missing")) throw new Error("404");
    });
    const library = await MediaLibrary.open(API, files);
    const mediaKeys = [...Array.from({ length: 15 }, (_, index) => `missing${index}`), "present"];
    const images = mediaKeys.map((mediaKey) => ({ mediaKey, size: "medium" }));

    await library.downloadImages(images);
    await library.downloadImages(images);

    expect(library.progress.getState()).toEqual({
      downloadedCount: 1,
      totalCount: 16,
      errorMessage: expect.stringContaining("free space"),
    });
  });
});

describe("startMediaSync", () => {
  const product = buildProduct({
    catalogImageUrls: [getUrl("photo")],
    renderImageUrls: [getUrl("render")],
  });

  async function startLibrary(seed, files = createFiles()) {
    const app = await startSyncedApp(createFakeBackend(seed));
    const library = await MediaLibrary.open(API, files);
    startMediaSync(library, app.workspace, app.api.session);
    await jest.advanceTimersByTimeAsync(1000);
    return { app, files, library };
  }

  async function syncAndWait(app) {
    await app.workspace.syncNow();
    await jest.advanceTimersByTimeAsync(1000);
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it("downloads thumbnails, then the client image in PDF size", async () => {
    const { files, library } = await startLibrary({ products: [product] });

    expect(files.listNames()).toEqual([
      "render.thumbnail.jpg",
      "photo.thumbnail.jpg",
      "render.medium.jpg",
    ]);
    expect(library.progress.getState()).toMatchObject({ downloadedCount: 3, totalCount: 3 });
  });

  it("starts no download until the first sync has ended", async () => {
    const backend = createFakeBackend({ products: [product, buildProduct()] });
    backend.syncPageSize = 1;
    const app = new HeadlessApp(createFakeApi(backend));
    await app.signIn(MEMBER.email, TEST_PASSWORD);
    const { getChanges } = app.api.sync;
    app.api.sync.getChanges = async (cursor) => {
      if (cursor) await new Promise((resolve) => setTimeout(resolve, 5000));
      return getChanges(cursor);
    };
    const files = createFiles();
    startMediaSync(await MediaLibrary.open(API, files), app.workspace, app.api.session);

    void app.workspace.syncNow();
    await jest.advanceTimersByTimeAsync(4000);
    expect(files.listNames()).toEqual([]);

    await jest.advanceTimersByTimeAsync(20_000);
    expect(files.listNames()).toContain("render.thumbnail.jpg");
  });

  it("resumes with the missing images only", async () => {
    const files = createFiles(["render.thumbnail.jpg", "photo.thumbnail.jpg"]);

    await startLibrary({ products: [product] }, files);

    expect(files.downloadFile).toHaveBeenCalledTimes(1);
  });

  it("prunes a deleted product's images, except those that a quotation shows", async () => {
    const quotation = buildQuotation({
      items: [buildQuoteItem({ imageUrls: [getUrl("render")] })],
    });
    const { app, files } = await startLibrary({ products: [product], quotations: [quotation] });

    app.api.backend.storeDocument("products", { ...product, deleted: true });
    await syncAndWait(app);

    expect(files.listNames()).toEqual(["render.thumbnail.jpg", "render.medium.jpg"]);
  });

  it("gives up on a stalled download for a data URI after 15 seconds", async () => {
    const { files, library } = await startLibrary({});
    files.downloadFile.mockReturnValue(new Promise(() => undefined));

    const dataUri = library.getDataUri(getUrl("a"), "medium");
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await dataUri).toBeNull();
  });

  it("starts no download for a data URI while offline", async () => {
    const { app, files, library } = await startLibrary({});
    app.api.setOnline(false);
    await syncAndWait(app);

    expect(await library.getDataUri(getUrl("a"), "medium")).toBeNull();
    expect(files.downloadFile).not.toHaveBeenCalled();
  });

  it("tries failed downloads again after a minute", async () => {
    const files = createFiles();
    files.downloadFile.mockRejectedValueOnce(new Error("Timeout"));
    const { app, library } = await startLibrary({ products: [product] }, files);

    await jest.advanceTimersByTimeAsync(60_000);
    await syncAndWait(app);

    expect(library.progress.getState()).toEqual({
      downloadedCount: 3,
      totalCount: 3,
      errorMessage: null,
    });
  });

  it("deletes every image when the account is disabled", async () => {
    const { app, files } = await startLibrary({ products: [product] });

    app.api.backend.users[0].active = false;
    await syncAndWait(app);

    expect(files.listNames()).toEqual([]);
  });
});
