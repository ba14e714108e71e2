import type { Source } from "@shortbell/shared";

export const SOURCE_LABELS: Record<Source, string> = {
  job_board: "Job board",
  referral: "Referral",
  careers_page: "Careers page",
  sourced: "Sourced",
  other: "Other",
};

export function formatMaxAge(maxAgeDays: number | null): string {
  return maxAgeDays === null ? "Any" : `≤${maxAgeDays}d`;
}
