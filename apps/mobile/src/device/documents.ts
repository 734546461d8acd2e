import { getDocumentAsync } from "expo-document-picker";
import type { Documents } from "@/device/types";

// Android's document providers label CSV files with any of these types.
const SPREADSHEET_TYPES = [
  "text/csv",
  "text/comma-separated-values",
  "text/plain",
  "application/csv",
  "application/vnd.ms-excel",
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
];

export const documents: Documents = {
  async pickSpreadsheet() {
    const asset = (await getDocumentAsync({ type: SPREADSHEET_TYPES })).assets?.[0];
    if (!asset) {
      return { status: "cancelled" };
    }
    const { uri, name, mimeType = "application/octet-stream", size = null } = asset;
    return { status: "picked", value: { uri, name, mimeType, byteCount: size } };
  },
};
