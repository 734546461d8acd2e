import type { ApiSession } from "@/api/session";
import type { Workspace } from "@/features/sync/lib/workspace";
import type { MediaLibrary } from "./mediaLibrary";
import { createMediaPlan } from "./mediaPlan";

/** Keeps planning out of the start-up path, and limits how often edits repeat it. */
const UPDATE_DELAY_MS = 1_000;
const RETRY_DELAY_MS = 60_000;

/** Downloads and prunes images as the documents change. Returns the function that stops it. */
export function startMediaSync(
  library: MediaLibrary,
  workspace: Workspace,
  session: ApiSession,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastInputs: unknown[] = [];
  let retryAt = Number.POSITIVE_INFINITY;

  async function updateLibrary(): Promise<void> {
    timer = undefined;
    const { firstSync, isSyncing } = workspace.getSyncStatus();
    // A plan per page would take quadratic time, and its downloads would delay the next page.
    if (firstSync && isSyncing) return;
    const company = workspace.getCompany();
    const products = workspace.getDocuments("products");
    const quotations = workspace.getDocuments("quotations");
    const isOnline = workspace.isOnline();
    const isCatalogComplete = firstSync === null;
    // Most edits of a quotation change no image, and must not cost a pass over the catalog.
    const itemUrls = new Set(
      quotations.flatMap(({ items }) => items.map((item) => item.imageUrls[0])),
    );
    const inputs = [company, products, isOnline, isCatalogComplete, [...itemUrls].join()];
    if (inputs.every((input, index) => input === lastInputs[index]) && Date.now() < retryAt) return;
    lastInputs = inputs;
    retryAt = Number.POSITIVE_INFINITY;

    const { images, usedKeys } = createMediaPlan({ company, products, quotations });
    if (isCatalogComplete) void library.pruneImages(usedKeys);
    if (!isOnline) {
      library.pauseDownloads();
      library.measureProgress(images);
      return;
    }
    await library.downloadImages(images);
    if (library.progress.getState().errorMessage) retryAt = Date.now() + RETRY_DELAY_MS;
  }

  function scheduleUpdate(): void {
    timer ??= setTimeout(updateLibrary, UPDATE_DELAY_MS);
  }

  function stopMediaSync(): void {
    for (const unsubscribe of subscriptions) unsubscribe();
    clearTimeout(timer);
    library.pauseDownloads();
  }

  const subscriptions = [
    workspace.subscribe(scheduleUpdate),
    session.subscribe((event) => {
      if (event.kind !== "ended") return;
      stopMediaSync();
      if (event.reason === "disabled") void library.pruneImages(new Set());
    }),
  ];
  scheduleUpdate();
  return stopMediaSync;
}
