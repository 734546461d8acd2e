import type { HttpClient } from "./httpClient";
import type { Company, Schemas } from "./types";

export interface CompanyApi {
  updateCompany(company: Schemas["CompanyInput"]): Promise<Company>;
}

export function createCompanyApi(http: HttpClient): CompanyApi {
  return { updateCompany: (company) => http.put("/company", company) };
}
