import {
  type AlertKind,
  HOUR_MS,
  isAlertEnabled,
  MINUTE_MS,
  type Preferences,
} from "@shortbell/shared";
import { and, eq, isNull } from "drizzle-orm";
import { addMilliseconds } from "../clock";
import { alerts, type GatewayName, pushes } from "../db/schema";
import type { WorkspaceTransaction } from "../db/workspaceTransaction";

const MAX_EVALUATION_WAIT_MS = MINUTE_MS;
/** A push is coalesced once the manager has this many recent unread alerts of its job and kind. */
const COALESCING_THRESHOLD = 5;
const COALESCING_LOOKBACK_MS = 12 * HOUR_MS;

export interface AlertTrigger {
  readonly candidateKey: number;
  readonly job: { readonly key: number; readonly id: string };
  readonly stageName?: string;
  /** The manager who caused the event, and who therefore gets no alert. */
  readonly actorManagerId?: string | null;
}

// The unread count cannot see the rows that this statement inserts; row_number() adds them.
const INSERT_ALERTS_AND_PUSHES = `
  with input as (
    select * from jsonb_to_recordset($1) as
      (manager_key bigint, candidate_key bigint, job_key bigint, stage_name text)
  ), inserted as (
    insert into alerts (manager_key, candidate_key, job_key, stage_name, kind, created_at)
    select manager_key, candidate_key, job_key, stage_name, $2, $3 from input
    returning id, manager_key, job_key, kind
  ), classified as (
    select id, manager_key,
      kind <> 'interview_completed' and
      row_number() over (partition by manager_key, job_key order by id) + (
        select count(*) from (
          select from alerts unread
          where unread.job_key = inserted.job_key and unread.manager_key = inserted.manager_key
            and unread.kind = inserted.kind and unread.created_at > $4 and unread.read_at is null
          order by unread.created_at desc limit ${COALESCING_THRESHOLD}
        ) recent
      ) > ${COALESCING_THRESHOLD} as is_coalesced
    from inserted
  ), manager_devices as materialized (
    select manager_key, device.key as device_key, gateway
    from sessions, lateral (select * from devices where session_key = sessions.key limit 1) device
    where manager_key = any(array(select distinct manager_key from input))
  ), queued as (
    insert into pushes (alert_id, device_key, gateway, is_coalesced, due_at)
    select id, device_key, gateway, is_coalesced, $5
    from classified
    join manager_devices using (manager_key)
    returning gateway
  )
  select distinct gateway from queued`;

/** Writes an alert for each manager who subscribes to a trigger, and a push for each device. */
export async function raiseAlerts(
  transaction: WorkspaceTransaction,
  kind: AlertKind,
  triggers: readonly AlertTrigger[],
  pushDelayMs = 0,
): Promise<void> {
  if (triggers.length === 0) return;
  const { database, now } = transaction;
  const activeManagers = await listActiveManagers(transaction);
  const alertRows = triggers.flatMap(({ candidateKey, job, stageName, actorManagerId }) =>
    activeManagers
      .filter(
        ({ id, preferences }) => id !== actorManagerId && isAlertEnabled(preferences, kind, job.id),
      )
      .map((manager) => ({
        manager_key: manager.key,
        candidate_key: candidateKey,
        job_key: job.key,
        stage_name: stageName,
      })),
  );
  if (alertRows.length === 0) return;

  const { rows } = await database.$client.query<{ gateway: GatewayName }>({
    name: "insert-alerts-and-pushes",
    text: INSERT_ALERTS_AND_PUSHES,
    values: [
      JSON.stringify(alertRows),
      kind,
      now,
      addMilliseconds(now, -COALESCING_LOOKBACK_MS),
      addMilliseconds(now, pushDelayMs),
    ],
  });
  notifySenders(transaction, rows);
  for (const managerKey of new Set(alertRows.map((row) => row.manager_key))) {
    transaction.notifications.push({
      topic: `manager:${managerKey}`,
      event: { type: "alerts.changed" },
    });
  }
}

/** Without an evaluation, the push waits for `releaseInterviewPushes` or its timeout. */
export function raiseInterviewAlert(
  transaction: WorkspaceTransaction,
  trigger: AlertTrigger,
  isEvaluated: boolean,
): Promise<void> {
  return raiseAlerts(
    transaction,
    "interview_completed",
    [trigger],
    isEvaluated ? 0 : MAX_EVALUATION_WAIT_MS,
  );
}

export async function releaseInterviewPushes(
  transaction: WorkspaceTransaction,
  candidateKey: number,
): Promise<void> {
  const releasedPushes = await transaction.database
    .update(pushes)
    .set({ dueAt: transaction.now })
    .from(alerts)
    .where(
      and(
        eq(alerts.id, pushes.alertId),
        eq(alerts.candidateKey, candidateKey),
        eq(alerts.kind, "interview_completed"),
        eq(pushes.attemptCount, 0),
        isNull(pushes.outcome),
      ),
    )
    .returning({ gateway: pushes.gateway });
  notifySenders(transaction, releasedPushes);
}

function notifySenders(
  { notifications }: WorkspaceTransaction,
  duePushes: readonly { gateway: GatewayName }[],
) {
  for (const { gateway } of duePushes) notifications.push({ topic: `pushes-due:${gateway}` });
}

async function listActiveManagers({ database, workspaceId }: WorkspaceTransaction) {
  const { rows } = await database.$client.query<{
    key: number;
    id: string;
    preferences: Preferences;
  }>({
    name: "select-active-managers",
    text: "select key, id, preferences from managers where workspace_id = $1 and is_active",
    values: [workspaceId],
  });
  return rows;
}
