import type { LocalFile } from "@/device/types";
import type { HttpClient, UploadOptions } from "./httpClient";
import type { Schemas } from "./types";

export type MotionJob = Schemas["MotionJob"];

type MotionRequest = { offImage: LocalFile; onImage: LocalFile; durationSec: number };

export interface MotionApi {
  createJob(request: MotionRequest, options?: UploadOptions): Promise<MotionJob>;
  /** Returns the caller's latest jobs, newest first. */
  listJobs(): Promise<MotionJob[]>;
  retryJob(id: string): Promise<MotionJob>;
  deleteJob(id: string): Promise<void>;
}

export function createMotionApi(http: HttpClient): MotionApi {
  return {
    createJob: (request, options) => http.upload("/motion", request, options),
    listJobs: () => http.get("/motion"),
    retryJob: (id) => http.post(`/motion/${id}/retry`),
    deleteJob: (id) => http.delete(`/motion/${id}`),
  };
}
