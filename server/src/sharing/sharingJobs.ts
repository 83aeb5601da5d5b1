import type { ScheduledJob } from "../api/handlerTypes";
import { purgeExpiredShares } from "./timetableShares";

export const sharingJobs: ScheduledJob[] = [purgeExpiredShares];
