import type { HttpClient } from "./httpClient";
import type { Schemas } from "./types";

export type SharedLink = Schemas["SharedLink"];
export type LookbookLink = Schemas["LookbookLink"];

export interface SharingApi {
  shareQuotation(quotationId: string): Promise<SharedLink>;
  shareLookbook(productIds: readonly string[]): Promise<SharedLink>;
  listLookbookLinks(query: {
    ownerId: string;
    offset: number;
  }): Promise<Schemas["LookbookLinkPage"]>;
  revokeLink(token: string): Promise<void>;
  /** Returns a single-use URL that opens the link without counting the browser's visits. */
  createPreviewUrl(token: string): Promise<string>;
}

export function createSharingApi(http: HttpClient): SharingApi {
  return {
    shareQuotation: (quotationId) => http.post("/share/quote", { quotationId }),
    shareLookbook: (productIds) => http.post("/share/lookbook", { productIds }),
    listLookbookLinks: (query) => http.get("/share/links", { params: query }),
    revokeLink: (token) => http.delete(`/share/links/${token}`),
    async createPreviewUrl(token) {
      const { url } = await http.post<Schemas["PreviewLink"]>(`/share/links/${token}/preview`);
      return url;
    },
  };
}
