import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useIsOnline } from "../hooks/useRuntime";
import { EmptyState } from "../ui/EmptyState";
import { ScrollContent } from "../ui/Screen";

interface Props {
  readonly query: Pick<UseQueryResult, "isError" | "isFetching" | "refetch">;
  /** What is being loaded, as in "Could not load your jobs". */
  readonly subject: string;
  readonly skeleton: ReactNode;
}

/** The offline, error or loading state of a query that has no data to show. */
export function QueryFallback({ query, subject, skeleton }: Props) {
  const isOnline = useIsOnline();
  if (isOnline && (query.isFetching || !query.isError)) return skeleton;
  return (
    <ScrollContent>
      {isOnline ? (
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={`Could not load ${subject}`}
          description="Shortbell did not answer. It may be busy, or your connection may be weak."
          action={{ label: "Retry", onPress: () => void query.refetch() }}
        />
      ) : (
        <EmptyState
          icon="cloud-offline-outline"
          tone="warning"
          title="You are offline"
          description={`Shortbell will load ${subject} as soon as you reconnect.`}
        />
      )}
    </ScrollContent>
  );
}
