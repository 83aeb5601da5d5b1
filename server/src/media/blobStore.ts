import { ApiError } from "@quadmate/common/api/ApiError";
import { splitIntoBatches } from "@quadmate/common/collections/splitIntoBatches";
import type { CollectionReference, DocumentReference } from "firebase-admin/firestore";
import { z } from "zod";
import { deleteQueryResults } from "../database/deleteQueryResults";
import { firestore } from "../database/firebaseAdmin";

/** Below Firestore's limit of 1 MiB a document. */
export const CHUNK_BYTES = 900 * 1024;
const CONCURRENT_WRITE_COUNT = 10;

/** Both ends are inclusive, as in an HTTP `Range` header. */
interface ByteRange {
  start: number;
  end: number;
}

export const chunkSchema = z.object({ bytes: z.instanceof(Buffer) });

function getChunks(blobId: string): CollectionReference {
  return firestore.collection("blobs").doc(blobId).collection("chunks");
}

function getChunk(blobId: string, index: number): DocumentReference {
  return getChunks(blobId).doc(String(index));
}

async function readChunks(blobId: string, firstIndex: number, lastIndex: number): Promise<Buffer> {
  const references = Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) =>
    getChunk(blobId, firstIndex + offset),
  );
  const snapshots = await firestore.getAll(...references);
  if (snapshots.some((snapshot) => !snapshot.exists)) throw new ApiError("notFound", "not found");
  return Buffer.concat(snapshots.map((snapshot) => chunkSchema.parse(snapshot.data()).bytes));
}

/** Keeps bytes in Firestore documents. To replace a blob, remove it first. */
export const blobStore = {
  async write(blobId: string, bytes: Buffer): Promise<void> {
    const chunks = Array.from({ length: Math.ceil(bytes.length / CHUNK_BYTES) }, (_, index) => ({
      reference: getChunk(blobId, index),
      bytes: bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES),
    }));
    for (const batch of splitIntoBatches(chunks, CONCURRENT_WRITE_COUNT)) {
      await Promise.all(batch.map((chunk) => chunk.reference.set({ bytes: chunk.bytes })));
    }
  },

  /** Reads only the chunks that `range` touches. Throws `notFound` for a missing blob. */
  async read(blobId: string, range?: ByteRange): Promise<Buffer> {
    if (!range) {
      const chunkCount = (await getChunks(blobId).count().get()).data().count;
      return readChunks(blobId, 0, Math.max(0, chunkCount - 1));
    }
    const firstIndex = Math.floor(range.start / CHUNK_BYTES);
    const bytes = await readChunks(blobId, firstIndex, Math.floor(range.end / CHUNK_BYTES));
    const offset = firstIndex * CHUNK_BYTES;
    return bytes.subarray(range.start - offset, range.end - offset + 1);
  },

  remove(blobId: string): Promise<void> {
    return deleteQueryResults(getChunks(blobId));
  },
};
