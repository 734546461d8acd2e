import type { LocalFile } from "@/device/types";
import type { HttpClient } from "./httpClient";
import type { Schemas } from "./types";

export type SearchHit = Schemas["SearchHit"];
export type SearchIndexStatus = Schemas["SearchIndexStatus"];

export interface SearchApi {
  searchText(description: string, signal?: AbortSignal): Promise<SearchHit[]>;
  searchImage(image: LocalFile, signal?: AbortSignal): Promise<SearchHit[]>;
  startReindex(): Promise<SearchIndexStatus>;
  getIndexStatus(): Promise<SearchIndexStatus>;
}

export function createSearchApi(http: HttpClient): SearchApi {
  return {
    searchText: (q, signal) => http.post("/search/text", { q }, { signal }),
    searchImage: (image, signal) => http.upload("/search/image", { image }, { signal }),
    startReindex: () => http.post("/admin/reindex"),
    getIndexStatus: () => http.get("/admin/reindex"),
  };
}
