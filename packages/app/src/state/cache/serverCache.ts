import type { Candidate } from "@shortbell/shared";
import { type Query, QueryClient, type QueryKey } from "@tanstack/react-query";
import { getErrorStatus } from "../../ports";
import {
  type Action,
  applyActionsToAlertPage,
  applyActionsToCandidate,
  applyActionsToJob,
} from "../actions/actions";
import type { SessionContext } from "../appContext";
import { disposeOnAbort, logFailure } from "../tasks";
import { createCommitLog } from "./commitLog";
import { startDeletionTracking } from "./deletions";
import { patchQueryData } from "./patchQueryData";
import {
  applyActionsToDetail,
  applyActionsToPipeline,
  type CandidateIds,
  convertNotFoundToNull,
  createQueries,
} from "./queries";

export type ServerCache = ReturnType<typeof createServerCache>;

/** Holds what the server has confirmed. Unconfirmed actions exist only in the action queue. */
export function createServerCache(context: SessionContext) {
  const queryClient = createQueryClient(context);
  const commitLog = createCommitLog();
  const queries = createQueries(context.api, commitLog);
  const { removeCandidate, onCandidateRemoved } = startDeletionTracking(queryClient, queries);

  /** A request in flight may predate the change. Awaiting it avoids starving a slow download. */
  async function refreshQuery({ queryKey, promise, state }: Query) {
    if (state.fetchStatus === "fetching") await Promise.allSettled([promise]);
    await queryClient.invalidateQueries({ queryKey, exact: true }, { cancelRefetch: false });
  }

  /** Refetches the matching queries that are in use, and marks the others as stale. */
  async function refreshQueries(keyPrefix: QueryKey = []) {
    await Promise.all(
      queryClient.getQueryCache().findAll({ queryKey: keyPrefix }).map(refreshQuery),
    );
  }

  async function fetchPipelineRow({ jobId, candidateId }: CandidateIds) {
    const { queryKey } = queries.getPipeline(jobId);
    await Promise.allSettled([queryClient.getQueryCache().find({ queryKey })?.promise]);
    const candidate = await commitLog
      .fetchWithCommits(context.api.getCandidateSummary(candidateId), applyActionsToCandidate)
      .catch(convertNotFoundToNull);
    if (!candidate) return removeCandidate(candidateId);
    patchQueryData(queryClient, queryKey, (pipeline) => ({
      ...pipeline,
      candidates: upsertCandidate(pipeline.candidates, candidate),
    }));
  }

  return {
    queryClient,
    queries,
    refreshQueries,
    onCandidateRemoved,

    /** Updates or removes one cached candidate. Downloads the job's list only if that fails. */
    async refreshPipelineRow(ids: CandidateIds) {
      const detailKey = queries.getCandidate(ids.candidateId).queryKey;
      const pipelineKey = queries.getPipeline(ids.jobId).queryKey;
      if (!queryClient.getQueryState(detailKey) && !queryClient.getQueryState(pipelineKey)) return;
      await fetchPipelineRow(ids).catch((error: unknown) => {
        logFailure("pipeline row refresh", error);
        return refreshQueries(pipelineKey);
      });
    },

    findCandidate({ jobId, candidateId }: CandidateIds): Candidate | undefined {
      const pipeline = queryClient.getQueryData(queries.getPipeline(jobId).queryKey);
      const detail = queryClient.getQueryData(queries.getCandidate(candidateId).queryKey);
      return detail?.candidate ?? pipeline?.candidates.find(({ id }) => id === candidateId);
    },

    commitAction(action: Action) {
      const actions = [action];
      commitLog.recordCommit(action);
      if (action.type === "read") {
        patchQueryData(queryClient, queries.unreadAlerts.queryKey, (page) =>
          applyActionsToAlertPage(page, actions),
        );
        patchQueryData(queryClient, queries.alerts.queryKey, (data) => ({
          ...data,
          pages: data.pages.map((page) => applyActionsToAlertPage(page, actions)),
        }));
        return;
      }
      patchQueryData(queryClient, queries.jobs.queryKey, (jobs) =>
        jobs.map((job) => applyActionsToJob(job, actions)),
      );
      patchQueryData(queryClient, queries.getPipeline(action.jobId).queryKey, (pipeline) =>
        applyActionsToPipeline(pipeline, actions),
      );
      patchQueryData(queryClient, queries.getCandidate(action.candidateId).queryKey, (detail) =>
        applyActionsToDetail(detail, actions),
      );
    },
  };
}

function createQueryClient({ isOnline$, signal }: SessionContext): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        // The live connection invalidates queries, also after a reconnect.
        staleTime: Infinity,
        gcTime: Infinity,
        networkMode: "always",
        retry: (failureCount, error) =>
          failureCount < 1 && isOnline$.peek() && (getErrorStatus(error) ?? 500) >= 500,
      },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
  disposeOnAbort(signal, () => queryClient.clear());
  return queryClient;
}

function upsertCandidate(candidates: readonly Candidate[], candidate: Candidate): Candidate[] {
  if (!candidates.some(({ id }) => id === candidate.id)) return [...candidates, candidate];
  return candidates.map((other) => (other.id === candidate.id ? candidate : other));
}
