import type { KeyValueStorage, Services } from "../../ports";
import { ACTION_QUEUE_KEY } from "../actions/actionQueue";
import { dismissNotifications } from "../alerts/notificationTray";

/** Removes a manager's cached records, recordings and notifications from the device. */
export async function eraseAccountData(
  { push, fileCache }: Services,
  accountStorage: KeyValueStorage,
  { shouldKeepQueue }: { shouldKeepQueue: boolean },
): Promise<void> {
  const keys = await accountStorage.getAllKeys();
  const erasedKeys = shouldKeepQueue ? keys.filter((key) => key !== ACTION_QUEUE_KEY) : keys;
  await Promise.all([
    ...erasedKeys.map((key) => accountStorage.removeItem(key)),
    fileCache.deleteAllFiles(),
    push.listPresented().then((notifications) => dismissNotifications(push, notifications)),
    push.setBadgeCount(0),
  ]);
}
