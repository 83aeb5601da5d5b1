import {
  INITIAL_SERVER_FIELDS,
  type MessageContent,
  type MessageKey,
} from "@quadmate/common/chats/message";
import { doc, serverTimestamp, type Firestore } from "firebase/firestore";
import { createDocumentOnce } from "../outbox/createDocumentOnce";
import { getMessageCollection } from "./chatQueries";

/** A resend that finds its message counts as sent and changes nothing. */
export function writeMessage(
  firestore: Firestore,
  { conversationId, messageId }: MessageKey,
  senderId: string,
  content: MessageContent,
): Promise<{ isResend: boolean }> {
  return createDocumentOnce(doc(getMessageCollection(firestore, conversationId), messageId), {
    ...content,
    ...INITIAL_SERVER_FIELDS,
    senderId,
    createdAt: serverTimestamp(),
    updatedAt: serverTimestamp(),
  });
}
