import type { LocalFile, MediaSource, MediaStore } from "./MediaStore";

export type { LocalFile };

export interface LocalImage extends LocalFile {
  width: number;
  height: number;
}

export interface VoiceNote {
  file: LocalFile;
  durationMs: number;
  waveform: string;
}

/** `denied` can be requested again; `blocked` changes only in the phone's settings. */
export type PermissionState = "undetermined" | "granted" | "denied" | "blocked";

export interface Permission {
  getState(): Promise<PermissionState>;
  request(): Promise<PermissionState>;
}

/** The system may clear `voiceNotes`, which is a cache. */
export type MediaDirectory = "attachments" | "gifs" | "voiceNotes";

/** Files that outlast a restart. Store a file's name, never its URI: iOS moves it on an update. */
export interface MediaFileSystem {
  /** Copies `sourceUri`, and resolves to the URI of the copy. */
  saveFile(directory: MediaDirectory, fileName: string, sourceUri: string): Promise<string>;
  /** Resolves to the URI of the file. A failure leaves no partial file. */
  writeFile(
    directory: MediaDirectory,
    fileName: string,
    bytes: Uint8Array<ArrayBuffer>,
  ): Promise<string>;
  readFile(uri: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Oldest first. */
  listFiles(directory: MediaDirectory): Promise<{ name: string; uri: string }[]>;
  removeFile(directory: MediaDirectory, fileName: string): Promise<void>;
  /** Deletes the output of a picker or recorder. A saved file is left alone. */
  discardTemporaryFile(uri: string): void;
  discardAllTemporaryFiles(): void;
  /** Lets an uploaded image show without a download. */
  cacheImage(uri: string, cacheKey: string): Promise<void>;
  /** Deletes every saved, temporary and cached file. */
  eraseFiles(): Promise<void>;
}

export type PhotoSource = "camera" | "library";

export interface PhotoOptions {
  /** Crops to a small square. */
  isAvatar?: boolean;
}

/** One recording. It is discarded if its component unmounts before `stopRecording`. */
export interface Microphone {
  startRecording(): Promise<void>;
  readMeter(): { durationMs: number; decibels: number };
  stopRecording(): Promise<LocalFile>;
}

export interface AudioStatus {
  phase: "loading" | "playing" | "paused" | "finished" | "failed";
  positionMs: number;
}

export interface AudioPlayback {
  resume(): void;
  pause(): void;
  seekTo(positionMs: number): Promise<void>;
  release(): void;
}

export interface MediaServices {
  mediaStore: MediaStore;
  mediaFileSystem: MediaFileSystem;
  cameraPermission: Permission;
  microphonePermission: Permission;
  /** Resolves to a resized JPEG without metadata, an unchanged GIF, or null if cancelled. */
  pickPhoto: (source: PhotoSource, options: PhotoOptions) => Promise<LocalImage | null>;
  useMicrophone: () => Microphone;
  playAudio: (
    source: MediaSource,
    options: { startMs: number; onStatus: (status: AudioStatus) => void },
  ) => Promise<AudioPlayback>;
  /** Resolves to a data URI. `key` is hexadecimal. */
  decryptPhoto: (encryptedBytes: Uint8Array, key: string) => Promise<string>;
  setScreenCaptureBlocked: (isBlocked: boolean) => Promise<void>;
}
