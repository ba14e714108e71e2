import {
  ALERT_TITLES,
  type AlertKind,
  PREFERENCE_FIELDS,
  type Preferences,
  type PreferencesPatch,
} from "@shortbell/shared";
import { intersection, xor } from "es-toolkit";
import { useState } from "react";
import { useJobs } from "../../hooks/useJobs";
import { Button } from "../../ui/Button";
import { ListGroup, ListItem, OptionItem, SwitchItem } from "../../ui/ListGroup";
import { Section } from "../../ui/Section";
import { Sheet } from "../../ui/Sheet";
import { formatCount } from "../formatting";
import { Toast } from "../shell/Toast";
import { ALERT_ICONS } from "./alertIcons";

interface Props {
  readonly kind: AlertKind;
  readonly preferences: Preferences;
  readonly onChange: (patch: PreferencesPatch) => void;
}

export function AlertKindSettings({ kind, preferences, onChange }: Props) {
  const { jobs } = useJobs();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const field = PREFERENCE_FIELDS[kind];
  const title = ALERT_TITLES[kind];
  const isEnabled = preferences[field];
  const selectedJobIds = preferences.jobIds[field];
  const allJobIds = jobs?.map((job) => job.id);
  const scopeLabel = describeScope(selectedJobIds, allJobIds);
  const selectJobs = (jobIds: string[] | null) => onChange({ jobIds: { [field]: jobIds } });

  return (
    <>
      <ListGroup>
        <SwitchItem
          icon={ALERT_ICONS[kind]}
          label={title}
          isChecked={isEnabled}
          onPress={() => onChange({ [field]: !isEnabled })}
        />
        {isEnabled && (
          <ListItem
            icon="briefcase-outline"
            label="Jobs"
            color="secondaryText"
            value={scopeLabel}
            aria-label={`Jobs for ${title}: ${scopeLabel}`}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </ListGroup>

      {isSheetOpen && (
        <Sheet title={`${title} alerts`} onClose={() => setIsSheetOpen(false)}>
          <ListGroup>
            <OptionItem
              label="All jobs"
              isChecked={selectedJobIds === null}
              onPress={() => selectJobs(null)}
            />
            <OptionItem
              label="Chosen jobs"
              isChecked={selectedJobIds !== null}
              disabled={!allJobIds?.length}
              onPress={() => selectJobs(selectedJobIds ?? allJobIds ?? null)}
            />
          </ListGroup>
          {selectedJobIds && (
            <Section
              title="Jobs"
              footnote="A job created later sends no alerts until you choose it here."
            >
              <ListGroup>
                {jobs?.map((job) => (
                  <OptionItem
                    key={job.id}
                    role="checkbox"
                    label={job.title}
                    isChecked={selectedJobIds.includes(job.id)}
                    onPress={() => selectJobs(xor(selectedJobIds, [job.id]))}
                  />
                ))}
              </ListGroup>
            </Section>
          )}
          {/* The sheet covers the app's own toast, which reports a failed save. */}
          <Toast />
          <Button label="Done" onPress={() => setIsSheetOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

/** Does not count the ids of deleted jobs. */
function describeScope(selectedJobIds: string[] | null, allJobIds: string[] | undefined): string {
  if (selectedJobIds === null) return "All jobs";
  const jobCount = intersection(selectedJobIds, allJobIds ?? selectedJobIds).length;
  return jobCount === 0 ? "No jobs" : formatCount(jobCount, "job");
}
