import { ALERT_PAGE_SIZE, type AlertPage, type ReadAlertsRequest } from "@shortbell/shared";
import { and, desc, eq, inArray, isNull, lt, lte } from "drizzle-orm";
import type { Database } from "../db/database";
import { alerts, candidates, jobs } from "../db/schema";
import type { WorkspaceTransaction } from "../db/workspaceTransaction";

export async function listAlerts(
  database: Database,
  managerKey: number,
  { before, unreadOnly }: { before?: string; unreadOnly: boolean },
): Promise<AlertPage> {
  const pageQuery = database
    .select({
      id: alerts.id,
      kind: alerts.kind,
      candidateId: candidates.id,
      jobId: jobs.id,
      candidateName: candidates.name,
      jobTitle: jobs.title,
      stageName: alerts.stageName,
      grade: candidates.grade,
      createdAt: alerts.createdAt,
      readAt: alerts.readAt,
    })
    .from(alerts)
    .innerJoin(candidates, eq(candidates.key, alerts.candidateKey))
    .innerJoin(jobs, eq(jobs.key, alerts.jobKey))
    .where(
      and(
        eq(alerts.managerKey, managerKey),
        before ? lt(alerts.id, Number(before)) : undefined,
        unreadOnly ? isNull(alerts.readAt) : undefined,
      ),
    )
    .orderBy(desc(alerts.id))
    .limit(ALERT_PAGE_SIZE + 1);
  const [rows, unread] = await Promise.all([pageQuery, countUnreadAlerts(database, managerKey)]);

  const page = rows.slice(0, ALERT_PAGE_SIZE).map((row) => ({
    ...row,
    id: String(row.id),
    createdAt: row.createdAt.toISOString(),
    readAt: row.readAt?.toISOString() ?? null,
  }));
  const next = rows.length > ALERT_PAGE_SIZE ? (page.at(-1)?.id ?? null) : null;
  return { alerts: page, unread, next };
}

export async function countUnreadAlerts(database: Database, managerKey: number): Promise<number> {
  return database.$count(alerts, and(eq(alerts.managerKey, managerKey), isNull(alerts.readAt)));
}

export async function markAlertsRead(
  { database, workspaceId, now, notifications }: WorkspaceTransaction,
  managerKey: number,
  { candidateId, upTo }: ReadAlertsRequest,
): Promise<void> {
  const conditions = [eq(alerts.managerKey, managerKey), isNull(alerts.readAt)];
  if (upTo !== undefined) conditions.push(lte(alerts.id, Number(upTo)));
  if (candidateId !== undefined) {
    const candidateKeyQuery = database
      .select({ key: candidates.key })
      .from(candidates)
      .where(and(eq(candidates.workspaceId, workspaceId), eq(candidates.id, candidateId)));
    conditions.push(inArray(alerts.candidateKey, candidateKeyQuery));
  }
  const { rowCount } = await database
    .update(alerts)
    .set({ readAt: now })
    .where(and(...conditions));
  if (rowCount)
    notifications.push({ topic: `manager:${managerKey}`, event: { type: "alerts.changed" } });
}
