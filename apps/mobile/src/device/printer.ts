import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import type { Printer } from "@/device/types";

const A4_POINTS = { width: 595, height: 842 };
// Only iOS reads this option. Android takes the same margins from the HTML's @page rule.
const MARGIN_POINTS = { top: 36, right: 36, bottom: 42, left: 36 };

export const printer: Printer = {
  async createPdf(html, fileName) {
    const { uri } = await printToFileAsync({ html, ...A4_POINTS, margins: MARGIN_POINTS });
    const destination = new File(Paths.cache, fileName);
    await new File(uri).move(destination, { overwrite: true });
    return { uri: destination.uri, name: fileName, mimeType: "application/pdf" };
  },
};
