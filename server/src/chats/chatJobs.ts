import type { ScheduledJob } from "../api/handlerTypes";

export const chatJobs: ScheduledJob[] = [];
