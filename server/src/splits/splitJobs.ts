import type { ScheduledJob } from "../api/handlerTypes";

export const splitJobs: ScheduledJob[] = [];
