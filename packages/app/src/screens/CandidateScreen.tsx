import { useDeferredValue } from "react";
import { CandidateEvidence } from "../components/candidate/CandidateEvidence";
import { CandidateHeader } from "../components/candidate/CandidateHeader";
import { DecisionBar } from "../components/candidate/DecisionBar";
import { NextUnreadButton } from "../components/candidate/NextUnreadButton";
import { QueryFallback } from "../components/QueryFallback";
import { StarButton } from "../components/StarButton";
import { useMarkCandidateRead } from "../hooks/useAlerts";
import { useCandidate } from "../hooks/useCandidate";
import { useJob } from "../hooks/useJobs";
import { useRouteParams } from "../hooks/useRouteParams";
import type { CandidateRouteParams } from "../state/alerts/navigationTarget";
import { EmptyState } from "../ui/EmptyState";
import { Column } from "../ui/Layout";
import { NavigationBar, Screen } from "../ui/Screen";
import { CardsSkeleton } from "../ui/Skeleton";

export function CandidateScreen() {
  const params = useRouteParams<CandidateRouteParams>();
  const { query, isGone, candidate, detail } = useCandidate(params);
  const job = useJob(candidate?.jobId ?? params.jobId).data;
  // The name and grade are painted first, and the rest in the next frame.
  const isBodyRendered = useDeferredValue(true, false);
  useMarkCandidateRead(params, isBodyRendered && detail !== undefined);

  function renderBody() {
    if (isGone)
      return (
        <EmptyState
          icon="person-remove-outline"
          tone="neutral"
          title="This candidate is no longer available."
          description="Their application was removed on the web."
        />
      );
    if (detail)
      return (
        <CandidateEvidence detail={detail} jobTitle={job?.title ?? ""} origin={params.origin} />
      );
    return <QueryFallback query={query} subject="this candidate" skeleton={<CardsSkeleton />} />;
  }

  return (
    <Screen>
      <NavigationBar>
        <Column isFlexible />
        {params.alertId !== undefined && (
          <NextUnreadButton currentCandidateId={params.candidateId} />
        )}
        {candidate && <StarButton candidate={candidate} />}
      </NavigationBar>
      {candidate && <CandidateHeader candidate={candidate} job={job} />}
      {isBodyRendered && renderBody()}
      {isBodyRendered && candidate && job && (
        <DecisionBar candidate={candidate} stages={job.stages} />
      )}
    </Screen>
  );
}
