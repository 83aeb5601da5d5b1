import { EXPORT_LIFETIME_MS, type ExportJob } from "@quadmate/common/dataRights/exportJob";
import type { DocumentReference } from "firebase-admin/firestore";
import { firestore } from "../database/firebaseAdmin";
import { blobStore } from "../media/blobStore";
import { findUser } from "../users/userDocuments";
import { buildArchive } from "./buildArchive";
import {
  getArchiveBlobId,
  getExportJobs,
  parseExportJob,
  removeExports,
  type StoredExportJob,
} from "./exportJobs";
import { ARCHIVE_RESOURCE, formatExportLink } from "./exportLinks";

/** A trigger can be delivered twice, and two builds would mix their chunks in one blob. */
function claimJob(reference: DocumentReference): Promise<StoredExportJob | null> {
  return firestore.runTransaction(async (transaction) => {
    const job = parseExportJob(await transaction.get(reference));
    if (!job || job.isClaimed) return null;
    transaction.update(reference, { isClaimed: true });
    return job;
  });
}

async function storeArchive(job: StoredExportJob, now: number): Promise<Partial<ExportJob>> {
  const user = await findUser(job.userId);
  if (!user || user.status === "deleted") return { state: "failed" };

  const archive = await buildArchive(user, job, now);
  await blobStore.write(getArchiveBlobId(job.id), archive);
  const fileUrl = formatExportLink({ jobId: job.id, resource: ARCHIVE_RESOURCE });
  return {
    state: "ready",
    fileUrl,
    byteCount: archive.length,
    expiresAt: now + EXPORT_LIFETIME_MS,
  };
}

/** If an account deletion removed the job during the build, the archive is removed too. */
async function finishJob(reference: DocumentReference, result: Partial<ExportJob>): Promise<void> {
  const wasRemoved = await firestore.runTransaction(async (transaction) => {
    const { exists } = await transaction.get(reference);
    if (exists) transaction.update(reference, result);
    return !exists;
  });
  if (wasRemoved) await blobStore.remove(getArchiveBlobId(reference.id));
}

/** Builds the archive of a queued job. Once stored, it replaces the user's earlier exports. */
export async function runExportJob(userId: string, jobId: string, now: number): Promise<void> {
  const jobs = getExportJobs(userId);
  const reference = jobs.doc(jobId);
  const job = await claimJob(reference);
  if (!job) return;

  try {
    const result = await storeArchive(job, now);
    if (result.state === "ready") await removeExports(jobs.where("createdAt", "<", job.createdAt));
    await finishJob(reference, result);
  } catch (error) {
    await finishJob(reference, { state: "failed" });
    throw error;
  }
}
