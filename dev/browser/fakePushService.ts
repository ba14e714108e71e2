import type { PushNotification, PushPermission, PushService } from "@shortbell/app/ports";
import { LAUNCH_OPTIONS } from "./launchUrl";
import { showBanner } from "./systemUi";

export const PERMISSION_STORAGE_KEY = "fake/push-permission";
const TOKEN_STORAGE_KEY = "fake/push-token";

export interface FakePush {
  readonly title: string;
  readonly body: string;
  readonly collapseId: string;
  readonly data: unknown;
}

type Listener = (notification: PushNotification) => void;

/** A PushService that displays each push passed to `deliverPush` as a banner that can be tapped. */
export function createFakePushService() {
  const openListeners = new Set<Listener>();
  const receiveListeners = new Set<Listener>();
  const tray = new Map<string, { notification: PushNotification; banner: HTMLElement }>();

  const getToken = () => localStorage.getItem(TOKEN_STORAGE_KEY);
  const readPermission = (): PushPermission =>
    localStorage.getItem(PERMISSION_STORAGE_KEY) === "denied" ? "denied" : "granted";

  function removeFromTray(id: string) {
    tray.get(id)?.banner.remove();
    tray.delete(id);
  }

  function deliverPush({ title, body, collapseId, data }: FakePush) {
    if (readPermission() === "denied") return;
    const notification = { id: collapseId, deliveryTime: Date.now(), data };
    removeFromTray(collapseId);
    const banner = showBanner(title, body, () => {
      removeFromTray(collapseId);
      for (const listener of openListeners) listener(notification);
    });
    tray.set(collapseId, { notification, banner });
    for (const listener of receiveListeners) listener(notification);
  }

  const service: PushService = {
    getPermission: async () => readPermission(),
    requestPermission: async () => readPermission(),
    async register() {
      const token = getToken() ?? crypto.randomUUID().replaceAll("-", "");
      localStorage.setItem(TOKEN_STORAGE_KEY, token);
      return {
        token,
        platform: LAUNCH_OPTIONS.get("platform") === "android" ? "android" : "ios",
      };
    },
    unregister: async () => localStorage.removeItem(TOKEN_STORAGE_KEY),
    // This fake never rotates its token.
    onTokenChange: () => () => {},
    onOpen(listener) {
      const launchData = LAUNCH_OPTIONS.get("tap");
      if (launchData)
        listener({ id: "launch", deliveryTime: Date.now(), data: JSON.parse(launchData) });
      return addListener(openListeners, listener);
    },
    onReceive: (listener) => addListener(receiveListeners, listener),
    listPresented: async () => [...tray.values()].map(({ notification }) => notification),
    dismissNotification: async (id) => removeFromTray(id),
    async setBadgeCount(count) {
      document.documentElement.dataset.badgeCount = String(count);
    },
  };
  return { ...service, getToken, deliverPush };
}

function addListener(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
