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
  const emitPhase = (phase: AudioStatus["phase"], positionMs = 0) =>
    playAudio.mock.lastCall[1].onStatus({ phase, positionMs });
  return { players, playAudio, playback, emitPhase };
}

it("releases the playing note when another starts", async () => {
  const { playback, players } = createFixture();
  await playback.toggleNote("media/a");

  await playback.toggleNote("media/b");

  expect(players.first.release).toHaveBeenCalled();
});

it("does not start a note that was still downloading when another started", async () => {
  const { playback, playAudio } = createFixture();

  await Promise.all([playback.toggleNote("media/a"), playback.toggleNote("media/b")]);

  expect(playAudio.mock.calls.map(([source]) => source.uri)).toEqual(["media/b"]);
});

it("releases a player that was still starting when its note stopped", async () => {
  const { playback, playAudio, players } = createFixture();
  playAudio.mockReset().mockImplementation(async () => {
    playback.stopNote();
    return players.first;
  });

  await playback.toggleNote("media/a");

  expect(players.first.release).toHaveBeenCalled();
});

it("resumes a suspended note from its position", async () => {
  const { playback, playAudio, emitPhase } = createFixture();
  await playback.toggleNote("media/a");
  emitPhase("playing", 4000);
  playback.suspendNote();

  await playback.toggleNote("media/a");

  expect(playAudio.mock.lastCall[1].startMs).toBe(4000);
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
