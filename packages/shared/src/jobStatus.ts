import type { JobStatus } from "./records";

export type OpenJobStatus = Extract<JobStatus, "published" | "paused">;

export function isOpenStatus(status: JobStatus): status is OpenJobStatus {
  return status === "published" || status === "paused";
}

/** True for the only status transition that a manager can make in the app. */
export function isPublishToggle(currentStatus: JobStatus, nextStatus: JobStatus): boolean {
  return isOpenStatus(currentStatus) && isOpenStatus(nextStatus);
}
