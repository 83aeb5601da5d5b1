import { messageSchema, type Message } from "@quadmate/common/chats/message";
import { z } from "zod";

export const MESSAGE_PAGE_SIZE = 30;

/** The newest messages of a conversation, with none missing between them. */
export const messageWindowSchema = z.object({
  /** Oldest first. */
  messages: z.array(messageSchema),
  hasOlder: z.boolean(),
  /** `messages` includes every change up to this `updatedAt`. */
  cursor: z.number(),
});
export type MessageWindow = z.infer<typeof messageWindowSchema>;

function isFullPage(page: readonly Message[]): boolean {
  return page.length >= MESSAGE_PAGE_SIZE;
}

function advanceCursor(cursor: number, messages: readonly Message[]): number {
  return Math.max(cursor, ...messages.map(({ updatedAt }) => updatedAt));
}

/** An unchanged message keeps its identity, so that its row does not render again. */
function mergeMessages(current: readonly Message[], incoming: readonly Message[]): Message[] {
  const messagesById = new Map(current.map((message) => [message.id, message]));
  for (const message of incoming) {
    const known = messagesById.get(message.id);
    if (!known || message.updatedAt > known.updatedAt) messagesById.set(message.id, message);
  }
  return [...messagesById.values()].sort(
    (left, right) => left.createdAt - right.createdAt || (left.id < right.id ? -1 : 1),
  );
}

export function createWindow(latestPage: readonly Message[]): MessageWindow {
  return {
    messages: mergeMessages([], latestPage),
    hasOlder: isFullPage(latestPage),
    cursor: advanceCursor(0, latestPage),
  };
}

/** Whether more changed since the cursor than `latestChanges`, which is one page, can hold. */
export function hasMissedChanges(
  { cursor }: MessageWindow,
  latestChanges: readonly Message[],
): boolean {
  return isFullPage(latestChanges) && latestChanges.every(({ updatedAt }) => updatedAt > cursor);
}

/** Ignores changes to messages that are older than the window. */
export function applyChanges(
  { messages, hasOlder, cursor }: MessageWindow,
  changes: readonly Message[],
): MessageWindow {
  const minCreatedAt = hasOlder ? (messages[0]?.createdAt ?? 0) : 0;
  const changesInWindow = changes.filter(({ createdAt }) => createdAt >= minCreatedAt);
  return {
    messages: mergeMessages(messages, changesInWindow),
    hasOlder,
    cursor: advanceCursor(cursor, changes),
  };
}

export function prependPage(current: MessageWindow, olderPage: readonly Message[]): MessageWindow {
  return {
    ...current,
    messages: mergeMessages(current.messages, olderPage),
    hasOlder: isFullPage(olderPage),
  };
}

/** Holds an acknowledged message at the end until the server's version of it arrives. */
export function appendSentMessage(current: MessageWindow, message: Message): MessageWindow {
  const createdAt = Math.max(message.createdAt, (current.messages.at(-1)?.createdAt ?? 0) + 1);
  return applyChanges(current, [{ ...message, createdAt, updatedAt: 0 }]);
}

export function trimToLatestPage(current: MessageWindow): MessageWindow {
  if (current.messages.length <= MESSAGE_PAGE_SIZE) return current;
  return { ...current, messages: current.messages.slice(-MESSAGE_PAGE_SIZE), hasOlder: true };
}
