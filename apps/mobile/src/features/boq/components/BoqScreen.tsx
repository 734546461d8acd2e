import { useState } from "react";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/screen/Screen";
import { useDocument } from "@/features/sync/hooks/useDocument";
import { navigateBack } from "@/lib/navigation";
import { useBoqDraft } from "../hooks/useBoqDraft";
import { usePageUpload } from "../hooks/usePageUpload";
import { CaptureScreen } from "./CaptureScreen";
import { ProgressScreen } from "./ProgressScreen";
import { ReadingScreen } from "./ReadingScreen";
import { ReviewScreen } from "./ReviewScreen";

/** Shows the step that the quotation's stored draft has reached. */
export function BoqScreen({ quotationId }: { quotationId: string }) {
  const quotation = useDocument("quotations", quotationId);
  const { draft } = useBoqDraft(quotationId);
  const upload = usePageUpload(quotationId);
  const [isImported, setIsImported] = useState(false);

  function handleImported(): void {
    setIsImported(true);
    navigateBack();
  }

  if (!quotation) {
    return (
      <Screen title="Scan BOQ">
        <EmptyState title="Quotation not found" message="It was deleted, or is not on this phone.">
          <Button label="Go back" variant="secondary" onPress={navigateBack} />
        </EmptyState>
      </Screen>
    );
  }
  // The draft is deleted while this screen slides away, and the first step must not flash up.
  if (isImported) return <Screen title="Review BOQ">{null}</Screen>;
  if (draft.rows) {
    return <ReviewScreen quotationId={quotationId} rows={draft.rows} onImported={handleImported} />;
  }
  if (draft.scanId) return <ReadingScreen quotationId={quotationId} scanId={draft.scanId} />;
  if (upload.isUploading) {
    return <ProgressScreen pagePaths={draft.pagePaths} step="upload" fraction={upload.progress} />;
  }
  return <CaptureScreen quotationId={quotationId} upload={upload} />;
}
