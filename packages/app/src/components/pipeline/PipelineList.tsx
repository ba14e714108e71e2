import type { LegendListRef } from "@legendapp/list/react-native";
import { type CandidateFilters, DEFAULT_FILTERS, type Job } from "@shortbell/shared";
import { isEqual } from "es-toolkit";
import { useRef, useState } from "react";
import { useMarkJobSeen } from "../../hooks/useJobs";
import { useNowMs } from "../../hooks/useNowMs";
import { usePipelineRows } from "../../hooks/usePipelineRows";
import { useIsOnline, useSessionScope } from "../../hooks/useRuntime";
import type { Pipeline } from "../../state/cache/queries";
import { Banner } from "../../ui/Banner";
import { EmptyState } from "../../ui/EmptyState";
import { List } from "../../ui/List";
import { CandidateRow, type Gesture } from "./CandidateRow";
import { FilterBar } from "./FilterBar";

export function PipelineList({
  job,
  pipeline,
}: {
  readonly job: Job;
  readonly pipeline: Pipeline;
}) {
  const { cache } = useSessionScope();
  const isOnline = useIsOnline();
  const listRef = useRef<LegendListRef>(null);
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const [activeGestures, setActiveGestures] = useState({ press: false, swipe: false });
  const { candidates } = pipeline;
  const nowMs = useNowMs();
  const currentRows = usePipelineRows(candidates, filters, nowMs);
  // A live change must not move a row while a finger is on it.
  const rows = useFrozenValue(currentRows, activeGestures.press || activeGestures.swipe);
  useMarkJobSeen(job);

  function changeFilters(change: Partial<CandidateFilters>) {
    setFilters({ ...filters, ...change });
    void listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function handleGestureChange(gesture: Gesture, isActive: boolean) {
    setActiveGestures((gestures) => ({ ...gestures, [gesture]: isActive }));
  }

  const truncationBanner = (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      title={`Showing the top ${candidates.length} candidates`}
      description="This job is too large to keep on the phone. Reconnect to see everyone."
    />
  );

  return (
    <>
      <FilterBar
        stages={job.stages}
        filters={filters}
        matchCount={rows.length}
        onChange={changeFilters}
      />
      <List
        ref={listRef}
        items={rows}
        getKey={(row) => row.candidate.id}
        renderItem={({ candidate, rank }) => (
          <CandidateRow
            candidate={candidate}
            rank={rank}
            stages={job.stages}
            nowMs={nowMs}
            onGestureChange={handleGestureChange}
          />
        )}
        estimatedItemHeight={78}
        header={pipeline.isTruncated && !isOnline ? truncationBanner : undefined}
        emptyState={
          <EmptyPipeline
            hasCandidates={candidates.length > 0}
            filters={filters}
            onChangeFilters={changeFilters}
          />
        }
        onRefresh={() => cache.refreshQueries()}
      />
    </>
  );
}

interface EmptyPipelineProps {
  readonly hasCandidates: boolean;
  readonly filters: CandidateFilters;
  readonly onChangeFilters: (change: Partial<CandidateFilters>) => void;
}

function EmptyPipeline({ hasCandidates, filters, onChangeFilters }: EmptyPipelineProps) {
  if (!hasCandidates) {
    return (
      <EmptyState
        icon="people-outline"
        title="No candidates yet"
        description="Share the application link. Applicants appear here as they apply."
      />
    );
  }
  // With the default filters, only rejected candidates can be hidden.
  const details = isEqual(filters, DEFAULT_FILTERS)
    ? {
        description: "Everyone who applied has been passed on.",
        action: { label: "Show rejected", onPress: () => onChangeFilters({ showRejected: true }) },
      }
    : {
        description: "Nobody in this job fits all of these filters.",
        action: { label: "Clear filters", onPress: () => onChangeFilters(DEFAULT_FILTERS) },
      };
  return <EmptyState icon="funnel-outline" title="No candidates match" {...details} />;
}

/** Follows `value`, except that it keeps its last result while `isFrozen`. */
function useFrozenValue<Value>(value: Value, isFrozen: boolean): Value {
  const [retainedValue, setRetainedValue] = useState(value);
  if (!isFrozen && retainedValue !== value) setRetainedValue(value);
  return isFrozen ? retainedValue : value;
}
