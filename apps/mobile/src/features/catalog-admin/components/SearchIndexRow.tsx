import { ScanIcon } from "phosphor-react-native/src/icons/Scan";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { ProgressBar } from "@/components/ProgressBar";
import { Row } from "@/components/Row";
import { formatCount } from "@/lib/money";
import { formatQuantity } from "@/lib/text";
import { useSearchIndex } from "../hooks/useSearchIndex";

function describeIndex({ status, isError }: ReturnType<typeof useSearchIndex>): string {
  if (isError) return "Needs connection";
  switch (status?.state) {
    case undefined:
      return "Checking…";
    case "notConfigured":
      return "Scan is not set up on this server";
    case "indexing":
      return `Indexing ${Math.round(status.progress * 100)}%. Search keeps working.`;
    case "failed":
      return status.error ?? "Indexing failed";
    case "ready":
      return status.indexedCount < status.photoCount
        ? `${formatCount(status.indexedCount)} of ${formatQuantity(status.photoCount, "photo")} indexed`
        : `${formatQuantity(status.photoCount, "photo")} indexed`;
  }
}

export function SearchIndexRow() {
  const index = useSearchIndex();
  const state = index.status?.state;
  return (
    <View>
      <Row
        icon={ScanIcon}
        title="Search index"
        description={describeIndex(index)}
        trailing={
          (state === "ready" || state === "failed") && (
            <Button label="Reindex" variant="secondary" size="small" onPress={index.startReindex} />
          )
        }
      />
      {index.status?.state === "indexing" && (
        <View className="px-4 pb-3.5">
          <ProgressBar label="Indexing" fraction={index.status.progress} />
        </View>
      )}
    </View>
  );
}
