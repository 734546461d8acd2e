import type { HttpClient } from "./httpClient";
import type { Basket, Customer, Product, Quotation, Schemas } from "./types";

export interface DocumentByType {
  products: Product;
  quotations: Quotation;
  customers: Customer;
  baskets: Basket;
}

export type DocumentType = keyof DocumentByType;

export type SyncPage = Schemas["SyncPage"];

/** "won" when the write replaced another device's edit; "lost" when that edit was kept. */
export type Conflict = Schemas["SavedQuotation"]["conflict"];

type SavedDocument<Type extends DocumentType> = DocumentByType[Type] & {
  conflict: Conflict;
};

export interface SyncApi {
  /** Returns the changes after `cursor`, or from the start if `cursor` is null. */
  getChanges(cursor: string | null): Promise<SyncPage>;
  /** `document.version` is the base version. Repeating `writeId` changes nothing. */
  putDocument<Type extends DocumentType>(
    type: Type,
    document: DocumentByType[Type],
    writeId?: string,
  ): Promise<SavedDocument<Type>>;
}

export function createSyncApi(http: HttpClient): SyncApi {
  return {
    getChanges: (cursor) => http.get("/sync", { params: { since: cursor } }),
    putDocument: (type, document, writeId) =>
      http.put(`/docs/${type}/${document.id}`, { ...document, writeId }),
  };
}
