import serifFont from "@expo-google-fonts/instrument-serif/400Regular/InstrumentSerif_400Regular.ttf";
import regularFont from "@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf";
import semiboldFont from "@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf";
import { showToast } from "@/components/overlay/toasts";
import { useMediaLibrary } from "@/features/media/hooks/useMediaLibrary";
import type { MediaSize } from "@/features/media/lib/mediaUrls";
import type { PdfAssets } from "@/features/pdf/lib/document";
import { useWorkspace } from "@/features/sync/hooks/useWorkspace";
import { formatQuantity } from "@/lib/text";
import { useDevice } from "@/services";

interface PdfRequest {
  fileName: string;
  imageUrls: readonly (string | undefined)[];
  imageSize: MediaSize;
  renderHtml: (assets: PdfAssets) => string;
}

/** Returns a function that inlines the fonts and images, prints the PDF and shares it. */
export function usePdfExport(): (request: PdfRequest) => Promise<void> {
  const { files, printer, sharing } = useDevice();
  const library = useMediaLibrary();
  const workspace = useWorkspace();

  return async ({ fileName, imageUrls, imageSize, renderHtml }) => {
    const urls = new Set(
      [workspace.getCompany()?.logoUrl, ...imageUrls].flatMap((url) => url || []),
    );
    const imageUris = new Map<string, string>();
    async function loadImage(url: string): Promise<void> {
      const uri = await library.getDataUri(url, imageSize);
      if (uri) {
        imageUris.set(url, uri);
      }
    }

    const [regular, semibold, serif] = await Promise.all([
      files.readAssetBase64(regularFont),
      files.readAssetBase64(semiboldFont),
      files.readAssetBase64(serifFont),
      Promise.all([...urls].map(loadImage)),
    ]);
    const markup = renderHtml({ fonts: { regular, semibold, serif }, imageUris });
    const file = await printer.createPdf(markup, fileName);
    if (imageUris.size < urls.size) {
      const pictures = formatQuantity(urls.size - imageUris.size, "picture");
      showToast({ message: `Left out ${pictures} not yet on this phone`, tone: "info" });
    }
    await sharing.shareFile(file);
  };
}
