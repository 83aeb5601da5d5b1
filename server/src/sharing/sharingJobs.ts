import type { ScheduledJob } from "../api/handlerTypes";

export const sharingJobs: ScheduledJob[] = [];
