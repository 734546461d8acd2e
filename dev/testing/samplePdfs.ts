import { readFileSync } from "node:fs";
import path from "node:path";
import { DEV_DIRECTORY } from "@dev/scripts/paths";
import type { Browser } from "@playwright/test";
import { extractText, getDocumentProxy } from "unpdf";
import type { PdfAssets } from "@/features/pdf/lib/document";

export const SAMPLE_IMAGE_URL = "/media/sample/large.jpg";

function readFont(modulePath: string): string {
  return readFileSync(require.resolve(`@expo-google-fonts/${modulePath}.ttf`), "base64");
}

/** The app's fonts, and one render under SAMPLE_IMAGE_URL. */
export function loadSampleAssets(): PdfAssets {
  const render = readFileSync(
    path.join(DEV_DIRECTORY, "demo/catalog/renders/LS-DL12.jpg"),
    "base64",
  );
  return {
    fonts: {
      regular: readFont("inter/400Regular/Inter_400Regular"),
      semibold: readFont("inter/600SemiBold/Inter_600SemiBold"),
      serif: readFont("instrument-serif/400Regular/InstrumentSerif_400Regular"),
    },
    imageUris: new Map([[SAMPLE_IMAGE_URL, `data:image/jpeg;base64,${render}`]]),
  };
}

/** Prints `html` in an offline page, with the engine that Android's WebView also uses. */
export async function printPdf(browser: Browser, html: string): Promise<Buffer> {
  const page = await browser.newPage({ offline: true });
  await page.setContent(html);
  await page.evaluate("document.fonts.ready");
  const pdf = await page.pdf({ preferCSSPageSize: true });
  await page.close();
  return pdf;
}

/** Returns each page's text with its white space collapsed. */
export async function readPageTexts(pdf: Buffer): Promise<string[]> {
  const { text } = await extractText(await getDocumentProxy(new Uint8Array(pdf)));
  return text.map((pageText) => pageText.replace(/\s+/g, " "));
}
