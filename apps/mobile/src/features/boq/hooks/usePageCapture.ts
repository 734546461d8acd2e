import { useState } from "react";
import { showToast } from "@/components/overlay/toasts";
import type { LocalPhoto } from "@/device/types";
import { useDevice } from "@/services";
import {
  getPageDirectory,
  insertElement,
  MAX_PAGE_COUNT,
  MAX_PAGE_SIDE,
  movePage,
} from "../lib/draft";
import { useBoqDraft } from "./useBoqDraft";

export type DeniedSource = "camera" | "gallery";

export function usePageCapture(quotationId: string) {
  const device = useDevice();
  const { draft, updateDraft } = useBoqDraft(quotationId);
  const [deniedSource, setDeniedSource] = useState<DeniedSource | null>(null);

  function updatePaths(update: (paths: readonly string[]) => readonly string[]): Promise<void> {
    return updateDraft(({ pagePaths }) => ({
      pagePaths: update(pagePaths).slice(0, MAX_PAGE_COUNT),
    }));
  }

  /** The picker's files are in the cache, which the phone may clear while the draft waits. */
  async function storePhoto(photo: LocalPhoto): Promise<string> {
    const path = `${getPageDirectory(quotationId)}/${device.createUuid()}.jpg`;
    await device.files.copyFile(photo.uri, "documents", path);
    return path;
  }

  async function takePhoto(): Promise<string[]> {
    const result = await device.photos.takePhoto({ maxSide: MAX_PAGE_SIDE });
    setDeniedSource(result.status === "denied" ? "camera" : null);
    return result.status === "picked" ? [await storePhoto(result.value)] : [];
  }

  async function pickPhotos(maxCount: number): Promise<string[]> {
    const result = await device.photos.pickPhotos({ maxSide: MAX_PAGE_SIDE, maxCount });
    if (result.status === "denied") setDeniedSource("gallery");
    return result.status === "picked" ? Promise.all(result.value.map(storePhoto)) : [];
  }

  async function appendPages(newPaths: readonly string[]): Promise<void> {
    if (newPaths.length > 0) await updatePaths((paths) => [...paths, ...newPaths]);
  }

  async function replacePage(path: string, [newPath]: readonly string[]): Promise<void> {
    if (newPath) await updatePaths((paths) => paths.map((old) => (old === path ? newPath : old)));
  }

  async function removePage(path: string): Promise<void> {
    const index = draft.pagePaths.indexOf(path);
    await updatePaths((paths) => paths.filter((other) => other !== path));
    const restorePage = () =>
      updateDraft(({ pagePaths, scanId }) =>
        scanId || pagePaths.length >= MAX_PAGE_COUNT
          ? {}
          : { pagePaths: insertElement(pagePaths, index, path) },
      );
    showToast({
      message: `Page ${index + 1} removed`,
      actions: [{ label: "Undo", onPress: restorePage }],
    });
  }

  return {
    deniedSource,
    addFromCamera: async () => appendPages(await takePhoto()),
    addFromGallery: async () =>
      appendPages(await pickPhotos(MAX_PAGE_COUNT - draft.pagePaths.length)),
    replaceFromCamera: async (path: string) => replacePage(path, await takePhoto()),
    replaceFromGallery: async (path: string) => replacePage(path, await pickPhotos(1)),
    movePage: (path: string, offset: number) =>
      updatePaths((paths) => movePage(paths, path, offset)),
    removePage,
  };
}
