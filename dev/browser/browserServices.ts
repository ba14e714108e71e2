import type { FileCache, KeyValueStorage, Services, SystemService } from "@shortbell/app/ports";
import { createAudioPlayer } from "@shortbell/app/services/audioPlayer";
import { PERMISSION_STORAGE_KEY } from "./fakePushService";
import { LAUNCH_LINK } from "./launchUrl";
import { showDialog } from "./systemUi";

/** Browser fakes of the device's services. Audio uses the real adapter. */
export function createBrowserServices(): Omit<Services, "backend" | "push"> {
  return {
    audio: createAudioPlayer(),
    fileCache,
    storage: createLocalStorage("storage/"),
    secureStorage: createLocalStorage("keychain/"),
    system,
  };
}

const system: SystemService = {
  onOnlineChange: (listener) =>
    subscribeToState(["online", "offline"], () => listener(navigator.onLine)),
  onForegroundChange: (listener) =>
    subscribeToState(["visibilitychange"], () => listener(!document.hidden && !isSettingsOpen)),

  onLinkOpen(listener) {
    if (LAUNCH_LINK) listener(LAUNCH_LINK);
    return () => {};
  },

  async openSettings() {
    setSettingsOpen(true);
    const choice = await showDialog("Allow notifications from Shortbell?", ["Allow", "Deny"]);
    localStorage.setItem(PERMISSION_STORAGE_KEY, choice === "Deny" ? "denied" : "granted");
    setSettingsOpen(false);
  },

  async shareLink({ url }) {
    await showDialog(`Share ${url}`, ["Done"]);
  },

  createUuid: () => crypto.randomUUID(),
};

/** The system settings put the app in the background, as they do on a phone. */
let isSettingsOpen = false;

function setSettingsOpen(isOpen: boolean) {
  isSettingsOpen = isOpen;
  window.dispatchEvent(new Event("visibilitychange"));
}

function subscribeToState(eventNames: readonly string[], reportState: () => void) {
  const subscription = new AbortController();
  for (const name of eventNames)
    window.addEventListener(name, reportState, { signal: subscription.signal });
  reportState();
  return () => subscription.abort();
}

function createLocalStorage(prefix: string): KeyValueStorage {
  return {
    getItem: async (key) => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async (key) => localStorage.removeItem(prefix + key),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

const CACHE_NAME = "recordings";

const fileCache: FileCache = {
  async downloadFile(url, fileName) {
    const response = await fetch(url);
    if (!response.ok) throw new Error(`Download returned status ${response.status}`);
    await (await caches.open(CACHE_NAME)).put(`/${fileName}`, response);
  },
  async findFileUri(fileName) {
    const response = await caches.match(`/${fileName}`);
    return response ? URL.createObjectURL(await response.blob()) : null;
  },
  async deleteFile(fileName) {
    await (await caches.open(CACHE_NAME)).delete(`/${fileName}`);
  },
  async deleteAllFiles() {
    await caches.delete(CACHE_NAME);
  },
};
