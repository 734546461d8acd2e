import { ApiError } from "@/api/errors";
import type { SharingApi } from "@/api/sharing";
import type { FakeBackend } from "./backend";
import { createFakeId } from "./builders";
import type { FakeContext } from "./context";
import { throwNotFound } from "./errors";

const PUBLIC_URL = "https://quotes.example.com";
const LINK_PAGE_SIZE = 50;

interface FakeLookbook {
  token: string;
  ownerId: string;
  productIds: string[];
  createdAt: string;
}

/** The active look-book and product links, newest first. */
export function getFakeLookbooks(backend: FakeBackend): FakeLookbook[] {
  return backend.getState<FakeLookbook[]>("lookbooks", () => []);
}

function createToken(): string {
  return createFakeId().replaceAll("-", "").slice(-22);
}

function getLink(token: string) {
  return { token, url: `${PUBLIC_URL}/s/${token}` };
}

export function createFakeSharingApi({ backend, getCurrentUser }: FakeContext): SharingApi {
  const lookbooks = getFakeLookbooks(backend);

  function checkAccess(ownerId: string): void {
    const user = getCurrentUser();
    if (ownerId !== user.id && user.role !== "admin") throwNotFound();
  }

  return {
    async shareQuotation(quotationId) {
      const quotation = backend.getDocument("quotations", quotationId);
      if (quotation?.ownerId !== getCurrentUser().id || quotation.deleted) return throwNotFound();
      if (quotation.customerId === null || quotation.items.length === 0) {
        throw new ApiError(422, "quotation_incomplete", "Add a customer and an item first.");
      }
      if (quotation.shareToken !== null) return getLink(quotation.shareToken);
      const shareToken = createToken();
      backend.storeDocument("quotations", {
        ...quotation,
        shareToken,
        state: quotation.state === "draft" ? "sent" : quotation.state,
        sentAt: quotation.sentAt ?? new Date().toISOString(),
      });
      return getLink(shareToken);
    },

    async shareLookbook(requestedIds) {
      const ownerId = getCurrentUser().id;
      const productIds = [...new Set(requestedIds)].filter(
        (id) => backend.getDocument("products", id)?.deleted === false,
      );
      if (productIds.length === 0) {
        throw new ApiError(422, "unknown_product", "These lights are no longer in the catalog.");
      }
      const existing = lookbooks.find(
        (entry) => entry.ownerId === ownerId && entry.productIds.join() === productIds.join(),
      );
      if (existing) return getLink(existing.token);
      const token = createToken();
      lookbooks.unshift({ token, ownerId, productIds, createdAt: new Date().toISOString() });
      return getLink(token);
    },

    async listLookbookLinks({ ownerId, offset }) {
      checkAccess(ownerId);
      const owned = lookbooks.filter((entry) => entry.ownerId === ownerId);
      const endOffset = offset + LINK_PAGE_SIZE;
      return {
        links: owned.slice(offset, endOffset).map(({ token, productIds, createdAt }) => ({
          ...getLink(token),
          productIds,
          createdAt,
        })),
        nextOffset: endOffset < owned.length ? endOffset : null,
      };
    },

    async revokeLink(token) {
      const quotation = backend.getDocuments("quotations").find((q) => q.shareToken === token);
      const lookbook = lookbooks.find((entry) => entry.token === token);
      if (quotation) {
        checkAccess(quotation.ownerId);
        backend.storeDocument("quotations", { ...quotation, shareToken: null });
      } else if (lookbook) {
        checkAccess(lookbook.ownerId);
        lookbooks.splice(lookbooks.indexOf(lookbook), 1);
      }
    },

    async createPreviewUrl(token) {
      getCurrentUser();
      return `${getLink(token).url}/preview/${createToken()}`;
    },
  };
}
