import { ApiError } from "@quadmate/common/api/ApiError";
import { z } from "zod";
import { MemoryStorage } from "../../../../dev/fakes/MemoryStorage";
import { AccountStorage } from "../storage/AccountStorage";
import { Outbox } from "./Outbox";

const TEXT_KIND = { name: "text", schema: z.string() };
const NETWORK_ERROR = new ApiError("unreachable", "no connection");
const REFUSAL = new ApiError("suspended", "status is suspended");
const SERVER_ERROR = new ApiError("serverError", "the handler threw");

jest.useFakeTimers();

async function loadOutbox(storage = new MemoryStorage()) {
  const sentIds = [];
  const transport = {
    isValidItem: (item) => TEXT_KIND.schema.safeParse(item.payload).success,
    sendItem: jest.fn(async (item) => void sentIds.push(item.id)),
    releaseItem: jest.fn(async () => undefined),
  };
  const outbox = await Outbox.load(new AccountStorage(storage, "user-1"), transport);
  const enqueueText = (id, queueId = "queue-1") =>
    outbox.enqueueItem(TEXT_KIND, { id, queueId, payload: "Hello" });
  return { outbox, transport, sentIds, enqueueText };
}

async function sendAfterFailure(error, secondQueueId = "queue-1") {
  const context = await loadOutbox();
  context.transport.sendItem.mockRejectedValueOnce(error);
  context.enqueueText("first");
  context.enqueueText("second", secondQueueId);
  context.outbox.resume();
  await jest.advanceTimersByTimeAsync(0);
  return context;
}

it("sends queued items in order after a restart", async () => {
  const storage = new MemoryStorage();
  const original = await loadOutbox(storage);
  original.enqueueText("b");
  original.enqueueText("a");
  await original.outbox.sendNow();
  const restarted = await loadOutbox(storage);

  restarted.outbox.resume();
  await restarted.outbox.sendNow();

  expect(restarted.sentIds).toEqual(["b", "a"]);
});

it("holds a queue behind a network failure", async () => {
  const { sentIds } = await sendAfterFailure(NETWORK_ERROR);

  expect(sentIds).toEqual([]);
});

it("does not hold other queues behind a network failure", async () => {
  const { sentIds } = await sendAfterFailure(NETWORK_ERROR, "queue-2");

  expect(sentIds).toEqual(["second"]);
});

it("retries a network failure after a delay", async () => {
  const { sentIds } = await sendAfterFailure(NETWORK_ERROR);

  await jest.advanceTimersByTimeAsync(1000);

  expect(sentIds).toEqual(["first", "second"]);
});

it("keeps only the refused item, with its reason", async () => {
  const { outbox } = await sendAfterFailure(REFUSAL);

  expect(outbox.state.getState().items).toMatchObject([
    { id: "first", failure: { reason: "suspended" } },
  ]);
});

it("sends a refused item on retry", async () => {
  const { outbox, sentIds } = await sendAfterFailure(REFUSAL);

  outbox.retryItem("first");
  await outbox.sendNow();

  expect(sentIds).toEqual(["second", "first"]);
});

it("releases a discarded item", async () => {
  const { outbox, transport, enqueueText } = await loadOutbox();
  enqueueText("first");

  await outbox.discardItem("first");

  expect(transport.releaseItem).toHaveBeenCalledWith(expect.objectContaining({ id: "first" }));
});

it("retries a single server error", async () => {
  const { sentIds } = await sendAfterFailure(SERVER_ERROR);

  await jest.advanceTimersByTimeAsync(1000);

  expect(sentIds).toEqual(["first", "second"]);
});

it("fails an item after three server errors, and sends the next", async () => {
  const { outbox, transport, sentIds } = await sendAfterFailure(SERVER_ERROR);
  transport.sendItem.mockRejectedValueOnce(SERVER_ERROR).mockRejectedValueOnce(SERVER_ERROR);

  await jest.advanceTimersByTimeAsync(3000);

  expect(outbox.state.getState().items).toMatchObject([{ failure: { reason: "serverError" } }]);
  expect(sentIds).toEqual(["second"]);
});

it("ends the backoff on resume", async () => {
  const { outbox, sentIds } = await sendAfterFailure(NETWORK_ERROR);

  outbox.resume();
  await jest.advanceTimersByTimeAsync(0);

  expect(sentIds).toEqual(["first", "second"]);
});

it.each([
  ["truncated JSON", (text) => text.slice(0, 20)],
  ["a payload of the wrong type", (text) => text.replace('"Hello"', "7")],
])("reports an item with %s, and keeps the others", async (_description, corruptText) => {
  const storage = new MemoryStorage();
  const original = await loadOutbox(storage);
  original.enqueueText("corrupt");
  original.enqueueText("intact");
  await original.outbox.sendNow();
  const key = "v1/accounts/user-1/outbox/corrupt";
  storage.values.set(key, corruptText(storage.values.get(key)));

  const { outbox } = await loadOutbox(storage);

  expect(outbox.state.getState()).toMatchObject({
    hadCorruptValues: true,
    items: [{ id: "intact" }],
  });
});

it("removes an item from storage while a later one cannot be written", async () => {
  const storage = new MemoryStorage();
  const { outbox, enqueueText } = await loadOutbox(storage);
  enqueueText("first");
  await outbox.sendNow();
  jest.spyOn(storage, "multiSet").mockRejectedValue(new Error("storage is full"));
  enqueueText("second");

  await outbox.discardItem("first");

  expect(await storage.getAllKeys()).toEqual([]);
});

it("releases an item only once its removal is stored", async () => {
  const storage = new MemoryStorage();
  const { outbox, transport, enqueueText } = await loadOutbox(storage);
  enqueueText("first");
  await outbox.sendNow();
  jest.spyOn(storage, "multiRemove").mockRejectedValueOnce(new Error("I/O error"));

  await outbox.discardItem("first");
  expect(transport.releaseItem).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1000);
  expect(transport.releaseItem).toHaveBeenCalledTimes(1);
});
