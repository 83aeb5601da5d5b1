import type { ScheduledJob } from "../api/handlerTypes";

export const supportJobs: ScheduledJob[] = [];
