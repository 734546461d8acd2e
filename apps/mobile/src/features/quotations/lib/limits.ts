import { UserFacingError } from "@/api/errors";

export const MAX_ITEM_COUNT = 500;
export const MAX_QTY = 9999;
export const MAX_UNIT_PRICE = 9_999_999.99;
export const MAX_NAME_LENGTH = 300;
export const MAX_ROOM_LENGTH = 100;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_TERMS_LENGTH = 10_000;

export const GST_RATES = [0, 5, 12, 18, 28] as const;
export const DEFAULT_GST_RATE = 18;

/** An edit that would exceed a limit of the quotation. */
export class QuotationLimitError extends UserFacingError {
  override name = "QuotationLimitError";
}
