import { isOpenStatus, type Job, type OpenJobStatus } from "@shortbell/shared";
import { useState } from "react";
import { useJobStatusMutation } from "../../hooks/useJobs";
import { useIsOnline, useRuntime } from "../../hooks/useRuntime";
import { getErrorStatus } from "../../ports";
import { runInBackground } from "../../state/tasks";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Layout";
import { ListGroup, ListItem } from "../../ui/ListGroup";
import { Sheet } from "../../ui/Sheet";
import { Text } from "../../ui/Text";
import { JobStatusTag } from "./JobStatusTag";

/** Keyed by the job's current status. */
const TOGGLES = {
  published: {
    verb: "Pause",
    icon: "pause-circle-outline",
    nextStatus: "paused",
    consequence: "New applications stop. The link can still be shared.",
  },
  paused: {
    verb: "Publish",
    icon: "play-circle-outline",
    nextStatus: "published",
    consequence: "People can apply again through the link.",
  },
} as const;

type Toggle = (typeof TOGGLES)[OpenJobStatus];

export function JobSheet({ job, onClose }: { readonly job: Job; readonly onClose: () => void }) {
  const { system } = useRuntime().services;
  // Stored when pressed, so that a live status change cannot invert what is being confirmed.
  const [pendingToggle, setPendingToggle] = useState<Toggle | null>(null);
  const toggle = isOpenStatus(job.status) ? TOGGLES[job.status] : null;

  return (
    <Sheet title={job.title} onClose={onClose}>
      {pendingToggle ? (
        <ToggleConfirmation
          jobId={job.id}
          toggle={pendingToggle}
          onDone={() => setPendingToggle(null)}
        />
      ) : (
        <>
          <ListGroup>
            <ListItem
              icon="pulse-outline"
              label="Status"
              accessory={<JobStatusTag status={job.status} />}
            />
            {toggle ? (
              <ListItem
                icon={toggle.icon}
                label={toggle.verb}
                onPress={() => setPendingToggle(toggle)}
              />
            ) : (
              <ListItem icon="desktop-outline" label="Manage on web" color="secondaryText" />
            )}
          </ListGroup>
          <Card gap="xs">
            <Text variant="captionStrong" color="secondaryText">
              Application link
            </Text>
            <Text selectable numberOfLines={2}>
              {job.applyUrl || "This job has no link yet."}
            </Text>
          </Card>
          <Button
            label="Share"
            disabled={job.applyUrl === ""}
            icon="share-outline"
            onPress={() =>
              runInBackground(
                "link sharing",
                system.shareLink({ title: job.title, url: job.applyUrl }),
              )
            }
          />
        </>
      )}
    </Sheet>
  );
}

interface ToggleConfirmationProps {
  readonly jobId: string;
  readonly toggle: Toggle;
  readonly onDone: () => void;
}

function ToggleConfirmation({ jobId, toggle, onDone }: ToggleConfirmationProps) {
  const isOnline = useIsOnline();
  const { mutate, isPending, error } = useJobStatusMutation(jobId);
  return (
    <>
      <Card gap="xs">
        <Text role="heading" variant="label">
          {toggle.verb} this job?
        </Text>
        <Text color="secondaryText">{toggle.consequence}</Text>
      </Card>
      {!isOnline && <Banner tone="warning" icon="cloud-offline-outline" title="Needs connection" />}
      {isOnline && error && (
        <Banner tone="danger" icon="alert-circle-outline" title={describeToggleError(error)} />
      )}
      <Button
        label={`${toggle.verb} job`}
        disabled={!isOnline}
        isBusy={isPending}
        onPress={() => mutate(toggle.nextStatus, { onSuccess: onDone })}
      />
      <Button variant="secondary" label="Cancel" onPress={onDone} />
    </>
  );
}

function describeToggleError(error: unknown): string {
  const status = getErrorStatus(error);
  if (status === null) return "Needs connection";
  return status === 409
    ? "This job was changed on the web. Manage it there."
    : "The status was not changed. Try again.";
}
