import { act, render, screen } from "@testing-library/react-native";
import { useEffect } from "react";

import { createAudioPlayer } from "../../src/ios/createAudioPlayer";

const mockResume = jest.fn();

jest.mock("react-native-fs", () => ({
  MainBundlePath: "/Bundle/Daydock.app",
  DocumentDirectoryPath: "/App Data/Documents",
}));
jest.mock("react-native-video", () => {
  const { createElement, useImperativeHandle } = require("react");
  return function Video({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ resume: mockResume }));
    return createElement("Video", props);
  };
});

const BUILT_IN = { fileUri: "drift.wav", builtIn: true };
const IMPORTED = { fileUri: "sounds/1.mp3", builtIn: false };
const ALARM = { source: BUILT_IN, volume: 0.2, loop: true };

let audioPlayer;

beforeEach(async () => {
  jest.useFakeTimers();
  mockResume.mockClear();
  audioPlayer = createAudioPlayer();
  await render(<audioPlayer.Host />);
});

function getVideos() {
  return screen.container.queryAll((element) => element.type === "Video");
}

function emitEvent(video, handlerName, event) {
  return act(() => video.props[handlerName]?.(event));
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTime(durationMs));
}

async function mountPlayback(overrides) {
  await act(() => audioPlayer.play({ ...ALARM, ...overrides }));
  return getVideos()[0];
}

async function startPlayback(overrides) {
  const video = await mountPlayback(overrides);
  await emitEvent(video, "onLoad", { duration: 16 });
  await emitEvent(video, "onPlaybackStateChanged", { isPlaying: true });
  return video;
}

describe("play", () => {
  test("loops in silent mode, under a sheet and in the background", async () => {
    expect((await mountPlayback()).props).toMatchObject({
      repeat: true,
      ignoreSilentSwitch: "ignore",
      playWhenInactive: true,
      playInBackground: true,
    });
  });

  test.each([
    [BUILT_IN, "file:///Bundle/Daydock.app/drift.wav"],
    [IMPORTED, "file:///App%20Data/Documents/sounds/1.mp3"],
  ])("resolves %j to an encoded URI", async (source, expectedUri) => {
    const video = await mountPlayback({ source });

    expect(video.props.source.uri).toBe(expectedUri);
  });

  test("works from an effect that runs before those of Host", async () => {
    const { Host, play } = createAudioPlayer();
    function Ringing() {
      useEffect(() => play(ALARM), []);
      return null;
    }

    await render(
      <>
        <Ringing />
        <Host />
      </>,
    );

    expect(getVideos()).toHaveLength(1);
  });

  test("restarts a source that is already playing", async () => {
    const firstVideo = await startPlayback();

    expect(await mountPlayback()).not.toBe(firstVideo);
  });

  test("ignores a late event of the playback that it replaced", async () => {
    const onEnd = jest.fn();
    const { props } = await startPlayback({ loop: false, onEnd });
    await mountPlayback({ onEnd });

    await act(() => props.onEnd());

    expect(onEnd).not.toHaveBeenCalled();
    expect(getVideos()).toHaveLength(1);
  });
});

test("setVolume changes the volume without a restart", async () => {
  const video = await startPlayback();

  await act(() => audioPlayer.setVolume(0.6));

  expect(video.props.volume).toBe(0.6);
});

test("stop unmounts the player, and setVolume does not bring it back", async () => {
  await startPlayback();

  await act(() => audioPlayer.stop());
  await act(() => audioPlayer.setVolume(1));

  expect(getVideos()).toHaveLength(0);
});

test("a loop continues past the end event of a repetition", async () => {
  await emitEvent(await startPlayback(), "onEnd");

  expect(getVideos()).toHaveLength(1);
});

test("a single playback reports its end and unmounts", async () => {
  const onEnd = jest.fn();

  await emitEvent(await startPlayback({ loop: false, onEnd }), "onEnd");

  expect(onEnd).toHaveBeenCalledTimes(1);
  expect(getVideos()).toHaveLength(0);
});

test("onError can start a fallback sound", async () => {
  const onError = () => audioPlayer.play(ALARM);
  const video = await mountPlayback({ source: IMPORTED, onError });

  await emitEvent(video, "onError", { error: { code: -11800 } });

  expect(getVideos()[0].props.source.uri).toContain("drift.wav");
});

test("a file that does not load in 10 s is an error", async () => {
  const onError = jest.fn();
  await mountPlayback({ onError });

  await advanceTime(10_000);

  expect(onError).toHaveBeenCalledTimes(1);
});

test("a loaded file outlasts the load timeout", async () => {
  await startPlayback();

  await advanceTime(60_000);

  expect(getVideos()).toHaveLength(1);
});

test("an interrupted playback is resumed each second until it plays", async () => {
  const video = await startPlayback();

  await emitEvent(video, "onPlaybackStateChanged", { isPlaying: false });
  await advanceTime(3_000);
  await emitEvent(video, "onPlaybackStateChanged", { isPlaying: true });
  await advanceTime(3_000);

  expect(mockResume).toHaveBeenCalledTimes(3);
});

describe("readDurationSec", () => {
  /** `outcome` is the duration or the error message. */
  async function requestDuration() {
    let outcome;
    await act(() => {
      outcome = audioPlayer
        .readDurationSec(IMPORTED)
        .catch((error) => error.message);
    });
    return { outcome, video: getVideos().at(-1) };
  }

  test("resolves to the duration of the load event", async () => {
    const { outcome, video } = await requestDuration();

    await emitEvent(video, "onLoad", { duration: 30.04 });

    expect(await outcome).toBe(30.04);
  });

  test("makes no sound", async () => {
    expect((await requestDuration()).video.props.paused).toBe(true);
  });

  test("leaves only the playback mounted", async () => {
    const playingVideo = await startPlayback();

    await emitEvent((await requestDuration()).video, "onLoad", { duration: 1 });

    expect(getVideos().map((video) => video === playingVideo)).toEqual([true]);
  });

  test("rejects if the file fails", async () => {
    const { outcome, video } = await requestDuration();

    await emitEvent(video, "onError", { error: "Cannot Open" });

    expect(await outcome).toContain("Cannot Open");
  });

  test("rejects if the file does not load in 10 s", async () => {
    const { outcome } = await requestDuration();

    await advanceTime(10_000);

    expect(await outcome).toContain("not loaded after 10000 ms");
  });
});
