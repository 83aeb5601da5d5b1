import { spawn } from "node:child_process";
import { once } from "node:events";
import { createWriteStream, existsSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";
import { registerCleanup } from "../scripts/runScript";
import { getBackendEnvironment } from "./backendEnvironment";
import { checkPortsAreFree, checkPrograms } from "./checkPrerequisites";
import { startMailServer, type Mail } from "./mailServer";
import { PROJECT_ID } from "./ports";
import { prepareRunDirectory } from "./prepareRunDirectory";
import type { BackendProfile } from "./profiles";

function getDataArguments({ dataDirectory }: BackendProfile): string[] {
  if (!dataDirectory) return [];
  const importArguments = existsSync(dataDirectory) ? ["--import", dataDirectory] : [];
  return [...importArguments, "--export-on-exit", dataDirectory];
}

function startEmulators(profile: BackendProfile): Promise<void> {
  // The CLI locates its hub through a file in TMPDIR, which concurrent backends must not share.
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), "quadmate-"));
  const startArguments = ["--only", "auth,firestore,functions", "--project", PROJECT_ID];
  const emulators = spawn(
    "firebase",
    ["emulators:start", ...startArguments, ...getDataArguments(profile)],
    {
      cwd: profile.runDirectory,
      env: {
        // With little data, the optimising compiler costs the Firestore emulator more CPU than it saves.
        JAVA_TOOL_OPTIONS: "-XX:TieredStopAtLevel=1 -XX:+UseSerialGC",
        ...process.env,
        ...getBackendEnvironment(profile.ports),
        TMPDIR: temporaryDirectory,
        FUNCTIONS_DISCOVERY_TIMEOUT: "90",
        // Turns off the CLI's update check.
        CI: "true",
      },
      stdio: ["ignore", "pipe", "pipe"],
      // A second SIGINT, from the terminal's process group, would abort the data export.
      detached: true,
    },
  );
  const exit = once(emulators, "exit");
  registerCleanup(async () => {
    emulators.kill("SIGINT");
    await exit;
    rmSync(temporaryDirectory, { recursive: true, force: true });
  });

  const logPath = path.join(profile.runDirectory, "emulators.log");
  const log = createWriteStream(logPath);
  emulators.stdout.pipe(log, { end: false });
  emulators.stderr.pipe(log, { end: false });

  return new Promise((resolve, reject) => {
    createInterface(emulators.stdout).on("line", (line) => {
      if (line.includes("All emulators ready")) resolve();
      if (line.includes("Failed to load function definition")) {
        reject(new Error(`The functions failed to load: see ${logPath}`));
      }
    });
    emulators.on("exit", () => reject(new Error(`The emulators exited: see ${logPath}`)));
  });
}

/** Starts the emulators and the SMTP server. They stop when the calling script ends. */
export async function startBackend(
  profile: BackendProfile,
  onMail?: (mail: Mail) => void,
): Promise<void> {
  checkPrograms();
  await checkPortsAreFree(profile.listenHost, profile.ports);
  await prepareRunDirectory(profile);
  const mailServer = await startMailServer(profile, onMail);
  registerCleanup(() => mailServer.close());
  await startEmulators(profile);
}
