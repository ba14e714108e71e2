import { act, screen } from "expo-router/testing-library";
import { Linking, Platform } from "react-native";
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
  tapNotification,
  terminateApp,
} from "./appDriver";
import { nativeModules, receiveInForeground, system } from "./nativeModules";
import { buildNotification, buildResponse } from "./notifications";

const LINK = "shortbell://jobs/backend-engineer/candidates/amara-okafor";

async function expectCandidateStack() {
  expect(findHeading("Amara Okafor")).toBeOnTheScreen();
  expect(screen.getByLabelText("Grade A")).toBeOnTheScreen();
  await pressControl("Back");
  expect(findHeading("Backend Engineer")).toBeOnTheScreen();
  await pressControl("Back");
  expect(findHeading("Jobs")).toBeOnTheScreen();
}

async function openLink(url) {
  await act(async () => {
    for (const [, listener] of Linking.addEventListener.mock.calls) listener({ url });
  });
  await advanceTime();
}

async function relaunchFromTap(response = buildResponse()) {
  terminateApp();
  system.lastResponse = response;
  await launchApp();
}

beforeEach(launchSignedIn);

describe("a tap", () => {
  test("in a running app builds Jobs > Pipeline > Candidate", async () => {
    await openAccountTab();
    await tapNotification(buildNotification());
    await expectCandidateStack();
  });

  test("that launches the app opens once, although the session takes 2 seconds", async () => {
    system.keychainReadDelayMs = 2000;
    await relaunchFromTap();
    expect(findHeading("Amara Okafor")).toBeNull();
    await advanceTime(2000);
    await expectCandidateStack();
  });

  test("reported again by the listener and at the next launch navigates once", async () => {
    const notification = buildNotification();
    await tapNotification(notification);
    await expectCandidateStack();
    await tapNotification(notification);
    expect(findHeading("Jobs")).toBeOnTheScreen();
    await relaunchFromTap(buildResponse(notification));
    expect(findHeading("Jobs")).toBeOnTheScreen();
  });

  test("on a later alert with the same tag opens", async () => {
    await tapNotification(
      buildNotification({ isCoalesced: true, alertId: 1, candidateId: "jon-lindqvist" }),
    );
    await tapNotification(buildNotification({ isCoalesced: true, alertId: 2 }));
    await expectCandidateStack();
  });

  test.each([[{}], [{ data: { url: "/account" } }]])(
    "with the content %j opens Jobs",
    async (content) => {
      await openAccountTab();
      const notification = buildNotification();
      await tapNotification({ ...notification, request: { ...notification.request, content } });
      expect(findHeading("Jobs")).toBeOnTheScreen();
    },
  );

  test("with an expired session shows only Sign-in, and then the candidate", async () => {
    app.isSessionExpired = true;
    await relaunchFromTap();
    expect(screen.queryByText(/Amara/, { includeHiddenElements: true })).toBeNull();
    await signIn();
    await expectCandidateStack();
  });

  test("opens nothing when another manager signs in instead", async () => {
    app.isSessionExpired = true;
    await relaunchFromTap();
    const session = await app.backend.signIn({});
    app.backend.signIn = async () => ({ ...session, manager: { ...session.manager, id: "other" } });
    await signIn();
    expect(findHeading("Jobs")).toBeOnTheScreen();
    expect(screen.queryByText(/Amara/, { includeHiddenElements: true })).toBeNull();
  });
});

describe("a link", () => {
  test("in a running app builds the same stack", async () => {
    await openLink(LINK);
    await expectCandidateStack();
  });

  test("that launches the app builds the same stack", async () => {
    terminateApp();
    system.launchUrl = LINK;
    await launchApp();
    await expectCandidateStack();
  });

  test("that recreates the activity in a running process builds the same stack once", async () => {
    system.launchUrl = LINK;
    await setAppState("active");
    await expectCandidateStack();
    await setAppState("active");
    expect(findHeading("Jobs")).toBeOnTheScreen();
  });

  test("that is malformed opens Jobs", async () => {
    await openAccountTab();
    await openLink("shortbell://jobs/%/candidates/%00");
    expect(findHeading("Jobs")).toBeOnTheScreen();
  });
});

describe("the tray", () => {
  test("shows a foreground push once, and a tap on it opens the candidate", async () => {
    receiveInForeground(buildNotification());
    await advanceTime();
    expect(nativeModules.ExpoNotificationsHandlerModule.handleNotificationAsync.mock.calls).toEqual(
      [["101", expect.objectContaining({ shouldShowBanner: true, shouldPlaySound: true })]],
    );
    await tapNotification(system.tray.get("101"));
    await expectCandidateStack();
  });

  test("loses only the opened candidate's notifications", async () => {
    system.tray.set("100", buildNotification({ alertId: 100 }));
    system.tray.set("2", buildNotification({ alertId: 2, candidateId: "jon-lindqvist" }));
    app.backend.raiseSampleAlert();
    app.backend.raiseSampleAlert();
    await tapNotification(buildNotification());
    expect([...system.tray.keys()]).toEqual(["2"]);
  });

  test("keeps a coalesced notification while its job has other unread alerts", async () => {
    const notification = buildNotification({ alertId: 1, isCoalesced: true });
    system.tray.set(notification.request.identifier, notification);
    app.backend.raiseSampleAlert();
    app.backend.raiseSampleAlert();
    await tapNotification(buildNotification());
    expect(system.tray.size).toBe(1);
    await tapNotification(buildNotification({ alertId: 2, candidateId: "jon-lindqvist" }));
    await advanceTime();
    expect(system.tray.size).toBe(0);
  });

  test("and badge are left alone while the unread count is loading", async () => {
    await advanceTime(1500);
    terminateApp();
    system.badgeCounts = [];
    system.tray.set("101", buildNotification());
    app.api.listAlerts.mockReturnValue(new Promise(() => {}));
    await launchApp();
    expect([system.badgeCounts, system.tray.size]).toEqual([[], 1]);
  });
});

test("the badge is set on iOS only", async () => {
  app.backend.raiseSampleAlert();
  await advanceTime();
  expect(system.badgeCounts.at(-1)).toBe(Platform.select({ ios: 1, android: undefined }));
});
