import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { formatCount } from "../components/formatting";
import { JobSheet } from "../components/jobs/JobSheet";
import { PipelineList } from "../components/pipeline/PipelineList";
import { QueryFallback } from "../components/QueryFallback";
import { useDeferredRender } from "../hooks/useDeferredRender";
import { useJob } from "../hooks/useJobs";
import { useRouteParams } from "../hooks/useRouteParams";
import { useSessionScope } from "../hooks/useRuntime";
import { IconButton } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { Column } from "../ui/Layout";
import { NavigationBar, Screen } from "../ui/Screen";
import { RowsSkeleton } from "../ui/Skeleton";
import { COMPACT_FONT_SCALE, Text } from "../ui/Text";

export function PipelineScreen() {
  const { jobId } = useRouteParams<{ jobId: string }>();
  return <Screen>{useDeferredRender() && <PipelineContent jobId={jobId} />}</Screen>;
}

function PipelineContent({ jobId }: { readonly jobId: string }) {
  const pipelineQuery = useQuery(useSessionScope().cache.queries.getPipeline(jobId));
  const jobQuery = useJob(jobId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const pipeline = pipelineQuery.data;
  const job = jobQuery.data;

  function renderBody() {
    if (pipeline === null)
      return (
        <EmptyState
          icon="trash-outline"
          tone="neutral"
          title="This job is no longer available."
          description="It was removed on the web."
        />
      );
    if (pipeline && job) return <PipelineList job={job} pipeline={pipeline} />;
    return (
      <QueryFallback
        query={pipeline ? jobQuery : pipelineQuery}
        subject="the candidates"
        skeleton={<RowsSkeleton />}
      />
    );
  }

  return (
    <>
      <NavigationBar>
        {job && (
          <>
            <Column isFlexible>
              <Text
                role="heading"
                variant="heading"
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {job.title}
              </Text>
              <Text
                variant="caption"
                color="tertiaryText"
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {formatCount(job.candidateCount, "candidate")}, best fit first
              </Text>
            </Column>
            <IconButton
              label="Job options"
              icon="ellipsis-horizontal"
              onPress={() => setIsMenuOpen(true)}
            />
          </>
        )}
      </NavigationBar>
      {renderBody()}
      {job && isMenuOpen && <JobSheet job={job} onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}
