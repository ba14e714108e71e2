import { type Candidate, findStage, formatFitScore, type Job } from "@shortbell/shared";
import { StyleSheet } from "react-native-unistyles";
import { Column, Row } from "../../ui/Layout";
import { Tag } from "../../ui/Tag";
import { COMPACT_FONT_SCALE, Text } from "../../ui/Text";
import { SPACING } from "../../ui/tokens";
import { joinDetails } from "../formatting";
import { GradeTile } from "../GradeTile";

export function CandidateHeader({
  candidate,
  job,
}: {
  readonly candidate: Candidate;
  readonly job: Job | undefined;
}) {
  const stageName = findStage(job?.stages ?? [], candidate.stageId)?.name ?? "";
  return (
    <Row gap="md" style={styles.header}>
      <GradeTile grade={candidate.grade} size={52} />
      <Column isFlexible>
        <Text role="heading" variant="title" numberOfLines={2}>
          {candidate.name}
        </Text>
        <Text
          variant="caption"
          color="secondaryText"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {joinDetails(stageName, candidate.rejectReason ?? "", job?.title ?? "")}
        </Text>
      </Column>
      {candidate.fitScore === null ? (
        <Tag tone="neutral" label="Pending" />
      ) : (
        <Column accessible style={styles.score}>
          <Text variant="title" isNumeric>
            {formatFitScore(candidate.fitScore)}
          </Text>
          <Text variant="tag" color="tertiaryText" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            fit score
          </Text>
        </Column>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  score: { alignItems: "flex-end" },
});
