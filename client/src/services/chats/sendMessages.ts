import {
  EMPTY_CONTENT,
  type MessageContent,
  type MessageKey,
  type ReactionEmoji,
} from "@quadmate/common/chats/message";
import type { Attachment } from "@quadmate/common/media/attachment";
import type { LocalFile } from "../../interfaces/MediaServices";
import { retainAttachment } from "../media/attachments";
import type { Session } from "../session/Session";
import {
  deletionHandler,
  directTextHandler,
  messageHandler,
  reactionHandler,
} from "./chatOutboxHandlers";

/** Omitted fields are null. */
export type ComposedContent = Pick<MessageContent, "kind"> & Partial<MessageContent>;

export function sendMessage(
  session: Session,
  conversationId: string,
  content: ComposedContent,
  attachment: Attachment | null = null,
): void {
  session.outbox.enqueueItem(messageHandler, {
    id: session.services.generateId(),
    queueId: conversationId,
    payload: { conversationId, content: { ...EMPTY_CONTENT, ...content }, attachment },
  });
}

/** Resolves once `file` is copied to durable storage and the message is queued. */
export async function sendFileMessage(
  session: Session,
  conversationId: string,
  content: ComposedContent,
  file: LocalFile,
): Promise<void> {
  const attachment = await retainAttachment(session, file);
  const { mediaUrl, width, height } = attachment;
  sendMessage(session, conversationId, { ...content, mediaUrl, w: width, h: height }, attachment);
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
