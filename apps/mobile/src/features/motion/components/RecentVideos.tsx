import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { useState } from "react";
import type { MotionJob } from "@/api/motion";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { RowGroup } from "@/components/Card";
import { requestConfirmation } from "@/components/overlay/dialogs";
import { Photo } from "@/components/Photo";
import { Row } from "@/components/Row";
import { Section } from "@/components/Section";
import { ModalSheet } from "@/components/sheet/ModalSheet";
import { useWorkspace } from "@/features/sync/hooks/useWorkspace";
import { formatDateTime } from "@/lib/dates";
import { useApi } from "@/services";
import { useJobActions } from "../hooks/useMotionJobs";
import { isJobActive } from "../lib/jobs";
import { JobActions } from "./JobActions";
import { JobPreview } from "./JobPreview";

function StatusBadge({ job }: { job: MotionJob }) {
  if (job.status === "failed") return <Badge label="Failed" tone="error" />;
  return isJobActive(job) ? <Badge label="Rendering" tone="accent" /> : null;
}

function JobSheet({ job, onClose }: { job: MotionJob; onClose: () => void }) {
  const { deleteJob } = useJobActions(job.id);
  const now = useWorkspace().getNow();

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Delete this video?",
      message: "Copies that you saved or sent are not affected.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed) await deleteJob();
  }

  return (
    <ModalSheet
      title={`${job.durationSec}-second video`}
      subtitle={formatDateTime(job.createdAt, now)}
      footer={<JobActions job={job} />}
      onClose={onClose}
    >
      <JobPreview job={job} />
      {!isJobActive(job) && (
        <Button
          label="Delete video"
          variant="destructive"
          size="small"
          icon={TrashIcon}
          onPress={confirmDelete}
          className="self-center"
        />
      )}
    </ModalSheet>
  );
}

export function RecentVideos({ jobs }: { jobs: readonly MotionJob[] }) {
  const api = useApi();
  const now = useWorkspace().getNow();
  const [openJobId, setOpenJobId] = useState<string | null>(null);
  const openJob = jobs.find((job) => job.id === openJobId);
  return (
    <Section title="Recent videos">
      <RowGroup>
        {jobs.map((job) => (
          <Row
            key={job.id}
            title={`${job.durationSec}-second video`}
            description={formatDateTime(job.createdAt, now)}
            leading={
              <Photo uri={api.resolveUrl(job.thumbnailUrl)} className="h-12 w-16 rounded-[10px]" />
            }
            trailing={<StatusBadge job={job} />}
            hasChevron
            onPress={() => setOpenJobId(job.id)}
          />
        ))}
      </RowGroup>
      {openJob && <JobSheet job={openJob} onClose={() => setOpenJobId(null)} />}
    </Section>
  );
}
