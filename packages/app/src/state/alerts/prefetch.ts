import { uniq } from "es-toolkit";
import type { SessionContext } from "../appContext";
import type { ServerCache } from "../cache/serverCache";
import { subscribeToUnreadAlerts } from "./unreadSubscription";

const PREFETCH_COUNT = 10;

/**
 * Fetches the candidates of the newest unread alerts, so that a tap needs no network, and the
 * alert list and preferences, so that their screens open offline.
 */
export function startPrefetching({ signal }: SessionContext, cache: ServerCache): void {
  const { queryClient, queries } = cache;
  subscribeToUnreadAlerts(cache, signal, ({ alerts }) => {
    const candidateIds = uniq(
      alerts.filter((alert) => alert.readAt === null).map((alert) => alert.candidateId),
    );
    // prefetchQuery skips a candidate that is cached and has not been invalidated.
    for (const candidateId of candidateIds.slice(0, PREFETCH_COUNT)) {
      void queryClient.prefetchQuery(queries.getCandidate(candidateId));
    }
    void queryClient.prefetchInfiniteQuery(queries.alerts);
    void queryClient.prefetchQuery(queries.preferences);
  });
}
