import type { Citation, Competency } from "@shortbell/shared";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "../../ui/Icon";
import { Card, Row } from "../../ui/Layout";
import { Text } from "../../ui/Text";
import { RADII, SPACING } from "../../ui/tokens";
import { Touchable } from "../../ui/Touchable";
import { formatPlaybackTime } from "../formatting";

const SCORE_STEPS = [1, 2, 3, 4, 5];

interface Props {
  readonly competency: Competency;
  readonly onPlayFrom: (positionMs: number) => void;
}

export function CompetencyCard({ competency: { name, score, citations }, onPlayFrom }: Props) {
  return (
    <Card>
      <Row>
        <Text variant="label" numberOfLines={3} style={styles.name}>
          {name}
        </Text>
        <Text variant="label" isNumeric>
          {score}/5
        </Text>
      </Row>
      <Row aria-hidden gap="xs">
        {SCORE_STEPS.map((step) => (
          <View key={step} style={styles.scoreStep(step <= score)} />
        ))}
      </Row>
      {citations.map((citation, index) => (
        <Quote key={index} citation={citation} onPress={() => onPlayFrom(citation.startMs)} />
      ))}
    </Card>
  );
}

function Quote({
  citation,
  onPress,
}: {
  readonly citation: Citation;
  readonly onPress: () => void;
}) {
  const time = formatPlaybackTime(citation.startMs);
  return (
    <Touchable
      aria-label={`Play from ${time}: ${citation.quote}`}
      onPress={onPress}
      style={styles.quote}
    >
      <Text color="secondaryText">“{citation.quote}”</Text>
      <Row gap="xs">
        <Icon name="play-circle" size={18} color="brand" />
        <Text variant="captionStrong" color="brand" isNumeric>
          {time}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  name: { flex: 1 },
  scoreStep: (isFilled: boolean) => ({
    flex: 1,
    height: 6,
    borderRadius: RADII.full,
    backgroundColor: isFilled ? colors.brand : colors.line,
  }),
  quote: {
    gap: SPACING.xs,
    paddingLeft: SPACING.md,
    borderLeftWidth: 3,
    borderColor: colors.brand,
  },
}));
