import { SCAN_TIMEOUT_MS } from "../../../src/core/platform/DockReader";
import { DEFAULT_SOUND } from "../../../src/core/sounds/builtInSounds";
import { hallDock } from "../../support/builders";
import { buildFile } from "../../support/buildFile";
import { toEpochMs } from "../../support/time";
import { openFakes } from "./phoneFixtures";

const timerActivity = {
  id: "timer",
  kind: "timer",
  title: "Focus",
  finishedTitle: "Finished",
  startMs: toEpochMs("05:00"),
  endMs: toEpochMs("05:25"),
};

test("a scan reads a tag that was presented before it started", async () => {
  const { phone, dockReader } = await openFakes();

  await phone.presentTag(hallDock.tagUid);

  expect(await dockReader.scan()).toBe(hallDock.tagUid);
});

test("a scan without a tag times out", async () => {
  const { phone, dockReader } = await openFakes();
  const result = dockReader.scan().catch((error) => error.failure);

  await phone.advanceBy(SCAN_TIMEOUT_MS);

  expect(await result).toBe("timeout");
});

test("a scan that overlaps another one is busy", async () => {
  const { dockReader } = await openFakes();
  void dockReader.scan();

  await expect(dockReader.scan()).rejects.toMatchObject({ failure: "busy" });
});

test("a permission prompt waits for its answer", async () => {
  const { phone, systemAlarmScheduler } = await openFakes({
    isFreshInstall: true,
    settings: { promptAnswer: null },
  });
  const status = systemAlarmScheduler.requestAuthorization();

  await phone.answerPrompt("denied");

  expect(await status).toBe("denied");
});

test("one unwritable key fails the whole transaction", async () => {
  const { phone, keyValueStore } = await openFakes({
    isFreshInstall: true,
    faults: { unwritableKeys: ["docks"] },
  });

  await expect(
    keyValueStore.setMany({ alarms: "a", docks: "b" }),
  ).rejects.toThrow('key "docks"');

  expect(phone.storage.entries).toEqual({});
});

test("an unreadable key leaves the other keys readable", async () => {
  const { keyValueStore } = await openFakes({
    faults: { unreadableKeys: ["alarms"] },
  });

  await expect(keyValueStore.getItem("alarms")).rejects.toThrow('key "alarms"');
  expect(await keyValueStore.getItem("docks")).toContain("Hall");
});

test("in-app audio ignores silent mode but not the media volume", async () => {
  const { phone, audioPlayer } = await openFakes({
    settings: { isSilent: true },
  });
  audioPlayer.play({ source: DEFAULT_SOUND, volume: 1, loop: true });

  expect(phone.isAudible("app")).toBe(true);
  phone.settings.mediaVolume = 0;
  expect(phone.isAudible("app")).toBe(false);
});

test("playing a missing file reports an error and stops", async () => {
  const { phone, audioPlayer } = await openFakes();
  const onError = jest.fn();

  audioPlayer.play({
    source: { fileUri: "missing.mp3", builtIn: false },
    volume: 1,
    loop: true,
    onError,
  });
  await phone.settle();

  expect(onError).toHaveBeenCalledTimes(1);
  expect(phone.playback).toBeNull();
});

test("the copy of a picked file has that file's duration", async () => {
  const { phone, soundFileStore, audioPlayer } = await openFakes();
  await phone.pickFile(buildFile({ durationSec: 7 }));

  await soundFileStore.copyFile(await soundFileStore.pickFile(), "copy.mp3");

  expect(
    await audioPlayer.readDurationSec({ fileUri: "copy.mp3", builtIn: false }),
  ).toBe(7);
});

test("a Live Activity cannot start in the background", async () => {
  const { phone, liveActivityController } = await openFakes();
  await phone.backgroundApp();

  await expect(
    liveActivityController.startActivity(timerActivity),
  ).rejects.toThrow("background");
});

test("a stale Live Activity reads finished", async () => {
  const { phone, liveActivityController } = await openFakes();
  await liveActivityController.startActivity(timerActivity);
  await phone.closeApp();

  await phone.advanceTo("05:25");

  expect(phone.listLockScreenActivities()).toMatchObject([
    { title: "Finished", isFinished: true },
  ]);
});
