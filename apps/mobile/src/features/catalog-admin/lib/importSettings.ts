import type { ColumnField, ImportSettings, PriceList, PriceListColumn } from "@/api/catalogAdmin";
import { DEFAULT_GST_RATE } from "@/features/quotations/lib/limits";

export const MAX_PRICE_LIST_BYTES = 20 * 1024 * 1024;

export const FIELD_LABELS: Record<ColumnField, string> = {
  modelNo: "Model number",
  name: "Name",
  price: "Price",
  extraSpec: "Extra spec",
  brand: "Brand",
  type: "Type",
  gstRate: "GST rate",
  hsnCode: "HSN code",
  wattage: "Wattage",
  cct: "CCT",
  dimensions: "Dimensions",
  cutOut: "Cut-out",
  beamAngle: "Beam angle",
  ipRating: "IP rating",
};

export function getColumns(priceList: PriceList, sheetIndex: number): PriceListColumn[] {
  return priceList.sheets[sheetIndex]?.columns ?? [];
}

export function getColumnTitle(column: PriceListColumn): string {
  return column.heading || `Column ${column.letter}`;
}

export function suggestSettings(priceList: PriceList, sheetIndex: number): ImportSettings {
  const columns = getColumns(priceList, sheetIndex);
  const priceColumn = columns.find((column) => column.suggestedField === "price");
  return {
    sheetIndex,
    fields: columns.map((column) => column.suggestedField),
    pricesIncludeGst: priceColumn?.suggestsIncludedGst ?? false,
    defaultBrand: "",
    defaultType: "",
    defaultGstRate: DEFAULT_GST_RATE,
  };
}

/** Maps a column to `field`, which the column that had it gives up. Extra specs can repeat. */
export function assignField(
  settings: ImportSettings,
  column: PriceListColumn,
  columnIndex: number,
  field: ColumnField | null,
): ImportSettings {
  if (settings.fields[columnIndex] === field) return settings;
  const fields = settings.fields.map((current, index) => {
    if (index === columnIndex) return field;
    return current === field && field !== "extraSpec" ? null : current;
  });
  const pricesIncludeGst =
    field === "price" ? column.suggestsIncludedGst : settings.pricesIncludeGst;
  return { ...settings, fields, pricesIncludeGst };
}
