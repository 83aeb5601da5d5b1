import type { Message } from "@quadmate/common/chats/message";
import { MINUTE_MS } from "@quadmate/common/dates/durations";
import { firestore } from "../database/firebaseAdmin";
import { throttleWrites } from "../security/throttleWrites";
import { attachMessageMedia } from "./messageMedia";
import { refreshLastMessage } from "./refreshLastMessage";

export const MESSAGE_LIMIT = { maxCount: 60, windowMs: MINUTE_MS };

async function throttleSender({ senderId }: Message, now: number): Promise<void> {
  if (senderId === null) return;
  const sentMessages = firestore.collectionGroup("messages").where("senderId", "==", senderId);
  await throttleWrites(MESSAGE_LIMIT, senderId, sentMessages, now);
}

/** Writes the preview and marks the file as attached, whatever the member count. Idempotent. */
export async function processNewMessage(
  conversationId: string,
  message: Message,
  now: number,
): Promise<void> {
  await Promise.all([
    refreshLastMessage(conversationId, message),
    attachMessageMedia(conversationId, message),
    throttleSender(message, now),
  ]);
}
