import { useValue } from "@legendapp/state/react";
import type { Candidate } from "@shortbell/shared";
import { useQuery } from "@tanstack/react-query";
import { applyActionsToCandidate } from "../state/actions/actions";
import type { CandidateRouteParams } from "../state/alerts/navigationTarget";
import { useSessionScope } from "./useRuntime";

export function useCandidate({ jobId, candidateId, origin }: CandidateRouteParams) {
  const { cache, actionQueue } = useSessionScope();
  const query = useQuery({ ...cache.queries.getCandidate(candidateId), refetchOnMount: "always" });
  const actions = useValue(actionQueue.actions$);
  // Until the detail arrives, the header and decisions work from the cached pipeline row.
  const { data: pipelineRow } = useQuery({
    ...cache.queries.getPipeline(jobId),
    enabled: false,
    select: (pipeline) => pipeline?.candidates.find(({ id }) => id === candidateId),
  });

  const isGone = query.data === null;
  const confirmedCandidate = isGone ? undefined : selectNewer(query.data?.candidate, pipelineRow);
  const predatesAlert =
    origin === "interview_completed" &&
    !query.data?.interview &&
    !(query.isFetchedAfterMount && query.isSuccess);

  return {
    query,
    isGone,
    candidate: confirmedCandidate && applyActionsToCandidate(confirmedCandidate, actions),
    detail: predatesAlert ? undefined : (query.data ?? undefined),
  };
}

/** Either copy can be stale, and Advance from a stale stage would move the candidate backwards. */
function selectNewer(fromDetail: Candidate | undefined, fromPipeline: Candidate | undefined) {
  if (!fromDetail || !fromPipeline) return fromDetail ?? fromPipeline;
  return fromPipeline.updatedAt > fromDetail.updatedAt ? fromPipeline : fromDetail;
}
