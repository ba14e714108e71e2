import {
  ALERT_KINDS,
  ALERT_TITLES,
  type ChannelId,
  type DeviceRegistration,
} from "@shortbell/shared";
import * as Application from "expo-application";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import type { PushNotification, PushPermission, PushService } from "../ports";

const COALESCED_CHANNEL_ID: ChannelId = "coalesced";

/** Call once, before the first render: the handler must exist when the first push arrives. */
export function createPushService(): PushService {
  Notifications.setNotificationHandler({ handleNotification: getForegroundBehavior });
  Notifications.addNotificationReceivedListener(presentDataOnlyPush);

  return {
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      await createChannels();
      return convertPermission(await Notifications.requestPermissionsAsync());
    },

    async register() {
      await createChannels();
      return createRegistration(await Notifications.getDevicePushTokenAsync());
    },

    unregister: () => Notifications.unregisterForNotificationsAsync(),

    onTokenChange(listener) {
      const subscription = Notifications.addPushTokenListener(async (token) =>
        listener(await createRegistration(token)),
      );
      return () => subscription.remove();
    },

    onOpen(listener) {
      function handleResponse({ notification }: Notifications.NotificationResponse) {
        Notifications.clearLastNotificationResponse();
        listener(convertNotification(notification));
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },

    onReceive(listener) {
      const subscription = Notifications.addNotificationReceivedListener((notification) =>
        listener(convertNotification(notification)),
      );
      return () => subscription.remove();
    },

    listPresented: async () =>
      (await Notifications.getPresentedNotificationsAsync()).map(convertNotification),

    dismissNotification: (id) => Notifications.dismissNotificationAsync(id),

    async setBadgeCount(count) {
      // Android derives the badge from the tray, and a count of 0 would clear the whole tray.
      if (Platform.OS === "ios") await Notifications.setBadgeCountAsync(count);
    },
  };
}

/** Android 13 shows the permission prompt only after a channel exists. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== "android") return;
  const { HIGH, LOW } = Notifications.AndroidImportance;
  await Promise.all([
    ...ALERT_KINDS.map((kind) =>
      Notifications.setNotificationChannelAsync(kind, {
        name: ALERT_TITLES[kind],
        importance: HIGH,
      }),
    ),
    Notifications.setNotificationChannelAsync(COALESCED_CHANNEL_ID, {
      name: "Busy job summaries",
      importance: LOW,
      sound: null,
    }),
  ]);
}

async function getForegroundBehavior({
  request,
}: Notifications.Notification): Promise<Notifications.NotificationBehavior> {
  // Only iOS sets interruptionLevel. On Android the channel makes a coalesced push silent.
  const isAudible = !(
    "interruptionLevel" in request.content && request.content.interruptionLevel === "passive"
  );
  return {
    shouldShowBanner: isAudible,
    shouldPlaySound: isAudible,
    shouldShowList: true,
    shouldSetBadge: true,
  };
}

/** Android does not display a data-only push in the foreground, so a local copy is posted. */
async function presentDataOnlyPush({ request }: Notifications.Notification): Promise<void> {
  const { identifier, content, trigger } = request;
  // The copy is received too. Its trigger has no remoteMessage, which prevents a loop.
  const remoteMessage = trigger && "remoteMessage" in trigger ? trigger.remoteMessage : undefined;
  if (!remoteMessage || remoteMessage.notification || !content.title) return;
  const { channelId } = remoteMessage.data;
  await Notifications.scheduleNotificationAsync({
    identifier,
    content: { title: content.title, body: content.body, data: content.data },
    trigger: channelId ? { channelId } : null,
  });
}

async function createRegistration({
  type,
  data: token,
}: Notifications.DevicePushToken): Promise<DeviceRegistration> {
  if (type !== "ios") return { token, platform: "android" };
  // App Store and TestFlight builds have no embedded provisioning profile and report null.
  const entitlement = await Application.getIosPushNotificationServiceEnvironmentAsync();
  return {
    token,
    platform: "ios",
    environment: entitlement === "development" ? "sandbox" : "production",
  };
}

function convertPermission({
  granted,
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  // Android computes `granted` and `status` separately, and reports "denied" before any prompt.
  if (granted && status === "granted") return "granted";
  return canAskAgain ? "promptable" : "denied";
}

function convertNotification({ date, request }: Notifications.Notification): PushNotification {
  return { id: request.identifier, deliveryTime: date, data: request.content.data };
}
