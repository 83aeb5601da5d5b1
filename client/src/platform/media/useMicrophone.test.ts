import { renderHook } from "@testing-library/react-native";
import { setAudioModeAsync, useAudioRecorder } from "expo-audio";
import { File } from "expo-file-system";
import { useMicrophone } from "./useMicrophone";

function renderMicrophone() {
  const { result, unmount } = renderHook(useMicrophone);
  const recorder = jest.mocked(useAudioRecorder).mock.results[0]?.value;
  const file = new File(recorder.uri);
  file.create({ intermediates: true, overwrite: true });
  return { microphone: result.current, recorder, file, unmount };
}

function listRecordingModes() {
  return jest.mocked(setAudioModeAsync).mock.calls.map(([mode]) => mode.allowsRecording);
}

beforeEach(() => jest.clearAllMocks());

it("allows recording in the audio session only until it stops", async () => {
  const { microphone } = renderMicrophone();

  await microphone.startRecording();
  await microphone.stopRecording();

  expect(listRecordingModes()).toEqual([true, false]);
});

it("returns the audio session to playback when stopping fails", async () => {
  const { microphone, recorder } = renderMicrophone();
  await microphone.startRecording();
  recorder.stop.mockRejectedValueOnce(new Error("stop failed"));

  await expect(microphone.stopRecording()).rejects.toThrow("stop failed");

  expect(listRecordingModes()).toEqual([true, false]);
});

it("reads silence while Android reports no level", () => {
  const { microphone, recorder } = renderMicrophone();
  recorder.getStatus.mockReturnValueOnce({ durationMillis: 0 });

  expect(microphone.readMeter()).toEqual({ durationMs: 0, decibels: -Infinity });
});

it("keeps a finished recording after unmounting", async () => {
  const { microphone, unmount } = renderMicrophone();
  await microphone.startRecording();
  const { uri } = await microphone.stopRecording();

  unmount();

  expect(new File(uri).exists).toBe(true);
});

it("discards a running recording on unmounting", async () => {
  const { microphone, file, unmount } = renderMicrophone();
  await microphone.startRecording();

  unmount();

  expect(file.exists).toBe(false);
  expect(listRecordingModes()).toEqual([true, false]);
});

it("does not record if it unmounts while starting", async () => {
  const { microphone, recorder, unmount } = renderMicrophone();
  const start = microphone.startRecording();

  unmount();
  await start;

  expect(recorder.record).not.toHaveBeenCalled();
});
