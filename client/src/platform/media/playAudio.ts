import { SECOND_MS } from "@quadmate/common/dates/durations";
import { createAudioPlayer, type AudioStatus as PlayerStatus } from "expo-audio";
import type { AudioStatus, MediaServices } from "../../interfaces/MediaServices";
import { configureAudioSession } from "./configureAudioSession";

const STATUS_INTERVAL_MS = 100;

function getPhase(status: PlayerStatus): AudioStatus["phase"] {
  if (status.error) return "failed";
  if (status.didJustFinish) return "finished";
  return status.playing ? "playing" : "paused";
}

export const playAudio: MediaServices["playAudio"] = async (source, { startMs, onStatus }) => {
  await configureAudioSession("playback");
  const { uri, headers } = source;
  const player = createAudioPlayer({ uri, headers }, { updateInterval: STATUS_INTERVAL_MS });
  const seekTo = (positionMs: number) => player.seekTo(positionMs / SECOND_MS, 0, 0);
  let hasStarted = false;

  const subscription = player.addListener("playbackStatusUpdate", (status) => {
    if (hasStarted || status.error) {
      onStatus({ phase: getPhase(status), positionMs: status.currentTime * SECOND_MS });
    } else if (status.isLoaded) {
      // A player can seek only once it has loaded.
      hasStarted = true;
      if (startMs > 0) void seekTo(startMs);
      player.play();
    }
  });

  return {
    resume: () => player.play(),
    pause: () => player.pause(),
    seekTo,
    // Releasing stops the player. On iOS `pause` would also deactivate the audio session 100 ms
    // later, which ends a recording or the next note that has started by then.
    release() {
      subscription.remove();
      player.remove();
      player.release();
    },
  };
};
