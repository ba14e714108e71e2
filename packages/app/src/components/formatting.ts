import { SECOND_MS } from "@shortbell/shared";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInHours } from "date-fns/differenceInHours";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";

/** "now", "5m", "3h" or "3d". */
export function formatAge(timestamp: string, nowMs: number): string {
  const hours = differenceInHours(nowMs, timestamp);
  if (hours >= 24) return `${Math.floor(hours / 24)}d`;
  if (hours >= 1) return `${hours}h`;
  const minutes = differenceInMinutes(nowMs, timestamp);
  return minutes >= 1 ? `${minutes}m` : "now";
}

export function formatDay(timestamp: string, nowMs: number): string {
  const dayCount = differenceInCalendarDays(nowMs, timestamp);
  if (dayCount <= 0) return "Today";
  return dayCount === 1 ? "Yesterday" : format(timestamp, "EEEE, d MMMM");
}

/** "0:42", or "1:02:03" from one hour on. */
export function formatPlaybackTime(positionMs: number): string {
  const totalSeconds = Math.floor(positionMs / SECOND_MS);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, "0");
  return hours > 0 ? `${hours}:${minutes.padStart(2, "0")}:${seconds}` : `${minutes}:${seconds}`;
}

export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? "" : "s"}`;
}

const LEFT_TO_RIGHT_MARK = "\u200E";

/** Joins with " · ". The direction marks keep a right-to-left part from reordering the others. */
export function joinDetails(...parts: string[]): string {
  return parts
    .filter((part) => part !== "")
    .map((part) => LEFT_TO_RIGHT_MARK + part)
    .join(" · ");
}
