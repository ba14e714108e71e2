import { isOpenStatus } from "@shortbell/shared";
import { formatCount } from "../components/formatting";
import { JobList } from "../components/jobs/JobList";
import { QueryFallback } from "../components/QueryFallback";
import { useDeferredRender } from "../hooks/useDeferredRender";
import { useJobs } from "../hooks/useJobs";
import { useSessionScope } from "../hooks/useRuntime";
import { LargeHeader, Screen } from "../ui/Screen";
import { CardsSkeleton } from "../ui/Skeleton";

export function JobsScreen() {
  return <Screen>{useDeferredRender() && <JobsContent />}</Screen>;
}

function JobsContent() {
  const { workspace } = useSessionScope().session;
  const { query, jobs } = useJobs();
  const openJobCount = jobs?.filter((job) => isOpenStatus(job.status)).length;

  return (
    <>
      <LargeHeader
        title="Jobs"
        subtitle={openJobCount ? formatCount(openJobCount, "open role") : workspace.name}
      />
      {jobs ? (
        <JobList jobs={jobs} />
      ) : (
        <QueryFallback query={query} subject="your jobs" skeleton={<CardsSkeleton />} />
      )}
    </>
  );
}
