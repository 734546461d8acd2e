import { ArrowClockwiseIcon } from "phosphor-react-native/src/icons/ArrowClockwise";
import { CaretLeftIcon } from "phosphor-react-native/src/icons/CaretLeft";
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { ModalSheet } from "@/components/sheet/ModalSheet";
import { useDevice } from "@/services";
import { ZoomablePhoto } from "./ZoomablePhoto";

interface PageViewerSheetProps {
  pagePaths: readonly string[];
  initialIndex: number;
  onClose: () => void;
}

export function PageViewerSheet({ pagePaths, initialIndex, onClose }: PageViewerSheetProps) {
  const { files } = useDevice();
  const [index, setIndex] = useState(initialIndex);
  const [quarterTurnCount, setQuarterTurnCount] = useState(0);
  const path = pagePaths[index];
  return (
    <ModalSheet
      title={`Page ${index + 1} of ${pagePaths.length}`}
      subtitle="Pinch or double-tap to zoom"
      layout="full"
      onClose={onClose}
      footer={
        <View className="flex-row items-center justify-between">
          <IconButton
            icon={CaretLeftIcon}
            label="Previous page"
            disabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
          <Button
            label="Rotate"
            icon={ArrowClockwiseIcon}
            variant="secondary"
            size="small"
            onPress={() => setQuarterTurnCount(quarterTurnCount + 1)}
          />
          <IconButton
            icon={CaretRightIcon}
            label="Next page"
            disabled={index === pagePaths.length - 1}
            onPress={() => setIndex(index + 1)}
          />
        </View>
      }
    >
      {path && (
        <ZoomablePhoto
          key={path}
          uri={files.getUri("documents", path)}
          label={`Photo of page ${index + 1}`}
          quarterTurnCount={quarterTurnCount}
        />
      )}
    </ModalSheet>
  );
}
