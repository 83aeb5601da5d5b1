import type { ScheduledJob } from "../api/handlerTypes";
import { purgeExpiredPairings } from "./removePairings";

export const pairingJobs: ScheduledJob[] = [purgeExpiredPairings];
