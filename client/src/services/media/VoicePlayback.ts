import { createStore } from "zustand/vanilla";
import type { AudioPlayback, AudioStatus, MediaServices } from "../../interfaces/MediaServices";
import type { MediaSource } from "../../interfaces/MediaStore";
import { createSessionResource } from "../session/createSessionResource";
import { resolveVoiceNoteSource } from "./voiceNoteCache";

interface ActiveNote extends AudioStatus {
  mediaUrl: string;
}

/** Plays one voice note at a time. */
export class VoicePlayback {
  readonly state = createStore<{ activeNote: ActiveNote | null }>(() => ({ activeNote: null }));
  private playback: AudioPlayback | null = null;
  /** Aborts on every stop, so that a note that was still loading does not start. */
  private abortController = new AbortController();

  constructor(
    private readonly resolveSource: (mediaUrl: string, signal: AbortSignal) => Promise<MediaSource>,
    private readonly playAudio: MediaServices["playAudio"],
  ) {}

  async toggleNote(mediaUrl: string): Promise<void> {
    const note = this.findActiveNote(mediaUrl);
    if (note?.phase === "playing") this.playback?.pause();
    else if (note?.phase === "loading") this.stopNote();
    else if (note?.phase === "paused" && this.playback) this.playback.resume();
    else await this.startNote(mediaUrl, note?.positionMs ?? 0);
  }

  /** A note that is not playing or paused starts from `positionMs`. */
  async seekNote(mediaUrl: string, positionMs: number): Promise<void> {
    const phase = this.findActiveNote(mediaUrl)?.phase;
    if (phase !== "playing" && phase !== "paused") return this.startNote(mediaUrl, positionMs);
    this.state.setState({ activeNote: { mediaUrl, phase, positionMs } });
    await this.playback?.seekTo(positionMs);
  }

  /** Frees the player and keeps the position, so that only the user can resume the note. */
  suspendNote(): void {
    const { activeNote } = this.state.getState();
    this.stopNote();
    if (activeNote) this.state.setState({ activeNote: { ...activeNote, phase: "paused" } });
  }

  stopNote(): void {
    this.abortController.abort();
    this.playback?.release();
    this.playback = null;
    this.state.setState({ activeNote: null });
  }

  private findActiveNote(mediaUrl: string): ActiveNote | null {
    const { activeNote } = this.state.getState();
    return activeNote?.mediaUrl === mediaUrl ? activeNote : null;
  }

  private async startNote(mediaUrl: string, startMs: number): Promise<void> {
    this.stopNote();
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    const onStatus = (status: AudioStatus) => {
      if (signal.aborted) return;
      if (status.phase === "finished" || status.phase === "failed") this.stopNote();
      if (status.phase !== "finished") this.state.setState({ activeNote: { mediaUrl, ...status } });
    };

    onStatus({ phase: "loading", positionMs: startMs });
    try {
      const source = await this.resolveSource(mediaUrl, signal);
      // Starting a player reconfigures the audio session, which ends a recording begun meanwhile.
      if (signal.aborted) return;
      const playback = await this.playAudio(source, { startMs, onStatus });
      if (signal.aborted) playback.release();
      else this.playback = playback;
    } catch {
      onStatus({ phase: "failed", positionMs: 0 });
    }
  }
}

export const getVoicePlayback = createSessionResource(
  (session) =>
    new VoicePlayback(
      (mediaUrl, signal) => resolveVoiceNoteSource(session, mediaUrl, signal),
      session.services.playAudio,
    ),
);
