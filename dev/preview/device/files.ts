import { Asset } from "expo-asset";
import { createStore, del, entries, set } from "idb-keyval";
import type { Files } from "@/device/types";

const store = createStore("candela-files", "files");

export async function fetchBlob(url: string): Promise<Blob> {
  const response = await fetch(url, { cache: "force-cache" });
  if (!response.ok) {
    throw new Error(`GET ${url} returned status ${response.status}`);
  }
  return response.blob();
}

async function readBase64(uri: string): Promise<string> {
  const bytes = new Uint8Array(await (await fetchBlob(uri)).arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""));
}

/** Keeps files in IndexedDB, and gives each an object URL as its URI. */
export async function createBrowserFiles(): Promise<Files> {
  const storedFiles = await entries<string, Blob>(store);
  const urisByKey = new Map(storedFiles.map(([key, blob]) => [key, URL.createObjectURL(blob)]));

  const storeFile: Files["downloadFile"] = async (url, location, path) => {
    const blob = await fetchBlob(url);
    const uri = URL.createObjectURL(blob);
    await set(`${location}/${path}`, blob, store);
    urisByKey.set(`${location}/${path}`, uri);
    return uri;
  };

  return {
    getUri: (location, path) => urisByKey.get(`${location}/${path}`) ?? "",
    async listFileNames(location, directory) {
      const prefix = `${location}/${directory}/`;
      return [...urisByKey.keys()]
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length));
    },
    downloadFile: storeFile,
    copyFile: storeFile,
    async deleteFile(location, path) {
      urisByKey.delete(`${location}/${path}`);
      await del(`${location}/${path}`, store);
    },
    readBase64,
    readAssetBase64: (assetModule) => readBase64(Asset.fromModule(assetModule).uri),
    createUploadPart: async (file) =>
      new File([await fetchBlob(file.uri)], file.name, { type: file.mimeType }),
  };
}
