import type { HttpClient } from "./httpClient";
import type { QuotationVersion, Schemas } from "./types";

export interface QuotationsApi {
  /** Returns the earlier versions of a quotation, newest first. */
  listVersions(quotationId: string): Promise<QuotationVersion[]>;
  /** Returns one page of a member's quotations, newest first. Admins only. */
  listMemberQuotations(userId: string, offset?: number): Promise<Schemas["MemberQuotations"]>;
}

export function createQuotationsApi(http: HttpClient): QuotationsApi {
  return {
    listVersions: (quotationId) => http.get(`/quotations/${quotationId}/versions`),
    listMemberQuotations: (userId, offset) =>
      http.get(`/users/${userId}/quotations`, { params: { offset } }),
  };
}
