import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/Card";
import { Photo } from "@/components/Photo";
import { ProgressBar } from "@/components/ProgressBar";
import { SkeletonRows } from "@/components/Skeleton";
import { Screen } from "@/components/screen/Screen";
import { ScreenScrollView } from "@/components/screen/ScreenScrollView";
import { Text } from "@/components/Text";
import { formatQuantity } from "@/lib/text";
import { useDevice } from "@/services";

/** The part of the bar that the upload fills. Reading fills the rest. */
const UPLOAD_SHARE = 0.25;

interface ProgressScreenProps {
  pagePaths: readonly string[];
  step: "upload" | "reading";
  /** How much of `step` is done, from 0 to 1. */
  fraction: number;
  footer?: ReactNode;
}

export function ProgressScreen({ pagePaths, step, fraction, footer }: ProgressScreenProps) {
  const { files } = useDevice();
  const pageCount = pagePaths.length;
  const isUploading = step === "upload";
  const pageIndex = isUploading ? 0 : Math.min(Math.round(fraction * pageCount), pageCount - 1);
  const path = pagePaths[pageIndex];
  const title = isUploading
    ? `Sending ${formatQuantity(pageCount, "page")}`
    : `Reading page ${pageIndex + 1} of ${pageCount}`;
  return (
    <Screen title="Scan BOQ" footer={footer}>
      <ScreenScrollView>
        <Card className="flex-row items-center gap-4 p-3.5">
          <Photo
            uri={path && files.getUri("documents", path)}
            className="h-28 w-[84px] rounded-xl"
          />
          <View className="flex-1 gap-2.5">
            <Text variant="subheading" aria-live="polite">
              {title}
            </Text>
            <ProgressBar
              label={title}
              fraction={
                isUploading ? fraction * UPLOAD_SHARE : UPLOAD_SHARE + fraction * (1 - UPLOAD_SHARE)
              }
            />
            <Text variant="caption" tone="secondary">
              You can leave this screen. The scan will be here when you come back.
            </Text>
          </View>
        </Card>
        <SkeletonRows />
      </ScreenScrollView>
    </Screen>
  );
}
