import type { ParsedRequests } from "@quadmate/common/api/operations";
import { getExportStatus } from "@quadmate/common/dataRights/exportJob";
import { HOUR_MS } from "@quadmate/common/dates/durations";
import type { UserContext } from "../api/handlerTypes";
import { firestore } from "../database/firebaseAdmin";
import { enforceRateLimit } from "../security/rateLimits";
import { createExportJob, getExportJobs, parseExportJob } from "./exportJobs";

export const EXPORT_RATE_LIMIT = { name: "requestExport", maxCount: 5, windowMs: HOUR_MS };

/** Queues a job, unless one is already queued. */
export async function requestExport(
  { functionsUrl }: ParsedRequests["requestExport"],
  { user, now }: UserContext,
): Promise<void> {
  await enforceRateLimit(EXPORT_RATE_LIMIT, user.id, now);

  const jobs = getExportJobs(user.id);
  const job = createExportJob(user.id, functionsUrl, now);
  await firestore.runTransaction(async (transaction) => {
    const earlierJobs = (await transaction.get(jobs)).docs.map(parseExportJob);
    if (earlierJobs.some((earlierJob) => getExportStatus(earlierJob, now) === "queued")) return;
    transaction.create(jobs.doc(job.id), job);
  });
}
