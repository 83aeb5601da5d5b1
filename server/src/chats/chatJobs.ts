import type { ScheduledJob } from "../api/handlerTypes";
import { expireLectureMemberships } from "./expireLectureMemberships";
import { purgeEmptyConversations } from "./purgeEmptyConversations";

export const chatJobs: ScheduledJob[] = [expireLectureMemberships, purgeEmptyConversations];
