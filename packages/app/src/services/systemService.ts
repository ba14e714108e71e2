import NetInfo from "@react-native-community/netinfo";
import { randomUUID } from "expo-crypto";
import * as Linking from "expo-linking";
import { AppState, Platform, Share } from "react-native";
import type { SystemService } from "../ports";

export const systemService: SystemService = {
  onOnlineChange(listener) {
    // The default reachability check polls a Google server.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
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
    const launchUrl = Linking.getLinkingURL();
    if (launchUrl) listener(launchUrl);
    const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
    return () => subscription.remove();
  },

  openSettings: () => Linking.openSettings(),

  async shareLink({ title, url }) {
    // Android ignores `url`.
    await Share.share(Platform.OS === "ios" ? { url } : { title, message: url });
  },

  createUuid: randomUUID,
};
