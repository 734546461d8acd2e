/* biome-ignore-all lint/complexity/noImportantStyles: visibility must override any component's display. */

[hidden] {
  display: none !important;
}

@media (scripting: none) {
  .needs-script {
    display: none !important;
  }
}

@media screen {
  .print-only {
    display: none !important;
  }
}

@page {
  size: A4;
  margin: 14mm 14mm 16mm;

  @bottom-right {
    content: "Page " counter(page) " of " counter(pages);
    color: #696254;
    font:
      7.5pt Inter,
      sans-serif;
  }
}

@media print {
  :root {
    --background: #fff;
    --gutter: 0px;
    font-size: 13px;
    print-color-adjust: exact;
  }
  .screen-only,
  .preview-banner,
  .action-bar,
  .update-offer,
  .secondary-actions,
  .button,
  .caret,
  .avatar,
  .hero picture,
  .item-details .gallery,
  .product summary,
  .product details .gallery,
  .closing h2,
  .lookbook-title br,
  dialog {
    display: none !important;
  }
  /* A browser without this pseudo-element prints the specs of expanded items only. */
  details::details-content {
    content-visibility: visible;
  }
  .item,
  .totals,
  .contact,
  .notice,
  .product,
  footer {
    break-inside: avoid;
  }
  .room-heading,
  .terms h2 {
    break-after: avoid;
  }

  .hero,
  .hero.plain {
    display: grid;
    grid-template-columns: 1fr auto;
    align-items: start;
    gap: 20px;
    min-height: 0;
    padding: 0 0 16px;
    border-bottom: 2px solid var(--accent);
    background: none;
    color: inherit;
  }
  .hero .brand {
    font-size: 1.0625rem;
  }
  .letterhead {
    max-width: 80mm;
    color: var(--secondary-text);
    font-size: 0.8125rem;
    text-align: right;
  }
  .letterhead strong {
    display: none;
  }
  .hero-text {
    grid-column: 1 / 3;
  }
  .quotation main {
    display: block;
    padding-top: 0;
  }
  .quotation main > * {
    margin: 18px 0 0;
  }
  .quotation footer {
    padding: 4px 0 0;
  }
  .item {
    min-height: 92px;
  }
  .item-row {
    --thumbnail-size: 72px;
    grid-template-columns: 72px minmax(0, 1fr) auto 0;
    align-items: start;
    padding: 10px 0 4px;
  }
  .thumbnail {
    margin-bottom: -72px;
    border-radius: 8px;
  }
  .item-text {
    gap: 2px;
    padding-left: 14px;
  }
  .item-price .discount {
    display: inline;
  }
  .item-details {
    padding: 0 0 10px 86px;
  }
  .item-details .specs {
    display: flex;
    flex-wrap: wrap;
    gap: 0 12px;
  }
  .item-details .specs div {
    display: flex;
    gap: 4px;
  }
  .item-details .specs dd {
    font-size: 0.75rem;
  }
  .quotation main > .totals {
    width: 90mm;
    margin-left: auto;
    padding: 12px 16px;
  }
  .contact {
    padding: 10px 0 0;
    border-width: 1px 0 0;
    border-radius: 0;
  }
  .contact p {
    display: flex;
    flex-wrap: wrap;
    align-items: baseline;
    gap: 0 12px;
    margin: 0;
  }

  .lookbook {
    padding: 0;
  }
  .lookbook-title {
    margin-top: 12px;
    font-size: 2.25rem;
  }
  .product {
    grid-template-columns: 58mm minmax(0, 1fr);
    align-items: start;
    gap: 8mm;
    margin-bottom: 6mm;
  }
  .product-image {
    aspect-ratio: 1;
    border-radius: 12px;
  }
  .product .specs {
    grid-template-columns: repeat(3, 1fr);
    gap: 8px 12px;
    margin-top: 12px;
    padding-top: 12px;
  }
  .single .product {
    grid-template-columns: 90mm minmax(0, 1fr);
  }
  .single .product .specs {
    grid-template-columns: 1fr 1fr;
  }
  .single .gallery img {
    width: 100%;
  }
  .closing,
  .lookbook footer {
    max-width: none;
    margin-top: 16px;
    text-align: left;
  }
}
