import { isOpenStatus, type Job, type JobStatus } from "@shortbell/shared";
import { sortBy } from "es-toolkit";
import { useState } from "react";
import { formatCount } from "../components/formatting";
import { JobCard } from "../components/jobs/JobCard";
import { JobSheet } from "../components/jobs/JobSheet";
import { QueryFallback } from "../components/QueryFallback";
import { useJobs } from "../hooks/useJobs";
import { useSessionScope } from "../hooks/useRuntime";
import { EmptyState } from "../ui/EmptyState";
import { List } from "../ui/List";
import { LargeHeader, Screen } from "../ui/Screen";
import { CardsSkeleton } from "../ui/Skeleton";

/** Published and paused share a position, so that pausing a job does not move its card. */
const STATUS_ORDER: Record<JobStatus, number> = { published: 0, paused: 0, draft: 1, closed: 2 };

export function JobsScreen() {
  const { cache, session } = useSessionScope();
  const { query, jobs } = useJobs();
  const [menuJobId, setMenuJobId] = useState<string | null>(null);
  const menuJob = jobs?.find((job) => job.id === menuJobId);

  return (
    <Screen>
      <LargeHeader
        title="Jobs"
        subtitle={
          jobs?.length ? formatCount(countOpenJobs(jobs), "open role") : session.workspace.name
        }
      />
      {jobs ? (
        <List
          items={sortBy(jobs, [(job) => STATUS_ORDER[job.status]])}
          getKey={(job) => job.id}
          renderItem={(job) => <JobCard job={job} onOpenMenu={setMenuJobId} />}
          estimatedItemHeight={170}
          emptyState={
            <EmptyState
              icon="briefcase-outline"
              title="No jobs yet; create one on the web."
              description="It will appear here, and you will get an alert when someone applies."
            />
          }
          onRefresh={() => cache.refreshQueries()}
        />
      ) : (
        <QueryFallback query={query} subject="your jobs" skeleton={<CardsSkeleton />} />
      )}
      {menuJob && <JobSheet job={menuJob} onClose={() => setMenuJobId(null)} />}
    </Screen>
  );
}

function countOpenJobs(jobs: readonly Job[]): number {
  return jobs.filter((job) => isOpenStatus(job.status)).length;
}
