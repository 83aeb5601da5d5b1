import { ARCHIVE_MIME_TYPE, getExportStatus } from "@quadmate/common/dataRights/exportJob";
import { findOwnedMedia, isExpired } from "../media/mediaFiles";
import type { StoredBlob } from "../media/sendBlob";
import { findUser } from "../users/userDocuments";
import { getDownloadName } from "./archiveMedia";
import { findExportJob, getArchiveBlobId } from "./exportJobs";
import { ARCHIVE_RESOURCE, type ExportLink } from "./exportLinks";

interface Download extends StoredBlob {
  fileName: string;
}

/** Resolves to null once the export, its account or the linked file is gone or has expired. */
export async function findExportDownload(
  { jobId, resource }: ExportLink,
  now: number,
): Promise<Download | null> {
  const job = await findExportJob(jobId);
  if (!job || getExportStatus(job, now) !== "ready") return null;

  const user = await findUser(job.userId);
  if (!user || user.status === "deleted") return null;

  if (resource === ARCHIVE_RESOURCE) {
    return {
      blobId: getArchiveBlobId(jobId),
      mimeType: ARCHIVE_MIME_TYPE,
      byteCount: job.byteCount,
      fileName: "quadmate-data.zip",
    };
  }

  const file = await findOwnedMedia({ mediaUrl: resource, ownerId: user.id });
  if (!file || isExpired(file, now)) return null;
  return { ...file, fileName: getDownloadName(file) };
}
