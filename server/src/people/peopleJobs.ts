import type { ScheduledJob } from "../api/handlerTypes";

export const peopleJobs: ScheduledJob[] = [];
