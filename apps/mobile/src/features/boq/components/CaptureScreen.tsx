import { CameraIcon } from "phosphor-react-native/src/icons/Camera";
import { CameraSlashIcon } from "phosphor-react-native/src/icons/CameraSlash";
import { FileTextIcon } from "phosphor-react-native/src/icons/FileText";
import { ImagesIcon } from "phosphor-react-native/src/icons/Images";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { useState } from "react";
import { View } from "react-native";
import { getErrorMessage, isConnectionError } from "@/api/errors";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/screen/Screen";
import { ScreenScrollView } from "@/components/screen/ScreenScrollView";
import { MenuSheet } from "@/components/sheet/MenuSheet";
import { Text } from "@/components/Text";
import { formatQuantity } from "@/lib/text";
import { useDevice } from "@/services";
import { useBoqDraft } from "../hooks/useBoqDraft";
import { type DeniedSource, usePageCapture } from "../hooks/usePageCapture";
import type { PageUpload } from "../hooks/usePageUpload";
import { MAX_PAGE_COUNT } from "../lib/draft";
import { PageCard } from "./PageCard";
import { PageViewerSheet } from "./PageViewerSheet";

const DENIED_MESSAGES: Record<DeniedSource, { title: string; message: string }> = {
  camera: { title: "Camera is off.", message: "Choose photos from the gallery instead." },
  gallery: { title: "Photos are off.", message: "Allow access, or use the camera." },
};

function UploadErrorBanner({ upload }: { upload: PageUpload }) {
  const isOffline = isConnectionError(upload.error);
  return (
    <Banner
      variant="error"
      title={isOffline ? "Needs connection." : undefined}
      message={isOffline ? "Your pages are saved on this phone." : getErrorMessage(upload.error)}
      action={{ label: "Retry", onPress: upload.uploadPages }}
    />
  );
}

interface CaptureScreenProps {
  quotationId: string;
  upload: PageUpload;
}

export function CaptureScreen({ quotationId, upload }: CaptureScreenProps) {
  const { links } = useDevice();
  const { pagePaths } = useBoqDraft(quotationId).draft;
  const capture = usePageCapture(quotationId);
  const [menuPath, setMenuPath] = useState<string | null>(null);
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const pageCount = pagePaths.length;
  const isFull = pageCount >= MAX_PAGE_COUNT;
  const isCameraDenied = capture.deniedSource === "camera";

  const footer = (
    <>
      {upload.error && <UploadErrorBanner upload={upload} />}
      {!isFull && (
        <View className="flex-row gap-2">
          <Button
            label="Add page"
            icon={CameraIcon}
            variant="secondary"
            size="small"
            className="flex-1"
            onPress={capture.addFromCamera}
          />
          <Button
            label="Gallery"
            icon={ImagesIcon}
            variant="secondary"
            size="small"
            className="flex-1"
            onPress={capture.addFromGallery}
          />
        </View>
      )}
      <Button label={`Read ${formatQuantity(pageCount, "page")}`} onPress={upload.uploadPages} />
    </>
  );

  return (
    <Screen
      title="Scan BOQ"
      subtitle={pageCount > 0 ? `${pageCount} of ${MAX_PAGE_COUNT} pages` : undefined}
      controls={
        capture.deniedSource && (
          <Banner
            {...DENIED_MESSAGES[capture.deniedSource]}
            icon={CameraSlashIcon}
            action={{ label: "Settings", onPress: () => links.openAppSettings() }}
          />
        )
      }
      footer={pageCount > 0 && footer}
    >
      <ScreenScrollView>
        {pageCount === 0 ? (
          <EmptyState
            icon={FileTextIcon}
            title="Import a printed BOQ"
            message={`Photograph up to ${MAX_PAGE_COUNT} pages, each lying flat with its whole table in view.`}
          >
            <Button
              label="Take photo"
              icon={CameraIcon}
              variant={isCameraDenied ? "secondary" : "primary"}
              onPress={capture.addFromCamera}
            />
            <Button
              label="Choose from gallery"
              icon={ImagesIcon}
              variant={isCameraDenied ? "primary" : "secondary"}
              onPress={capture.addFromGallery}
            />
          </EmptyState>
        ) : (
          <>
            <View className="flex-row flex-wrap justify-between gap-y-3">
              {pagePaths.map((path, index) => (
                <PageCard
                  key={path}
                  path={path}
                  index={index}
                  pageCount={pageCount}
                  onView={() => setViewedIndex(index)}
                  onMove={(offset) => capture.movePage(path, offset)}
                  onOpenMenu={() => setMenuPath(path)}
                />
              ))}
            </View>
            <Text variant="caption" tone="secondary" className="text-center">
              {isFull
                ? `A scan holds ${MAX_PAGE_COUNT} pages. Import these, then scan the rest.`
                : "Keep the pages in their printed order, so a table that runs on is read as one."}
            </Text>
          </>
        )}
      </ScreenScrollView>
      {menuPath && (
        <MenuSheet
          title={`Page ${pagePaths.indexOf(menuPath) + 1}`}
          onClose={() => setMenuPath(null)}
          actions={[
            {
              label: "Retake",
              icon: CameraIcon,
              onPress: () => capture.replaceFromCamera(menuPath),
            },
            {
              label: "Replace from gallery",
              icon: ImagesIcon,
              onPress: () => capture.replaceFromGallery(menuPath),
            },
            {
              label: "Remove page",
              icon: TrashIcon,
              isDestructive: true,
              onPress: () => capture.removePage(menuPath),
            },
          ]}
        />
      )}
      {viewedIndex !== null && (
        <PageViewerSheet
          pagePaths={pagePaths}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </Screen>
  );
}
