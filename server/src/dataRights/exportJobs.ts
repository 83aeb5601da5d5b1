import { randomUUID } from "node:crypto";
import { EXPORT_LIFETIME_MS, exportJobSchema } from "@quadmate/common/dataRights/exportJob";
import type { CollectionReference, DocumentSnapshot, Query } from "firebase-admin/firestore";
import { z } from "zod";
import { drainQuery } from "../database/drainQuery";
import { firestore } from "../database/firebaseAdmin";
import { parseDocument } from "../database/parseDocument";
import { blobStore } from "../media/blobStore";
import { getUserReference } from "../users/userDocuments";

const storedExportJobSchema = exportJobSchema.extend({
  /** The base of the links inside the archive. */
  functionsUrl: z.string(),
  /** Set by the one delivery of the trigger that builds the archive. */
  isClaimed: z.boolean(),
});
export type StoredExportJob = z.infer<typeof storedExportJobSchema>;

const allExportJobs = firestore.collectionGroup("exportJobs");

export function getExportJobs(userId: string): CollectionReference {
  return getUserReference(userId).collection("exportJobs");
}

export function getArchiveBlobId(jobId: string): string {
  return `export-${jobId}`;
}

export function createExportJob(
  userId: string,
  functionsUrl: string,
  now: number,
): StoredExportJob {
  return {
    id: randomUUID(),
    userId,
    state: "queued",
    fileUrl: null,
    byteCount: 0,
    createdAt: now,
    expiresAt: now + EXPORT_LIFETIME_MS,
    functionsUrl,
    isClaimed: false,
  };
}

export function parseExportJob(snapshot: DocumentSnapshot): StoredExportJob | null {
  return parseDocument(snapshot, storedExportJobSchema);
}

export async function findExportJob(jobId: string): Promise<StoredExportJob | null> {
  const { docs } = await allExportJobs.where("id", "==", jobId).get();
  return docs.map(parseExportJob)[0] ?? null;
}

/** Deletes the jobs that `query` matches, with their archives. */
export function removeExports(query: Query): Promise<void> {
  return drainQuery(query, async ({ id, ref, updateTime }) => {
    await blobStore.remove(getArchiveBlobId(id));
    // Fails if the job has stored its archive in the meantime, so that a retry still finds it.
    await ref.delete({ lastUpdateTime: updateTime });
  });
}

export function purgeExpiredExports(now: number): Promise<void> {
  return removeExports(allExportJobs.where("expiresAt", "<=", now));
}
