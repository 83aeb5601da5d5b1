import type { ScheduledJob } from "../api/handlerTypes";
import { purgeExpiredBugReports } from "./bugReports";

export const supportJobs: ScheduledJob[] = [purgeExpiredBugReports];
