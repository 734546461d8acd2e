import type { MotionJob } from "@/api/motion";

const DEFAULT_ASPECT_RATIO = 4 / 3;
/** A taller preview would push its own controls off the screen. */
const MIN_ASPECT_RATIO = 0.8;
const MAX_ASPECT_RATIO = 2;

export function isJobActive({ status }: MotionJob): boolean {
  return status === "queued" || status === "rendering";
}

export function getPreviewAspectRatio(job?: MotionJob): number {
  const aspectRatio = job?.width && job.height ? job.width / job.height : DEFAULT_ASPECT_RATIO;
  return Math.min(Math.max(aspectRatio, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}
