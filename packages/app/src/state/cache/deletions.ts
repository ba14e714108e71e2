import type { CandidateDetail } from "@shortbell/shared";
import type { QueryClient, QueryKey } from "@tanstack/react-query";
import { patchQueryData } from "./patchQueryData";
import { CANDIDATE_KEY_PREFIX, PIPELINE_KEY_PREFIX, type Pipeline, type Queries } from "./queries";

/** When any response shows that a job or candidate is deleted, removes it from every query. */
export function startDeletionTracking(queryClient: QueryClient, queries: Queries) {
  const listeners: ((candidateId: string) => void)[] = [];

  function listCachedPipelines() {
    return queryClient
      .getQueriesData<Pipeline | null>({ queryKey: PIPELINE_KEY_PREFIX })
      .map(([[, jobId], pipeline]) => ({ jobId: String(jobId), pipeline }));
  }

  function removeCandidate(candidateId: string) {
    patchQueryData(queryClient, queries.getCandidate(candidateId).queryKey, () => null);
    for (const { jobId, pipeline } of listCachedPipelines()) {
      if (!pipeline?.candidates.some(({ id }) => id === candidateId)) continue;
      const candidates = pipeline.candidates.filter(({ id }) => id !== candidateId);
      patchQueryData(queryClient, queries.getPipeline(jobId).queryKey, () => ({
        ...pipeline,
        candidates,
      }));
    }
    for (const listener of listeners) listener(candidateId);
  }

  /** A list can be older than a record that it lacks, so only the record's own 404 deletes it. */
  function verifyCandidates(isMissing: (candidate: CandidateDetail["candidate"]) => boolean) {
    for (const [, detail] of queryClient.getQueriesData<CandidateDetail | null>({
      queryKey: CANDIDATE_KEY_PREFIX,
    })) {
      if (detail && isMissing(detail.candidate))
        void queryClient.prefetchQuery({
          ...queries.getCandidate(detail.candidate.id),
          staleTime: 0,
        });
    }
  }

  function handleJobsFetched() {
    const jobIds = new Set(queryClient.getQueryData(queries.jobs.queryKey)?.map(({ id }) => id));
    verifyCandidates(({ jobId }) => !jobIds.has(jobId));
    for (const { jobId, pipeline } of listCachedPipelines()) {
      if (pipeline && !jobIds.has(jobId))
        void queryClient.prefetchQuery({ ...queries.getPipeline(jobId), staleTime: 0 });
    }
  }

  function handlePipelineFetched(jobId: string) {
    const candidates =
      queryClient.getQueryData(queries.getPipeline(jobId).queryKey)?.candidates ?? [];
    verifyCandidates(
      (candidate) => candidate.jobId === jobId && !candidates.some(({ id }) => id === candidate.id),
    );
  }

  function handleQueryFetched([name, id]: QueryKey, data: unknown) {
    if (name === queries.jobs.queryKey[0]) handleJobsFetched();
    if (name === PIPELINE_KEY_PREFIX[0]) handlePipelineFetched(String(id));
    if (name === CANDIDATE_KEY_PREFIX[0] && data === null) removeCandidate(String(id));
  }

  queryClient.getQueryCache().subscribe((event) => {
    if (event.type === "updated" && event.action.type === "success" && !event.action.manual) {
      handleQueryFetched(event.query.queryKey, event.action.data);
    }
  });

  return {
    removeCandidate,
    onCandidateRemoved(listener: (candidateId: string) => void) {
      listeners.push(listener);
    },
  };
}
