import type { LocalFile } from "@/device/types";
import type { HttpClient, UploadOptions } from "./httpClient";
import type { Schemas } from "./types";

export type PriceList = Schemas["PriceList"];
export type PriceListColumn = Schemas["PriceListColumn"];
export type ColumnField = NonNullable<PriceListColumn["suggestedField"]>;
export type ImportSettings = Required<Schemas["ImportSettings"]>;
export type ImportPreview = Schemas["ImportPreview"];
export type ImportCounts = Schemas["ImportCounts"];
export type PreviewRow = Schemas["PreviewRow"];

export interface CatalogAdminApi {
  /** The server keeps the upload for a day, so that previews do not send it again. */
  uploadPriceList(file: LocalFile, options?: UploadOptions): Promise<PriceList>;
  previewPriceList(id: string, settings: ImportSettings): Promise<ImportPreview>;
  /** Repeating an import changes nothing. */
  importPriceList(id: string, settings: ImportSettings): Promise<ImportCounts>;
}

/** The server can work on 50,000 rows for longer than the usual timeout. */
const TIMEOUT_OPTIONS = { timeoutMs: 120_000 };

export function createCatalogAdminApi(http: HttpClient): CatalogAdminApi {
  return {
    uploadPriceList: (file, options) =>
      http.upload("/admin/price-lists", { file }, { ...options, ...TIMEOUT_OPTIONS }),
    previewPriceList: (id, settings) =>
      http.post(`/admin/price-lists/${id}/preview`, settings, TIMEOUT_OPTIONS),
    importPriceList: (id, settings) =>
      http.post(`/admin/price-lists/${id}/import`, settings, TIMEOUT_OPTIONS),
  };
}
