import type { Company, User } from "@/api/types";
import { Html, html } from "@/features/pdf/lib/html";
import { BASE_STYLES } from "@/features/pdf/lib/styles";
import { formatPhone } from "@/lib/phone";
import { joinDetails } from "@/lib/text";

/** Everything is inlined, because iOS prints no local URL and the export must work offline. */
export interface PdfAssets {
  /** TrueType fonts as base64. */
  fonts: { regular: string; semibold: string; serif: string };
  /** `data:` URIs by media URL. An image that is unavailable has no entry. */
  imageUris: ReadonlyMap<string, string>;
}

export interface Sender {
  company: Company | null;
  member: Pick<User, "name" | "email" | "phone">;
}

function renderFontFace(family: string, weight: number, base64: string): string {
  return `@font-face { font-family: "${family}"; font-weight: ${weight}; src: url(data:font/ttf;base64,${base64}); }`;
}

export function renderPhoto(url: string | undefined, assets: PdfAssets): Html {
  const uri = url && assets.imageUris.get(url);
  return uri ? html`<img class="photo" alt="" src="${uri}">` : html`<div class="photo"></div>`;
}

function renderLetterhead(company: Company, assets: PdfAssets): Html {
  const logoUri = company.logoUrl && assets.imageUris.get(company.logoUrl);
  return html`<header class="letterhead">
    <div class="brand">${logoUri && html`<img alt="" src="${logoUri}">`}<h2>${company.name}</h2></div>
    <div class="company muted">
      <p class="lines">${company.address}</p>
      <p>${joinDetails([company.phone && formatPhone(company.phone), company.email])}</p>
      ${company.gstin && html`<p><b>GSTIN ${company.gstin}</b></p>`}
    </div>
  </header>`;
}

function renderContact({ member, company }: Sender): Html {
  return html`<footer class="contact">
    <div>
      <p class="label">Your lighting consultant</p>
      <p><b>${member.name}</b></p>
      <p class="muted">${joinDetails([member.phone && formatPhone(member.phone), member.email])}</p>
    </div>
    ${company?.name && html`<p class="muted">For ${company.name}</p>`}
  </footer>`;
}

interface DocumentParts extends Sender {
  title: string;
  styles: string;
  body: Html;
  assets: PdfAssets;
}

/** Returns a self-contained page with the letterhead above `body` and the contact below it. */
export function renderDocument({ title, styles, body, assets, ...sender }: DocumentParts): string {
  const stylesheet = [
    renderFontFace("Inter", 400, assets.fonts.regular),
    renderFontFace("Inter", 600, assets.fonts.semibold),
    renderFontFace("Instrument Serif", 400, assets.fonts.serif),
    BASE_STYLES,
    styles,
  ].join("\n");
  return html`<!doctype html>
<html lang="en-IN">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title}</title>
    <style>${new Html(stylesheet)}</style>
  </head>
  <body>
    ${sender.company?.name && renderLetterhead(sender.company, assets)}
    ${body}
    ${renderContact(sender)}
  </body>
</html>`.markup;
}
