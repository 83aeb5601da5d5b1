import { isEvidenceUrl } from "@quadmate/common/media/mediaUrl";
import type { MediaFileSystem } from "../../interfaces/MediaServices";
import type { MediaSource } from "../../interfaces/MediaStore";
import type { Session } from "../session/Session";
import { getLocalUris, getMediaFileName } from "./localAttachments";

export const MAX_CACHED_NOTE_COUNT = 50;

function getNoteFileName(mediaUrl: string): string {
  return getMediaFileName({ mediaUrl, mimeType: "audio/mp4" });
}

async function findCachedUri(
  fileSystem: MediaFileSystem,
  mediaUrl: string,
): Promise<string | undefined> {
  const files = await fileSystem.listFiles("voiceNotes");
  return files.find(({ name }) => name === getNoteFileName(mediaUrl))?.uri;
}

/** Evicts the oldest notes. Resolves to the URI of the cached file. */
export async function cacheVoiceNote(
  fileSystem: MediaFileSystem,
  mediaUrl: string,
  bytes: Uint8Array<ArrayBuffer>,
): Promise<string> {
  const files = await fileSystem.listFiles("voiceNotes");
  const evictionCount = Math.max(0, files.length + 1 - MAX_CACHED_NOTE_COUNT);
  for (const { name } of files.slice(0, evictionCount)) {
    await fileSystem.removeFile("voiceNotes", name);
  }
  return fileSystem.writeFile("voiceNotes", getNoteFileName(mediaUrl), bytes);
}

/** Downloads a note that is not on this device into the cache, so that it also plays offline. */
export async function resolveVoiceNoteSource(
  session: Session,
  mediaUrl: string,
  signal?: AbortSignal,
): Promise<MediaSource> {
  const { mediaStore, mediaFileSystem } = session.services;
  // Evidence can be from a private chat, so it must not stay on a moderator's phone.
  if (isEvidenceUrl(mediaUrl)) return mediaStore.getSource(mediaUrl);

  const localUri =
    (await getLocalUris(session)).get(mediaUrl) ?? (await findCachedUri(mediaFileSystem, mediaUrl));
  if (localUri) return { uri: localUri };

  const bytes = await mediaStore.downloadBytes(mediaUrl, signal);
  try {
    return { uri: await cacheVoiceNote(mediaFileSystem, mediaUrl, bytes) };
  } catch {
    // A phone whose storage is full streams the note.
    return mediaStore.getSource(mediaUrl);
  }
}
