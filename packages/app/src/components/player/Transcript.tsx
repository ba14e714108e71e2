import { LegendList, type LegendListRef } from "@legendapp/list/react-native";
import { type Observable, observable } from "@legendapp/state";
import { useValue } from "@legendapp/state/react";
import { type Interview, SECOND_MS, type TranscriptSegment } from "@shortbell/shared";
import { useEffect, useMemo, useRef, useState } from "react";
import { View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { useSessionScope } from "../../hooks/useRuntime";
import { EmptyState } from "../../ui/EmptyState";
import { LIST_STYLE } from "../../ui/List";
import { OverlaySpacer } from "../../ui/Overlay";
import { Text } from "../../ui/Text";
import { RADII, SPACING } from "../../ui/tokens";
import { Touchable } from "../../ui/Touchable";
import { formatPlaybackTime } from "../formatting";
import { findSegmentIndex } from "./transcriptIndex";

/** How long after the manager's last scroll the transcript follows the audio again. */
const FOLLOW_RESUME_DELAY_MS = 5 * SECOND_MS;
/** Scroll events this soon after a programmatic scroll are attributed to it. */
const AUTO_SCROLL_DURATION_MS = SECOND_MS;
const SPEAKER_LABELS = { ai: "Interviewer", candidate: "Candidate" };

interface Props {
  readonly interview: Interview;
  readonly onPlayFrom: (positionMs: number) => void;
}

export function Transcript({ interview: { candidateId, transcript }, onPlayFrom }: Props) {
  const { progress } = useSessionScope();
  // An observable, so that a position update renders only the two segments whose state changes.
  const currentIndex$ = useMemo(
    () =>
      observable(() => findSegmentIndex(transcript, progress.getProgress(candidateId).positionMs)),
    [transcript, progress, candidateId],
  );
  const [initialIndex] = useState(() => currentIndex$.peek());
  const { listRef, handleScroll, suspendFollowing, resumeFollowing } = useAutoScroll(currentIndex$);

  function playSegment({ startMs }: TranscriptSegment) {
    resumeFollowing();
    onPlayFrom(startMs);
  }

  return (
    <LegendList
      ref={listRef}
      data={transcript}
      extraData={onPlayFrom}
      keyExtractor={(_segment, index) => String(index)}
      renderItem={({ item, index }) => (
        <Segment segment={item} index={index} currentIndex$={currentIndex$} onPress={playSegment} />
      )}
      estimatedItemSize={110}
      initialScrollIndex={initialIndex || undefined}
      recycleItems
      style={LIST_STYLE}
      onScroll={handleScroll}
      onScrollBeginDrag={suspendFollowing}
      ListEmptyComponent={
        <EmptyState
          icon="chatbubbles-outline"
          title="No transcript"
          description="This interview came without one."
        />
      }
      ListFooterComponent={OverlaySpacer}
    />
  );
}

/** Scrolls to the current segment whenever it changes, unless the manager is scrolling. */
function useAutoScroll(currentIndex$: Observable<number>) {
  const listRef = useRef<LegendListRef>(null);
  const manualScrollAtMs = useRef(0);
  const autoScrollAtMs = useRef(0);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    autoScrollAtMs.current = Date.now();
    return currentIndex$.onChange(({ value: index }) => {
      if (Date.now() - manualScrollAtMs.current < FOLLOW_RESUME_DELAY_MS) return;
      autoScrollAtMs.current = Date.now();
      void listRef.current?.scrollToIndex({ index, animated: !isMotionReduced });
    });
  }, [currentIndex$, isMotionReduced]);

  function suspendFollowing() {
    manualScrollAtMs.current = Date.now();
  }

  function resumeFollowing() {
    manualScrollAtMs.current = 0;
  }

  function handleScroll() {
    if (Date.now() - autoScrollAtMs.current > AUTO_SCROLL_DURATION_MS) suspendFollowing();
  }

  return { listRef, handleScroll, suspendFollowing, resumeFollowing };
}

interface SegmentProps {
  readonly segment: TranscriptSegment;
  readonly index: number;
  readonly currentIndex$: Observable<number>;
  readonly onPress: (segment: TranscriptSegment) => void;
}

function Segment({ segment, index, currentIndex$, onPress }: SegmentProps) {
  const isCurrent = useValue(() => currentIndex$.get() === index);
  return (
    <View style={styles.row}>
      <Touchable
        role="radio"
        aria-checked={isCurrent}
        onPress={() => onPress(segment)}
        style={styles.segment(isCurrent)}
      >
        <Text variant="tag" color={isCurrent ? "brand" : "tertiaryText"} isNumeric>
          {formatPlaybackTime(segment.startMs)} · {SPEAKER_LABELS[segment.speaker]}
        </Text>
        <Text color={segment.speaker === "ai" ? "secondaryText" : "text"}>{segment.text}</Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  row: { paddingHorizontal: SPACING.lg },
  segment: (isCurrent: boolean) => ({
    gap: 2,
    padding: SPACING.md,
    borderRadius: RADII.md,
    backgroundColor: isCurrent ? colors.brandFill : colors.page,
  }),
}));
