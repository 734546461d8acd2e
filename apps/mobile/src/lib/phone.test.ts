import phoneCases from "../../../../test-cases/whatsapp-numbers.json";
import { formatPhone, getCallUrl, getWhatsAppUrl } from "./phone";

it.each(phoneCases)("opens WhatsApp at $expected for $phone", ({ phone, expected }) => {
  expect(getWhatsAppUrl(phone)).toBe(expected && `https://wa.me/${expected}`);
});

it("encodes the WhatsApp message", () => {
  expect(getWhatsAppUrl("9876543210", "A & B")).toBe("https://wa.me/919876543210?text=A%20%26%20B");
});

it("dials with the country code", () => {
  expect(getCallUrl("098765-43210")).toBe("tel:+919876543210");
});

it("leaves an invalid number as it was typed", () => {
  expect(formatPhone("ext. 12")).toBe("ext. 12");
});
