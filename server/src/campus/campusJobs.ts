import type { ScheduledJob } from "../api/handlerTypes";

export const campusJobs: ScheduledJob[] = [];
