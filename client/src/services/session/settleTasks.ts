import { awaitResponse } from "../backend/awaitResponse";

export const TASK_TIMEOUT_MS = 3000;

/** Runs `tasks` concurrently. Resolves even if one throws, rejects or does not finish in time. */
export async function settleTasks(tasks: Iterable<() => Promise<void>>): Promise<void> {
  await Promise.allSettled(
    [...tasks].map(async (runTask) => awaitResponse(runTask(), TASK_TIMEOUT_MS)),
  );
}
