import { spawn, type SpawnOptions } from "node:child_process";
import { once } from "node:events";

type Cleanup = () => unknown;

const cleanups: Cleanup[] = [];
let isExiting = false;

/** Cleanups run in reverse order of registration when the script ends or is interrupted. */
export function registerCleanup(cleanup: Cleanup): void {
  cleanups.push(cleanup);
}

async function exitAfterCleanup(exitCode: number): Promise<void> {
  if (isExiting) return;
  isExiting = true;
  // After an interrupt `main` is still running, and can register more.
  while (cleanups.length > 0) {
    try {
      await cleanups.pop()?.();
    } catch (error) {
      console.error(error);
    }
  }
  process.exit(exitCode);
}

/** Runs `main`, prints a failure as one line, and stops everything that the script started. */
export function runScript(main: () => Promise<void>): void {
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
    process.on(signal, () => void exitAfterCleanup(130));
  }
  main().then(
    () => exitAfterCleanup(0),
    (error: unknown) => {
      if (!isExiting) console.error(error instanceof Error ? error.message : error);
      return exitAfterCleanup(1);
    },
  );
}

export async function runCommand(
  command: string,
  commandArguments: string[],
  options: SpawnOptions = {},
): Promise<void> {
  const child = spawn(command, commandArguments, { stdio: "inherit", ...options });
  registerCleanup(() => child.kill("SIGINT"));
  await once(child, "exit");
  if (child.exitCode !== 0) {
    throw new Error(`"${command} ${commandArguments.join(" ")}" exited with ${child.exitCode}`);
  }
}
