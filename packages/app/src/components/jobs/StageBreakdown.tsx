import type { Job } from "@shortbell/shared";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Column, Row } from "../../ui/Layout";
import { Text } from "../../ui/Text";
import { type ColorName, RADII, SPACING } from "../../ui/tokens";

const KIND_COLORS = { active: "brand", hired: "success", rejected: "line" } as const;
const MIN_ACTIVE_OPACITY = 0.15;

/** A stacked bar and legend of the stages that have candidates. Later active stages are darker. */
export function StageBreakdown({ job }: { readonly job: Job }) {
  const activeStages = job.stages.filter((stage) => stage.kind === "active");
  const segments = job.stages
    .map((stage) => {
      const depth =
        stage.kind === "active" ? (activeStages.indexOf(stage) + 1) / activeStages.length : 1;
      return {
        stage,
        count: job.countsByStage[stage.id] ?? 0,
        color: KIND_COLORS[stage.kind],
        opacity: MIN_ACTIVE_OPACITY + (1 - MIN_ACTIVE_OPACITY) * depth,
      };
    })
    .filter(({ count }) => count > 0);

  return (
    <Column gap="sm">
      <View aria-hidden style={styles.bar}>
        {segments.map(({ stage, count, color, opacity }) => (
          <View key={stage.id} style={[styles.fill(color, opacity), styles.segment(count)]} />
        ))}
      </View>
      <View style={styles.legend}>
        {segments.map(({ stage, count, color, opacity }) => (
          <Row key={stage.id} gap="xs">
            <View style={[styles.fill(color, opacity), styles.swatch]} />
            <Text
              variant="caption"
              color="secondaryText"
              numberOfLines={1}
              style={styles.stageName}
            >
              {stage.name}
            </Text>
            <Text variant="captionStrong" isNumeric>
              {count}
            </Text>
          </Row>
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  bar: { flexDirection: "row", gap: 2, height: 6 },
  fill: (color: ColorName, opacity: number) => ({
    borderRadius: RADII.full,
    backgroundColor: colors[color],
    opacity,
  }),
  segment: (count: number) => ({ flexGrow: count, minWidth: 6 }),
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.md, rowGap: 2 },
  swatch: { width: 7, height: 7 },
  stageName: { maxWidth: 180 },
}));
