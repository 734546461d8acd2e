import { useState } from "react";
import type { ImportCounts, ImportPreview, ImportSettings, PriceList } from "@/api/catalogAdmin";
import { getErrorMessage, UserFacingError } from "@/api/errors";
import { useWorkspace } from "@/features/sync/hooks/useWorkspace";
import { useApi, useDevice } from "@/services";
import { MAX_PRICE_LIST_BYTES, suggestSettings } from "../lib/importSettings";

export interface OpenPriceList {
  fileName: string;
  priceList: PriceList;
  settings: ImportSettings;
}

type Step =
  | { name: "file" }
  | { name: "uploading"; fileName: string; fraction: number }
  | { name: "columns"; list: OpenPriceList }
  | { name: "preview"; list: OpenPriceList; preview: ImportPreview }
  | { name: "done"; list: OpenPriceList; counts: ImportCounts };

export function usePriceListImport() {
  const { catalogAdmin } = useApi();
  const { documents, haptics } = useDevice();
  const workspace = useWorkspace();
  const [step, setStep] = useState<Step>({ name: "file" });
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function openStep(nextStep: Step): void {
    setErrorMessage(null);
    setStep(nextStep);
  }

  /** Opens the step that `loadStep` returns, or stays on the present one and shows the error. */
  async function advance(loadStep: () => Promise<Step>): Promise<void> {
    try {
      openStep(await loadStep());
    } catch (error) {
      haptics.playWarning();
      setStep(step);
      setErrorMessage(getErrorMessage(error));
    }
  }

  async function uploadFile(): Promise<Step> {
    const result = await documents.pickSpreadsheet();
    if (result.status !== "picked") return step;
    const { name: fileName, byteCount } = result.value;
    if ((byteCount ?? 0) > MAX_PRICE_LIST_BYTES) {
      throw new UserFacingError(
        "This file is larger than 20 MB. Split it, or remove its pictures.",
      );
    }
    const onProgress = (fraction: number) => openStep({ name: "uploading", fileName, fraction });
    onProgress(0);
    const priceList = await catalogAdmin.uploadPriceList(result.value, { onProgress });
    const settings = suggestSettings(priceList, priceList.suggestedSheetIndex);
    return { name: "columns", list: { fileName, priceList, settings } };
  }

  return {
    step,
    errorMessage,
    chooseFile: () => advance(uploadFile),
    openColumns: (list: OpenPriceList) => openStep({ name: "columns", list }),
    openPreview: (list: OpenPriceList) =>
      advance(async () => {
        const preview = await catalogAdmin.previewPriceList(list.priceList.id, list.settings);
        return { name: "preview", list, preview };
      }),
    importList: (list: OpenPriceList) =>
      advance(async () => {
        const counts = await catalogAdmin.importPriceList(list.priceList.id, list.settings);
        haptics.playSuccess();
        void workspace.syncNow();
        return { name: "done", list, counts };
      }),
  };
}
