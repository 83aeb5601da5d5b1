import { mediaAudienceSchema } from "@quadmate/common/media/mediaAudience";
import { mediaTypeSchema } from "@quadmate/common/media/mediaTypes";
import { getMediaId } from "@quadmate/common/media/mediaUrl";
import type { DocumentSnapshot, Query } from "firebase-admin/firestore";
import { z } from "zod";
import { firestore } from "../database/firebaseAdmin";
import { blobStore } from "./blobStore";

const mediaRecordSchema = z.object({
  ownerId: z.string(),
  audience: mediaAudienceSchema,
  mimeType: mediaTypeSchema,
  byteCount: z.int(),
  sha256: z.string(),
  /** False until every chunk is written. */
  isStored: z.boolean(),
  /** For a view-once photo, those who can still open it. */
  recipientIds: z.array(z.string()),
  isAttached: z.boolean(),
  createdAt: z.number(),
  expiresAt: z.number().nullable(),
});
export type MediaRecord = z.infer<typeof mediaRecordSchema>;

export interface MediaFile extends MediaRecord {
  id: string;
  blobId: string;
}

/** A URL from a document, with the author of that document. */
export interface MediaReference {
  mediaUrl: string;
  ownerId: string;
}

/** Replaces the record of a removed file, so that a repeated upload cannot restore the file. */
export const MEDIA_TOMBSTONE = { removed: true };

export const mediaCollection = firestore.collection("media");

/** Clients choose `mediaId`; the prefix keeps them from naming the blob of an export. */
export function getBlobId(mediaId: string): string {
  return `media-${mediaId}`;
}

export function parseMediaFile(snapshot: DocumentSnapshot): MediaFile | null {
  if (!snapshot.exists || snapshot.get("removed") === true) return null;
  const { id } = snapshot;
  return { ...mediaRecordSchema.parse(snapshot.data()), id, blobId: getBlobId(id) };
}

export function isExpired(file: MediaFile, now: number): boolean {
  return file.expiresAt !== null && file.expiresAt <= now;
}

/**
 * Writes the bytes of a record that already exists. The record comes first, so that a purge finds
 * the chunks of an interrupted write.
 */
export async function storeMediaBytes(mediaId: string, bytes: Buffer): Promise<void> {
  const reference = mediaCollection.doc(mediaId);
  await blobStore.write(getBlobId(mediaId), bytes);
  const wasRemoved = await firestore.runTransaction(async (transaction) => {
    const file = parseMediaFile(await transaction.get(reference));
    if (file) transaction.update(reference, { isStored: true });
    return file === null;
  });
  if (wasRemoved) await blobStore.remove(getBlobId(mediaId));
}

export async function findMediaFile(mediaId: string): Promise<MediaFile | null> {
  return parseMediaFile(await mediaCollection.doc(mediaId).get());
}

/** The file of another owner counts as missing. */
export async function findOwnedMedia(reference: MediaReference): Promise<MediaFile | null> {
  const file = await findMediaFile(getMediaId(reference.mediaUrl));
  return file?.ownerId === reference.ownerId ? file : null;
}

export async function listMediaFiles(query: Query): Promise<MediaFile[]> {
  return (await query.get()).docs.flatMap((snapshot) => parseMediaFile(snapshot) ?? []);
}

/** The uploads that their owner may still download. */
export async function listOwnerMedia(ownerId: string, now: number): Promise<MediaFile[]> {
  const files = await listMediaFiles(mediaCollection.where("ownerId", "==", ownerId));
  return files
    .filter((file) => file.isStored && !isExpired(file, now))
    .filter(({ audience }) => audience.kind !== "viewOnce" && audience.kind !== "evidence");
}
