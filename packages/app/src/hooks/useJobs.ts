import { useValue } from "@legendapp/state/react";
import type { Job, OpenJobStatus } from "@shortbell/shared";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { applyActionsToJob } from "../state/actions/actions";
import { patchQueryData } from "../state/cache/patchQueryData";
import type { ServerCache } from "../state/cache/serverCache";
import { runInBackground } from "../state/tasks";
import { useIsScreenVisible } from "./useIsScreenVisible";
import { useIsOnline, useSessionScope } from "./useRuntime";

/** The workspace's jobs, with queued moves applied to their stage counts. */
export function useJobs() {
  const { cache, actionQueue } = useSessionScope();
  const query = useQuery(cache.queries.jobs);
  const actions = useValue(actionQueue.actions$);
  return { query, jobs: query.data?.map((job) => applyActionsToJob(job, actions)) };
}

/** One job as the server last reported it. */
export function useJob(jobId: string) {
  const { cache } = useSessionScope();
  return useQuery({
    ...cache.queries.jobs,
    select: (jobs) => jobs.find((job) => job.id === jobId),
  });
}

export function useJobStatusMutation(jobId: string) {
  const { api, cache } = useSessionScope();
  return useMutation({
    mutationFn: (status: OpenJobStatus) => api.setJobStatus(jobId, status),
    onSuccess: ({ status }) => patchCachedJob(cache, jobId, { status }),
    onError: () => void cache.refreshQueries(cache.queries.jobs.queryKey),
  });
}

/** Resets the job's new count while its pipeline is visible. */
export function useMarkJobSeen({ id, newCount }: Job): void {
  const { api, cache } = useSessionScope();
  const isVisible = useIsScreenVisible();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isVisible || !isOnline || newCount === 0) return;
    runInBackground(
      "marking job as seen",
      api.markJobSeen(id).then(() => patchCachedJob(cache, id, { newCount: 0 })),
    );
  }, [api, cache, id, newCount, isVisible, isOnline]);
}

function patchCachedJob(
  { queryClient, queries }: ServerCache,
  jobId: string,
  fields: Partial<Job>,
) {
  patchQueryData(queryClient, queries.jobs.queryKey, (jobs) =>
    jobs.map((job) => (job.id === jobId ? { ...job, ...fields } : job)),
  );
}
