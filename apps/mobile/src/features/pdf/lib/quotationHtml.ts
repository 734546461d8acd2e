import type { Customer, Quotation, QuoteItem } from "@/api/types";
import { formatAmountInWords } from "@/features/pdf/lib/amountInWords";
import { selectClientSpecs } from "@/features/pdf/lib/clientSpecs";
import {
  type PdfAssets,
  renderDocument,
  renderPhoto,
  type Sender,
} from "@/features/pdf/lib/document";
import { type Html, html } from "@/features/pdf/lib/html";
import { QUOTATION_STYLES } from "@/features/pdf/lib/styles";
import { groupItemsByRoom } from "@/features/quotations/lib/rooms";
import { calculateLineTotal, calculateTotals } from "@/features/quotations/lib/totals";
import { DEFAULT_TIME_ZONE, formatCalendarDate, getCalendarDate } from "@/lib/dates";
import { formatRupees } from "@/lib/money";
import { formatPhone } from "@/lib/phone";
import { joinDetails } from "@/lib/text";

interface QuotationDocument extends Sender {
  quotation: Quotation;
  customer: Customer | null | undefined;
}

function renderPair(label: string, value: string, className = ""): Html {
  return html`<p class="pair ${className}"><span>${label}</span><span class="amount">${value}</span></p>`;
}

function renderCustomer(customer: Customer): Html {
  return html`<p class="label">Quotation for</p>
    <h1>${customer.name}</h1>
    <p class="muted lines">${customer.address}</p>
    <p class="muted">${joinDetails([formatPhone(customer.phone), customer.email])}</p>
    ${customer.gstin && html`<p class="muted"><b>GSTIN ${customer.gstin}</b></p>`}`;
}

function renderSummary({ quotation, customer, company }: QuotationDocument): Html {
  const date = getCalendarDate(quotation.updatedAt, company?.timeZone ?? DEFAULT_TIME_ZONE);
  return html`<section class="summary">
    <div>${customer ? renderCustomer(customer) : html`<h1>Quotation</h1>`}</div>
    <div class="facts">
      ${renderPair("Number", quotation.number)}
      ${renderPair("Date", formatCalendarDate(date))}
      ${renderPair("Valid until", formatCalendarDate(quotation.validUntil))}
    </div>
  </section>`;
}

function renderItem(item: QuoteItem, serialNumber: number, assets: PdfAssets): Html {
  const identifiers = [item.brand, item.modelNoSnapshot, item.hsnCode && `HSN ${item.hsnCode}`];
  const specs = selectClientSpecs(item.specs).map(
    ({ label, value }) => html`<span><span class="muted">${label}:</span> ${value}</span> `,
  );
  return html`<tr>
    <td class="muted">${serialNumber}</td>
    <td>${item.imageUrls.length > 0 && renderPhoto(item.imageUrls[0], assets)}</td>
    <td class="description">
      <b>${item.nameSnapshot}</b>
      <p>${joinDetails(identifiers)}</p>
      <p class="specs">${specs}</p>
      ${item.note && html`<p class="note lines">${item.note}</p>`}
    </td>
    <td class="amount">${item.qty}</td>
    <td class="amount">
      ${formatRupees(item.unitPrice)}
      ${item.discountPct > 0 && html`<p class="saving">${item.discountPct}% off</p>`}
    </td>
    <td class="amount">${item.gstRate}%</td>
    <td class="amount"><b>${formatRupees(calculateLineTotal(item))}</b></td>
  </tr>`;
}

function renderItems(items: QuoteItem[], assets: PdfAssets): Html {
  const rooms = groupItemsByRoom(items);
  const orderedItems = rooms.flatMap((room) => room.items);
  const rows = rooms.map((room) => [
    room.heading &&
      html`<tr class="room">
        <td colspan="6"><h2>${room.heading}</h2></td>
        <td class="amount muted">${formatRupees(room.subtotal)}</td>
      </tr>`,
    room.items.map((item) => renderItem(item, orderedItems.indexOf(item) + 1, assets)),
  ]);
  return html`<table>
    <thead>
      <tr>
        <th>#</th><th colspan="2">Item</th><th class="amount">Qty</th><th class="amount">Rate</th>
        <th class="amount">GST</th><th class="amount">Amount</th>
      </tr>
    </thead>
    <tbody>${rows}</tbody>
  </table>`;
}

function renderTotals({ items, quoteDiscountPct }: Quotation): Html {
  const { subtotal, discountTotal, gstRows, grandTotal } = calculateTotals(items, quoteDiscountPct);
  return html`<section class="closing">
    <div><p class="label">Total in words</p><p>${formatAmountInWords(grandTotal)}</p></div>
    <div class="totals">
      ${renderPair("Subtotal", formatRupees(subtotal))}
      ${discountTotal > 0 && renderPair(`Discount ${quoteDiscountPct}%`, formatRupees(-discountTotal), "saving")}
      ${gstRows.map((row) => renderPair(`GST ${row.gstRate}%`, formatRupees(row.taxAmount)))}
      ${renderPair("Total", formatRupees(grandTotal), "total")}
    </div>
  </section>`;
}

export function renderQuotationHtml(source: QuotationDocument, assets: PdfAssets): string {
  const { quotation, company, member } = source;
  const terms = quotation.terms.trim();
  const body = html`${renderSummary(source)}
    ${renderItems(quotation.items, assets)}
    ${renderTotals(quotation)}
    ${terms && html`<section class="terms"><h2>Terms</h2><p class="lines">${terms}</p></section>`}`;
  const title = `Quotation ${quotation.number}`;
  return renderDocument({ title, styles: QUOTATION_STYLES, body, assets, company, member });
}
