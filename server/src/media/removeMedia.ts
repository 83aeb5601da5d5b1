import type { Query } from "firebase-admin/firestore";
import { blobStore } from "./blobStore";
import {
  findOwnedMedia,
  listMediaFiles,
  MEDIA_TOMBSTONE,
  mediaCollection,
  type MediaFile,
  type MediaReference,
} from "./mediaFiles";

const PAGE_SIZE = 50;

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

async function removeMatchingFiles(
  query: Query,
  removeFile: (file: MediaFile) => Promise<void>,
): Promise<void> {
  let files;
  do {
    files = await listMediaFiles(query.limit(PAGE_SIZE));
    await Promise.all(files.map(removeFile));
  } while (files.length === PAGE_SIZE);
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
