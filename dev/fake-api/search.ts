import type { SearchApi, SearchIndexStatus } from "@/api/search";
import type { FakeContext } from "./context";

const MAX_HIT_COUNT = 12;
const CANNED_SCAN_SCORES = [0.94, 0.81, 0.78, 0.62, 0.41, 0.33];
const REINDEX_DURATION_MS = 2000;

/** Scan returns the first products with a photo; Describe counts the words in a product's name. */
export function createFakeSearchApi(context: FakeContext): SearchApi {
  const { backend, getCurrentUser, requireAdmin } = context;
  const reindex = backend.getState("reindex", () => ({ endsAt: 0 }));

  function getProducts() {
    getCurrentUser();
    return backend.getDocuments("products").filter((product) => !product.deleted);
  }

  async function getIndexStatus(): Promise<SearchIndexStatus> {
    requireAdmin();
    const progress = Math.min(1, 1 - (reindex.endsAt - Date.now()) / REINDEX_DURATION_MS);
    const photoCount = getProducts().flatMap((product) => product.catalogImageUrls).length;
    const indexedCount = Math.floor(photoCount * progress);
    const state = progress < 1 ? "indexing" : "ready";
    return { state, progress, photoCount, indexedCount, error: null };
  }

  return {
    async searchText(description) {
      const words = description.toLowerCase().match(/\w{3,}/g) ?? [];
      return getProducts()
        .map(({ id, name, type }) => {
          const text = `${name} ${type}`.toLowerCase();
          const matchCount = words.filter((word) => text.includes(word)).length;
          return { productId: id, score: matchCount / words.length };
        })
        .filter((hit) => hit.score > 0)
        .sort((left, right) => right.score - left.score)
        .slice(0, MAX_HIT_COUNT);
    },
    async searchImage() {
      const products = getProducts().filter((product) => product.catalogImageUrls.length > 0);
      return CANNED_SCAN_SCORES.flatMap((score, index) => {
        const product = products[index];
        return product ? [{ productId: product.id, score }] : [];
      });
    },
    async startReindex() {
      requireAdmin();
      reindex.endsAt = Date.now() + REINDEX_DURATION_MS;
      return getIndexStatus();
    },
    getIndexStatus,
  };
}
