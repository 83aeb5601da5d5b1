import { useStore } from "zustand";
import { useSession } from "../../providers/SessionProvider";
import { getVoicePlayback } from "../../services/media/VoicePlayback";

/** Re-renders only while `mediaUrl` is the active note. Any other note is paused at its start. */
export function useVoicePlayback(mediaUrl: string) {
  const playback = getVoicePlayback(useSession());
  const status = useStore(playback.state, ({ activeNote }) =>
    activeNote?.mediaUrl === mediaUrl ? activeNote : null,
  );
  const { phase = "paused", positionMs = 0 } = status ?? {};
  return { playback, phase, positionMs };
}
