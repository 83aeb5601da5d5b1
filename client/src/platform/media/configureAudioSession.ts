import { setAudioModeAsync } from "expo-audio";
import { createStore } from "zustand/vanilla";

/** Whether the app's one audio session is configured for recording. */
export const audioSessionState = createStore(() => ({ isRecording: false }));

/** While recording is allowed, iOS may route playback to the earpiece. */
export function configureAudioSession(purpose: "playback" | "recording"): Promise<void> {
  const isRecording = purpose === "recording";
  audioSessionState.setState({ isRecording });
  return setAudioModeAsync({
    allowsRecording: isRecording,
    playsInSilentMode: true,
    interruptionMode: "doNotMix",
  });
}
