import { XIcon } from "phosphor-react-native/src/icons/X";
import { useState } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Product } from "@/api/types";
import { IconButton } from "@/components/IconButton";
import { Photo } from "@/components/Photo";
import { FullScreenModal } from "@/components/sheet/FullScreenModal";
import { ImagePager } from "@/features/catalog/components/ImagePager";
import { ZoomableImage } from "@/features/catalog/components/ZoomableImage";
import { MediaImage } from "@/features/media/components/MediaImage";

const HEIGHT_FRACTION = 0.41;

interface ImageViewerProps {
  urls: string[];
  label: string;
  initialIndex: number;
  onClose: () => void;
}

function ImageViewer({ urls, label, initialIndex, onClose }: ImageViewerProps) {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [isZoomed, setIsZoomed] = useState(false);
  return (
    <FullScreenModal onRequestClose={onClose}>
      <View className="flex-1 bg-black">
        <ImagePager
          urls={urls}
          initialIndex={initialIndex}
          isLocked={isZoomed}
          dotsOffset={insets.bottom + 24}
          renderPage={(url) => (
            <ZoomableImage url={url} label={label} width={width} onZoomChange={setIsZoomed} />
          )}
        />
        <View className="absolute right-4" style={{ top: insets.top + 12 }}>
          <IconButton icon={XIcon} label="Close photo" variant="onPhoto" onPress={onClose} />
        </View>
      </View>
    </FullScreenModal>
  );
}

/** The client renders, then the catalog photos. A tap opens a zoomable viewer. */
export function ProductGallery({ product }: { product: Product }) {
  const { width, height } = useWindowDimensions();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const urls = [...new Set([...product.renderImageUrls, ...product.catalogImageUrls])];
  const size = { width, height: Math.min(width, height * HEIGHT_FRACTION) };

  if (urls.length === 0) {
    return <Photo uri={null} className="h-44" />;
  }
  return (
    <View style={size}>
      <ImagePager
        urls={urls}
        renderPage={(url, index) => {
          const isRender = index < product.renderImageUrls.length;
          return (
            <Pressable
              role="button"
              aria-label={`Enlarge photo ${index + 1} of ${urls.length}`}
              onPress={() => setViewerIndex(index)}
              className="bg-packshot"
            >
              <MediaImage
                url={url}
                size="medium"
                contentFit={isRender ? "cover" : "contain"}
                style={[size, !isRender && { backgroundColor: "transparent" }]}
              />
            </Pressable>
          );
        }}
      />
      {viewerIndex !== null && (
        <ImageViewer
          urls={urls}
          label={product.name}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </View>
  );
}
