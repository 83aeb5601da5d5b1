import { setImmediate } from "node:timers/promises";
import { runSerially } from "./runSerially";

async function recordEvents(keys: string[]): Promise<string[]> {
  const events: string[] = [];
  await Promise.all(
    keys.map((key, index) =>
      runSerially(key, async () => {
        events.push(`start ${index}`);
        await setImmediate();
        events.push(`end ${index}`);
      }),
    ),
  );
  return events;
}

it("runs tasks with one key in order", async () => {
  expect(await recordEvents(["a", "a"])).toEqual(["start 0", "end 0", "start 1", "end 1"]);
});

it("runs tasks with different keys concurrently", async () => {
  expect(await recordEvents(["a", "b"])).toEqual(["start 0", "start 1", "end 0", "end 1"]);
});

it("continues after a failed task", async () => {
  const results = await Promise.allSettled([
    runSerially("a", () => Promise.reject(new Error("failed"))),
    runSerially("a", () => Promise.resolve(2)),
  ]);

  expect(results).toMatchObject([{ status: "rejected" }, { value: 2 }]);
});
