import type { ScheduledJob } from "../api/handlerTypes";

export const accountJobs: ScheduledJob[] = [];
