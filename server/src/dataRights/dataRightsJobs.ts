import type { ScheduledJob } from "../api/handlerTypes";

export const dataRightsJobs: ScheduledJob[] = [];
