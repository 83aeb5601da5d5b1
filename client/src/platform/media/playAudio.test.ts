import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from "expo-audio";
import { playAudio } from "./playAudio";

const SOURCE = { uri: "http://127.0.0.1/media/note", headers: { Authorization: "Bearer token" } };

async function startPlayback(startMs = 0) {
  const onStatus = jest.fn();
  const playback = await playAudio(SOURCE, { startMs, onStatus });
  const player = jest.mocked(createAudioPlayer).mock.results.at(-1)?.value;
  const emitStatus: (status: Partial<AudioStatus>) => void = player.addListener.mock.lastCall[1];
  return { playback, player, onStatus, emitStatus };
}

it("streams with the authorization header", async () => {
  await startPlayback();

  expect(createAudioPlayer).toHaveBeenLastCalledWith(SOURCE, expect.anything());
});

it("plays through the speaker, also in silent mode", async () => {
  await startPlayback();

  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsRecording: false, playsInSilentMode: true }),
  );
});

it("starts from startMs once, when the player has loaded", async () => {
  const { player, emitStatus } = await startPlayback(4000);

  for (const isLoaded of [false, true, true]) emitStatus({ isLoaded });

  expect(player.seekTo.mock.calls).toEqual([[4, 0, 0]]);
  expect(player.play).toHaveBeenCalledTimes(1);
});

it.each([
  [{ playing: true }, "playing"],
  [{ playing: false }, "paused"],
  [{ playing: false, didJustFinish: true }, "finished"],
])("reports the status %j as %s", async (status, expectedPhase) => {
  const { onStatus, emitStatus } = await startPlayback();
  emitStatus({ isLoaded: true });

  emitStatus({ ...status, currentTime: 1.5 });

  expect(onStatus.mock.calls).toEqual([[{ phase: expectedPhase, positionMs: 1500 }]]);
});

it("reports an error that precedes loading", async () => {
  const { onStatus, emitStatus } = await startPlayback();

  emitStatus({ error: "status 404", currentTime: 0 });

  expect(onStatus).toHaveBeenCalledWith({ phase: "failed", positionMs: 0 });
});

it("frees the native player", async () => {
  const { playback, player } = await startPlayback();

  playback.release();

  expect(player.release).toHaveBeenCalled();
});

it("releases without pausing, which would deactivate the audio session on iOS", async () => {
  const { playback, player } = await startPlayback();

  playback.release();

  expect(player.pause).not.toHaveBeenCalled();
});
