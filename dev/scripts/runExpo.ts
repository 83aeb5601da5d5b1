import { spawn } from "node:child_process";
import { once } from "node:events";
import { availableParallelism } from "node:os";
import path from "node:path";
import { ROOT_DIRECTORY } from "../backend/profiles";
import { registerCleanup } from "./runScript";

const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  EXPO_NO_TYPESCRIPT_SETUP: "1",
};

/** Metro's default is one worker on two cores. */
const WORKER_ARGUMENTS = ["--max-workers", String(availableParallelism())];

function stopProcessGroup(groupId: number): void {
  try {
    process.kill(-groupId, "SIGTERM");
  } catch {
    // Every process of the group has already exited.
  }
}

/** Runs the Expo CLI in its own process group, because Tailwind's workers outlive the CLI. */
export async function runExpo(workspace: "client" | "dev", cliArguments: string[]): Promise<void> {
  const expo = spawn(
    process.execPath,
    [require.resolve("expo/bin/cli"), ...cliArguments, ...WORKER_ARGUMENTS],
    {
      cwd: path.join(ROOT_DIRECTORY, workspace),
      env: { ...process.env, ...OFFLINE_ENVIRONMENT },
      stdio: ["ignore", "inherit", "inherit"],
      detached: true,
    },
  );
  const { pid } = expo;
  if (pid) registerCleanup(() => stopProcessGroup(pid));

  await once(expo, "exit");
  if (expo.exitCode !== 0) {
    throw new Error(`"expo ${cliArguments.join(" ")}" exited with ${expo.exitCode}`);
  }
}
