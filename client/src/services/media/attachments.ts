import { ApiError } from "@quadmate/common/api/ApiError";
import type { Attachment } from "@quadmate/common/media/attachment";
import type { UploadAudience } from "@quadmate/common/media/mediaAudience";
import { getMediaId, toMediaUrl } from "@quadmate/common/media/mediaUrl";
import type { LocalFile, UploadMetadata } from "../../interfaces/MediaStore";
import type { Session } from "../session/Session";
import { getAttachmentFileName, getLocalUris, getUploadProgressStore } from "./localAttachments";

/** View-once photos and stories must not stay on disk. */
const CACHED_AUDIENCE_KINDS: UploadAudience["kind"][] = ["profile", "conversation"];

async function uploadAndCacheFile(
  { services }: Session,
  file: LocalFile,
  metadata: UploadMetadata,
): Promise<string> {
  const { url } = await services.mediaStore.upload(file, metadata);
  if (
    file.mimeType.startsWith("image/") &&
    CACHED_AUDIENCE_KINDS.includes(metadata.audience.kind)
  ) {
    // A failed cache write costs one download; it must not fail the send.
    await services.mediaFileSystem.cacheImage(file.uri, url).catch(() => undefined);
  }
  return url;
}

/** Takes `file` out of the cache directory, which the system may clear, and assigns its URL. */
export async function retainAttachment(session: Session, file: LocalFile): Promise<Attachment> {
  const { generateId, mediaFileSystem } = session.services;
  const { mimeType, width, height } = file;
  const attachment = { mediaUrl: toMediaUrl(generateId()), mimeType, width, height };

  const localUris = await getLocalUris(session);
  const uri = await mediaFileSystem
    .saveFile("attachments", getAttachmentFileName(attachment), file.uri)
    .catch((error: unknown) => {
      throw new ApiError("mediaNotSaved", String(error));
    });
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
  await mediaFileSystem.removeFile("attachments", getAttachmentFileName(attachment));
}

/** Uploads now, without the outbox. Resolves to the media URL. */
export function uploadFile(
  session: Session,
  file: LocalFile,
  audience: UploadAudience,
): Promise<string> {
  return uploadAndCacheFile(session, file, { mediaId: session.services.generateId(), audience });
}
