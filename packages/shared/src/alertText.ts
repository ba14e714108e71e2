import type { AlertKind } from "./alerts";
import type { AlertTextMode } from "./preferences";
import type { Grade } from "./records";
import { formatFitScore } from "./scoring";

export interface AlertSubject {
  readonly kind: AlertKind;
  readonly candidateName: string;
  readonly jobTitle: string;
  readonly stageName: string | null;
  readonly grade: Grade | null;
  readonly fitScore: number | null;
  /** Number of additional candidates that a coalesced push covers; 0 for a single alert. */
  readonly otherCount: number;
}

export interface AlertText {
  readonly title: string;
  readonly body: string;
}

export const ALERT_TITLES: Record<AlertKind, string> = {
  new_applicant: "New applicant",
  interview_completed: "Interview completed",
  stage_changed: "Stage changed",
};

export const TEST_ALERT_TEXT: AlertText = {
  title: "Test alert",
  body: "Alerts from Shortbell reach this phone.",
};

export function formatAlertText(subject: AlertSubject, mode: AlertTextMode): AlertText {
  const title = ALERT_TITLES[subject.kind];
  if (mode === "private") {
    const actor = subject.otherCount === 0 ? "A candidate" : `${subject.otherCount + 1} candidates`;
    return { title, body: `${actor} ${formatAlertAction(subject.kind, null)}` };
  }
  if (subject.otherCount > 0) {
    const others = subject.otherCount === 1 ? "1 other" : `${subject.otherCount} others`;
    const action = formatAlertAction(subject.kind, null);
    return {
      title,
      body: `${subject.candidateName} and ${others} ${action} for ${subject.jobTitle}`,
    };
  }
  const action = formatAlertAction(subject.kind, subject.stageName);
  const gradeSuffix = mode === "grades" ? formatGradeSuffix(subject) : "";
  return {
    title,
    body: `${subject.candidateName} ${action} for ${subject.jobTitle}${gradeSuffix}`,
  };
}

function formatAlertAction(kind: AlertKind, stageName: string | null): string {
  switch (kind) {
    case "new_applicant":
      return "applied";
    case "interview_completed":
      return "finished the interview";
    case "stage_changed":
      return stageName === null ? "changed stage" : `moved to ${stageName}`;
  }
}

function formatGradeSuffix({ grade, fitScore }: AlertSubject): string {
  if (grade === null || fitScore === null) return "";
  return `. Grade ${grade}, fit ${formatFitScore(fitScore)}`;
}
