import { useValue } from "@legendapp/state/react";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { applyActionsToAlertPage } from "../state/actions/actions";
import type { CandidateRouteParams } from "../state/alerts/navigationTarget";
import { patchQueryData } from "../state/cache/patchQueryData";
import { trimAlertPages } from "../state/cache/storageBudget";
import { useIsScreenVisible } from "./useIsScreenVisible";
import { useSessionScope } from "./useRuntime";

/** The loaded pages of the alert list, with queued reads applied. */
export function useAlerts() {
  const { cache, actionQueue } = useSessionScope();
  const isFocused = useIsFocused();
  const query = useInfiniteQuery({ ...cache.queries.alerts, subscribed: isFocused });
  const actions = useValue(actionQueue.actions$);

  // A refetch requests every loaded page again, so old pages are released on leaving the screen.
  useEffect(() => {
    if (!isFocused)
      patchQueryData(cache.queryClient, cache.queries.alerts.queryKey, trimAlertPages);
  }, [cache, isFocused]);

  return {
    query,
    alerts: query.data?.pages.flatMap((page) => applyActionsToAlertPage(page, actions).alerts),
  };
}

/** The newest unread alerts and the total unread count, which is null until it is known. */
export function useUnreadAlerts() {
  const { cache, actionQueue } = useSessionScope();
  const { data } = useQuery(cache.queries.unreadAlerts);
  const actions = useValue(actionQueue.actions$);
  const page = data && applyActionsToAlertPage(data, actions);
  return {
    unreadAlerts: page?.alerts.filter((alert) => alert.readAt === null) ?? [],
    unreadCount: page?.unread ?? null,
  };
}

/** Marks the candidate's alerts as read while the screen shows the candidate. */
export function useMarkCandidateRead(
  { candidateId, alertId }: CandidateRouteParams,
  isLoaded: boolean,
): void {
  const { cache, decisions } = useSessionScope();
  const isShown = useIsScreenVisible() && isLoaded;
  const { data: newestAlertId } = useQuery({
    ...cache.queries.unreadAlerts,
    select: ({ alerts }) => alerts.find((alert) => alert.candidateId === candidateId)?.id,
  });

  useEffect(() => {
    if (isShown) decisions.markCandidateRead(candidateId, alertId);
  }, [decisions, candidateId, alertId, isShown]);

  // Covers an alert that is raised, or first fetched, while the screen is open.
  useEffect(() => {
    if (isShown && newestAlertId) decisions.markCandidateRead(candidateId);
  }, [decisions, candidateId, newestAlertId, isShown]);
}
