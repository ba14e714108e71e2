import type { ScreeningReport } from "@shortbell/shared";
import { StyleSheet } from "react-native-unistyles";
import { EmptyState } from "../../ui/EmptyState";
import { Icon, type IconName } from "../../ui/Icon";
import { Card, Row } from "../../ui/Layout";
import { ScrollContent } from "../../ui/Screen";
import { Section } from "../../ui/Section";
import { Text } from "../../ui/Text";
import type { Tone } from "../../ui/tokens";
import { SummarySection } from "./SummarySection";

export function ReportSegment({ report }: { readonly report: ScreeningReport | null }) {
  return (
    <ScrollContent>
      {report ? (
        <>
          <SummarySection summary={report.summary} />
          <Findings
            title="Strengths"
            icon="checkmark-circle"
            tone="success"
            findings={report.strengths}
          />
          <Findings
            title="Concerns"
            icon="alert-circle"
            tone="caution"
            findings={report.concerns}
          />
        </>
      ) : (
        <EmptyState
          icon="document-text-outline"
          title="No resume report yet"
          description="It appears here once the resume has been screened."
        />
      )}
    </ScrollContent>
  );
}

interface FindingsProps {
  readonly title: string;
  readonly icon: IconName;
  readonly tone: Tone;
  readonly findings: readonly string[];
}

function Findings({ title, icon, tone, findings }: FindingsProps) {
  return (
    <Section title={title}>
      <Card>
        {findings.length === 0 && <Text color="tertiaryText">None noted.</Text>}
        {findings.map((finding, index) => (
          <Row key={index} style={styles.finding}>
            <Icon name={icon} size={20} color={tone} />
            <Text selectable style={styles.text}>
              {finding}
            </Text>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  finding: { alignItems: "flex-start" },
  text: { flex: 1 },
});
