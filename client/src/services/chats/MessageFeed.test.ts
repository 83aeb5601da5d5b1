import { setImmediate as flushPromises } from "node:timers/promises";
import { ApiError } from "@quadmate/common/api/ApiError";
import type { Message } from "@quadmate/common/chats/message";
import fc from "fast-check";
import { MemoryStorage } from "../../../../dev/fakes/MemoryStorage";
import { buildMessage } from "../../../../dev/fixtures/buildChats";
import { AccountStorage } from "../storage/AccountStorage";
import type { MessageSource } from "./createMessageSource";
import { MessageFeed } from "./MessageFeed";
import { MESSAGE_PAGE_SIZE } from "./messageWindow";

class FakeMessageSource implements MessageSource {
  messages: Message[] = [];
  fetchCount = 0;
  notifyListener = () => {};
  failListener: (error: ApiError) => void = () => {};
  private clock = 0;

  addMessages(count: number): void {
    for (let index = 0; index < count; index += 1) {
      this.messages.push(
        buildMessage({ id: `message-${this.messages.length}`, createdAt: ++this.clock }),
      );
    }
    this.notifyListener();
  }

  editMessage(targetIndex: number): void {
    const updatedAt = ++this.clock;
    this.messages = this.messages.map((message, index) =>
      index === targetIndex ? { ...message, updatedAt } : message,
    );
    this.notifyListener();
  }

  async fetchPage(maxCreatedAt = Infinity) {
    this.fetchCount += 1;
    return this.messages
      .filter(({ createdAt }) => createdAt <= maxCreatedAt)
      .slice(-MESSAGE_PAGE_SIZE);
  }

  watchChanges: MessageSource["watchChanges"] = (cursor, onChanges, onError) => {
    this.failListener = onError;
    this.notifyListener = () => {
      const changes = this.messages.filter(({ updatedAt }) => updatedAt >= cursor);
      onChanges(
        changes.sort((left, right) => left.updatedAt - right.updatedAt).slice(-MESSAGE_PAGE_SIZE),
      );
    };
    this.notifyListener();
    return () => (this.notifyListener = () => {});
  };
}

async function setUpFeed(messageCount: number) {
  const source = new FakeMessageSource();
  const storage = new AccountStorage(new MemoryStorage(), "user-1");
  const createFeed = () => new MessageFeed(source, storage, "messages");
  source.addMessages(messageCount);
  const feed = createFeed();
  const stopWatching = feed.watchServer();
  await flushPromises();
  return { source, feed, createFeed, stopWatching };
}

async function listMessages(feed: MessageFeed): Promise<Message[] | undefined> {
  await flushPromises();
  return feed.state.getState().messageWindow?.messages;
}

it("opens at the latest page", async () => {
  const { source, feed } = await setUpFeed(100);

  expect(await listMessages(feed)).toEqual(source.messages.slice(-MESSAGE_PAGE_SIZE));
});

it("pages back to the first message", async () => {
  const { source, feed } = await setUpFeed(100);

  while (feed.state.getState().messageWindow?.hasOlder) await feed.loadOlderPage();

  expect(await listMessages(feed)).toEqual(source.messages);
});

it("shows the stored page without a connection", async () => {
  const { source, createFeed } = await setUpFeed(5);

  expect(await listMessages(createFeed())).toEqual(source.messages);
});

it("fetches no page again after a restart", async () => {
  const { source, createFeed, stopWatching } = await setUpFeed(100);
  stopWatching();
  source.addMessages(3);

  createFeed().watchServer();
  await flushPromises();

  expect(source.fetchCount).toBe(1);
});

it("keeps the identity of an unchanged message", async () => {
  const { source, feed } = await setUpFeed(1);
  const firstMessage = (await listMessages(feed))?.[0];
  source.messages = source.messages.map((message) => ({ ...message }));

  source.addMessages(1);

  expect((await listMessages(feed))?.[0]).toBe(firstMessage);
});

it("replaces an acknowledged message with the server's version", async () => {
  const { source, feed } = await setUpFeed(1);
  feed.addSentMessage(buildMessage({ id: "message-1", createdAt: 9000 }));

  source.addMessages(2);

  expect(await listMessages(feed)).toEqual(source.messages);
});

it("erases the stored page when access is denied", async () => {
  const { source, createFeed } = await setUpFeed(5);

  source.failListener(new ApiError("forbidden", "the rules deny the query"));
  await flushPromises();

  expect(await listMessages(createFeed())).toBeUndefined();
});

it("keeps listening until the last watcher stops", async () => {
  const { source, feed, stopWatching } = await setUpFeed(1);
  feed.watchServer();
  await flushPromises();

  stopWatching();
  source.addMessages(1);

  expect(await listMessages(feed)).toHaveLength(2);
});

it("restarts a failed listener for a new watcher", async () => {
  const { source, feed } = await setUpFeed(5);
  source.failListener(new ApiError("forbidden", "the rules deny the query"));

  feed.watchServer();

  expect(await listMessages(feed)).toEqual(source.messages);
});

it("matches the server's newest messages after any changes, paging and restarts", async () => {
  const stepArbitrary = fc.record({
    addedCount: fc.nat(45),
    editedIndexes: fc.array(fc.nat(120), { maxLength: 40, size: "max" }),
    isOffline: fc.boolean(),
    restarts: fc.boolean(),
    pagesBack: fc.boolean(),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary), async (steps) => {
      const { source, createFeed, ...initial } = await setUpFeed(40);
      let { feed, stopWatching } = initial;

      for (const { addedCount, editedIndexes, isOffline, restarts, pagesBack } of steps) {
        if (pagesBack) void feed.loadOlderPage();
        if (isOffline) stopWatching();
        for (const index of editedIndexes) source.editMessage(index);
        source.addMessages(addedCount);
        if (isOffline && restarts) feed = createFeed();
        if (isOffline) stopWatching = feed.watchServer();

        const messages = (await listMessages(feed)) ?? [];
        expect(messages).toEqual(
          source.messages.slice(-Math.max(MESSAGE_PAGE_SIZE, messages.length)),
        );
      }
    }),
    { seed: 4, numRuns: 200 },
  );
});
