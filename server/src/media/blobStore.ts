import { ApiError } from "@quadmate/common/api/ApiError";
import type { CollectionReference, Transaction } from "firebase-admin/firestore";
import { z } from "zod";
import { deleteQueryResults } from "../database/deleteQueryResults";
import { firestore } from "../database/firebaseAdmin";

/** Below Firestore's limit of 1 MiB a document. */
export const CHUNK_BYTES = 900 * 1024;

/** Both ends are inclusive, as in an HTTP `Range` header. */
export interface ByteRange {
  start: number;
  end: number;
}

const chunkSchema = z.object({ bytes: z.instanceof(Buffer) });

function getChunks(blobId: string): CollectionReference {
  return firestore.collection("blobs").doc(blobId).collection("chunks");
}

function splitIntoChunks(blobId: string, bytes: Buffer) {
  return Array.from({ length: Math.ceil(bytes.length / CHUNK_BYTES) }, (_, index) => ({
    reference: getChunks(blobId).doc(String(index)),
    data: { bytes: bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES) },
  }));
}

async function readChunks(blobId: string, firstIndex: number, lastIndex: number): Promise<Buffer> {
  const references = Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) =>
    getChunks(blobId).doc(String(firstIndex + offset)),
  );
  const snapshots = await firestore.getAll(...references);
  if (snapshots.some((snapshot) => !snapshot.exists)) throw new ApiError("notFound", "not found");
  return Buffer.concat(snapshots.map((snapshot) => chunkSchema.parse(snapshot.data()).bytes));
}

/** Keeps bytes in Firestore documents. To replace a blob, remove it first. */
export const blobStore = {
  async write(blobId: string, bytes: Buffer): Promise<void> {
    const chunks = splitIntoChunks(blobId, bytes);
    await Promise.all(chunks.map(({ reference, data }) => reference.set(data)));
  },

  /** For a blob that fits one commit of 10 MiB and must not exist without its record. */
  writeInTransaction(transaction: Transaction, blobId: string, bytes: Buffer): void {
    for (const { reference, data } of splitIntoChunks(blobId, bytes)) {
      transaction.set(reference, data);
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
