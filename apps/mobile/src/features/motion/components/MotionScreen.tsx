import { ArrowsLeftRightIcon } from "phosphor-react-native/src/icons/ArrowsLeftRight";
import { CloudArrowUpIcon } from "phosphor-react-native/src/icons/CloudArrowUp";
import { FilmStripIcon } from "phosphor-react-native/src/icons/FilmStrip";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import { WifiSlashIcon } from "phosphor-react-native/src/icons/WifiSlash";
import { View } from "react-native";
import { getErrorMessage, isConnectionError } from "@/api/errors";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { showErrorToast } from "@/components/overlay/toasts";
import { ProgressBar } from "@/components/ProgressBar";
import { Section } from "@/components/Section";
import { SegmentedControl } from "@/components/SegmentedControl";
import { SkeletonRows } from "@/components/Skeleton";
import { Screen } from "@/components/screen/Screen";
import { ScreenScrollView } from "@/components/screen/ScreenScrollView";
import type { LocalFile } from "@/device/types";
import { useMotionDraft } from "../hooks/useMotionDraft";
import { useCreateJob, useMotionJobs } from "../hooks/useMotionJobs";
import { DURATIONS_SEC, type FrameName } from "../lib/draft";
import { FramePicker } from "./FramePicker";
import { JobActions } from "./JobActions";
import { JobPreview } from "./JobPreview";
import { RecentVideos } from "./RecentVideos";
import { VideoPlaceholder } from "./VideoPlaceholder";

const DURATION_OPTIONS = DURATIONS_SEC.map((value) => ({ value, label: `${value} s` }));

interface UploadStatusProps {
  upload: ReturnType<typeof useCreateJob>;
  hasFrames: boolean;
}

function UploadStatus({ upload, hasFrames }: UploadStatusProps) {
  if (upload.isUploading) {
    return (
      <VideoPlaceholder
        icon={CloudArrowUpIcon}
        title="Sending your photos"
        message="Rendering starts as soon as they arrive."
      >
        <ProgressBar label="Sending photos" fraction={upload.uploadFraction} />
      </VideoPlaceholder>
    );
  }
  if (upload.error) {
    const isOffline = isConnectionError(upload.error);
    return (
      <VideoPlaceholder
        isError
        icon={isOffline ? WifiSlashIcon : WarningCircleIcon}
        title={isOffline ? "Needs connection" : "The photos could not be sent"}
        message={
          isOffline
            ? "Your photos are kept. Retry when you are back online."
            : getErrorMessage(upload.error)
        }
      />
    );
  }
  return (
    <VideoPlaceholder
      icon={FilmStripIcon}
      title={hasFrames ? "Ready to render" : "Show the light coming on"}
      message={
        hasFrames
          ? "The two photos are lined up for you, even if your hand moved a little."
          : "Add two photos from the same spot, one with the lights off and one with them on."
      }
    />
  );
}

export function MotionScreen() {
  const draft = useMotionDraft();
  const jobs = useMotionJobs();
  const upload = useCreateJob();
  const { offFrame, onFrame, durationSec } = draft;
  const job = jobs.data?.find(({ id }) => id === draft.jobId);
  const earlierJobs = jobs.data?.filter((other) => other !== job) ?? [];
  const hasFrames = offFrame !== null && onFrame !== null;

  function pickFrame(name: FrameName, photo: LocalFile): Promise<void> {
    upload.clearError();
    return draft.setFrame(name, photo);
  }

  async function startRendering(): Promise<void> {
    if (!hasFrames) return;
    await upload.createJob({
      request: { offImage: offFrame, onImage: onFrame, durationSec },
      onCreated: draft.attachJob,
    });
  }

  const headerAction = job ? (
    <IconButton icon={PlusIcon} label="New video" onPress={draft.clear} />
  ) : (
    hasFrames && (
      <IconButton
        icon={ArrowsLeftRightIcon}
        label="Swap the photos"
        disabled={upload.isUploading}
        onPress={draft.swapFrames}
      />
    )
  );
  const footer = job ? (
    <JobActions job={job} />
  ) : (
    <Button
      label={upload.error ? "Retry" : "Render"}
      disabled={!hasFrames}
      isBusy={upload.isUploading}
      onPress={startRendering}
    />
  );

  return (
    <Screen title="Motion" actions={headerAction} footer={footer}>
      <ScreenScrollView>
        <View className="flex-row gap-3">
          <FramePicker
            name="off"
            frame={offFrame}
            disabled={upload.isUploading}
            onPick={(photo) => pickFrame("off", photo)}
          />
          <FramePicker
            name="on"
            frame={onFrame}
            disabled={upload.isUploading}
            onPick={(photo) => pickFrame("on", photo)}
          />
        </View>
        <Section title="Duration">
          <SegmentedControl<number>
            label="Duration"
            options={DURATION_OPTIONS}
            value={durationSec}
            onChange={(value) => {
              if (value !== durationSec) draft.setDuration(value).catch(showErrorToast);
            }}
          />
        </Section>
        <Section
          title="Your video"
          footnote={job?.videoUrl ? `${job.durationSec} seconds · ready to send` : undefined}
        >
          {job ? <JobPreview job={job} /> : <UploadStatus upload={upload} hasFrames={hasFrames} />}
        </Section>
        {jobs.isError && (
          <Banner
            message={
              isConnectionError(jobs.error)
                ? "Your videos need a connection."
                : getErrorMessage(jobs.error)
            }
            action={{ label: "Reload", onPress: () => jobs.refetch() }}
          />
        )}
        {jobs.isLoading && <SkeletonRows rowCount={1} />}
        {earlierJobs.length > 0 && <RecentVideos jobs={earlierJobs} />}
      </ScreenScrollView>
    </Screen>
  );
}
