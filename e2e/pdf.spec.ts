import {
  buildCompany,
  buildCustomer,
  buildProduct,
  buildQuotation,
  buildQuoteItem,
  MEMBER,
} from "@dev/fake-api/builders";
import {
  loadSampleAssets,
  printPdf,
  readPageTexts,
  SAMPLE_IMAGE_URL,
} from "@dev/testing/samplePdfs";
import { expect, test } from "@playwright/test";
import { getDocumentProxy } from "unpdf";
import { renderLookbookHtml } from "@/features/pdf/lib/lookbookHtml";
import { renderQuotationHtml } from "@/features/pdf/lib/quotationHtml";

const ASSETS = loadSampleAssets();
const SENDER = { company: buildCompany(), member: { ...MEMBER, phone: "9000000001" } };
const CUSTOMER = buildCustomer({ gstin: "27AAPFU0939F1ZV" });

function buildItem(overrides = {}) {
  return buildQuoteItem({ imageUrls: [SAMPLE_IMAGE_URL], hsnCode: "94051100", ...overrides });
}

function printQuotation(browser, overrides, customer = CUSTOMER) {
  const quotation = buildQuotation({ validUntil: "2027-01-31", ...overrides });
  return printPdf(browser, renderQuotationHtml({ quotation, customer, ...SENDER }, ASSETS));
}

async function readQuotationText(browser, overrides, customer = CUSTOMER) {
  return (await readPageTexts(await printQuotation(browser, overrides, customer))).join(" ");
}

test("one item gives one A4 page", async ({ browser }) => {
  const pdf = await printQuotation(browser, { items: [buildItem()], terms: "50% advance." });
  const document = await getDocumentProxy(new Uint8Array(pdf));
  const { width, height } = (await document.getPage(1)).getViewport({ scale: 1 });
  expect([document.numPages, Math.round(width), Math.round(height)]).toEqual([1, 595, 842]);
});

test("names both parties, the item's codes, the validity and the contact", async ({ browser }) => {
  const specs = [{ label: "Wattage", value: "12 W" }];
  const text = await readQuotationText(browser, { items: [buildItem({ specs })] });
  for (const expected of [
    "Test Lighting",
    "GSTIN 29ABCDE1234F1Z5",
    "GSTIN 27AAPFU0939F1ZV",
    "HSN 94051100",
    "Wattage: 12 W",
    "Valid until 31 Jan 2027",
    "Showroom Member +91 90000 00001",
  ]) {
    expect(text).toContain(expected);
  }
});

test("rounds half a paisa up", async ({ browser }) => {
  const items = [buildItem({ unitPrice: 1024.85, discountPct: 50 })];
  expect(await readQuotationText(browser, { items })).toContain("Subtotal ₹512.43");
});

test("prints one GST row per rate, and the total in words", async ({ browser }) => {
  const items = [buildItem({ unitPrice: 10_000 }), buildItem({ unitPrice: 2000, gstRate: 5 })];
  expect(await readQuotationText(browser, { items, quoteDiscountPct: 10 })).toContain(
    "Rupees Twelve Thousand Five Hundred Ten Only Subtotal ₹12,000.00 Discount 10% −₹1,200.00 GST 5% ₹90.00 GST 18% ₹1,620.00 Total ₹12,510.00",
  );
});

test("gives each room its subtotal", async ({ browser }) => {
  const items = [buildItem({ qty: 8, room: "Living" }), buildItem({ qty: 4, room: "Bedroom" })];
  expect(await readQuotationText(browser, { items })).toMatch(
    /Living ₹8,000.00.*Bedroom ₹4,000.00/,
  );
});

test("draws ₹ from the bundled regular and semibold fonts", async ({ browser }) => {
  const pdf = await printQuotation(browser, { items: [buildItem()] });
  const fontNames = pdf.toString("latin1").match(/(?<=\/FontName \/\w{6}\+)[\w-]+/g);
  expect(new Set(fontNames)).toEqual(
    new Set(["Inter-Regular", "Inter-SemiBold", "InstrumentSerif-Regular"]),
  );
});

test("embeds the pictures without a network", async ({ browser }) => {
  const pdf = await printQuotation(browser, { items: [buildItem()] });
  expect(pdf.toString("latin1")).toContain("/DCTDecode");
});

test("prints markup as text", async ({ browser }) => {
  const markup = `<img src=x>"&amp;</td>`;
  const items = [buildItem({ nameSnapshot: markup, room: markup, note: markup })];
  const customer = buildCustomer({ name: markup });
  const text = await readQuotationText(browser, { items, terms: markup }, customer);
  expect(text.split(markup)).toHaveLength(6);
});

test.describe("with 40 items, a 300-character name and 80 lines of terms", () => {
  let pageTexts: string[];

  test.beforeAll(async ({ browser }) => {
    const items = Array.from({ length: 40 }, (_, index) =>
      buildItem({
        nameSnapshot: `Start${index}. ${index === 7 ? "Chandelier ".repeat(26) : ""}`,
        note: `End${index}.`,
      }),
    );
    const terms = Array.from({ length: 80 }, (_, index) => `Term ${index + 1}.`).join("\n");
    pageTexts = await readPageTexts(await printQuotation(browser, { items, terms }));
  });

  test("no row is cut", () => {
    const countMatches = (pattern) => pageTexts.map((text) => text.match(pattern)?.length ?? 0);
    expect(countMatches(/End\d+\./g)).toEqual(countMatches(/Start\d+\./g));
  });

  test("the column headings repeat on every page of items", () => {
    const itemPages = pageTexts.filter((text) => text.includes("Start"));
    expect(itemPages.length).toBeGreaterThan(2);
    expect(itemPages.filter((text) => !/QTY RATE GST AMOUNT/i.test(text))).toEqual([]);
  });

  test("the totals stay together", () => {
    expect(pageTexts.find((text) => text.includes("Subtotal"))).toContain("Total ₹47,200.00");
  });

  test("the last line of the terms is printed", () => {
    expect(pageTexts.join(" ")).toContain("Term 80.");
  });
});

test("a look-book holds no price, not even one among the specs", async ({ browser }) => {
  const products = [buildProduct({ price: 98_765, extraSpecs: { MRP: "116543", CRI: "90+" } })];
  const html = renderLookbookHtml({ products, ...SENDER }, ASSETS);
  const [text] = await readPageTexts(await printPdf(browser, html));
  expect(text).toContain("CRI 90+");
  expect(text).not.toMatch(/₹|98,?765|116543|MRP/);
});
