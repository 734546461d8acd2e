import type { LocalFile } from "@/device/types";
import type { HttpClient, UploadOptions } from "./httpClient";
import type { Schemas } from "./types";

export interface MediaApi {
  uploadImage(file: LocalFile, options?: UploadOptions): Promise<Schemas["StoredImage"]>;
}

export function createMediaApi(http: HttpClient): MediaApi {
  return { uploadImage: (file, options) => http.upload("/media", { file }, options) };
}
