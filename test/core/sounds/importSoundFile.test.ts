import {
  deleteSoundFiles,
  importSoundFile,
} from "../../../src/core/sounds/importSoundFile";
import { loadSoundFixture } from "../../support/soundFixtures";

const TEN_MB = 10 * 1024 * 1024;
const BELL = { name: "bell.mp3", sizeBytes: 1000, durationSec: 5 };

/** `reported` overrides what the picker says about `content`. */
function prepareImport(content, reported = {}) {
  const storedFiles = new Set();
  const stages = [];
  const soundFileStore = {
    async copyFile(_file, fileUri) {
      storedFiles.add(fileUri);
      return content.sizeBytes;
    },
    async transcodeFile(_fileUri, alertFileName) {
      storedFiles.add(alertFileName);
    },
    async deleteFiles(fileUri, alertFileName) {
      storedFiles.delete(fileUri);
      storedFiles.delete(alertFileName);
    },
  };
  const audioPlayer = { readDurationSec: async () => content.durationSec };
  const file = {
    uri: `file:///tmp/Inbox/${encodeURIComponent(content.name)}`,
    name: content.name,
    sizeBytes: content.sizeBytes,
    ...reported,
  };
  const runImport = () =>
    importSoundFile(file, { soundFileStore, audioPlayer }, (stage) =>
      stages.push(stage),
    );
  return { audioPlayer, runImport, soundFileStore, stages, storedFiles };
}

describe("an accepted file", () => {
  test.each([
    ["ten-seconds.mp3", "ten-seconds", 10],
    ["thirty-seconds.mp3", "thirty-seconds", 30],
    ["aac.m4a", "aac", 2],
    ["mono.wav", "mono", 1],
    ["pcm.caf", "pcm", 1],
    ["stereo-24-bit.wav", "stereo-24-bit", 1],
    ["UPPER-CASE.MP3", "UPPER-CASE", 2],
    ["Café crème #1 100%.mp3", "Café crème #1 100%", 2],
    ["cover-art.mp3", "cover-art", 3],
    ["variable-bit-rate.mp3", "variable-bit-rate", 4],
  ])("%s becomes the sound %j of %d s", async (fileName, name, durationSec) => {
    const { runImport } = prepareImport(await loadSoundFixture(fileName));

    const { sound } = await runImport();

    expect(sound).toMatchObject({ name, durationSec, builtIn: false });
  });

  test("is stored under its id, beside a transcoded copy", async () => {
    const { runImport, storedFiles } = prepareImport(BELL, { name: "#1.MP3" });

    const { sound } = await runImport();

    expect(sound.fileUri).toBe(`sounds/${sound.id}.mp3`);
    expect([...storedFiles]).toEqual([sound.fileUri, `${sound.id}.caf`]);
  });

  test("does not overwrite an earlier import of the same file", async () => {
    const { runImport, storedFiles } = prepareImport(BELL);

    await runImport();
    await runImport();

    expect(storedFiles.size).toBe(4);
  });

  test("reports each stage in order", async () => {
    const { runImport, stages } = prepareImport(BELL);

    await runImport();

    expect(stages).toEqual(["copying", "checking", "converting"]);
  });

  test("needs no name or size from the picker", async () => {
    const { runImport } = prepareImport(BELL, { name: null, sizeBytes: null });

    expect((await runImport()).sound.name).toBe("bell");
  });

  test("may be exactly 10 MB", async () => {
    const { runImport } = prepareImport({ ...BELL, sizeBytes: TEN_MB });

    expect(await runImport()).toHaveProperty("sound");
  });

  test("may have 0.5 s of encoder padding, which is not counted", async () => {
    const { runImport } = prepareImport({ ...BELL, durationSec: 30.5 });

    expect((await runImport()).sound.durationSec).toBe(30);
  });

  test("loses both of its files when it is deleted", async () => {
    const { runImport, soundFileStore, storedFiles } = prepareImport(BELL);
    const { sound } = await runImport();

    await deleteSoundFiles(sound, soundFileStore);

    expect(storedFiles.size).toBe(0);
  });
});

describe("a rejected file leaves no stored file", () => {
  async function expectRejection({ runImport, storedFiles }, rejection) {
    expect(await runImport()).toEqual({ rejection });
    expect([...storedFiles]).toEqual([]);
  }

  test.each([
    ["forty-five-seconds.mp3", { reason: "tooLong", durationSec: 45 }],
    ["vorbis.ogg", { reason: "unsupported" }],
    ["empty.mp3", { reason: "unreadable" }],
    ["not-audio.wav", { reason: "unreadable" }],
  ])("%s is rejected as %j", async (fileName, rejection) => {
    const attempt = prepareImport(await loadSoundFixture(fileName));

    await expectRejection(attempt, rejection);
  });

  test("just past the tolerance, the length reads above the limit", async () => {
    const attempt = prepareImport({ ...BELL, durationSec: 30.51 });

    await expectRejection(attempt, { reason: "tooLong", durationSec: 31 });
  });

  test("a reported size above 10 MB is rejected before the copy", async () => {
    const attempt = prepareImport(BELL, { sizeBytes: TEN_MB + 1 });

    await expectRejection(attempt, { reason: "tooLarge" });
    expect(attempt.stages).toEqual([]);
  });

  test("an unknown size is measured on the copy", async () => {
    const content = { ...BELL, sizeBytes: TEN_MB + 1 };
    const attempt = prepareImport(content, { sizeBytes: null });

    await expectRejection(attempt, { reason: "tooLarge" });
  });

  test.each([
    ["soundFileStore", "copyFile"],
    ["audioPlayer", "readDurationSec"],
    ["soundFileStore", "transcodeFile"],
  ])("a failure of %s.%s is unreadable", async (dependencyName, methodName) => {
    const attempt = prepareImport(BELL);
    jest
      .spyOn(attempt[dependencyName], methodName)
      .mockRejectedValue(new Error("I/O error"));

    await expectRejection(attempt, { reason: "unreadable" });
  });
});

test("a failed clean-up does not hide the cause of a rejection", async () => {
  const attempt = prepareImport({ ...BELL, durationSec: 45 });
  attempt.soundFileStore.deleteFiles = () => Promise.reject(new Error("EIO"));
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});

  expect((await attempt.runImport()).rejection.reason).toBe("tooLong");
});
