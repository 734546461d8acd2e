import type { QuotationsApi } from "@/api/quotations";
import type { FakeContext } from "./context";
import { throwNotFound } from "./errors";

const PAGE_SIZE = 100;

export function createFakeQuotationsApi(context: FakeContext): QuotationsApi {
  const { backend, getCurrentUser, requireAdmin } = context;
  return {
    async listVersions(quotationId) {
      const user = getCurrentUser();
      const quotation = backend.getDocument("quotations", quotationId) ?? throwNotFound();
      if (quotation.ownerId !== user.id && user.role !== "admin") throwNotFound();
      return backend.versionsByQuotationId.get(quotationId) ?? [];
    },
    async listMemberQuotations(userId, offset = 0) {
      requireAdmin();
      const member = backend.users.find(({ id }) => id === userId) ?? throwNotFound();
      const allQuotations = backend
        .getDocuments("quotations")
        .filter(({ ownerId }) => ownerId === userId)
        .sort((first, second) => second.createdAt.localeCompare(first.createdAt));
      const quotations = allQuotations.slice(offset, offset + PAGE_SIZE);
      return {
        member,
        quotations,
        customers: backend
          .getDocuments("customers")
          .filter(({ id }) => quotations.some(({ customerId }) => customerId === id)),
        nextOffset: offset + PAGE_SIZE < allQuotations.length ? offset + PAGE_SIZE : null,
      };
    },
  };
}
