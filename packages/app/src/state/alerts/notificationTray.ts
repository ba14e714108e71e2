import {
  type AlertPage,
  compareAlertIds,
  matchesReadRequest,
  MAX_BADGE_COUNT,
  pushDataSchema,
} from "@shortbell/shared";
import type { PushNotification, PushService } from "../../ports";
import type { ActionQueue } from "../actions/actionQueue";
import { type Action, applyActionsToAlertPage } from "../actions/actions";
import type { SessionContext } from "../appContext";
import type { ServerCache } from "../cache/serverCache";
import { disposeOnAbort, runInBackground } from "../tasks";
import { subscribeToUnreadAlerts } from "./unreadSubscription";

/** Keeps the app icon's badge and the notification tray consistent with the unread alerts. */
export function startTraySync(
  { api, services: { push }, signal }: SessionContext,
  cache: ServerCache,
  { actions$ }: ActionQueue,
): void {
  let unreadPage: AlertPage | null = null;

  async function updateBadge() {
    if (!unreadPage) return;
    const { unread } = applyActionsToAlertPage(unreadPage, actions$.peek());
    await push.setBadgeCount(Math.min(unread, MAX_BADGE_COUNT));
  }

  async function dismissReadOnThisDevice(actions: readonly Action[]) {
    const readActions = actions.filter((action) => action.type === "read");
    if (readActions.length === 0) return;
    const presentedAlerts = await listPresentedAlerts(push);
    await dismissNotifications(
      push,
      presentedAlerts.filter(({ alert }) =>
        readActions.some((action) => matchesReadRequest(alert, action)),
      ),
    );
  }

  async function dismissReadElsewhere() {
    const presentedAlerts = await listPresentedAlerts(push);
    if (!presentedAlerts.some(({ alert }) => unreadPage && isAbsentFromPage(alert.id, unreadPage)))
      return;
    // A push can be newer than the cached page. A page fetched after listing the tray cannot be.
    const page = await api.listAlerts({ unreadOnly: true });
    const obsoleteIds = presentedAlerts
      .map(({ alert }) => alert.id)
      .filter((alertId) => isAbsentFromPage(alertId, page));
    // Listed again, because a coalesced push may have replaced its predecessor meanwhile.
    const currentAlerts = await listPresentedAlerts(push);
    await dismissNotifications(
      push,
      currentAlerts.filter(({ alert }) => obsoleteIds.includes(alert.id)),
    );
  }

  subscribeToUnreadAlerts(cache, signal, (page) => {
    unreadPage = page;
    runInBackground("tray sync", Promise.all([updateBadge(), dismissReadElsewhere()]));
  });
  disposeOnAbort(
    signal,
    actions$.onChange(({ value: actions }) =>
      runInBackground("tray sync", Promise.all([updateBadge(), dismissReadOnThisDevice(actions)])),
    ),
  );
}

export async function dismissNotifications(
  push: PushService,
  notifications: readonly Pick<PushNotification, "id">[],
): Promise<void> {
  await Promise.all(notifications.map(({ id }) => push.dismissNotification(id)));
}

async function listPresentedAlerts(push: PushService) {
  const notifications = await push.listPresented();
  return notifications.flatMap(({ id, data }) => {
    const pushData = pushDataSchema.safeParse(data).data;
    if (!pushData || pushData.kind === "test") return [];
    return [{ id, alert: { id: pushData.alertId, candidateId: pushData.candidateId } }];
  });
}

/** False for an alert older than the page, whose read state is unknown. */
function isAbsentFromPage(alertId: string, page: AlertPage): boolean {
  return (
    compareAlertIds(alertId, page.next ?? "0") > 0 && !page.alerts.some(({ id }) => id === alertId)
  );
}
