import type { Action } from "../actions/actions";

export type CommitLog = ReturnType<typeof createCommitLog>;

/**
 * A response can be older than an action that was confirmed, and left the queue, while the request
 * was in flight. Applying those actions to the response keeps a slow refetch from reverting them.
 */
export function createCommitLog() {
  const openLogs = new Set<Action[]>();

  return {
    recordCommit(action: Action) {
      for (const log of openLogs) log.push(action);
    },

    async fetchWithCommits<Data>(
      request: Promise<Data>,
      applyActions: (data: Data, actions: readonly Action[]) => Data,
    ): Promise<Data> {
      const log: Action[] = [];
      openLogs.add(log);
      try {
        return applyActions(await request, log);
      } finally {
        openLogs.delete(log);
      }
    },
  };
}
