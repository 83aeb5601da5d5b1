import { ApiError } from "@quadmate/common/api/ApiError";
import type { Attachment } from "@quadmate/common/media/attachment";
import type { UploadAudience } from "@quadmate/common/media/mediaAudience";
import { getMediaId, toMediaUrl } from "@quadmate/common/media/mediaUrl";
import { stripGifMetadata } from "@quadmate/common/media/stripGifMetadata";
import type { MediaFileSystem } from "../../interfaces/MediaServices";
import type { LocalFile, UploadMetadata } from "../../interfaces/MediaStore";
import type { Session } from "../session/Session";
import { getLocalUris, getMediaFileName, getUploadProgressStore } from "./localAttachments";
import { cacheVoiceNote } from "./voiceNoteCache";

/** View-once photos and stories must not stay on disk. */
const CACHED_AUDIENCE_KINDS: UploadAudience["kind"][] = ["profile", "conversation"];

async function cacheFile(
  fileSystem: MediaFileSystem,
  { uri, mimeType }: LocalFile,
  mediaUrl: string,
): Promise<void> {
  if (mimeType === "audio/mp4") {
    await cacheVoiceNote(fileSystem, mediaUrl, await fileSystem.readFile(uri));
  } else {
    await fileSystem.cacheImage(uri, mediaUrl);
  }
}

async function uploadAndCacheFile(
  { services }: Session,
  file: LocalFile,
  metadata: UploadMetadata,
): Promise<string> {
  const { url } = await services.mediaStore.upload(file, metadata);
  if (CACHED_AUDIENCE_KINDS.includes(metadata.audience.kind)) {
    // A failed cache write costs one download; it must not fail the send.
    await cacheFile(services.mediaFileSystem, file, url).catch(() => undefined);
  }
  return url;
}

function throwNotSaved(error: unknown): never {
  throw new ApiError("mediaNotSaved", String(error));
}

/** A photo lost its metadata when it was resized; a GIF loses it here. */
async function saveAttachmentFile(
  fileSystem: MediaFileSystem,
  { uri, mimeType }: LocalFile,
  fileName: string,
): Promise<string> {
  if (mimeType !== "image/gif") {
    return fileSystem.saveFile("attachments", fileName, uri).catch(throwNotSaved);
  }
  const bytes = stripGifMetadata(await fileSystem.readFile(uri));
  return fileSystem.writeFile("attachments", fileName, bytes).catch(throwNotSaved);
}

/** Takes `file` out of the cache directory, which the system may clear, and assigns its URL. */
export async function retainAttachment(session: Session, file: LocalFile): Promise<Attachment> {
  const { generateId, mediaFileSystem } = session.services;
  const { mimeType, width, height } = file;
  const attachment = { mediaUrl: toMediaUrl(generateId()), mimeType, width, height };

  const localUris = await getLocalUris(session);
  const uri = await saveAttachmentFile(mediaFileSystem, file, getMediaFileName(attachment));
  localUris.set(attachment.mediaUrl, uri);
  mediaFileSystem.discardTemporaryFile(file.uri);
  return attachment;
}

/** Safe to repeat, as an outbox handler requires. */
export async function uploadAttachment(
  session: Session,
  { mediaUrl, ...fileFields }: Attachment,
  audience: UploadAudience,
): Promise<void> {
  const uri = (await getLocalUris(session)).get(mediaUrl);
  if (!uri) throw new ApiError("mediaMissing", `mediaUrl ${mediaUrl} has no local file`);

  const progressStore = getUploadProgressStore(session);
  const setProgress = (progress?: number) => progressStore.setState({ [mediaUrl]: progress });
  setProgress(0);
  try {
    const metadata = { mediaId: getMediaId(mediaUrl), audience, onProgress: setProgress };
    await uploadAndCacheFile(session, { ...fileFields, uri }, metadata);
  } finally {
    setProgress(undefined);
  }
}

export async function releaseAttachment(session: Session, attachment: Attachment): Promise<void> {
  const { mediaFileSystem } = session.services;
  (await getLocalUris(session)).delete(attachment.mediaUrl);
  await mediaFileSystem.removeFile("attachments", getMediaFileName(attachment));
}

/** Uploads now, without the outbox. Resolves to the media URL. */
export function uploadFile(
  session: Session,
  file: LocalFile,
  audience: UploadAudience,
): Promise<string> {
  return uploadAndCacheFile(session, file, { mediaId: session.services.generateId(), audience });
}
