const lastTasks = new Map<string, Promise<unknown>>();

/**
 * Runs `task` after this instance's earlier tasks with the same `key`. Transactions on one
 * document then wait in order, instead of aborting each other and backing off.
 */
export async function runSerially<Result>(
  key: string,
  task: () => Promise<Result>,
): Promise<Result> {
  const currentTask = (lastTasks.get(key) ?? Promise.resolve()).then(task, task);
  lastTasks.set(key, currentTask);
  try {
    return await currentTask;
  } finally {
    if (lastTasks.get(key) === currentTask) lastTasks.delete(key);
  }
}
