import { accountJobs } from "../account/accountJobs";
import { campusJobs } from "../campus/campusJobs";
import { chatJobs } from "../chats/chatJobs";
import { dataRightsJobs } from "../dataRights/dataRightsJobs";
import { mediaJobs } from "../media/mediaJobs";
import { moderationJobs } from "../moderation/moderationJobs";
import { pairingJobs } from "../pairing/pairingJobs";
import { purgeExpiredRateLimits } from "../security/rateLimits";
import { sharingJobs } from "../sharing/sharingJobs";
import { splitJobs } from "../splits/splitJobs";
import { supportJobs } from "../support/supportJobs";

const SCHEDULED_JOBS = [
  ...accountJobs,
  ...sharingJobs,
  ...mediaJobs,
  ...chatJobs,
  ...splitJobs,
  ...campusJobs,
  ...moderationJobs,
  ...supportJobs,
  ...pairingJobs,
  ...dataRightsJobs,
  purgeExpiredRateLimits,
];

/** Runs every job, also after one has failed, then reports the failures together. */
export async function runScheduledJobs(now: number): Promise<void> {
  const errors: unknown[] = [];
  for (const runJob of SCHEDULED_JOBS) {
    await runJob(now).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} scheduled jobs failed`);
}
