import { useState } from "react";
import { StyleSheet } from "react-native-unistyles";
import { useSessionScope } from "../../hooks/useRuntime";
import {
  runTestAlert,
  TEST_ALERT_STEPS,
  type TestAlertProgress,
} from "../../state/alerts/testAlert";
import { Icon } from "../../ui/Icon";
import { Column, Row } from "../../ui/Layout";
import { ListGroup, ListItem } from "../../ui/ListGroup";
import { Section } from "../../ui/Section";
import { Spinner } from "../../ui/Spinner";
import { Text } from "../../ui/Text";
import { SPACING } from "../../ui/tokens";
import { useAnnouncement } from "../../ui/useAnnouncement";
import { describeTestResult, STEP_LABELS } from "./testAlertText";

const STATUS_ICONS = {
  passed: <Icon name="checkmark-circle" size={20} color="success" />,
  failed: <Icon name="close-circle" size={20} color="danger" />,
  running: <Spinner />,
  notStarted: <Icon name="ellipse-outline" size={20} color="outline" />,
};

export function TestAlertSection() {
  const scope = useSessionScope();
  const [progress, setProgress] = useState<TestAlertProgress | null>(null);
  return (
    <Section title="This phone">
      <ListGroup>
        <ListItem
          icon="paper-plane-outline"
          label="Send a test alert"
          color="brand"
          accessory={null}
          disabled={progress?.status === "running"}
          onPress={() => void runTestAlert(scope, setProgress)}
        />
        {progress && <TestProgress progress={progress} />}
      </ListGroup>
    </Section>
  );
}

function TestProgress({ progress }: { readonly progress: TestAlertProgress }) {
  const currentIndex = TEST_ALERT_STEPS.indexOf(progress.step);
  const result = describeTestResult(progress);
  useAnnouncement(result);

  function getStepStatus(index: number) {
    if (index === currentIndex) return progress.status;
    return index < currentIndex ? "passed" : "notStarted";
  }

  return (
    <Column gap="sm" style={styles.progress}>
      {TEST_ALERT_STEPS.map((step, index) => (
        <Row key={step} gap="md">
          {STATUS_ICONS[getStepStatus(index)]}
          <Text color={index > currentIndex ? "tertiaryText" : "text"} style={styles.stepLabel}>
            {STEP_LABELS[step]}
          </Text>
        </Row>
      ))}
      {result !== null && (
        <Text
          role="alert"
          variant="captionStrong"
          color={progress.status === "passed" ? "success" : "danger"}
        >
          {result}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  progress: { padding: SPACING.lg },
  stepLabel: { flex: 1 },
});
