import type { Files, LocalFile } from "@/device/types";
import type { ReviewRow } from "./reviewRows";

export const MAX_PAGE_COUNT = 10;
/** Small print needs about this many pixels along the page. */
export const MAX_PAGE_SIDE = 2400;

/** A quotation's unfinished BOQ scan. It is stored on the phone until it is imported. */
export interface BoqDraft {
  /** In page order, relative to the documents directory. */
  pagePaths: readonly string[];
  /** Set once the pages are uploaded. */
  scanId: string | null;
  /** Set once the scan is read. From then on the review needs no connection. */
  rows: readonly ReviewRow[] | null;
  /** The numbers, from 1, of the pages on which the scan found no row. */
  unreadPageNumbers: readonly number[];
}

export const EMPTY_DRAFT: BoqDraft = {
  pagePaths: [],
  scanId: null,
  rows: null,
  unreadPageNumbers: [],
};

export function getDraftKey(quotationId: string): string {
  return `boqDraft:${quotationId}`;
}

export function getPageDirectory(quotationId: string): string {
  return `boq/${quotationId}`;
}

export function getPageFile(files: Files, path: string): LocalFile {
  return { uri: files.getUri("documents", path), name: "page.jpg", mimeType: "image/jpeg" };
}

export async function deletePageFiles(files: Files, quotationId: string): Promise<void> {
  const directory = getPageDirectory(quotationId);
  const names = await files.listFileNames("documents", directory);
  await Promise.all(names.map((name) => files.deleteFile("documents", `${directory}/${name}`)));
}

export function insertElement<Element>(
  elements: readonly Element[],
  index: number,
  element: Element,
): Element[] {
  return [...elements.slice(0, index), element, ...elements.slice(index)];
}

export function movePage(paths: readonly string[], path: string, offset: number): string[] {
  const otherPaths = paths.filter((other) => other !== path);
  return insertElement(otherPaths, Math.max(0, paths.indexOf(path) + offset), path);
}
