import NetInfo from "@react-native-community/netinfo";
import { randomUUID } from "expo-crypto";
import * as Linking from "expo-linking";
import { AppState, Platform, Share } from "react-native";
import type { SystemService } from "../ports";

export const systemService: SystemService = {
  onOnlineChange(listener) {
    // The default reachability check polls a Google server.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    const unsubscribe = NetInfo.addEventListener(({ isConnected }) =>
      listener(isConnected !== false),
    );
    // iOS reports no network change to a suspended app.
    const activation = addActivationListener(() => void NetInfo.refresh());
    return () => {
      unsubscribe();
      activation.remove();
    };
  },

  onForegroundChange(listener) {
    // iOS reports "inactive" under a system prompt, while the app is still visible.
    listener(AppState.currentState !== "background");
    const subscription = AppState.addEventListener("change", (state) =>
      listener(state !== "background"),
    );
    return () => subscription.remove();
  },

  onLinkOpen(listener) {
    function handleUrl(url: string | null) {
      if (!url) return;
      Linking.clearInitialURL();
      listener(url);
    }
    handleUrl(Linking.getLinkingURL());
    const subscription = Linking.addEventListener("url", ({ url }) => handleUrl(url));
    // Android emits no event for a link that recreates the activity in a running process.
    const activation = addActivationListener(() => handleUrl(Linking.getLinkingURL()));
    return () => {
      subscription.remove();
      activation.remove();
    };
  },

  openSettings: () => Linking.openSettings(),

  async shareLink({ title, url }) {
    // Android ignores `url`.
    await Share.share(Platform.OS === "ios" ? { url } : { title, message: url });
  },

  createUuid: randomUUID,
};

function addActivationListener(listener: () => void) {
  return AppState.addEventListener("change", (state) => {
    if (state === "active") listener();
  });
}
