import type { components } from "./schema";

export type Schemas = components["schemas"];

export type Basket = Schemas["Basket"];
export type Company = Schemas["Company"];
export type Customer = Schemas["Customer"];
export type Product = Schemas["Product"];
export type Quotation = Schemas["Quotation"];
export type QuotationState = Quotation["state"];
export type QuotationVersion = Schemas["EarlierVersion"];
export type QuoteItem = Schemas["QuoteItem"];
export type TeamMember = Schemas["TeamMember"];
export type User = Schemas["User"];
