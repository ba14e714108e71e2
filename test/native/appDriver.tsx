import AsyncStorage from "@react-native-async-storage/async-storage";
import { RuntimeContext } from "@shortbell/app/hooks/useRuntime";
import { ApiError } from "@shortbell/app/ports";
import { createDeviceServices } from "@shortbell/app/services/deviceServices";
import { startRuntime } from "@shortbell/app/state/runtime";
import { SAMPLE_LOGIN } from "@shortbell/dev/sample/logins";
import { createInMemoryBackend } from "@shortbell/standalone/inMemoryBackend";
import { mapValues } from "es-toolkit";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { AppState, DeviceEventEmitter, Platform, ScrollView } from "react-native";
import { emitNativeEvent, resetSystem, system } from "./nativeModules";
import { buildResponse } from "./notifications";

/** Drives the real routes and adapters. Only the backend and the native modules are fakes. */
export const app = { backend: null, api: null, runtime: null, isSessionExpired: false };

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.spyOn(console, "error");
  resetSystem();
  await AsyncStorage.clear();
  app.isSessionExpired = false;
  app.backend = createInMemoryBackend({
    audioUrl: "https://shortbell.example/audio",
    onPush: jest.fn(),
  });
  app.api = mapValues(app.backend.createApi(), (method) => jest.fn(method));
});

afterEach(() => {
  stopRuntime();
  expect(console.error).not.toHaveBeenCalled();
});

function createApi(_token, onUnauthorized) {
  return mapValues(app.api, (method) => async (...args) => {
    await new Promise((resolve) => setTimeout(resolve, 20));
    if (!app.isSessionExpired) return method(...args);
    onUnauthorized();
    throw new ApiError(401, "expired");
  });
}

export async function advanceTime(durationMs = 500) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 50)
    await act(() => jest.advanceTimersByTimeAsync(50));
}

export async function launchApp() {
  const runtime = startRuntime({
    ...createDeviceServices("https://shortbell.example"),
    backend: {
      ...app.backend,
      signIn: (credentials) => app.backend.signIn(credentials),
      createApi,
    },
  });
  app.runtime = runtime;
  renderRouter("./apps/mobile/app", {
    wrapper: ({ children }) => <RuntimeContext value={runtime}>{children}</RuntimeContext>,
  });
  await advanceTime();
}

export function terminateApp() {
  screen.unmount();
  stopRuntime();
}

function stopRuntime() {
  app.runtime.stop();
  DeviceEventEmitter.removeAllListeners("onDidReceiveNotification");
}

export async function pressControl(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export const openAccountTab = () =>
  pressControl("Account", Platform.select({ ios: "button", android: "tab" }));

export async function signIn() {
  app.isSessionExpired = false;
  fireEvent.changeText(screen.getByLabelText("Email"), SAMPLE_LOGIN.email);
  fireEvent.changeText(screen.getByLabelText("Password"), SAMPLE_LOGIN.password);
  await pressControl("Sign in");
}

export async function signOut() {
  await openAccountTab();
  await pressControl("Sign out");
}

export async function launchSignedIn() {
  await launchApp();
  await signIn();
}

/** The native module both stores the response and emits it. */
export async function tapNotification(notification) {
  system.lastResponse = buildResponse(notification);
  await act(async () => emitNativeEvent("onDidReceiveNotificationResponse", system.lastResponse));
  await advanceTime();
}

export async function setAppState(state) {
  await act(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener(state);
  });
  await advanceTime();
}

/** LegendList renders no rows until its scroll view has a size. */
export async function layOutLists() {
  for (const scrollView of screen.UNSAFE_getAllByType(ScrollView)) {
    fireEvent(scrollView, "layout", {
      nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 800 } },
    });
  }
  await advanceTime();
}

export const findHeading = (name) => screen.queryByRole("heading", { name });
