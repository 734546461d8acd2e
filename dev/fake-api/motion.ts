import type { MotionApi, MotionJob } from "@/api/motion";
import type { FakeBackend } from "./backend";
import { createFakeId } from "./builders";
import type { FakeContext } from "./context";
import { checkField, throwNotFound } from "./errors";
import { storeImage } from "./media";

const RENDER_DURATION_MS = 2000;

/** Every fake job ends with this sample, which `routes/motion.ts` serves. */
export const SAMPLE_VIDEO_URL = "/samples/motion.mp4";

interface StoredJob {
  job: MotionJob;
  startedAt: number;
}

function getStoredJobs(backend: FakeBackend): Map<string, StoredJob> {
  return backend.getState("motionJobs", () => new Map());
}

function advanceJob({ job, startedAt }: StoredJob): MotionJob {
  if (job.status === "failed") return job;
  const progress = Math.min((Date.now() - startedAt) / RENDER_DURATION_MS, 1);
  return progress < 1
    ? { ...job, progress, status: "rendering" }
    : { ...job, progress, status: "done", videoUrl: SAMPLE_VIDEO_URL, width: 720, height: 480 };
}

/** Fails every job, as a worker that keeps crashing would. */
export function failMotionJobs(backend: FakeBackend, error: string): void {
  for (const stored of getStoredJobs(backend).values()) {
    stored.job = { ...stored.job, status: "failed", error };
  }
}

export function createFakeMotionApi({ backend, getCurrentUser }: FakeContext): MotionApi {
  const storedJobs = getStoredJobs(backend);

  function getOwnJob(id: string): MotionJob {
    const stored = storedJobs.get(id);
    return stored?.job.ownerId === getCurrentUser().id ? advanceJob(stored) : throwNotFound();
  }

  function startJob(job: MotionJob): MotionJob {
    storedJobs.set(job.id, { job, startedAt: Date.now() });
    return job;
  }

  return {
    async createJob({ offImage, onImage, durationSec }, options) {
      const ownerId = getCurrentUser().id;
      checkField(durationSec >= 3 && durationSec <= 8, "durationSec", "Choose 3 to 8 seconds.");
      options?.onProgress?.(1);
      const onImageUrl = storeImage(backend, onImage.uri);
      return startJob({
        id: createFakeId(),
        ownerId,
        offImageUrl: storeImage(backend, offImage.uri),
        onImageUrl,
        thumbnailUrl: onImageUrl,
        durationSec,
        status: "queued",
        progress: 0,
        videoUrl: null,
        width: null,
        height: null,
        error: null,
        createdAt: new Date().toISOString(),
      });
    },
    async listJobs() {
      const { id: ownerId } = getCurrentUser();
      const jobs = [...storedJobs.values()].map(advanceJob);
      return jobs.filter((job) => job.ownerId === ownerId).reverse();
    },
    async retryJob(id) {
      const job = getOwnJob(id);
      return job.status === "failed" ? startJob({ ...job, status: "queued", error: null }) : job;
    },
    async deleteJob(id) {
      storedJobs.delete(getOwnJob(id).id);
    },
  };
}
