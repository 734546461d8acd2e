import type { LocalFile } from "@/device/types";
import type { HttpClient, UploadOptions } from "./httpClient";
import type { Schemas } from "./types";

export type BoqScan = Schemas["BoqScan"];
export type BoqRow = Schemas["BoqRow"];

export interface BoqApi {
  createScan(
    pages: readonly LocalFile[],
    options?: UploadOptions,
  ): Promise<Schemas["BoqScanCreated"]>;
  getScan(id: string): Promise<BoqScan>;
  retryScan(id: string): Promise<BoqScan>;
  markImported(id: string): Promise<BoqScan>;
}

export function createBoqApi(http: HttpClient): BoqApi {
  return {
    createScan: (pages, options) => http.upload("/boq", { pages }, options),
    getScan: (id) => http.get(`/boq/${id}`),
    retryScan: (id) => http.post(`/boq/${id}/retry`),
    markImported: (id) => http.post(`/boq/${id}/imported`),
  };
}
