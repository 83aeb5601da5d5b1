import type { AudioStatus } from "../../interfaces/MediaServices";
import { VoicePlayback } from "./VoicePlayback";

function createPlayer() {
  return { resume: jest.fn(), pause: jest.fn(), seekTo: jest.fn(), release: jest.fn() };
}

function createFixture() {
  const players = { first: createPlayer(), second: createPlayer() };
  const playAudio = jest
    .fn()
    .mockResolvedValueOnce(players.first)
    .mockResolvedValueOnce(players.second);
  const playback = new VoicePlayback(async (uri) => ({ uri }), playAudio);
  const emitPhase = (phase: AudioStatus["phase"]) =>
    playAudio.mock.lastCall[1].onStatus({ phase, positionMs: 0 });
  return { players, playAudio, playback, emitPhase };
}

it("releases the playing note when another starts", async () => {
  const { playback, players } = createFixture();
  await playback.toggleNote("media/a");

  await playback.toggleNote("media/b");

  expect(players.first.release).toHaveBeenCalled();
});

it("releases a note that was still loading when another started", async () => {
  const { playback, players } = createFixture();

  await Promise.all([playback.toggleNote("media/a"), playback.toggleNote("media/b")]);

  expect(players.first.release).toHaveBeenCalled();
  expect(players.second.release).not.toHaveBeenCalled();
});

it.each([
  ["playing", "pause"],
  ["paused", "resume"],
] as const)("toggles a %s note with %s", async (phase, expectedMethod) => {
  const { playback, players, emitPhase } = createFixture();
  await playback.toggleNote("media/a");
  emitPhase(phase);

  await playback.toggleNote("media/a");

  expect(players.first[expectedMethod]).toHaveBeenCalled();
});

it("starts an idle note from the position of a seek", async () => {
  const { playback, playAudio } = createFixture();

  await playback.seekNote("media/a", 4000);

  expect(playAudio.mock.lastCall[1].startMs).toBe(4000);
});

it("has no active note after the end", async () => {
  const { playback, emitPhase } = createFixture();
  await playback.toggleNote("media/a");

  emitPhase("finished");

  expect(playback.state.getState().activeNote).toBeNull();
});

it("reports a source that cannot be resolved", async () => {
  const playback = new VoicePlayback(() => Promise.reject(new Error("offline")), jest.fn());

  await playback.toggleNote("media/a");

  expect(playback.state.getState().activeNote?.phase).toBe("failed");
});
