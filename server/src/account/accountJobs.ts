import type { ScheduledJob } from "../api/handlerTypes";
import { purgeAbandonedSignUps } from "./pendingSignUps";
import { purgeUnverifiedAuthUsers } from "./purgeUnverifiedAuthUsers";
import { purgeExpiredSignInCodes } from "./signInCodes";

export const accountJobs: ScheduledJob[] = [
  purgeAbandonedSignUps,
  purgeUnverifiedAuthUsers,
  purgeExpiredSignInCodes,
];
