export type FrameName = "off" | "on";

/** What the Motion screen holds. It is stored on the device, so leaving loses nothing. */
export interface MotionDraft {
  /** Paths in the documents directory. */
  off: string | null;
  on: string | null;
  durationSec: number;
  /** The job that was started from exactly these inputs. */
  jobId: string | null;
}

export const EMPTY_DRAFT: MotionDraft = { off: null, on: null, durationSec: 5, jobId: null };

export const DURATIONS_SEC = [3, 4, 5, 6, 7, 8] as const;

export const FRAME_LABELS: Record<FrameName, string> = { off: "Lights off", on: "Lights on" };

/** A little over the video's 1920 pixels, because alignment crops the edges. */
export const MAX_FRAME_SIDE = 2048;
