import type { ScheduledJob } from "../api/handlerTypes";
import { purgeExpiredSplitInvites } from "./manageInvites";
import { purgeEmptyGroups } from "./purgeEmptyGroups";

export const splitJobs: ScheduledJob[] = [purgeExpiredSplitInvites, purgeEmptyGroups];
