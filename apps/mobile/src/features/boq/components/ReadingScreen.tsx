import { FileXIcon } from "phosphor-react-native/src/icons/FileX";
import { getErrorMessage, hasErrorCode, isConnectionError } from "@/api/errors";
import { Button } from "@/components/Button";
import { EmptyState, ErrorState } from "@/components/EmptyState";
import { Screen } from "@/components/screen/Screen";
import { ScreenScrollView } from "@/components/screen/ScreenScrollView";
import { useBoqDraft } from "../hooks/useBoqDraft";
import { useScanResult } from "../hooks/useScanResult";
import { ProgressScreen } from "./ProgressScreen";

export function ReadingScreen({ quotationId, scanId }: { quotationId: string; scanId: string }) {
  const { draft, resetScan } = useBoqDraft(quotationId);
  const { scan, error, refetch, retryScan } = useScanResult(quotationId, scanId);
  const changePagesButton = <Button label="Change pages" variant="secondary" onPress={resetScan} />;

  if (scan?.status === "failed" || hasErrorCode(error, "not_found")) {
    return (
      <Screen title="Scan BOQ">
        <ScreenScrollView>
          <EmptyState
            icon={FileXIcon}
            title="This BOQ could not be read"
            message={scan?.error ?? "The server no longer has these pages. Send them again."}
          >
            <Button label="Retry" onPress={scan?.status === "failed" ? retryScan : resetScan} />
            {changePagesButton}
          </EmptyState>
        </ScreenScrollView>
      </Screen>
    );
  }
  if (error) {
    const isOffline = isConnectionError(error);
    return (
      <Screen title="Scan BOQ" footer={changePagesButton}>
        <ScreenScrollView>
          <ErrorState
            isOffline={isOffline}
            message={
              isOffline
                ? "Your pages were sent. The rows will show when you are back online."
                : getErrorMessage(error)
            }
            onRetry={() => refetch()}
          />
        </ScreenScrollView>
      </Screen>
    );
  }
  return (
    <ProgressScreen
      pagePaths={draft.pagePaths}
      step="reading"
      fraction={scan?.progress ?? 0}
      footer={changePagesButton}
    />
  );
}
