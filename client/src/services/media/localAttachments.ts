import type { Attachment } from "@quadmate/common/media/attachment";
import { FILE_EXTENSIONS } from "@quadmate/common/media/mediaTypes";
import { getMediaId, toMediaUrl } from "@quadmate/common/media/mediaUrl";
import { createStore } from "zustand/vanilla";
import type { MediaSource } from "../../interfaces/MediaStore";
import { createSessionResource } from "../session/createSessionResource";
import type { Session } from "../session/Session";

/** Names the finished recording that the user can listen to before sending it. */
export const DRAFT_RECORDING_URL = toMediaUrl("draft-recording");

/** The progress, from 0 to 1, of each running upload, by media URL. */
export const getUploadProgressStore = createSessionResource(() =>
  createStore<Partial<Record<string, number>>>(() => ({})),
);

/** The URI of each attachment that is still on this device, by media URL. */
export const getLocalUris = createSessionResource(async ({ services }) => {
  const files = await services.mediaFileSystem.listFiles("attachments");
  return new Map(files.map(({ name, uri }) => [toMediaUrl(name.replace(/\.\w+$/, "")), uri]));
});

/** iOS selects an audio decoder by the extension. */
export function getMediaFileName({
  mediaUrl,
  mimeType,
}: Pick<Attachment, "mediaUrl" | "mimeType">): string {
  return `${getMediaId(mediaUrl)}.${FILE_EXTENSIONS[mimeType]}`;
}

/** Resolves to the local copy of a queued attachment, and otherwise to the stored file. */
export async function resolveMediaSource(session: Session, mediaUrl: string): Promise<MediaSource> {
  const uri = (await getLocalUris(session)).get(mediaUrl);
  return uri ? { uri } : session.services.mediaStore.getSource(mediaUrl);
}
