import { act, fireEvent, screen } from "expo-router/testing-library";
import {
  advanceTime,
  app,
  findHeading,
  launchSignedIn,
  layOutLists,
  pressControl,
  setAppState,
  tapNotification,
} from "./appDriver";
import { nativeModules, system } from "./nativeModules";
import { buildNotification } from "./notifications";

const SECOND_CANDIDATE = { alertId: 102, candidateId: "ines-moreau", jobId: "data-analyst" };

async function playQuote(time) {
  fireEvent.press(screen.getByRole("button", { name: new RegExp(`^Play from ${time}`) }));
  await layOutLists();
}

beforeEach(async () => {
  await launchSignedIn();
  await tapNotification(buildNotification());
});

test.each([
  ["Advance", "onsite"],
  ["Pass", "rejected"],
])("%s is a screen-reader action on a pipeline row", async (actionName, stageId) => {
  await pressControl("Back");
  await layOutLists();
  fireEvent(screen.getByRole("button", { name: /Amara Okafor/ }), "accessibilityAction", {
    nativeEvent: { actionName },
  });
  await advanceTime();
  expect(app.api.moveCandidate).toHaveBeenCalledWith(
    "amara-okafor",
    expect.objectContaining({ stageId }),
  );
});

describe("while an interview plays", () => {
  beforeEach(() => playQuote("0:42"));

  test("acceptance check 6: audio continues in the background, with the name and skips on the lock screen", async () => {
    await setAppState("background");
    expect(system.audioPlayer).toMatchObject({ playing: true, currentTime: 42 });
    expect(nativeModules.ExpoAudio.setAudioModeAsync).toHaveBeenCalledWith(
      expect.objectContaining({ shouldPlayInBackground: true, interruptionMode: "doNotMix" }),
    );
    expect(system.audioPlayer.setActiveForLockScreen).toHaveBeenCalledWith(
      true,
      { title: "Amara Okafor", artist: "Backend Engineer" },
      { showSeekBackward: true, showSeekForward: true },
    );
  });

  test("a pause on the lock screen shows in the app", async () => {
    await act(async () => system.audioPlayer.pause());
    expect(screen.getByRole("button", { name: "Play" })).toBeOnTheScreen();
  });

  test("a tap on another candidate leaves it playing, and Back leads to that candidate's pipeline", async () => {
    await tapNotification(buildNotification(SECOND_CANDIDATE));
    expect(findHeading("Ines Moreau")).toBeOnTheScreen();
    expect(system.audioPlayer.playing).toBe(true);
    await pressControl("Back");
    expect(findHeading("Data Analyst")).toBeOnTheScreen();
  });

  test("a second interview updates the lock screen without activating it again", async () => {
    await tapNotification(buildNotification(SECOND_CANDIDATE));
    await pressControl("Close player");
    await playQuote("0:24");
    expect(system.audioPlayer.setActiveForLockScreen).toHaveBeenCalledTimes(1);
    expect(system.audioPlayer.updateLockScreenMetadata).toHaveBeenCalledWith({
      title: "Ines Moreau",
      artist: "Data Analyst",
    });
  });
});
