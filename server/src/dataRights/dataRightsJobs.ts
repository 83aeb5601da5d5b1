import type { ScheduledJob } from "../api/handlerTypes";
import { completeDeletions } from "./deletionJobs";
import { purgeExpiredExports } from "./exportJobs";
import { purgeEndedAddressSuspensions } from "./suspendedAddresses";

export const dataRightsJobs: ScheduledJob[] = [
  purgeExpiredExports,
  purgeEndedAddressSuspensions,
  completeDeletions,
];
