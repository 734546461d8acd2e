import { format } from "date-fns/format";
import { UserFacingError } from "@/api/errors";
import type { MotionJob } from "@/api/motion";
import { requestConfirmation } from "@/components/overlay/dialogs";
import { showToast } from "@/components/overlay/toasts";
import type { LocalFile } from "@/device/types";
import { useApi, useDevice } from "@/services";

export function useVideoExport(job: MotionJob, videoUrl: string) {
  const api = useApi();
  const { files, photos, sharing, links, haptics } = useDevice();

  /** The gallery and the share sheet accept only local files. */
  async function downloadVideo(): Promise<LocalFile> {
    const directory = `motion/${job.id}`;
    const name = `Lights-on-${format(new Date(job.createdAt), "yyyy-MM-dd-HHmm")}.mp4`;
    const path = `${directory}/${name}`;
    if (!(await files.listFileNames("cache", directory)).includes(name)) {
      await files.downloadFile(api.resolveUrl(videoUrl), "cache", path).catch(() => {
        throw new UserFacingError("The video could not be downloaded. Check your connection.");
      });
    }
    return { uri: files.getUri("cache", path), name, mimeType: "video/mp4" };
  }

  return {
    shareVideo: async () => sharing.shareFile(await downloadVideo()),
    async saveVideo(): Promise<void> {
      if ((await photos.saveVideo((await downloadVideo()).uri)) === "saved") {
        haptics.playSuccess();
        showToast({ message: "Saved to your gallery", tone: "success" });
        return;
      }
      const opensSettings = await requestConfirmation({
        title: "Saving to your gallery is off",
        message: "Allow Candela to add videos in Settings. You can still share this one.",
        confirmLabel: "Open Settings",
      });
      if (opensSettings) await links.openAppSettings();
    },
  };
}
