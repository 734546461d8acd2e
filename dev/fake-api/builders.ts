import type { Basket, Company, Customer, Product, Quotation, QuoteItem, User } from "@/api/types";
import { calculateTotals } from "@/features/quotations/lib/totals";

export const TEST_PASSWORD = "test-password";

const CREATED_AT = "2025-01-06T05:30:00.000Z";
const STORED_FIELDS = { version: 1, revision: 1, updatedAt: CREATED_AT, deleted: false };

let lastSerial = 0;

/** Returns a UUID that is unique within this process. */
export function createFakeId(): string {
  lastSerial += 1;
  return `fa4e0000-0000-4000-8000-${String(lastSerial).padStart(12, "0")}`;
}

export function buildUser(overrides: Partial<User> = {}): User {
  const id = createFakeId();
  return {
    id,
    email: `member${lastSerial}@example.com`,
    name: "Test Member",
    role: "member",
    active: true,
    phone: null,
    quotePrefix: "TM",
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export const MEMBER = buildUser({
  name: "Showroom Member",
  email: "showroom@example.com",
  quotePrefix: "SM",
});

export const OTHER_MEMBER = buildUser({
  name: "Projects Member",
  email: "projects@example.com",
  quotePrefix: "PM",
});

export const ADMIN = buildUser({
  name: "Demo Admin",
  email: "admin@example.com",
  role: "admin",
  quotePrefix: "DA",
});

export function buildCompany(overrides: Partial<Company> = {}): Company {
  return {
    name: "Test Lighting",
    logoUrl: null,
    address: "12 Market Road, Bengaluru 560001",
    phone: "+91 80 2345 6789",
    email: "hello@example.com",
    gstin: "29ABCDE1234F1Z5",
    timeZone: "Asia/Kolkata",
    defaultTerms: "50% advance with the order.",
    defaultValidityDays: 15,
    ...overrides,
  };
}

export function buildProduct(overrides: Partial<Product> = {}): Product {
  const id = createFakeId();
  return {
    ...STORED_FIELDS,
    id,
    modelNo: `TP-${lastSerial}`,
    name: "Halo 12W Recessed Downlight",
    brand: "Lumsara",
    type: "Downlight",
    wattage: 12,
    cct: "3000K",
    dimensions: "Ø110 × H68 mm",
    cutOut: "Ø95 mm",
    beamAngle: "36°",
    ipRating: "IP44",
    extraSpecs: {},
    price: 1000,
    hsnCode: "94051100",
    gstRate: 18,
    catalogImageUrls: [],
    renderImageUrls: [],
    ...overrides,
  };
}

export function buildCustomer(overrides: Partial<Customer> = {}): Customer {
  return {
    ...STORED_FIELDS,
    id: createFakeId(),
    ownerId: MEMBER.id,
    name: "Lakeview Residence",
    phone: "98765 43210",
    email: null,
    gstin: null,
    address: null,
    sourceContactId: null,
    ...overrides,
  };
}

export function buildQuoteItem(overrides: Partial<QuoteItem> = {}): QuoteItem {
  return {
    id: createFakeId(),
    productId: null,
    nameSnapshot: "Halo 12W Recessed Downlight",
    modelNoSnapshot: "LS-DL12",
    qty: 1,
    unitPrice: 1000,
    discountPct: 0,
    gstRate: 18,
    room: null,
    note: null,
    brand: null,
    hsnCode: null,
    catalogPrice: null,
    imageUrls: [],
    specs: [],
    ...overrides,
  };
}

/** The totals follow `items` and `quoteDiscountPct` unless they are overridden too. */
export function buildQuotation(overrides: Partial<Quotation> = {}): Quotation {
  const { items = [], quoteDiscountPct = 0 } = overrides;
  const { gstRows: _gstRows, ...totals } = calculateTotals(items, quoteDiscountPct);
  const id = createFakeId();
  return {
    ...STORED_FIELDS,
    ...totals,
    id,
    ownerId: MEMBER.id,
    number: `Q-2025-SM${String(lastSerial).padStart(4, "0")}`,
    customerId: null,
    state: "draft",
    stateChangedAt: null,
    items,
    quoteDiscountPct,
    terms: "",
    validUntil: "2099-12-31",
    createdAt: CREATED_AT,
    shareToken: null,
    sentAt: null,
    firstOpenedAt: null,
    lastOpenedAt: null,
    openCount: 0,
    response: null,
    earlierVersionCount: 0,
    ...overrides,
  };
}

export function buildBasket(overrides: Partial<Basket> = {}): Basket {
  const ownerId = overrides.ownerId ?? MEMBER.id;
  return { ...STORED_FIELDS, id: ownerId, ownerId, productIds: [], ...overrides };
}
