import { Asset } from "expo-asset";
import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { readDirectoryAsync } from "expo-file-system/legacy";
import type { FileLocation, Files } from "@/device/types";

function getRoot(location: FileLocation): Directory {
  return location === "documents" ? Paths.document : Paths.cache;
}

function prepareDestination(location: FileLocation, path: string): File {
  const destination = new File(getRoot(location), path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  return destination;
}

function deleteIfExists(file: File): void {
  if (file.exists) {
    file.delete();
  }
}

export const files: Files = {
  getUri: (location, path) => new File(getRoot(location), path).uri,

  async listFileNames(location, path) {
    const directory = new Directory(getRoot(location), path);
    // Directory.list blocks JavaScript while it creates a native object for each of many images.
    return directory.exists ? readDirectoryAsync(directory.uri) : [];
  },

  async downloadFile(url, location, path) {
    // Android can leave a partial file, so the download gets its name only when it is complete.
    const temporaryPath = `${randomUUID()}.download`;
    try {
      const download = await File.downloadFileAsync(url, new File(Paths.cache, temporaryPath));
      const destination = prepareDestination(location, path);
      await download.move(destination, { overwrite: true });
      return destination.uri;
    } catch (error) {
      deleteIfExists(new File(Paths.cache, temporaryPath));
      throw error;
    }
  },

  async copyFile(sourceUri, location, path) {
    const destination = prepareDestination(location, path);
    await new File(sourceUri).copy(destination, { overwrite: true });
    return destination.uri;
  },

  deleteFile: async (location, path) => deleteIfExists(new File(getRoot(location), path)),

  readBase64: (uri) => new File(uri).base64(),

  async readAssetBase64(assetModule) {
    const { localUri } = await Asset.fromModule(assetModule).downloadAsync();
    if (!localUri) {
      throw new Error(`Asset module ${assetModule} has no localUri after downloadAsync`);
    }
    return new File(localUri).base64();
  },

  createUploadPart: async ({ uri, name, mimeType }) => ({ uri, name, type: mimeType }),
};
