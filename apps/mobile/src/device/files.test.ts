import { File, Paths } from "expo-file-system";
import { files } from "./files";

const URL = "https://candela.test/media/key/large.jpg";

afterEach(() => jest.restoreAllMocks());

it("stores a download under its name", async () => {
  await files.downloadFile(URL, "documents", "images/first.jpg");
  expect(new File(Paths.document, "images/first.jpg").exists).toBe(true);
});

it("leaves no partial file after a failed download", async () => {
  jest.spyOn(File, "downloadFileAsync").mockImplementation(async (_url, destination) => {
    destination.write("partial");
    throw new Error("connection lost");
  });
  await expect(files.downloadFile(URL, "cache", "video.mp4")).rejects.toThrow("connection lost");
  expect(Paths.cache.list()).toEqual([]);
});

it("lists nothing in a missing directory", async () => {
  expect(await files.listFileNames("documents", "missing")).toEqual([]);
});

it("ignores the deletion of a missing file", async () => {
  await expect(files.deleteFile("documents", "missing.jpg")).resolves.toBeUndefined();
});
