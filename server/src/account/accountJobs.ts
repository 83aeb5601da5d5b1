import type { ScheduledJob } from "../api/handlerTypes";
import { purgeAbandonedSignUps } from "./pendingSignUps";
import { purgeExpiredSignInCodes } from "./signInCodes";

export const accountJobs: ScheduledJob[] = [purgeAbandonedSignUps, purgeExpiredSignInCodes];
