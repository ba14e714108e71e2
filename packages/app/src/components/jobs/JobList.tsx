import type { Job, JobStatus } from "@shortbell/shared";
import { sortBy } from "es-toolkit";
import { useState } from "react";
import { useSessionScope } from "../../hooks/useRuntime";
import { EmptyState } from "../../ui/EmptyState";
import { List } from "../../ui/List";
import { JobCard } from "./JobCard";
import { JobSheet } from "./JobSheet";

/** Published and paused share a position, so that pausing a job does not move its card. */
const STATUS_ORDER: Record<JobStatus, number> = { published: 0, paused: 0, draft: 1, closed: 2 };

export function JobList({ jobs }: { readonly jobs: readonly Job[] }) {
  const { cache } = useSessionScope();
  const [menuJobId, setMenuJobId] = useState<string | null>(null);
  const menuJob = jobs.find((job) => job.id === menuJobId);

  return (
    <>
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
      {menuJob && <JobSheet job={menuJob} onClose={() => setMenuJobId(null)} />}
    </>
  );
}
