import { ArrowClockwiseIcon } from "phosphor-react-native/src/icons/ArrowClockwise";
import { DownloadSimpleIcon } from "phosphor-react-native/src/icons/DownloadSimple";
import { ShareNetworkIcon } from "phosphor-react-native/src/icons/ShareNetwork";
import { View } from "react-native";
import type { MotionJob } from "@/api/motion";
import { Button } from "@/components/Button";
import { useJobActions } from "../hooks/useMotionJobs";
import { useVideoExport } from "../hooks/useVideoExport";

function VideoActions({ job, videoUrl }: { job: MotionJob; videoUrl: string }) {
  const { saveVideo, shareVideo } = useVideoExport(job, videoUrl);
  return (
    <View className="flex-row gap-2">
      <Button
        label="Save"
        variant="secondary"
        icon={DownloadSimpleIcon}
        onPress={saveVideo}
        className="flex-1"
      />
      <Button label="Share" icon={ShareNetworkIcon} onPress={shareVideo} className="flex-1" />
    </View>
  );
}

export function JobActions({ job }: { job: MotionJob }) {
  const { retryJob } = useJobActions(job.id);
  if (job.videoUrl) {
    return <VideoActions job={job} videoUrl={job.videoUrl} />;
  }
  const hasFailed = job.status === "failed";
  return (
    <Button
      label={hasFailed ? "Retry" : "Rendering"}
      icon={ArrowClockwiseIcon}
      isBusy={!hasFailed}
      onPress={retryJob}
    />
  );
}
