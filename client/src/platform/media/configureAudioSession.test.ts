import { setAudioModeAsync } from "expo-audio";
import { audioSessionState, configureAudioSession } from "./configureAudioSession";

describe.each([
  ["recording", true],
  ["playback", false],
] as const)("the session for %s", (purpose, isRecording) => {
  it("interrupts other audio and ignores the silent switch", async () => {
    await configureAudioSession(purpose);

    expect(setAudioModeAsync).toHaveBeenLastCalledWith({
      allowsRecording: isRecording,
      playsInSilentMode: true,
      interruptionMode: "doNotMix",
    });
  });

  it("is published to the clips before the native call completes", () => {
    audioSessionState.setState({ isRecording: !isRecording });

    void configureAudioSession(purpose);

    expect(audioSessionState.getState()).toEqual({ isRecording });
  });
});
