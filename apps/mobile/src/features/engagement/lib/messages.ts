import type { ClientContact, Insight } from "@/api/engagement";

function getMessageBody(number: string, kind: Insight["kind"] | undefined): string {
  switch (kind) {
    case "accepted":
      return `thank you for accepting quotation ${number}. When is a good time to confirm the order?`;
    case "changesRequested":
      return `thank you for your note on quotation ${number}. When is a good time to go over the changes?`;
    case "expiringSoon":
      return `quotation ${number} expires soon. Would you like to go ahead, or shall I change anything?`;
    case "expired":
      return `quotation ${number} has passed its date. Would you like me to renew it?`;
    case "notOpened":
      return `here is your quotation ${number} again, in case it did not reach you.`;
    default:
      return `do you have any questions about quotation ${number}? I am happy to help.`;
  }
}

/** Returns a WhatsApp message for the member to edit. It never mentions what the client viewed. */
export function createFollowUpMessage(contact: ClientContact, kind?: Insight["kind"]): string {
  const message = `Hello ${contact.name}, ${getMessageBody(contact.quotationNumber, kind)}`;
  return contact.linkUrl ? `${message}\n${contact.linkUrl}` : message;
}
