import type { BoqApi, BoqRow, BoqScan } from "@/api/boq";
import { ApiError } from "@/api/errors";
import type { Product } from "@/api/types";
import type { FakeBackend } from "./backend";
import { createFakeId } from "./builders";
import type { FakeContext } from "./context";
import { throwNotFound } from "./errors";

const MAX_PAGE_COUNT = 10;

interface FakeBoqState {
  scans: Map<string, { ownerId: string; scan: BoqScan }>;
  /** Fields that the next scan to finish gets instead of the three sample rows. */
  nextOutcome?: Partial<BoqScan>;
}

export function getFakeBoqState(backend: FakeBackend): FakeBoqState {
  return backend.getState<FakeBoqState>("boq", () => ({ scans: new Map() }));
}

export function buildBoqRow(text: string, overrides: Partial<BoqRow> = {}): BoqRow {
  return {
    rawText: text,
    summary: text,
    pageIndex: 0,
    qty: 1,
    matchedProductId: null,
    confidence: overrides.matchedProductId ? 0.99 : 0,
    isProductDoubtful: false,
    isQtyDoubtful: false,
    ...overrides,
  };
}

/** A sure match, a doubtful one and an item that the showroom does not sell. */
function buildSampleRows([first, second]: readonly Product[]): BoqRow[] {
  return [
    buildBoqRow(first ? `${first.name}, ${first.modelNo}` : "12W recessed downlight", {
      qty: 24,
      matchedProductId: first?.id ?? null,
    }),
    buildBoqRow(second ? `Decorative ${second.type.toLowerCase()}` : "Decorative wall light", {
      qty: 4,
      ...(second && { matchedProductId: second.id, confidence: 0.55, isProductDoubtful: true }),
    }),
    buildBoqRow("1200 mm ceiling fan with regulator", { qty: 3 }),
  ];
}

export function createFakeBoqApi({ backend, getCurrentUser }: FakeContext): BoqApi {
  const state = getFakeBoqState(backend);

  function findScan(id: string): BoqScan {
    const stored = state.scans.get(id);
    return stored?.ownerId === getCurrentUser().id ? stored.scan : throwNotFound();
  }

  return {
    async createScan(pages, options) {
      if (pages.length < 1 || pages.length > MAX_PAGE_COUNT) {
        throw new ApiError(422, "validation_error", "A scan has 1 to 10 pages.");
      }
      const id = createFakeId();
      const pageUrls = pages.map((_, index) => `/boq/${id}/pages/${index}`);
      state.scans.set(id, {
        ownerId: getCurrentUser().id,
        scan: { id, status: "processing", progress: 0, error: null, pageUrls, rows: [] },
      });
      options?.onProgress?.(1);
      return { id };
    },

    /** A scan finishes after it has been polled once. */
    async getScan(id) {
      const scan = findScan(id);
      const reply = { ...scan };
      if (scan.status === "processing") {
        const rows = buildSampleRows(backend.getDocuments("products"));
        Object.assign(scan, { status: "review", progress: 1, rows }, state.nextOutcome);
        state.nextOutcome = undefined;
      }
      return reply;
    },

    async retryScan(id) {
      const scan = findScan(id);
      if (scan.status === "failed") {
        Object.assign(scan, { status: "processing", progress: 0, error: null });
      }
      return { ...scan };
    },

    async markImported(id) {
      const scan = findScan(id);
      if (scan.status === "processing" || scan.status === "failed") {
        throw new ApiError(409, "scan_not_read", "This BOQ has no rows to import yet.");
      }
      scan.status = "imported";
      return { ...scan };
    },
  };
}
