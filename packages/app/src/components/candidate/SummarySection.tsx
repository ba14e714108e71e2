import { Card } from "../../ui/Layout";
import { Section } from "../../ui/Section";
import { Text } from "../../ui/Text";

export function SummarySection({ summary }: { readonly summary: string }) {
  return (
    <Section title="Summary">
      <Card>
        {summary === "" ? (
          <Text color="tertiaryText">No summary was written.</Text>
        ) : (
          <Text selectable>{summary}</Text>
        )}
      </Card>
    </Section>
  );
}
