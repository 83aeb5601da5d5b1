// Global options apply only to functions that are defined after them.
import "./config/globalOptions";
import { onSchedule } from "firebase-functions/scheduler";
import { runScheduledJobs } from "./jobs/runScheduledJobs";

export { handleApiRequest } from "./api/handleApiRequest";
export * from "./campus/campusFunctions";
export * from "./chats/chatFunctions";
export * from "./dataRights/dataRightsFunctions";
export * from "./media/mediaFunctions";
export * from "./pairing/pairingFunctions";
export * from "./people/peopleFunctions";
export * from "./support/supportFunctions";

export const runHourlyJobs = onSchedule({ schedule: "every 60 minutes", timeoutSeconds: 540 }, () =>
  runScheduledJobs(Date.now()),
);
