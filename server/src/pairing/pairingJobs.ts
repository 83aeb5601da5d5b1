import type { ScheduledJob } from "../api/handlerTypes";

export const pairingJobs: ScheduledJob[] = [];
