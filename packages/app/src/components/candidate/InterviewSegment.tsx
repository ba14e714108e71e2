import type { CandidateDetail, InterviewStatus } from "@shortbell/shared";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Track } from "../../state/playback/player";
import { Banner } from "../../ui/Banner";
import { EmptyState } from "../../ui/EmptyState";
import { ScrollContent } from "../../ui/Screen";
import { SPACING } from "../../ui/tokens";
import { PlayerCard } from "../player/PlayerCard";
import { Transcript } from "../player/Transcript";

const STATUS_DESCRIPTIONS: Record<InterviewStatus, string> = {
  none: "This candidate has not been invited to an AI interview yet.",
  invited: "This candidate has been invited and has not started.",
  in_progress: "The interview is under way.",
  failed: "The interview broke off. You can invite them again on the web.",
  completed: "The interview is being prepared.",
};

interface Props {
  readonly detail: CandidateDetail;
  /** Null when the interview has no audio. */
  readonly track: Track | null;
  readonly onPlayFrom: (positionMs: number) => void;
}

export function InterviewSegment({ detail: { candidate, interview }, track, onPlayFrom }: Props) {
  if (!interview) {
    return (
      <ScrollContent>
        <EmptyState
          icon="mic-off-outline"
          title="Interview not completed"
          description={STATUS_DESCRIPTIONS[candidate.interviewStatus]}
        />
      </ScrollContent>
    );
  }
  return (
    <>
      <View style={styles.player}>
        {track ? (
          <PlayerCard track={track} />
        ) : (
          <Banner
            tone="neutral"
            icon="hourglass-outline"
            title="The audio has not arrived yet"
            description="The player appears here when it does."
          />
        )}
      </View>
      <Transcript interview={interview} onPlayFrom={onPlayFrom} />
    </>
  );
}

const styles = StyleSheet.create({
  player: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
