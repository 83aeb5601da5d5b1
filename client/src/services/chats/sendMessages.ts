import {
  EMPTY_CONTENT,
  type MessageContent,
  type MessageKey,
  type ReactionEmoji,
} from "@quadmate/common/chats/message";
import type { Attachment } from "@quadmate/common/media/attachment";
import { replaceLoneSurrogates } from "@quadmate/common/text/replaceLoneSurrogates";
import type { LocalFile } from "../../interfaces/MediaServices";
import { retainAttachment } from "../media/attachments";
import { createSessionResource } from "../session/createSessionResource";
import type { Session } from "../session/Session";
import {
  deletionHandler,
  directTextHandler,
  messageHandler,
  reactionHandler,
} from "./chatOutboxHandlers";

/** Omitted fields are null. */
export type ComposedContent = Pick<MessageContent, "kind"> & Partial<MessageContent>;

/** For each conversation, the last enqueue that waits for a file copy, its own or an earlier one. */
const getDeferredEnqueues = createSessionResource(() => new Map<string, Promise<void>>());

function enqueueMessage(
  session: Session,
  conversationId: string,
  content: ComposedContent,
  attachment: Attachment | null,
): void {
  const body = content.body ? replaceLoneSurrogates(content.body) : null;
  session.outbox.enqueueItem(messageHandler, {
    id: session.services.generateId(),
    queueId: conversationId,
    payload: { conversationId, content: { ...EMPTY_CONTENT, ...content, body }, attachment },
  });
}

/** Calls `runEnqueue` once the conversation's earlier deferred enqueues have settled. */
async function deferEnqueue(
  session: Session,
  conversationId: string,
  runEnqueue: () => Promise<void> | void,
): Promise<void> {
  const deferredEnqueues = getDeferredEnqueues(session);
  const completion = Promise.allSettled([deferredEnqueues.get(conversationId)]).then(runEnqueue);
  deferredEnqueues.set(conversationId, completion);
  try {
    await completion;
  } finally {
    if (deferredEnqueues.get(conversationId) === completion)
      deferredEnqueues.delete(conversationId);
  }
}

/** Queues the message synchronously, unless the file of an earlier one is still being copied. */
export function sendMessage(
  session: Session,
  conversationId: string,
  content: ComposedContent,
): void {
  const runEnqueue = () => enqueueMessage(session, conversationId, content, null);
  if (getDeferredEnqueues(session).has(conversationId)) {
    void deferEnqueue(session, conversationId, runEnqueue);
  } else {
    runEnqueue();
  }
}

/** Resolves once `file` is copied to durable storage and the message is queued. */
export function sendFileMessage(
  session: Session,
  conversationId: string,
  content: ComposedContent,
  file: LocalFile,
): Promise<void> {
  return deferEnqueue(session, conversationId, async () => {
    const attachment = await retainAttachment(session, file);
    const { mediaUrl, width: w, height: h } = attachment;
    enqueueMessage(session, conversationId, { ...content, mediaUrl, w, h }, attachment);
  });
}

/** Queues a text for `recipientId` without opening the DM, which need not exist yet. */
export function sendDirectText(session: Session, recipientId: string, body: string): void {
  session.outbox.enqueueItem(directTextHandler, {
    id: session.services.generateId(),
    queueId: `directTexts/${recipientId}`,
    payload: { recipientId, body },
  });
}

/** A null `emoji` removes the user's reaction. */
export function sendReaction(session: Session, key: MessageKey, emoji: ReactionEmoji | null): void {
  session.outbox.enqueueItem(reactionHandler, {
    id: session.services.generateId(),
    queueId: key.conversationId,
    payload: { ...key, emoji },
  });
}

export function sendDeletion(session: Session, key: MessageKey): void {
  session.outbox.enqueueItem(deletionHandler, {
    id: session.services.generateId(),
    queueId: key.conversationId,
    payload: key,
  });
}

/** A queued message may already have reached the server, so a deletion follows it either way. */
export function cancelMessage(session: Session, key: MessageKey): Promise<void> {
  const removal = session.outbox.discardItem(key.messageId);
  sendDeletion(session, key);
  return removal;
}
