import { type AlertKind, type Grade, SECOND_MS } from "@shortbell/shared";
import { count, isNull, min } from "drizzle-orm";
import { addMilliseconds } from "../clock";
import type { Database } from "../db/database";
import { type GatewayName, pushes, type PushOutcome } from "../db/schema";
import { SEND_TIMEOUT_MS } from "../push/gateway";

/** A claimed push becomes due again after this time, which recovers it from a crashed process. */
const LEASE_MS = SEND_TIMEOUT_MS + SECOND_MS;

export interface ClaimedPush {
  readonly id: number;
  /** The consecutive attempts that failed with `previousReason`, plus the one that starts now. */
  readonly attemptCount: number;
  readonly previousReason: string | null;
  readonly isCoalesced: boolean;
  readonly deviceKey: number;
  readonly alertId: number;
  readonly managerKey: number;
  readonly kind: AlertKind;
  readonly stageName: string | null;
  readonly createdAt: Date;
  readonly isRead: boolean;
  readonly candidateId: string;
  readonly candidateName: string;
  readonly grade: Grade | null;
  readonly fitScore: number | null;
  readonly jobKey: number;
  readonly jobId: string;
  readonly jobTitle: string;
}

export type PushUpdate =
  | { readonly outcome: PushOutcome; readonly reason: string | null }
  | { readonly dueAt: Date; readonly reason: string | null; readonly attemptCount: number };

// `lateral … limit 1` keeps each join a key lookup, whatever the table sizes were when planned.
const CLAIM_DUE_PUSHES = `
  with claimed as (
    update pushes set due_at = $3, attempt_count = attempt_count + 1
    where id = any(array(
      select id from pushes
      where gateway = $1 and outcome is null and due_at <= $2
      order by due_at limit $4
      for update skip locked))
    returning *
  )
  select claimed.id, attempt_count as "attemptCount", reason as "previousReason",
    is_coalesced as "isCoalesced", device_key as "deviceKey", alert_id as "alertId",
    manager_key as "managerKey", kind, stage_name as "stageName", created_at as "createdAt",
    read_at is not null as "isRead", candidates.id as "candidateId", name as "candidateName",
    grade, fit_score as "fitScore", jobs.key as "jobKey", jobs.id as "jobId", title as "jobTitle"
  from claimed,
    lateral (select * from alerts where id = claimed.alert_id limit 1) alerts,
    lateral (select * from candidates where key = alerts.candidate_key limit 1) candidates,
    lateral (select * from jobs where key = alerts.job_key limit 1) jobs
  order by alert_id`;

export async function claimDuePushes(
  database: Database,
  gateway: GatewayName,
  now: Date,
  limit: number,
): Promise<ClaimedPush[]> {
  const { rows } = await database.$client.query<ClaimedPush>({
    name: "claim-due-pushes",
    text: CLAIM_DUE_PUSHES,
    values: [gateway, now, addMilliseconds(now, LEASE_MS), limit],
  });
  return rows;
}

// Waiting for a row lock could deadlock with the cascade of a candidate's deletion.
const UPDATE_PUSHES = `
  with locked as materialized (
    select id from pushes where id = any($3) for update skip locked
  ), updated as (
    update pushes set
      outcome = input.outcome,
      reason = input.reason,
      due_at = coalesce(input."dueAt", due_at),
      attempt_count = coalesce(input."attemptCount", attempt_count),
      finished_at = case when input.outcome is not null then $2::timestamptz end
    from jsonb_to_recordset($1) as
      input(id bigint, outcome text, reason text, "dueAt" timestamptz, "attemptCount" int)
    where pushes.id = any(array(table locked)) and pushes.id = input.id and finished_at is null
  )
  select id from pushes where id = any($3) except table locked`;

/** Returns the ids of the pushes that were skipped because another transaction has them locked. */
export async function updatePushes(
  database: Database,
  updates: readonly (PushUpdate & { id: number })[],
  now: Date,
): Promise<Set<number>> {
  const { rows } = await database.$client.query<{ id: number }>({
    name: "update-pushes",
    text: UPDATE_PUSHES,
    values: [JSON.stringify(updates), now, updates.map(({ id }) => id)],
  });
  return new Set(rows.map(({ id }) => id));
}

export async function getPushBacklog(database: Database, now: Date) {
  const [backlog] = await database
    .select({
      earliestDueAt: min(pushes.dueAt),
      pendingCount: count(),
      retryingCount: count(pushes.reason),
    })
    .from(pushes)
    .where(isNull(pushes.outcome));
  return {
    oldestOverduePushAgeMs: Math.max(0, now.getTime() - (backlog?.earliestDueAt ?? now).getTime()),
    pendingPushCount: backlog?.pendingCount ?? 0,
    retryingPushCount: backlog?.retryingCount ?? 0,
  };
}
