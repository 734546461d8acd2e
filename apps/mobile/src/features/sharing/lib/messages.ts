interface QuotationMessageParts {
  customerName: string;
  quotationNumber: string;
  companyName: string | undefined;
  url: string;
}

/** The message names no amount: the link stays current, and a chat message does not. */
export function createQuotationMessage(parts: QuotationMessageParts): string {
  const sender = parts.companyName ? ` from ${parts.companyName}` : "";
  return [
    `Hello ${parts.customerName}, here is your lighting quotation${sender} (${parts.quotationNumber}).`,
    "You can see every light, then accept or ask for changes:",
    parts.url,
  ].join("\n");
}

interface LookbookMessageParts {
  productNames: readonly string[];
  companyName: string | undefined;
  url: string;
}

export function createLookbookMessage(parts: LookbookMessageParts): string {
  const { productNames, companyName, url } = parts;
  const sender = companyName ? ` from ${companyName}` : "";
  const introduction =
    productNames.length === 1
      ? `Have a look at the ${productNames[0]}${sender}:`
      : `Here are some lights${sender}, chosen for you:`;
  return `${introduction}\n${url}`;
}
