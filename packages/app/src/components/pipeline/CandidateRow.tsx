import {
  type Candidate,
  findNextStage,
  findRejectedStage,
  findStage,
  formatFitScore,
  type Stage,
} from "@shortbell/shared";
import { router } from "expo-router";
import { useRef } from "react";
import { StyleSheet } from "react-native-unistyles";
import { useSessionScope } from "../../hooks/useRuntime";
import { Card, Column } from "../../ui/Layout";
import { SwipeRow } from "../../ui/SwipeRow";
import { COMPACT_FONT_SCALE, Text } from "../../ui/Text";
import { SPACING } from "../../ui/tokens";
import { Touchable } from "../../ui/Touchable";
import { formatAge, joinDetails } from "../formatting";
import { GradeTile } from "../GradeTile";
import { StarButton } from "../StarButton";
import { SOURCE_LABELS } from "./labels";

export type Gesture = "press" | "swipe";

interface Props {
  readonly candidate: Candidate;
  readonly rank: number | null;
  readonly stages: readonly Stage[];
  readonly nowMs: number;
  readonly onGestureChange: (gesture: Gesture, isActive: boolean) => void;
}

export function CandidateRow({ candidate, rank, stages, nowMs, onGestureChange }: Props) {
  const { decisions } = useSessionScope();

  const isSwipingRef = useRef(false);
  const { id, jobId, name, grade, fitScore, stageId, source, appliedAt } = candidate;

  const nextStage = findNextStage(stages, stageId);
  const rejectedStage = candidate.rejected ? null : findRejectedStage(stages);
  const advanceAction =
    nextStage &&
    ({
      label: "Advance",
      icon: "arrow-forward",
      tone: "success",
      onTrigger: () => decisions.moveCandidate(candidate, nextStage),
    } as const);
  const passAction =
    rejectedStage &&
    ({
      label: "Pass",
      icon: "close",
      tone: "danger",
      onTrigger: () => decisions.moveCandidate(candidate, rejectedStage),
    } as const);
  const actions = [advanceAction, passAction].filter((action) => action !== null);

  function handleSwipingChange(isSwiping: boolean) {
    // The flag outlasts the swipe, because the same release can also produce a press.
    if (isSwiping) isSwipingRef.current = true;
    else setTimeout(() => (isSwipingRef.current = false));
    onGestureChange("swipe", isSwiping);
    onGestureChange("press", false);
  }

  function openCandidate() {
    if (isSwipingRef.current) return;
    router.navigate({
      pathname: "/jobs/[jobId]/candidates/[candidateId]",
      params: { jobId, candidateId: id },
    });
  }

  return (
    <SwipeRow
      rightSwipeAction={advanceAction}
      leftSwipeAction={passAction}
      onSwipingChange={handleSwipingChange}
    >
      <Card style={styles.card}>
        <Touchable
          accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.find(({ label }) => label === nativeEvent.actionName)?.onTrigger()
          }
          onPress={openCandidate}
          onPressIn={() => onGestureChange("press", true)}
          onPressOut={() => onGestureChange("press", false)}
          style={styles.content}
        >
          <Text
            variant="tag"
            color="tertiaryText"
            isNumeric
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.rank}
          >
            {rank}
          </Text>
          <GradeTile grade={grade} />
          <Column isFlexible style={styles.text}>
            <Text variant="label" numberOfLines={1}>
              {name}
            </Text>
            <Text
              variant="caption"
              color={candidate.rejected ? "danger" : "secondaryText"}
              numberOfLines={2}
            >
              {joinDetails(
                findStage(stages, stageId)?.name ?? "",
                SOURCE_LABELS[source],
                formatAge(appliedAt, nowMs),
              )}
            </Text>
          </Column>
          {fitScore === null ? (
            <Text variant="tag" color="tertiaryText" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              Pending
            </Text>
          ) : (
            <Text variant="heading" isNumeric maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {formatFitScore(fitScore)}
            </Text>
          )}
        </Touchable>
        <StarButton candidate={candidate} />
      </Card>
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: 0, padding: 0 },
  content: { flex: 1, flexDirection: "row", alignItems: "center", paddingVertical: SPACING.md },
  rank: { minWidth: 30, paddingHorizontal: SPACING.xs, textAlign: "center" },
  text: { marginLeft: SPACING.md, marginRight: SPACING.xs },
});
