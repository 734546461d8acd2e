import type { Product, QuoteItem } from "@/api/types";
import { getClientImageUrls, getProductSpecs } from "@/features/catalog/lib/specs";
import { DEFAULT_GST_RATE } from "./limits";

type ItemOptions = Partial<Pick<QuoteItem, "qty" | "room" | "note">>;

type CustomItemFields = ItemOptions &
  Partial<Pick<QuoteItem, "unitPrice" | "discountPct" | "gstRate">> & { name: string };

/** Copies all that the client sees of `product`, so that catalog edits never change the item. */
export function createItemFromProduct(
  id: string,
  product: Product,
  { qty = 1, room = null, note = null }: ItemOptions = {},
): QuoteItem {
  return {
    id,
    productId: product.id,
    nameSnapshot: product.name,
    modelNoSnapshot: product.modelNo,
    qty,
    unitPrice: product.price,
    discountPct: 0,
    gstRate: product.gstRate,
    room,
    note,
    brand: product.brand || null,
    hsnCode: product.hsnCode,
    catalogPrice: product.price,
    imageUrls: getClientImageUrls(product),
    specs: getProductSpecs(product),
  };
}

/** Creates an item that is not in the catalog, such as installation. */
export function createCustomItem(id: string, fields: CustomItemFields): QuoteItem {
  return {
    id,
    productId: null,
    nameSnapshot: fields.name,
    modelNoSnapshot: "",
    qty: fields.qty ?? 1,
    unitPrice: fields.unitPrice ?? 0,
    discountPct: fields.discountPct ?? 0,
    gstRate: fields.gstRate ?? DEFAULT_GST_RATE,
    room: fields.room ?? null,
    note: fields.note ?? null,
    brand: null,
    hsnCode: null,
    catalogPrice: null,
    imageUrls: [],
    specs: [],
  };
}
