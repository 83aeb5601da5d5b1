import {
  RecordingPresets,
  useAudioRecorder,
  type AudioRecorder,
  type RecordingOptions,
} from "expo-audio";
import { useEffect, useMemo } from "react";
import type { Microphone } from "../../interfaces/MediaServices";
import { configureAudioSession } from "./configureAudioSession";
import { mediaFileSystem } from "./mediaFileSystem";

/** Mono AAC: 2.4 MB for the longest note. */
const VOICE_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

function createMicrophone(recorder: AudioRecorder): Microphone & { discardRecording(): void } {
  let isActive = false;
  let uri: string | null = null;

  return {
    async startRecording() {
      isActive = true;
      await configureAudioSession("recording");
      if (!isActive) return;
      await recorder.prepareToRecordAsync();
      if (!isActive) return;
      uri = recorder.uri;
      recorder.record();
    },

    readMeter() {
      const { durationMillis, metering = -Infinity } = recorder.getStatus();
      return { durationMs: durationMillis, decibels: metering };
    },

    async stopRecording() {
      if (!uri) throw new Error("recorder.uri is null; expected a started recording");
      isActive = false;
      await recorder.stop().finally(() => configureAudioSession("playback"));
      return { uri, mimeType: "audio/mp4", width: null, height: null };
    },

    /** Runs after `useAudioRecorder` has released, and thereby stopped, the native recorder. */
    discardRecording() {
      if (!isActive) return;
      isActive = false;
      if (uri) mediaFileSystem.discardTemporaryFile(uri);
      void configureAudioSession("playback");
    },
  };
}

export function useMicrophone(): Microphone {
  const recorder = useAudioRecorder(VOICE_OPTIONS);
  const microphone = useMemo(() => createMicrophone(recorder), [recorder]);
  useEffect(() => () => microphone.discardRecording(), [microphone]);
  return microphone;
}
