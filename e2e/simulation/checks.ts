import { isDeepStrictEqual } from "node:util";
import type { HeadlessApp } from "@dev/headless/headlessApp";
import { WRITABLE_TYPES } from "@/features/sync/lib/documents";
import { getMarkers, type History } from "./history";

function listSortedDocuments({ workspace }: HeadlessApp): unknown[] {
  return WRITABLE_TYPES.map((type) =>
    [...workspace.getDocuments(type)].sort((first, second) => first.id.localeCompare(second.id)),
  );
}

/** `observer` has only ever pulled, so it holds exactly what the server holds. */
export function checkConvergence(apps: readonly HeadlessApp[], observer: HeadlessApp): string[] {
  return apps.flatMap((app, index) => {
    const { pendingCount, issues } = app.workspace.getSyncStatus();
    const violations = issues
      // A stale delete is the only write here that the server may refuse.
      .filter(({ kind, message }) => kind === "rejected" && !message.includes("already sent"))
      .map(({ label, message }) => `Device ${index} had ${label} rejected: ${message}`);
    if (pendingCount > 0) violations.push(`Device ${index} has ${pendingCount} unsent documents`);
    if (!isDeepStrictEqual(listSortedDocuments(app), listSortedDocuments(observer))) {
      violations.push(`Device ${index} differs from the server`);
    }
    return violations;
  });
}

export function checkNumbers({ workspace }: HeadlessApp): string[] {
  return workspace
    .getDocuments("quotations")
    .map(({ number }) => number)
    .filter((number, index, numbers) => numbers.indexOf(number) !== index)
    .map((number) => `Number ${number} is used twice`);
}

/** Checks that every saved edit is in its quotation or in one of its earlier versions. */
export async function checkEdits(
  { api, workspace }: HeadlessApp,
  history: History,
): Promise<string[]> {
  const quotations = [
    ...workspace.getDocuments("quotations"),
    ...workspace.getDeletedDocuments("quotations"),
  ];
  const violations = [];
  for (const [id, markers] of history.markersByQuotationId) {
    const quotation = quotations.find((candidate) => candidate.id === id);
    const contents = quotation ? [quotation, ...(await api.quotations.listVersions(id))] : [];
    const keptMarkers = new Set(contents.flatMap(({ terms }) => getMarkers(terms)));
    for (const marker of markers) {
      if (!keptMarkers.has(marker)) violations.push(`Edit ${marker} of quotation ${id} was lost`);
    }
  }
  return violations;
}
