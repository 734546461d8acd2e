import { ChatTextIcon } from "phosphor-react-native/src/icons/ChatText";
import { CropIcon } from "phosphor-react-native/src/icons/Crop";
import { ScanIcon } from "phosphor-react-native/src/icons/Scan";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ScreenScrollView } from "@/components/screen/ScreenScrollView";
import { ProductGrid, ProductGridSkeleton } from "@/features/catalog/components/ProductGrid";
import { useIsOnline } from "@/features/sync/hooks/useIsOnline";
import { useWorkspace } from "@/features/sync/hooks/useWorkspace";
import type { ScanSearch } from "../../hooks/useScanSearch";
import { useScoredProducts } from "../../hooks/useScoredProducts";
import { formatScore, summarizeScan } from "../../lib/summaries";
import { SearchError } from "../SearchError";
import { CropModal } from "./CropModal";
import { ScanStart } from "./ScanStart";
import { ScanSummary } from "./ScanSummary";

interface ScanPanelProps {
  scan: ScanSearch;
  onDescribe: () => void;
  onSearchByModel: () => void;
}

export function ScanPanel({ scan, onDescribe, onSearchByModel }: ScanPanelProps) {
  const { selection, request } = scan;
  const results = useScoredProducts(request.data);
  const isOnline = useIsOnline();
  const workspace = useWorkspace();
  const [isCropping, setIsCropping] = useState(false);
  const startCropping = () => setIsCropping(true);

  if (!selection) {
    return (
      <ScreenScrollView>
        {isOnline ? (
          <ScanStart scan={scan} />
        ) : (
          <SearchError onRetry={() => workspace.syncNow()} onSearchByModel={onSearchByModel} />
        )}
      </ScreenScrollView>
    );
  }

  function renderState() {
    if (request.isPending) return <ProductGridSkeleton />;
    if (request.isError) {
      return (
        <SearchError
          error={request.error}
          onRetry={() => request.refetch()}
          onSearchByModel={onSearchByModel}
        />
      );
    }
    return (
      <EmptyState
        icon={ScanIcon}
        title="No close match, try Describe"
        message="Or hold still and fill the frame with the whole light."
      >
        <Button label="Describe it" icon={ChatTextIcon} onPress={onDescribe} />
        <Button
          label="Crop to the light"
          icon={CropIcon}
          variant="secondary"
          onPress={startCropping}
        />
      </EmptyState>
    );
  }

  const hasResults = results.length > 0;
  const fallbackTitle = request.isPending ? "Searching…" : "Your photo";
  const summary = (
    <ScanSummary
      photoUri={selection.photo.uri}
      title={hasResults ? summarizeScan(results) : fallbackTitle}
      hint={hasResults ? "Hold to add to basket" : "Tap the photo to crop"}
      onCrop={startCropping}
      onRetake={scan.isCameraDenied ? scan.pickPhoto : scan.takePhoto}
    />
  );
  return (
    <>
      {hasResults ? (
        <ProductGrid
          products={results.map(({ product }) => product)}
          header={<View className="pb-3">{summary}</View>}
          getBadge={(_product, index) => formatScore(results[index]?.score ?? 0, index)}
          prefersCatalogPhoto
        />
      ) : (
        <ScreenScrollView>
          <View className="grow gap-3">
            {summary}
            {renderState()}
          </View>
        </ScreenScrollView>
      )}
      {isCropping && (
        <CropModal
          photo={selection.original}
          initialBox={selection.cropBox}
          onCrop={scan.cropPhoto}
          onClose={() => setIsCropping(false)}
        />
      )}
    </>
  );
}
