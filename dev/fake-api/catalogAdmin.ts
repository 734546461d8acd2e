import type {
  CatalogAdminApi,
  ImportPreview,
  ImportSettings,
  PreviewRow,
  PriceListColumn,
} from "@/api/catalogAdmin";
import { ApiError } from "@/api/errors";
import { formatRupeesShort } from "@/lib/money";
import type { FakeBackend } from "./backend";
import { buildProduct, createFakeId } from "./builders";
import type { FakeContext } from "./context";

/** The fake reads no file: every upload is this list, in these columns. */
const SAMPLE_ROWS = [
  { modelNo: "LS-DL12", name: "Halo 12W Recessed Downlight", mrp: 1298, finish: "White" },
  { modelNo: "LS-DL24", name: "Halo 24W Recessed Downlight", mrp: 2360, finish: "Black" },
  { modelNo: "LS-CH99", name: "Custom Atrium Chandelier", mrp: "On request", finish: "Brass" },
] as const;

const SAMPLE_COLUMNS: PriceListColumn[] = (
  [
    ["A", "Code", "modelNo", "modelNo"],
    ["B", "Description", "name", "name"],
    ["C", "MRP", "mrp", "price"],
    ["D", "Finish", "finish", null],
  ] as const
).map(([letter, heading, key, suggestedField]) => ({
  letter,
  heading,
  suggestedField,
  samples: SAMPLE_ROWS.map((row) => String(row[key])),
  suggestsIncludedGst: key === "mrp",
}));

function findProduct(backend: FakeBackend, modelNo: string) {
  return backend.getDocuments("products").find((product) => product.modelNo === modelNo);
}

function planImport(backend: FakeBackend, settings: ImportSettings): ImportPreview {
  if (!settings.fields.includes("modelNo")) {
    throw new ApiError(422, "invalid_price_list", "Choose the column that holds the model number.");
  }
  const rows = SAMPLE_ROWS.map(({ modelNo, name, mrp }, index): PreviewRow => {
    const row = { rowNumber: index + 2, modelNo, name, price: null, changes: [], reason: null };
    if (typeof mrp === "string") {
      return { ...row, status: "invalid", reason: `Cell C${index + 2}: “${mrp}” is not a price.` };
    }
    const price = settings.pricesIncludeGst
      ? Math.round((mrp * 10_000) / (100 + settings.defaultGstRate)) / 100
      : mrp;
    const stored = findProduct(backend, modelNo);
    if (!stored || stored.price === price) {
      return { ...row, price, status: stored ? "unchanged" : "new" };
    }
    const before = formatRupeesShort(stored.price);
    const changes = [{ label: "Price", before, after: formatRupeesShort(price) }];
    return { ...row, price, status: "changed", changes };
  });
  const countRows = (status: PreviewRow["status"]) =>
    rows.filter((row) => row.status === status).length;
  return {
    rows: rows.filter((row) => row.status !== "unchanged"),
    counts: {
      newCount: countRows("new"),
      changedCount: countRows("changed"),
      unchangedCount: countRows("unchanged"),
      invalidCount: countRows("invalid"),
      skippedCount: 0,
    },
  };
}

export function createFakeCatalogAdminApi({ backend, requireAdmin }: FakeContext): CatalogAdminApi {
  return {
    async uploadPriceList(_file, options) {
      requireAdmin();
      options?.onProgress?.(1);
      const sheet = { name: null, rowCount: SAMPLE_ROWS.length, columns: SAMPLE_COLUMNS };
      return { id: createFakeId(), sheets: [sheet], suggestedSheetIndex: 0 };
    },
    async previewPriceList(_id, settings) {
      requireAdmin();
      return planImport(backend, settings);
    },
    async importPriceList(_id, settings) {
      requireAdmin();
      const { rows, counts } = planImport(backend, settings);
      for (const { modelNo, name, price } of rows) {
        if (price === null) continue;
        const product =
          findProduct(backend, modelNo) ??
          buildProduct({ modelNo, name, brand: settings.defaultBrand, type: settings.defaultType });
        backend.storeDocument("products", { ...product, price, version: product.version + 1 });
      }
      return counts;
    },
  };
}
