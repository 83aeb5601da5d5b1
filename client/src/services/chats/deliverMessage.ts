import { toMessagePreview } from "@quadmate/common/chats/conversation";
import { getMessageAudience } from "@quadmate/common/chats/getMessageAudience";
import { uploadAttachment } from "../media/attachments";
import type { OutboxItem } from "../outbox/outboxItem";
import type { Session } from "../session/Session";
import { findListedConversation, getChatStore } from "./chatStore";
import { getMessageFeed } from "./getMessageFeed";
import { toLocalMessage, type OutgoingMessage } from "./outgoingMessage";
import { writeMessage } from "./writeMessage";

/** Uploads the file and writes the message. Idempotent by `item.id`. */
export async function deliverMessage(
  item: OutboxItem<OutgoingMessage>,
  session: Session,
): Promise<void> {
  const { conversationId, content, attachment } = item.payload;
  if (attachment) {
    await uploadAttachment(session, attachment, getMessageAudience(conversationId, content.kind));
    const isDiscarded = !session.outbox.state.getState().items.some(({ id }) => id === item.id);
    if (isDiscarded) return;
  }

  const previousActivityAt = findListedConversation(session, conversationId)?.lastActivityAt ?? 0;
  const key = { conversationId, messageId: item.id };
  const { isResend } = await writeMessage(session.backend.firestore, key, session.userId, content);
  // Other messages may have followed the stored one, so it must not be shown as the newest.
  if (isResend) return;

  // Keeps the message on screen between leaving the outbox and arriving through a listener.
  const message = toLocalMessage(item, session.userId);
  const feed = getMessageFeed(session, conversationId);
  await feed.restoration;
  feed.addSentMessage(message);
  const sentPreview = { preview: toMessagePreview(message), previousActivityAt };
  getChatStore(session).setState(({ sentPreviews }) => ({
    sentPreviews: { ...sentPreviews, [conversationId]: sentPreview },
  }));
}
