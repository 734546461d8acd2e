import type { HttpClient } from "./httpClient";

export type MotionApi = Record<never, never>;

export function createMotionApi(_http: HttpClient): MotionApi {
  return {};
}
