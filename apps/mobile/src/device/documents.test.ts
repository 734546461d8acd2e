import { getDocumentAsync } from "expo-document-picker";
import { documents } from "./documents";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

it("reports a cancelled picker", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await documents.pickSpreadsheet()).toEqual({ status: "cancelled" });
});

it("accepts a file whose type and size are unknown", async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: "file:///a.csv", name: "a.csv" }] });
  expect((await documents.pickSpreadsheet()).value).toEqual({
    uri: "file:///a.csv",
    name: "a.csv",
    mimeType: "application/octet-stream",
    byteCount: null,
  });
});
