import { randomUUID } from "node:crypto";
import { View } from "react-native";
import type { Device, Files, KeyValueStorage, LocalPhoto, SecureStorage } from "@/device/types";

const SAMPLE_PHOTO: LocalPhoto = {
  uri: "file:///cache/photo.jpg",
  name: "photo.jpg",
  mimeType: "image/jpeg",
  width: 1200,
  height: 900,
};

function createStorage(): KeyValueStorage {
  const items = new Map<string, string>();
  return {
    getAllKeys: async () => [...items.keys()],
    getItems: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
    async setItems(entries) {
      for (const [key, value] of entries) {
        items.set(key, value);
      }
    },
    async removeItems(keys) {
      for (const key of keys) {
        items.delete(key);
      }
    },
  };
}

function createSecureStorage(): SecureStorage {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

/** A file's content is the URL or URI that it came from. */
function createFiles(): Files {
  const contentsByUri = new Map<string, string>();
  const getUri: Files["getUri"] = (location, path) => `file:///${location}/${path}`;
  const storeFile: Files["downloadFile"] = async (source, location, path) => {
    contentsByUri.set(getUri(location, path), source);
    return getUri(location, path);
  };
  return {
    getUri,
    async listFileNames(location, directory) {
      const prefix = getUri(location, `${directory}/`);
      const uris = [...contentsByUri.keys()].filter((uri) => uri.startsWith(prefix));
      return uris.map((uri) => uri.slice(prefix.length));
    },
    downloadFile: storeFile,
    copyFile: storeFile,
    deleteFile: async (location, path) => void contentsByUri.delete(getUri(location, path)),
    readBase64: async (uri) => btoa(contentsByUri.get(uri) ?? uri),
    readAssetBase64: async (assetModule) => btoa(`asset ${assetModule}`),
    createUploadPart: async ({ uri, name, mimeType }) => ({ uri, name, type: mimeType }),
  };
}

function doNothing(): void {}

export interface FakeDevice extends Device {
  setConnected(isConnected: boolean): void;
}

/** An in-memory phone. Observe or replace a method with `jest.spyOn(device.sharing, "copyText")`. */
export function createFakeDevice(): FakeDevice {
  const networkListeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;
  return {
    setConnected(value) {
      isConnected = value;
      for (const listener of networkListeners) {
        listener(value);
      }
    },
    appearance: { applyTheme: doNothing },
    backButton: { intercept: () => doNothing },
    contacts: { pickContact: async () => ({ status: "cancelled" }) },
    documents: { pickSpreadsheet: async () => ({ status: "cancelled" }) },
    files: createFiles(),
    haptics: { playSelection: doNothing, playSuccess: doNothing, playWarning: doNothing },
    lifecycle: { subscribe: () => doNothing },
    links: { openUrl: async () => doNothing(), openAppSettings: async () => doNothing() },
    network: {
      subscribe(listener) {
        networkListeners.add(listener);
        listener(isConnected);
        return () => networkListeners.delete(listener);
      },
    },
    photos: {
      takePhoto: async () => ({ status: "picked", value: SAMPLE_PHOTO }),
      pickPhotos: async () => ({ status: "picked", value: [SAMPLE_PHOTO] }),
      cropPhoto: async (photo, { width, height }) => ({ ...photo, width, height }),
      saveVideo: async () => "saved",
    },
    printer: {
      createPdf: async (_html, name) => ({
        uri: `file:///cache/${name}`,
        name,
        mimeType: "application/pdf",
      }),
    },
    secureStorage: createSecureStorage(),
    sharing: {
      shareText: async () => doNothing(),
      shareFile: async () => doNothing(),
      copyText: async () => doNothing(),
    },
    storage: createStorage(),
    VideoPlayer: ({ accessibilityLabel }) => <View accessible aria-label={accessibilityLabel} />,
    createUuid: () => randomUUID(),
  };
}
