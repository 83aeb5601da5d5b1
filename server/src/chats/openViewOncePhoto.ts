import { ApiError } from "@quadmate/common/api/ApiError";
import type { MessageKey } from "@quadmate/common/chats/message";
import { FieldValue } from "firebase-admin/firestore";
import type { UserContext } from "../api/handlerTypes";
import { deriveViewOnceKey } from "../media/viewOnceEncryption";
import { removeViewOnceRecipient } from "../media/viewOnceRecipients";
import {
  findMessage,
  getMessageReference,
  requireMembership,
  toMessageUpdate,
} from "./chatDocuments";

/** The app calls this after the download, for the key to the downloaded bytes. Idempotent. */
export async function openViewOncePhoto(
  key: MessageKey,
  { user }: UserContext,
): Promise<{ decryptionKey: string }> {
  await requireMembership(key.conversationId, user.id);
  const message = await findMessage(key);
  if (message?.kind !== "viewonce" || message.mediaUrl === null || message.senderId === user.id) {
    throw new ApiError(
      "messageUnavailable",
      `messageId ${key.messageId} is not a view-once photo sent to the caller`,
    );
  }

  const opening = { mediaUrl: message.mediaUrl, recipientId: user.id };
  await removeViewOnceRecipient(opening);
  await getMessageReference(key).update(
    toMessageUpdate({ openedBy: FieldValue.arrayUnion(user.id) }),
  );
  return { decryptionKey: deriveViewOnceKey(opening) };
}
