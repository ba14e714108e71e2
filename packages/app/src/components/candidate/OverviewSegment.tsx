import type { CandidateDetail } from "@shortbell/shared";
import { EmptyState } from "../../ui/EmptyState";
import { ScrollContent } from "../../ui/Screen";
import { Section } from "../../ui/Section";
import { CompetencyCard } from "./CompetencyCard";
import { SummarySection } from "./SummarySection";

interface Props {
  readonly detail: CandidateDetail;
  readonly onPlayFrom: (positionMs: number) => void;
}

export function OverviewSegment({ detail: { evaluation, interview }, onPlayFrom }: Props) {
  return (
    <ScrollContent>
      {evaluation ? (
        <>
          <SummarySection summary={evaluation.summary} />
          <Section title="Competencies">
            {evaluation.competencies.map((competency, index) => (
              <CompetencyCard key={index} competency={competency} onPlayFrom={onPlayFrom} />
            ))}
          </Section>
        </>
      ) : (
        <EmptyState
          icon="hourglass-outline"
          title="Grade pending"
          description={
            interview
              ? "The interview is finished and is being graded. The grade will appear here by itself."
              : "The grade appears here after the candidate's AI interview."
          }
        />
      )}
    </ScrollContent>
  );
}
