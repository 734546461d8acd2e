import { FilmStripIcon } from "phosphor-react-native/src/icons/FilmStrip";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import { View } from "react-native";
import type { MotionJob } from "@/api/motion";
import { ProgressBar } from "@/components/ProgressBar";
import { useApi, useDevice } from "@/services";
import { getPreviewAspectRatio } from "../lib/jobs";
import { VideoPlaceholder } from "./VideoPlaceholder";

export function JobPreview({ job }: { job: MotionJob }) {
  const api = useApi();
  const { VideoPlayer } = useDevice();

  if (job.videoUrl) {
    return (
      <View className="overflow-hidden rounded-2xl bg-black">
        <VideoPlayer
          uri={api.resolveUrl(job.videoUrl)}
          accessibilityLabel="Video of the lights coming on"
          style={{ width: "100%", aspectRatio: getPreviewAspectRatio(job) }}
        />
      </View>
    );
  }
  if (job.status === "failed") {
    return (
      <VideoPlaceholder
        isError
        icon={WarningCircleIcon}
        title="Rendering failed"
        message={job.error ?? "Try again."}
      />
    );
  }
  return (
    <VideoPlaceholder
      icon={FilmStripIcon}
      title={
        job.status === "queued" ? "Getting ready" : `Rendering ${Math.round(job.progress * 100)}%`
      }
      message="You can leave this screen. Your video will be waiting here."
    >
      <ProgressBar label="Rendering" fraction={job.progress} />
    </VideoPlaceholder>
  );
}
