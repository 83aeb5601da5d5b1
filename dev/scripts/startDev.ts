import { networkInterfaces } from "node:os";
import { MINUTE_MS } from "@quadmate/common/dates/durations";
import QRCode from "qrcode";
import { getBackendEnvironment } from "../backend/backendEnvironment";
import { checkPortsAreFree } from "../backend/checkPrerequisites";
import { DEV_PROFILE } from "../backend/profiles";
import { startBackend } from "../backend/startBackend";
import { getTestEmail, TEST_PASSWORD } from "../fixtures/testLogins";
import { runExpo } from "./runExpo";
import { registerCleanup, runScript } from "./runScript";

const METRO_PORT = 8081;

/** Server modules connect when they load, so they are imported after the environment is set. */
async function prepareBackend(): Promise<void> {
  Object.assign(process.env, getBackendEnvironment(DEV_PROFILE.ports));
  const { restoreSessions } = await import("../backend/restoreSessions");
  const { seedCampus } = await import("../seed/seedCampus");
  const { runScheduledJobs } = await import("../../server/src/jobs/runScheduledJobs");

  await restoreSessions(DEV_PROFILE.ports);
  await seedCampus(Date.now());
  const timer = setInterval(
    () => void runScheduledJobs(Date.now()).catch(console.error),
    MINUTE_MS,
  );
  registerCleanup(() => clearInterval(timer));
}

/** `REACT_NATIVE_PACKAGER_HOSTNAME` selects the address on a machine with several networks. */
function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === "IPv4" && !entry.internal);
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? lanInterface?.address ?? "127.0.0.1";
}

async function printInstructions(lanAddress: string): Promise<void> {
  const phoneUrl = `exp://${lanAddress}:${METRO_PORT}`;
  console.log(`
${await QRCode.toString(phoneUrl, { type: "terminal", small: true })}
Phone     Scan the code with Expo Go on the same network, or open ${phoneUrl}
Preview   http://localhost:${METRO_PORT}
Students  ${["asha", "mira", "jon"].map(getTestEmail).join(", ")}
Moderator ${getTestEmail("moderator")}
Password  ${TEST_PASSWORD}

Sign-in codes are printed here. Ctrl-C saves the data and stops everything.
`);
}

runScript(async () => {
  await checkPortsAreFree(DEV_PROFILE.listenHost, { Metro: METRO_PORT });
  console.log("Starting the Firebase emulators…");
  await startBackend(DEV_PROFILE, (mail) =>
    console.log(`Mail to ${mail.recipient}: ${mail.subject}`),
  );
  await prepareBackend();
  const lanAddress = getLanAddress();
  process.env.REACT_NATIVE_PACKAGER_HOSTNAME = lanAddress;
  await printInstructions(lanAddress);
  await runExpo("dev", ["start", "--port", String(METRO_PORT)]);
});
