import { settleTasks, TASK_TIMEOUT_MS } from "./settleTasks";

jest.useFakeTimers();

it("runs the next task after one throws synchronously", async () => {
  const throwingTask = () => {
    throw new Error("task failed");
  };
  const nextTask = jest.fn().mockResolvedValue(undefined);

  await settleTasks([throwingTask, nextTask]);

  expect(nextTask).toHaveBeenCalledTimes(1);
});

it("resolves at the timeout if a task never settles", async () => {
  const result = settleTasks([() => new Promise(() => undefined)]);

  jest.advanceTimersByTime(TASK_TIMEOUT_MS);

  await expect(result).resolves.toBeUndefined();
});
