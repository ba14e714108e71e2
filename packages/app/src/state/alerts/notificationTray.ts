import {
  type AlertPage,
  type AlertPushData,
  compareAlertIds,
  matchesReadRequest,
  MAX_BADGE_COUNT,
  pushDataSchema,
} from "@shortbell/shared";
import type { PushNotification, PushService } from "../../ports";
import type { ActionQueue } from "../actions/actionQueue";
import { type Action, applyActionsToAlertPage, type ReadAction } from "../actions/actions";
import type { SessionContext } from "../appContext";
import type { ServerCache } from "../cache/serverCache";
import { disposeOnAbort, runInBackground } from "../tasks";
import { subscribeToUnreadAlerts } from "./unreadSubscription";

interface TrayEntry extends AlertPushData {
  /** The notification's id, which differs from `alertId` for a coalesced push. */
  readonly id: string;
}

/** Keeps the app icon's badge and the notification tray consistent with the unread alerts. */
export function startTraySync(
  { api, services: { push }, signal }: SessionContext,
  cache: ServerCache,
  { actions$ }: ActionQueue,
): void {
  async function updateBadge() {
    const unreadPage = cache.queryClient.getQueryData(cache.queries.unreadAlerts.queryKey);
    if (!unreadPage) return;
    const { unread } = applyActionsToAlertPage(unreadPage, actions$.peek());
    await push.setBadgeCount(Math.min(unread, MAX_BADGE_COUNT));
  }

  async function applyQueuedReads(actions: readonly Action[]) {
    const readActions = actions.filter((action) => action.type === "read");
    if (readActions.length === 0) return;
    await updateBadge();
    const entries = await listTrayEntries(push);
    await dismissNotifications(
      push,
      entries.filter((entry) => readActions.some((action) => isReadBy(entry, action))),
    );
  }

  async function applyUnreadPage(cachedPage: AlertPage) {
    await updateBadge();
    const entries = await listTrayEntries(push);
    if (!entries.some((entry) => isObsolete(entry, cachedPage))) return;
    // A push can be newer than the cached page. A page fetched after listing the tray cannot be.
    const page = await api.listAlerts({ unreadOnly: true });
    const obsoleteAlertIds = entries
      .filter((entry) => isObsolete(entry, page))
      .map(({ alertId }) => alertId);
    // Listed again, because a coalesced push may have replaced its predecessor meanwhile.
    const currentEntries = await listTrayEntries(push);
    await dismissNotifications(
      push,
      currentEntries.filter(({ alertId }) => obsoleteAlertIds.includes(alertId)),
    );
  }

  subscribeToUnreadAlerts(cache, signal, (page) =>
    runInBackground("tray sync", applyUnreadPage(page)),
  );
  disposeOnAbort(
    signal,
    actions$.onChange(({ value }) => runInBackground("tray sync", applyQueuedReads(value))),
  );
}

export async function dismissNotifications(
  push: PushService,
  notifications: readonly Pick<PushNotification, "id">[],
): Promise<void> {
  await Promise.all(notifications.map(({ id }) => push.dismissNotification(id)));
}

async function listTrayEntries(push: PushService): Promise<TrayEntry[]> {
  const notifications = await push.listPresented();
  return notifications.flatMap(({ id, data }) => {
    const pushData = pushDataSchema.safeParse(data).data;
    return !pushData || pushData.kind === "test" ? [] : [{ id, ...pushData }];
  });
}

function isCoalesced(entry: TrayEntry): boolean {
  return entry.id !== entry.alertId;
}

/** A coalesced push names its newest candidate but covers others too. */
function isReadBy(entry: TrayEntry, action: ReadAction): boolean {
  if (isCoalesced(entry) && action.candidateId !== undefined) return false;
  return matchesReadRequest({ id: entry.alertId, candidateId: entry.candidateId }, action);
}

/** False for an entry older than `unreadPage`, whose read state is unknown. */
function isObsolete(entry: TrayEntry, unreadPage: AlertPage): boolean {
  const coversUnreadAlert = unreadPage.alerts.some((alert) =>
    isCoalesced(entry)
      ? alert.jobId === entry.jobId && alert.kind === entry.kind
      : alert.id === entry.alertId,
  );
  return !coversUnreadAlert && compareAlertIds(entry.alertId, unreadPage.next ?? "0") > 0;
}
