import type { ScheduledJob } from "../api/handlerTypes";
import { purgeExpiredMedia } from "./removeMedia";
import { purgeExpiredUploadQuotas } from "./uploadQuotas";

export const mediaJobs: ScheduledJob[] = [purgeExpiredMedia, purgeExpiredUploadQuotas];
