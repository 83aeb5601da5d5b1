import { SECOND_MS } from "@quadmate/common/dates/durations";
import { MAX_VOICE_NOTE_MS } from "@quadmate/common/media/mediaLimits";
import { encodeWaveform, toAudioLevel } from "@quadmate/common/media/waveform";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useStore } from "zustand";
import type { VoiceNote } from "../../interfaces/MediaServices";
import { useIsForeground } from "../../providers/ServicesProvider";
import { useSession } from "../../providers/SessionProvider";
import { DRAFT_RECORDING_URL, getLocalUris } from "../../services/media/localAttachments";
import { getVoicePlayback } from "../../services/media/VoicePlayback";

const METER_INTERVAL_MS = 100;
/** Android fails to finish a file that has no audio frames yet. */
const MIN_VOICE_NOTE_MS = SECOND_MS;

/**
 * Records from mounting until `finishRecording`, the length limit, playback, or until the user leaves
 * the screen or the app.
 */
export function useVoiceRecording(onError: (error: unknown) => void) {
  const session = useSession();
  const { useMicrophone, mediaFileSystem } = session.services;
  const microphone = useMicrophone();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const hasPlayback = useStore(
    getVoicePlayback(session).state,
    (state) => state.activeNote !== null,
  );
  const [phase, setPhase] = useState<"starting" | "recording" | "stopping" | "stopped">("starting");
  const [durationMs, setDurationMs] = useState(0);
  const [levels, setLevels] = useState<number[]>([]);
  const finishedNote = useRef<Promise<VoiceNote> | null>(null);
  const reportError = useEffectEvent(onError);

  async function stopMicrophone(): Promise<VoiceNote> {
    setPhase("stopping");
    const file = await microphone.stopRecording();
    (await getLocalUris(session)).set(DRAFT_RECORDING_URL, file.uri);
    setPhase("stopped");
    return { file, durationMs, waveform: encodeWaveform(levels) };
  }

  function finishRecording(): Promise<VoiceNote> {
    finishedNote.current ??= stopMicrophone();
    return finishedNote.current;
  }

  /** A recording that is still running is discarded by unmounting. */
  async function discardRecording(): Promise<void> {
    const note = await finishedNote.current;
    if (note) mediaFileSystem.discardTemporaryFile(note.file.uri);
  }

  useEffect(() => {
    getVoicePlayback(session).stopNote();
    microphone.startRecording().then(
      () => setPhase("recording"),
      (error: unknown) => reportError(error),
    );
  }, [microphone, session]);

  // Left running in the background, the recorder would resume by itself when the app returns.
  const mustFinish = !isFocused || !isForeground || hasPlayback || durationMs === MAX_VOICE_NOTE_MS;
  const interruptRecording = useEffectEvent(() => finishRecording().catch(onError));
  useEffect(() => {
    if (phase === "recording" && mustFinish) void interruptRecording();
  }, [phase, mustFinish]);

  const sampleMeter = useEffectEvent(() => {
    const reading = microphone.readMeter();
    setDurationMs(Math.min(Math.round(reading.durationMs), MAX_VOICE_NOTE_MS));
    setLevels([...levels, toAudioLevel(reading.decibels)]);
  });

  useEffect(() => {
    if (phase !== "recording") return;
    const timer = setInterval(() => sampleMeter(), METER_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [phase]);

  return {
    isStopped: phase === "stopped",
    canFinish: durationMs >= MIN_VOICE_NOTE_MS,
    durationMs,
    levels,
    finishRecording,
    discardRecording,
  };
}
