import type { Product } from "@/api/types";
import { getClientImageUrls, getProductSpecs } from "@/features/catalog/lib/specs";
import { selectClientSpecs } from "@/features/pdf/lib/clientSpecs";
import {
  type PdfAssets,
  renderDocument,
  renderPhoto,
  type Sender,
} from "@/features/pdf/lib/document";
import { type Html, html } from "@/features/pdf/lib/html";
import { LOOKBOOK_STYLES } from "@/features/pdf/lib/styles";
import { formatQuantity, joinDetails } from "@/lib/text";

function renderProduct(product: Product, assets: PdfAssets): Html {
  const specRows = selectClientSpecs(getProductSpecs(product)).map(
    ({ label, value }) =>
      html`<p class="spec"><span class="muted">${label}</span><span>${value}</span></p>`,
  );
  return html`<section class="light">
    ${renderPhoto(getClientImageUrls(product)[0], assets)}
    <div class="details">
      <p class="muted">${joinDetails([product.brand, product.modelNo])}</p>
      <h2>${product.name}</h2>
      ${specRows}
    </div>
  </section>`;
}

/** The look-book holds no price. */
export function renderLookbookHtml(
  { products, ...sender }: Sender & { products: readonly Product[] },
  assets: PdfAssets,
): string {
  const body = html`<h1>${formatQuantity(products.length, "light")}, chosen for you</h1>
    ${products.map((product) => renderProduct(product, assets))}`;
  return renderDocument({ title: "Look-book", styles: LOOKBOOK_STYLES, body, assets, ...sender });
}
