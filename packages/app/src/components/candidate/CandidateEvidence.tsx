import type { CandidateDetail } from "@shortbell/shared";
import { useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useSessionScope } from "../../hooks/useRuntime";
import type { CandidateRouteParams } from "../../state/alerts/navigationTarget";
import type { Track } from "../../state/playback/player";
import { SegmentedControl } from "../../ui/SegmentedControl";
import { SPACING } from "../../ui/tokens";
import { InterviewSegment } from "./InterviewSegment";
import { OverviewSegment } from "./OverviewSegment";
import { ReportSegment } from "./ReportSegment";

const SEGMENTS = ["Overview", "Interview", "Resume report"] as const;
type Segment = (typeof SEGMENTS)[number];

interface Props {
  readonly detail: CandidateDetail;
  readonly jobTitle: string;
  readonly origin: CandidateRouteParams["origin"];
}

export function CandidateEvidence({ detail, jobTitle, origin }: Props) {
  const { player, progress } = useSessionScope();
  const [selectedSegment, setSelectedSegment] = useState<Segment | null>(null);
  const segment = selectedSegment ?? getDefaultSegment(detail, origin);
  const track = createTrack(detail, jobTitle);

  function playFrom(positionMs: number) {
    if (track) player.play(track, positionMs);
    // Without audio, the position still selects the highlighted transcript segment.
    else progress.updateProgress(detail.candidate.id, { positionMs });
    setSelectedSegment("Interview");
  }

  return (
    <>
      <View style={styles.segments}>
        <SegmentedControl
          options={SEGMENTS}
          selectedOption={segment}
          onSelect={setSelectedSegment}
        />
      </View>
      {segment === "Overview" && <OverviewSegment detail={detail} onPlayFrom={playFrom} />}
      {segment === "Interview" && (
        <InterviewSegment detail={detail} track={track} onPlayFrom={playFrom} />
      )}
      {segment === "Resume report" && <ReportSegment report={detail.report} />}
    </>
  );
}

function getDefaultSegment({ report }: CandidateDetail, origin: Props["origin"]): Segment {
  if (origin === "player") return "Interview";
  return origin === "new_applicant" && report ? "Resume report" : "Overview";
}

function createTrack({ candidate, interview }: CandidateDetail, jobTitle: string): Track | null {
  if (!interview?.audioUrl || !interview.recording) return null;
  return {
    candidateId: candidate.id,
    jobId: candidate.jobId,
    candidateName: candidate.name,
    jobTitle,
    recording: interview.recording,
    audioUrl: interview.audioUrl,
    durationMs: interview.durationMs ?? 0,
  };
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
