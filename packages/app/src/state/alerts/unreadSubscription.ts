import type { AlertPage } from "@shortbell/shared";
import { QueryObserver } from "@tanstack/react-query";
import type { ServerCache } from "../cache/serverCache";
import { disposeOnAbort } from "../tasks";

/**
 * Keeps the unread alerts query active, and calls `listener` after each update. Data restored
 * from storage is skipped, because pushes may have arrived since it was stored.
 */
export function subscribeToUnreadAlerts(
  { queryClient, queries }: ServerCache,
  signal: AbortSignal,
  listener: (page: AlertPage) => void,
): void {
  const observer = new QueryObserver(queryClient, queries.unreadAlerts);
  const unsubscribe = observer.subscribe(({ data, isStale, isFetching }) => {
    if (data && !isStale && !isFetching) listener(data);
  });
  disposeOnAbort(signal, unsubscribe);
}
