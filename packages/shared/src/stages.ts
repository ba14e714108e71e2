import type { Candidate, Stage } from "./records";

export type StageAssignment = Pick<Candidate, "stageId" | "rejected" | "rejectReason">;

export function sortStages(stages: readonly Stage[]): Stage[] {
  return [...stages].sort((first, second) => first.order - second.order);
}

export function findStage(stages: readonly Stage[], stageId: string): Stage | null {
  return stages.find((stage) => stage.id === stageId) ?? null;
}

export function findInitialStage(stages: readonly Stage[]): Stage | null {
  return listActiveStages(stages)[0] ?? null;
}

export function findRejectedStage(stages: readonly Stage[]): Stage | null {
  return stages.find((stage) => stage.kind === "rejected") ?? null;
}

/** The destination of Advance. Null from the last active stage and from hired or rejected. */
export function findNextStage(stages: readonly Stage[], currentStageId: string): Stage | null {
  const activeStages = listActiveStages(stages);
  const currentIndex = activeStages.findIndex((stage) => stage.id === currentStageId);
  return currentIndex === -1 ? null : (activeStages[currentIndex + 1] ?? null);
}

/** The candidate fields that follow from `stage`. `rejectReason` applies only when rejected. */
export function createStageAssignment(
  stage: Stage,
  rejectReason: string | null = null,
): StageAssignment {
  const rejected = stage.kind === "rejected";
  return { stageId: stage.id, rejected, rejectReason: rejected ? rejectReason : null };
}

function listActiveStages(stages: readonly Stage[]): Stage[] {
  return sortStages(stages).filter((stage) => stage.kind === "active");
}
