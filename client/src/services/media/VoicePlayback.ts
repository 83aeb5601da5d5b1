import { createStore } from "zustand/vanilla";
import type { AudioPlayback, AudioStatus, MediaServices } from "../../interfaces/MediaServices";
import type { MediaSource } from "../../interfaces/MediaStore";
import { createSessionResource } from "../session/createSessionResource";
import { resolveMediaSource } from "./localAttachments";

interface ActiveNote extends AudioStatus {
  mediaUrl: string;
}

/** Plays one voice note at a time. */
export class VoicePlayback {
  readonly state = createStore<{ activeNote: ActiveNote | null }>(() => ({ activeNote: null }));
  private playback: AudioPlayback | null = null;
  /** Increases on every stop, so that a note that was still loading does not start. */
  private generation = 0;

  constructor(
    private readonly resolveSource: (mediaUrl: string) => Promise<MediaSource>,
    private readonly playAudio: MediaServices["playAudio"],
  ) {}

  async toggleNote(mediaUrl: string): Promise<void> {
    const phase = this.getPhase(mediaUrl);
    if (phase === "playing") this.playback?.pause();
    else if (phase === "paused") this.playback?.resume();
    else if (phase === "loading") this.stop();
    else await this.startNote(mediaUrl, 0);
  }

  /** A note that is not playing or paused starts from `positionMs`. */
  async seekNote(mediaUrl: string, positionMs: number): Promise<void> {
    const phase = this.getPhase(mediaUrl);
    if (phase !== "playing" && phase !== "paused") return this.startNote(mediaUrl, positionMs);
    this.state.setState({ activeNote: { mediaUrl, phase, positionMs } });
    await this.playback?.seekTo(positionMs);
  }

  stop(): void {
    this.generation += 1;
    this.playback?.release();
    this.playback = null;
    this.state.setState({ activeNote: null });
  }

  private getPhase(mediaUrl: string): AudioStatus["phase"] | null {
    const { activeNote } = this.state.getState();
    return activeNote?.mediaUrl === mediaUrl ? activeNote.phase : null;
  }

  private async startNote(mediaUrl: string, startMs: number): Promise<void> {
    this.stop();
    const { generation } = this;
    const onStatus = (status: AudioStatus) => {
      if (generation !== this.generation) return;
      if (status.phase === "finished" || status.phase === "failed") this.stop();
      if (status.phase !== "finished") this.state.setState({ activeNote: { mediaUrl, ...status } });
    };

    onStatus({ phase: "loading", positionMs: startMs });
    try {
      const source = await this.resolveSource(mediaUrl);
      const playback = await this.playAudio(source, { startMs, onStatus });
      if (generation === this.generation) this.playback = playback;
      else playback.release();
    } catch {
      onStatus({ phase: "failed", positionMs: 0 });
    }
  }
}

export const getVoicePlayback = createSessionResource(
  (session) =>
    new VoicePlayback(
      (mediaUrl) => resolveMediaSource(session, mediaUrl),
      session.services.playAudio,
    ),
);
