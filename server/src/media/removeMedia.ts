import type { Query } from "firebase-admin/firestore";
import { drainQuery } from "../database/drainQuery";
import { blobStore } from "./blobStore";
import {
  findOwnedMedia,
  MEDIA_TOMBSTONE,
  mediaCollection,
  type MediaFile,
  type MediaReference,
  parseMediaFile,
} from "./mediaFiles";

/** The record goes last, so that an interrupted removal is found and repeated. */
export async function removeMediaFile(file: MediaFile): Promise<void> {
  await blobStore.remove(file.blobId);
  await mediaCollection.doc(file.id).set(MEDIA_TOMBSTONE);
}

/** Leaves no tombstone: the outbox of a phone that was offline uploads the file again. */
async function purgeUnattachedFile(file: MediaFile): Promise<void> {
  await blobStore.remove(file.blobId);
  await mediaCollection.doc(file.id).delete();
}

function removeMatchingFiles(
  query: Query,
  removeFile: (file: MediaFile) => Promise<void>,
): Promise<void> {
  return drainQuery(query, async (snapshot) => {
    const file = parseMediaFile(snapshot);
    if (file) await removeFile(file);
  });
}

/** Spares evidence, whose URL the reported user could otherwise put in a message and delete. */
export async function removeMedia(reference: MediaReference): Promise<void> {
  const file = await findOwnedMedia(reference);
  if (file && file.audience.kind !== "evidence") await removeMediaFile(file);
}

export async function removeEvidenceMedia(reference: MediaReference): Promise<void> {
  const file = await findOwnedMedia(reference);
  if (file?.audience.kind === "evidence") await removeMediaFile(file);
}

/** Includes the evidence copies of the owner's files. */
export function removeOwnerMedia(ownerId: string): Promise<void> {
  return removeMatchingFiles(mediaCollection.where("ownerId", "==", ownerId), removeMediaFile);
}

export function purgeExpiredMedia(now: number): Promise<void> {
  return removeMatchingFiles(mediaCollection.where("expiresAt", "<=", now), (file) =>
    file.isAttached ? removeMediaFile(file) : purgeUnattachedFile(file),
  );
}
