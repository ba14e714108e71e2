import { DeviceEventEmitter } from "react-native";

/** The state of the fake operating system. Tests read and change it. */
export const system = {};

export function resetSystem() {
  Object.assign(system, {
    keychain: new Map(),
    keychainReadDelayMs: 0,
    permission: { granted: true, status: "granted", canAskAgain: true },
    deviceToken: "ab12",
    apnsEntitlement: null,
    lastResponse: null,
    launchUrl: null,
    tray: new Map(),
    badgeCounts: [],
    /** Channel creations and permission prompts, in call order. */
    setupCalls: [],
    audioPlayer: null,
  });
}

export const emitNativeEvent = (name, payload) => DeviceEventEmitter.emit(name, payload);

function createModule(methods) {
  return {
    __expo_module_name__: "fake",
    addListener: (name, listener) => DeviceEventEmitter.addListener(name, listener),
    emit: emitNativeEvent,
    ...methods,
  };
}

const notificationsAwaitingHandler = new Map();

/** Android does not ask the handler about a data-only push, so it is never displayed. */
export function receiveInForeground(notification) {
  const { identifier: id, trigger } = notification.request;
  emitNativeEvent("onDidReceiveNotification", notification);
  if (trigger.remoteMessage) return;
  notificationsAwaitingHandler.set(id, notification);
  emitNativeEvent("onHandleNotification", { id, notification });
}

class AudioPlayer {
  playing = false;
  isLoaded = false;
  currentTime = 0;
  duration = 90;
  setPlaybackRate = jest.fn();
  setActiveForLockScreen = jest.fn();
  updateLockScreenMetadata = jest.fn();
  clearLockScreenControls = jest.fn();
  seekTo = jest.fn(async (currentTime) => this.updateStatus({ currentTime }));
  play = () => this.updateStatus({ playing: true });
  pause = () => this.updateStatus({ playing: false });
  addListener = (name, listener) => DeviceEventEmitter.addListener(name, listener);

  constructor() {
    system.audioPlayer = this;
  }

  replace() {
    this.isLoaded = false;
    setTimeout(() => this.updateStatus({ isLoaded: true }), 100);
  }

  updateStatus(fields) {
    emitNativeEvent("playbackStatusUpdate", Object.assign(this, fields));
  }
}

export const nativeModules = {
  ExpoGo: null,
  ExpoSecureStore: {
    getValueWithKeyAsync: jest.fn(async (key) => {
      if (system.keychainReadDelayMs)
        await new Promise((resolve) => setTimeout(resolve, system.keychainReadDelayMs));
      return system.keychain.get(key) ?? null;
    }),
    setValueWithKeyAsync: async (value, key) => system.keychain.set(key, value),
    deleteValueWithKeyAsync: async (key) => system.keychain.delete(key),
  },
  ExpoApplication: {
    getPushNotificationServiceEnvironmentAsync: async () => system.apnsEntitlement,
  },
  ExpoCrypto: { randomUUID: () => crypto.randomUUID() },
  ExpoLinking: createModule({
    getLinkingURL: () => system.launchUrl,
    clearInitialURL: () => (system.launchUrl = null),
  }),
  ExpoAudio: {
    AudioPlayer,
    AudioRecorder: Object.assign(jest.fn(), { prototype: {} }),
    setAudioModeAsync: jest.fn(async () => {}),
  },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => system.permission,
    async requestPermissionsAsync() {
      system.setupCalls.push("prompt");
      system.permission = { granted: true, status: "granted" };
      return system.permission;
    },
  },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: {
    setNotificationChannelAsync: async (id) => system.setupCalls.push(id),
  },
  ExpoPushTokenManager: createModule({
    getDevicePushTokenAsync: jest.fn(async () => {
      emitNativeEvent("onDevicePushToken", { devicePushToken: system.deviceToken });
      return system.deviceToken;
    }),
    unregisterForNotificationsAsync: jest.fn(async () => {}),
  }),
  ExpoNotificationsEmitter: createModule({
    getLastNotificationResponse: () => system.lastResponse,
    clearLastNotificationResponse: () => (system.lastResponse = null),
  }),
  ExpoNotificationsHandlerModule: createModule({
    handleNotificationAsync: jest.fn(async (id, { shouldShowList }) => {
      if (shouldShowList) system.tray.set(id, notificationsAwaitingHandler.get(id));
    }),
  }),
  ExpoNotificationScheduler: {
    async scheduleNotificationAsync(identifier, { data, ...content }, trigger) {
      receiveInForeground({
        date: Date.now(),
        request: { identifier, trigger, content: { ...content, dataString: JSON.stringify(data) } },
      });
    },
  },
  ExpoNotificationPresenter: {
    getPresentedNotificationsAsync: async () => [...system.tray.values()],
    dismissNotificationAsync: async (id) => system.tray.delete(id),
  },
  ExpoBadgeModule: { setBadgeCountAsync: async (count) => system.badgeCounts.push(count) },
};
