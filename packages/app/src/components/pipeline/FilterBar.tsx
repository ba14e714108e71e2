import { type CandidateFilters, SOURCES, type Stage } from "@shortbell/shared";
import { xor } from "es-toolkit";
import { useState } from "react";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "../../ui/Button";
import { Chip } from "../../ui/Chip";
import { Row } from "../../ui/Layout";
import { Sheet } from "../../ui/Sheet";
import { SPACING } from "../../ui/tokens";
import { formatCount } from "../formatting";
import { formatMaxAge, SOURCE_LABELS } from "./labels";

const MAX_AGE_OPTIONS = [1, 7, 30, null] as const;

interface Props {
  readonly stages: readonly Stage[];
  readonly filters: CandidateFilters;
  readonly matchCount: number;
  readonly onChange: (change: Partial<CandidateFilters>) => void;
}

export function FilterBar({ stages, filters, matchCount, onChange }: Props) {
  const [openSheet, setOpenSheet] = useState<"Stage" | "Source" | "Age" | null>(null);
  const { stageIds, sources, maxAgeDays, starredOnly, showRejected } = filters;
  const closeSheet = () => setOpenSheet(null);

  return (
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <Row style={styles.chips}>
          <Chip
            role="button"
            label={appendCount("Stage", stageIds)}
            isSelected={stageIds.length > 0}
            onPress={() => setOpenSheet("Stage")}
          />
          <Chip
            role="button"
            label={appendCount("Source", sources)}
            isSelected={sources.length > 0}
            onPress={() => setOpenSheet("Source")}
          />
          <Chip
            role="button"
            label={maxAgeDays ? `Age ${formatMaxAge(maxAgeDays)}` : "Age"}
            isSelected={maxAgeDays !== null}
            onPress={() => setOpenSheet("Age")}
          />
          <Chip
            role="checkbox"
            label="Starred only"
            isSelected={starredOnly}
            onPress={() => onChange({ starredOnly: !starredOnly })}
          />
          <Chip
            role="checkbox"
            label="Show rejected"
            isSelected={showRejected}
            onPress={() => onChange({ showRejected: !showRejected })}
          />
        </Row>
      </ScrollView>

      {openSheet && (
        <Sheet title={openSheet} onClose={closeSheet}>
          <Row isWrapping>
            {openSheet === "Stage" &&
              stages.map(({ id, name }) => (
                <Chip
                  key={id}
                  role="checkbox"
                  label={name}
                  isSelected={stageIds.includes(id)}
                  onPress={() => onChange({ stageIds: xor(stageIds, [id]) })}
                />
              ))}
            {openSheet === "Source" &&
              SOURCES.map((source) => (
                <Chip
                  key={source}
                  role="checkbox"
                  label={SOURCE_LABELS[source]}
                  isSelected={sources.includes(source)}
                  onPress={() => onChange({ sources: xor(sources, [source]) })}
                />
              ))}
            {openSheet === "Age" &&
              MAX_AGE_OPTIONS.map((days) => (
                <Chip
                  key={String(days)}
                  role="radio"
                  label={formatMaxAge(days)}
                  isSelected={days === maxAgeDays}
                  onPress={() => onChange({ maxAgeDays: days })}
                />
              ))}
          </Row>
          <Button label={`Show ${formatCount(matchCount, "candidate")}`} onPress={closeSheet} />
        </Sheet>
      )}
    </View>
  );
}

function appendCount(label: string, selection: readonly string[]): string {
  return selection.length > 0 ? `${label} (${selection.length})` : label;
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
