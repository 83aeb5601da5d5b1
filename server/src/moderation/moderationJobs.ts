import type { ScheduledJob } from "../api/handlerTypes";

export const moderationJobs: ScheduledJob[] = [];
