import { type PhoneNumber, parsePhoneNumberFromString } from "libphonenumber-js/min";

function parsePhone(text: string): PhoneNumber | null {
  const phone = parsePhoneNumberFromString(text, "IN");
  return phone?.isValid() ? phone : null;
}

export function isValidPhone(text: string): boolean {
  return parsePhone(text) !== null;
}

/** Returns `text` in international format, or unchanged if it is not a valid number. */
export function formatPhone(text: string): string {
  return parsePhone(text)?.formatInternational() ?? text;
}

export function getCallUrl(text: string): string | null {
  return parsePhone(text)?.getURI() ?? null;
}

export function getWhatsAppUrl(text: string, message?: string): string | null {
  const phone = parsePhone(text);
  if (!phone) {
    return null;
  }
  const query = message ? `?text=${encodeURIComponent(message)}` : "";
  return `https://wa.me/${phone.number.slice(1)}${query}`;
}
