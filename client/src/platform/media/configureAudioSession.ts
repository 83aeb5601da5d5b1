import { setAudioModeAsync } from "expo-audio";

/** While recording is allowed, iOS may route playback to the earpiece. */
export function configureAudioSession(purpose: "playback" | "recording"): Promise<void> {
  return setAudioModeAsync({
    allowsRecording: purpose === "recording",
    playsInSilentMode: true,
    interruptionMode: "doNotMix",
  });
}
