import type { ScheduledJob } from "../api/handlerTypes";
import { enforcePendingActions } from "./enforceAction";
import { resetEndedSuspensions } from "./reinstateUser";
import { purgeExpiredEvidence } from "./removeEvidence";

export const moderationJobs: ScheduledJob[] = [
  enforcePendingActions,
  resetEndedSuspensions,
  purgeExpiredEvidence,
];
