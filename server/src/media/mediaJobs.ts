import type { ScheduledJob } from "../api/handlerTypes";

export const mediaJobs: ScheduledJob[] = [];
