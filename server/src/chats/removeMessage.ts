import { ApiError } from "@quadmate/common/api/ApiError";
import {
  EMPTY_CONTENT,
  INITIAL_SERVER_FIELDS,
  type MessageKey,
} from "@quadmate/common/chats/message";
import type { UserContext } from "../api/handlerTypes";
import { findMessage, getMessageReference, toMessageUpdate } from "./chatDocuments";
import { removeMessageMedia } from "./messageMedia";
import { refreshLastMessage } from "./refreshLastMessage";

/** Leaves a document without content, so that a resend cannot recreate the message. Idempotent. */
export async function removeMessage(key: MessageKey): Promise<void> {
  const message = await findMessage(key);
  if (!message) return;

  // The file goes first: after the update, a retry could no longer find it.
  await removeMessageMedia(message);
  await getMessageReference(key).update(
    toMessageUpdate({ ...EMPTY_CONTENT, ...INITIAL_SERVER_FIELDS, removed: true }),
  );
  await refreshLastMessage(key.conversationId);
}

/** A missing message is one whose sending was cancelled in time. */
export async function deleteOwnMessage(key: MessageKey, { user }: UserContext): Promise<void> {
  const message = await findMessage(key);
  if (!message) return;
  if (message.senderId !== user.id) {
    throw new ApiError("forbidden", `the caller did not send messageId ${key.messageId}`);
  }
  await removeMessage(key);
}
