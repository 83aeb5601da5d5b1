import { useState } from "react";
import type { Microphone } from "../../../client/src/interfaces/MediaServices";
import voiceNoteUri from "../../assets/voice-note.m4a";
import voiceNote from "../../assets/voice-note.json";

function createScriptedMicrophone(): Microphone {
  let startedAt = 0;
  return {
    startRecording() {
      startedAt = Date.now();
      return Promise.resolve();
    },
    readMeter() {
      const durationMs = Date.now() - startedAt;
      const index = Math.floor(durationMs / voiceNote.meterIntervalMs) % voiceNote.decibels.length;
      return { durationMs, decibels: voiceNote.decibels[index] ?? -Infinity };
    },
    stopRecording: () =>
      Promise.resolve({ uri: voiceNoteUri, mimeType: "audio/mp4", width: null, height: null }),
  };
}

/** Yields the sample voice note, because Chromium records no AAC and tests have no microphone. */
export function useScriptedMicrophone(): Microphone {
  return useState(createScriptedMicrophone)[0];
}
