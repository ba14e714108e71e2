import AsyncStorage from "@react-native-async-storage/async-storage";
import { ApiError } from "@shortbell/app/ports";
import { screen } from "expo-router/testing-library";
import { DeviceEventEmitter, Platform } from "react-native";
import {
  advanceTime,
  app,
  findHeading,
  launchApp,
  launchSignedIn,
  openAccountTab,
  pressControl,
  setAppState,
  signIn,
  signOut,
  terminateApp,
} from "./appDriver";
import { emitNativeEvent, nativeModules, system } from "./nativeModules";

const { getDevicePushTokenAsync, unregisterForNotificationsAsync } =
  nativeModules.ExpoPushTokenManager;
const listRegisteredTokens = () => app.api.registerDevice.mock.calls.map(([{ token }]) => token);

test("the prompt appears after sign-in, and on Android after the channels exist", async () => {
  system.permission = {
    granted: false,
    status: Platform.select({ ios: "undetermined", android: "denied" }),
    canAskAgain: true,
  };
  await launchApp();
  expect(system.setupCalls).toEqual([]);
  await signIn();
  const channels = Platform.select({
    ios: [],
    android: ["new_applicant", "interview_completed", "stage_changed", "coalesced"],
  });
  expect(system.setupCalls.slice(0, channels.length + 1)).toEqual([...channels, "prompt"]);
  expect(listRegisteredTokens()).toEqual(["ab12"]);
});

test.each([
  ["development", "sandbox"],
  [null, "production"],
])("the APNs entitlement %j means %s, on iOS only", async (entitlement, environment) => {
  system.apnsEntitlement = entitlement;
  await launchSignedIn();
  expect(app.api.registerDevice).toHaveBeenCalledWith({
    token: "ab12",
    platform: Platform.OS,
    environment: Platform.select({ ios: environment }),
  });
});

test("permission granted in system settings hides the banner and registers on return", async () => {
  system.permission = { granted: false, status: "denied", canAskAgain: false };
  await launchSignedIn();
  await openAccountTab();
  await pressControl("Notifications");
  expect(screen.getByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
  expect(listRegisteredTokens()).toEqual([]);

  await setAppState("background");
  system.permission = { granted: true, status: "granted" };
  await setAppState("active");
  expect(screen.queryByText("Notifications are off")).toBeNull();
  expect(listRegisteredTokens()).toEqual(["ab12"]);
});

test("a pending token request does not delay sign-in, and a later token event registers", async () => {
  let resolveToken;
  getDevicePushTokenAsync.mockReturnValueOnce(new Promise((resolve) => (resolveToken = resolve)));
  await launchSignedIn();
  expect(findHeading("Jobs")).toBeOnTheScreen();
  emitNativeEvent("onDevicePushToken", { devicePushToken: "cd34" });
  await advanceTime();
  expect(listRegisteredTokens()).toEqual(["cd34"]);
  // expo-notifications would share the pending promise with later tests.
  resolveToken("cd34");
});

test("a rotated token is registered", async () => {
  await launchSignedIn();
  emitNativeEvent("onDevicePushToken", { devicePushToken: "cd34" });
  await advanceTime();
  expect(listRegisteredTokens()).toEqual(["ab12", "cd34"]);
});

test("a failed registration is retried", async () => {
  app.api.registerDevice.mockRejectedValueOnce(new ApiError(503, "unavailable"));
  await launchSignedIn();
  await advanceTime(2000);
  expect(listRegisteredTokens()).toEqual(["ab12", "ab12"]);
});

test("five sign-ins register once each and leave one listener", async () => {
  await launchSignedIn();
  const countListeners = () =>
    ["onDevicePushToken", "onDidReceiveNotificationResponse"].map((name) =>
      DeviceEventEmitter.listenerCount(name),
    );
  const listenerCounts = countListeners();
  for (let signInCount = 1; signInCount < 5; signInCount++) {
    await signOut();
    await signIn();
  }
  expect(listRegisteredTokens()).toHaveLength(5);
  expect(unregisterForNotificationsAsync).toHaveBeenCalledTimes(4);
  expect(countListeners()).toEqual(listenerCounts);
});

test("a failed keychain read does not sign the manager out", async () => {
  await launchSignedIn();
  terminateApp();
  nativeModules.ExpoSecureStore.getValueWithKeyAsync.mockRejectedValueOnce(
    new Error("User interaction is not allowed"),
  );
  await launchApp();
  await advanceTime();
  expect(findHeading("Jobs")).toBeOnTheScreen();
});

test("a reinstall ends the session that remained in the keychain", async () => {
  await launchSignedIn();
  terminateApp();
  await AsyncStorage.clear();
  jest.spyOn(app.backend, "signOut");
  await launchApp();
  expect(screen.getByRole("button", { name: "Sign in" })).toBeOnTheScreen();
  expect(app.backend.signOut).toHaveBeenCalledWith("in-memory");
});
