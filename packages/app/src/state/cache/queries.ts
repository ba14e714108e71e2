import type { Candidate, CandidateDetail } from "@shortbell/shared";
import { infiniteQueryOptions, queryOptions } from "@tanstack/react-query";
import { getErrorStatus, type ManagerApi } from "../../ports";
import { type Action, applyActionsToAlertPage, applyActionsToCandidate } from "../actions/actions";
import type { CommitLog } from "./commitLog";

export interface Pipeline {
  /** In no particular order. */
  readonly candidates: readonly Candidate[];
  /** True when restored from storage that had room only for the highest-ranked candidates. */
  readonly isTruncated: boolean;
}

export interface CandidateIds {
  readonly jobId: string;
  readonly candidateId: string;
}

export const ALERTS_KEY_PREFIX = ["alerts"] as const;
export const PIPELINE_KEY_PREFIX = ["pipeline"] as const;
export const CANDIDATE_KEY_PREFIX = ["candidate"] as const;

export type Queries = ReturnType<typeof createQueries>;

/** The data of a pipeline or candidate query is null when the server responded with 404. */
export function createQueries(api: ManagerApi, { fetchWithCommits }: CommitLog) {
  return {
    jobs: queryOptions({ queryKey: ["jobs"], queryFn: () => api.listJobs() }),

    preferences: queryOptions({ queryKey: ["preferences"], queryFn: () => api.getPreferences() }),

    alerts: infiniteQueryOptions({
      queryKey: [...ALERTS_KEY_PREFIX, "all"],
      queryFn: ({ pageParam }) =>
        fetchWithCommits(
          api.listAlerts({ before: pageParam ?? undefined }),
          applyActionsToAlertPage,
        ),
      initialPageParam: null as string | null,
      getNextPageParam: (page) => page.next,
    }),

    unreadAlerts: queryOptions({
      queryKey: [...ALERTS_KEY_PREFIX, "unread"],
      queryFn: () =>
        fetchWithCommits(api.listAlerts({ unreadOnly: true }), applyActionsToAlertPage),
    }),

    getPipeline: (jobId: string) =>
      queryOptions({
        queryKey: [...PIPELINE_KEY_PREFIX, jobId],
        queryFn() {
          const request = api
            .listCandidates(jobId)
            .then((candidates): Pipeline => ({ candidates, isTruncated: false }));
          return fetchWithCommits(request, applyActionsToPipeline).catch(convertNotFoundToNull);
        },
      }),

    getCandidate: (candidateId: string) =>
      queryOptions({
        queryKey: [...CANDIDATE_KEY_PREFIX, candidateId],
        queryFn: () =>
          fetchWithCommits(api.getCandidateDetail(candidateId), applyActionsToDetail).catch(
            convertNotFoundToNull,
          ),
      }),
  };
}

export function applyActionsToPipeline(pipeline: Pipeline, actions: readonly Action[]): Pipeline {
  return {
    ...pipeline,
    candidates: pipeline.candidates.map((candidate) => applyActionsToCandidate(candidate, actions)),
  };
}

export function applyActionsToDetail(
  detail: CandidateDetail,
  actions: readonly Action[],
): CandidateDetail {
  return { ...detail, candidate: applyActionsToCandidate(detail.candidate, actions) };
}

export function convertNotFoundToNull(error: unknown): null {
  if (getErrorStatus(error) === 404) return null;
  throw error;
}
