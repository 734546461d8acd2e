import type { CompanyApi } from "@/api/company";
import type { FakeContext } from "./context";
import { checkField } from "./errors";

export function createFakeCompanyApi({ backend, requireAdmin }: FakeContext): CompanyApi {
  return {
    async updateCompany(company) {
      requireAdmin();
      checkField(company.name.trim() !== "", "name", "Enter the company's name.");
      backend.company = { ...backend.company, ...company };
      backend.announceChange();
      return backend.company;
    },
  };
}
