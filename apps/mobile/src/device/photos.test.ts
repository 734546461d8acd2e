import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import * as MediaLibrary from "expo-media-library";
import { photos } from "./photos";

jest.mock("expo-image-picker", () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
}));
jest.mock("expo-media-library", () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

const OPTIONS = { maxSide: 1000, maxCount: 2 };
const PICKED = { canceled: false, assets: [{ uri: "file:///original.heic" }] };
const CANCELLED = { canceled: true, assets: null };

function mockDecodedImage(width, height) {
  const image = {
    width,
    height,
    saveAsync: async ({ format }) => ({ uri: `file:///converted.${format}`, width, height }),
    release: jest.fn(),
  };
  const context = {
    renderAsync: jest.fn(async () => image),
    resize: jest.fn(),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

beforeEach(() => {
  jest.resetAllMocks();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue(PICKED);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKED);
});

it("reports a denied camera", async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await photos.takePhoto(OPTIONS)).toEqual({ status: "denied" });
});

it("reports a denied camera when storage access is refused at launch", async () => {
  ImagePicker.launchCameraAsync.mockRejectedValue({ code: "ERR_USER_REJECTED_PERMISSIONS" });
  expect(await photos.takePhoto(OPTIONS)).toEqual({ status: "denied" });
});

it("reports a cancelled camera", async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue(CANCELLED);
  expect(await photos.takePhoto(OPTIONS)).toEqual({ status: "cancelled" });
});

it("reports a cancelled gallery", async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(CANCELLED);
  expect(await photos.pickPhotos(OPTIONS)).toEqual({ status: "cancelled" });
});

it("converts a HEIC pick to JPEG", async () => {
  mockDecodedImage(800, 600);
  const { value } = await photos.pickPhotos(OPTIONS);
  expect(value).toMatchObject([{ uri: "file:///converted.jpeg", mimeType: "image/jpeg" }]);
});

it("converts a logo to PNG", async () => {
  mockDecodedImage(800, 600);
  const { value } = await photos.pickPhotos({ ...OPTIONS, keepsTransparency: true });
  expect(value).toMatchObject([{ name: "photo.png", mimeType: "image/png" }]);
});

it.each([
  [4000, 3000, [[{ width: 1000 }]]],
  [3000, 4000, [[{ height: 1000 }]]],
  [800, 600, []],
])("limits the longest side of a %d × %d photo", async (width, height, expectedCalls) => {
  const context = mockDecodedImage(width, height);
  await photos.takePhoto(OPTIONS);
  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

it("rejects when the image cannot be decoded", async () => {
  mockDecodedImage(800, 600).renderAsync.mockRejectedValue(new Error("decoding failed"));
  await expect(photos.pickPhotos(OPTIONS)).rejects.toThrow("decoding failed");
});

it("reports a denied photo library", async () => {
  MediaLibrary.requestPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await photos.saveVideo("file:///video.mp4")).toBe("denied");
});

it("asks only for write access to save a video", async () => {
  MediaLibrary.requestPermissionsAsync.mockResolvedValue({ granted: true });
  await photos.saveVideo("file:///video.mp4");
  expect(MediaLibrary.requestPermissionsAsync).toHaveBeenCalledWith(true, []);
});
