import { findUser } from "../users/userDocuments";
import { buildArchive } from "./buildArchive";
import { createExportJob, getExportJobs } from "./exportJobs";

/**
 * Builds an archive for a user who cannot sign in. The job has no `fileUrl`, and only keeps the
 * media links valid.
 */
export async function exportForOperator(
  userId: string,
  functionsUrl: string,
  now: number,
): Promise<Buffer> {
  const user = await findUser(userId);
  if (!user) throw new Error(`userId ${userId} has no user document`);

  const job = createExportJob(userId, functionsUrl, now);
  await getExportJobs(userId)
    .doc(job.id)
    .create({ ...job, state: "ready", isClaimed: true });
  return buildArchive(user, job, now);
}
