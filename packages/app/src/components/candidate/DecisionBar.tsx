import {
  type Candidate,
  findNextStage,
  findRejectedStage,
  findStage,
  REJECT_REASONS,
  type RejectReason,
  type Stage,
} from "@shortbell/shared";
import { useState } from "react";
import { StyleSheet } from "react-native-unistyles";
import { useSessionScope } from "../../hooks/useRuntime";
import { Button } from "../../ui/Button";
import { Chip } from "../../ui/Chip";
import { Row } from "../../ui/Layout";
import { ListGroup, OptionItem } from "../../ui/ListGroup";
import { BottomBar } from "../../ui/Overlay";
import { Section } from "../../ui/Section";
import { Sheet } from "../../ui/Sheet";
import { SPACING } from "../../ui/tokens";

export function DecisionBar({
  candidate,
  stages,
}: {
  readonly candidate: Candidate;
  readonly stages: readonly Stage[];
}) {
  const { decisions } = useSessionScope();
  const [openSheet, setOpenSheet] = useState<"stage" | "pass" | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const stageName = findStage(stages, candidate.stageId)?.name ?? "Stage";
  const nextStage = findNextStage(stages, candidate.stageId);

  function moveTo(stage: Stage | null, reason: RejectReason | null = null) {
    closeSheet();
    if (stage) decisions.moveCandidate(candidate, stage, reason);
  }

  return (
    <>
      <BottomBar>
        <Button
          variant="danger"
          label="Pass"
          disabled={candidate.rejected}
          onPress={() => setOpenSheet("pass")}
        />
        <Button
          variant="secondary"
          label={stageName}
          aria-label={`Stage: ${stageName}`}
          trailingIcon="chevron-down"
          onPress={() => setOpenSheet("stage")}
          style={styles.stagePicker}
        />
        <Button label="Advance" disabled={!nextStage} onPress={() => moveTo(nextStage)} />
      </BottomBar>

      {openSheet === "stage" && (
        <Sheet title="Move to stage" onClose={closeSheet}>
          <ListGroup>
            {stages.map((stage) => (
              <OptionItem
                key={stage.id}
                label={stage.name}
                isChecked={stage.id === candidate.stageId}
                onPress={() => moveTo(stage)}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
      {openSheet === "pass" && (
        <Sheet title={`Pass on ${candidate.name}`} onClose={closeSheet}>
          <PassForm onSubmit={(reason) => moveTo(findRejectedStage(stages), reason)} />
        </Sheet>
      )}
    </>
  );
}

function PassForm({ onSubmit }: { readonly onSubmit: (reason: RejectReason | null) => void }) {
  const [selectedReason, setSelectedReason] = useState<RejectReason | null>(null);
  return (
    <>
      <Section title="Reason (optional)">
        <Row isWrapping>
          {REJECT_REASONS.map((reason) => (
            <Chip
              key={reason}
              role="radio"
              label={reason}
              isSelected={reason === selectedReason}
              onPress={() => setSelectedReason(reason === selectedReason ? null : reason)}
            />
          ))}
        </Row>
      </Section>
      <Button variant="danger" label="Pass on candidate" onPress={() => onSubmit(selectedReason)} />
    </>
  );
}

const styles = StyleSheet.create({
  stagePicker: { flex: 1, paddingHorizontal: SPACING.sm },
});
