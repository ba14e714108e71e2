import type { ManagerApi } from "@shortbell/app/ports";
import type { FakePush } from "@shortbell/dev/browser/fakePushService";
import { SAMPLE_MANAGER, SAMPLE_WORKSPACE } from "@shortbell/dev/sample/workspace";
import {
  type Alert,
  ALERT_PAGE_SIZE,
  type Candidate,
  compareAlertIds,
  DEFAULT_PREFERENCES,
  formatAlertText,
  isAlertEnabled,
  type Job,
  type LiveEvent,
  matchesReadRequest,
  mergePreferences,
  TEST_ALERT_TEXT,
} from "@shortbell/shared";

export function createInMemoryAlerts(
  onPush: (push: FakePush) => void,
  publishEvent: (event: LiveEvent) => void,
) {
  const managerId = SAMPLE_MANAGER.id;
  let alerts: Alert[] = [];
  let preferences = DEFAULT_PREFERENCES;
  let isDeviceRegistered = false;

  const listUnread = () => alerts.filter((alert) => alert.readAt === null);

  const api = {
    async listAlerts({ before, unreadOnly }) {
      const matches = (unreadOnly ? listUnread() : alerts).filter(
        ({ id }) => !before || compareAlertIds(id, before) < 0,
      );
      const page = matches.slice(0, ALERT_PAGE_SIZE);
      return {
        alerts: page,
        unread: listUnread().length,
        next: matches.length > page.length ? (page.at(-1)?.id ?? null) : null,
      };
    },
    async markAlertsRead(request) {
      const readAt = new Date().toISOString();
      alerts = alerts.map((alert) =>
        matchesReadRequest(alert, request) ? { ...alert, readAt: alert.readAt ?? readAt } : alert,
      );
      publishEvent({ type: "alerts.changed" });
      return { unread: listUnread().length };
    },
    getPreferences: async () => preferences,
    async updatePreferences(patch) {
      preferences = mergePreferences(preferences, patch);
      return preferences;
    },
    async registerDevice() {
      isDeviceRegistered = true;
    },
    async sendTestPush() {
      if (!isDeviceRegistered) return { accepted: false, reason: "DeviceNotRegistered" };
      onPush({ ...TEST_ALERT_TEXT, collapseId: "test", data: { kind: "test", managerId } });
      return { accepted: true };
    },
  } satisfies Partial<ManagerApi>;

  function raiseInterviewAlert({ candidate, job }: { candidate: Candidate; job: Job }) {
    const kind = "interview_completed";
    if (!isAlertEnabled(preferences, kind, job.id)) return;
    const alertId = String(alerts.length + 1);
    const ids = { candidateId: candidate.id, jobId: job.id };
    const subject = {
      kind,
      candidateName: candidate.name,
      jobTitle: job.title,
      stageName: null,
      grade: candidate.grade,
    } as const;
    alerts = [
      { id: alertId, ...ids, ...subject, createdAt: new Date().toISOString(), readAt: null },
      ...alerts,
    ];
    publishEvent({ type: "alerts.changed" });
    onPush({
      ...formatAlertText(
        { ...subject, fitScore: candidate.fitScore, otherCount: 0 },
        preferences.text,
      ),
      collapseId: alertId,
      data: { alertId, kind, ...ids, managerId, workspaceId: SAMPLE_WORKSPACE.id },
    });
  }

  return { ...api, raiseInterviewAlert };
}
