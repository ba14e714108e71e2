import {
  ALERT_TEXT_MODES,
  type AlertSubject,
  type AlertTextMode,
  formatAlertText,
} from "@shortbell/shared";
import { StyleSheet } from "react-native-unistyles";
import { Column, Row } from "../../ui/Layout";
import { ListGroup, OptionItem } from "../../ui/ListGroup";
import { Logo } from "../../ui/Logo";
import { Section } from "../../ui/Section";
import { Text } from "../../ui/Text";
import { RADII, SPACING } from "../../ui/tokens";

const MODE_LABELS: Record<AlertTextMode, string> = {
  names: "Name and job",
  grades: "Name, job and grade",
  private: "Private",
};

const PREVIEW_SUBJECT: AlertSubject = {
  kind: "interview_completed",
  candidateName: "Alex Doe",
  jobTitle: "Data Analyst",
  stageName: null,
  grade: "A",
  fitScore: 91,
  otherCount: 0,
};

interface Props {
  readonly selectedMode: AlertTextMode;
  readonly onSelect: (mode: AlertTextMode) => void;
}

export function AlertTextSettings({ selectedMode, onSelect }: Props) {
  const { title, body } = formatAlertText(PREVIEW_SUBJECT, selectedMode);
  return (
    <Section title="Alert text" footnote="An example of what your lock screen will show.">
      <ListGroup>
        {ALERT_TEXT_MODES.map((mode) => (
          <OptionItem
            key={mode}
            label={MODE_LABELS[mode]}
            isChecked={mode === selectedMode}
            onPress={() => onSelect(mode)}
          />
        ))}
      </ListGroup>
      <Row gap="md" style={styles.preview}>
        <Logo size={36} />
        <Column isFlexible>
          <Text variant="captionStrong">{title}</Text>
          <Text variant="caption" color="secondaryText">
            {body}
          </Text>
        </Column>
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  preview: { padding: SPACING.md, borderRadius: RADII.lg, backgroundColor: colors.well },
}));
