import { ApiError } from "@quadmate/common/api/ApiError";
import { conversationSchema, type Conversation } from "@quadmate/common/chats/conversation";
import { messageSchema, type Message, type MessageKey } from "@quadmate/common/chats/message";
import {
  FieldValue,
  type CollectionReference,
  type DocumentReference,
  type DocumentSnapshot,
  type UpdateData,
} from "firebase-admin/firestore";
import { firestore } from "../database/firebaseAdmin";
import { parseDocument, timestampSchema } from "../database/parseDocument";

export const conversations = firestore.collection("conversations");

const storedMessageSchema = messageSchema.extend({
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export function getMessageCollection(conversationId: string): CollectionReference {
  return conversations.doc(conversationId).collection("messages");
}

export function getMessageReference({ conversationId, messageId }: MessageKey): DocumentReference {
  return getMessageCollection(conversationId).doc(messageId);
}

export function parseConversation(snapshot: DocumentSnapshot): Conversation | null {
  return parseDocument(snapshot, conversationSchema);
}

export function parseMessage(snapshot: DocumentSnapshot): Message | null {
  return parseDocument(snapshot, storedMessageSchema);
}

/** Adds `updatedAt`, without which devices would not download the change. */
export function toMessageUpdate(fields: UpdateData<Message>): UpdateData<Message> {
  return { ...fields, updatedAt: FieldValue.serverTimestamp() };
}

export async function findConversation(conversationId: string): Promise<Conversation | null> {
  return parseConversation(await conversations.doc(conversationId).get());
}

export async function findMessage(key: MessageKey): Promise<Message | null> {
  return parseMessage(await getMessageReference(key).get());
}

export async function requireMembership(
  conversationId: string,
  userId: string,
): Promise<Conversation> {
  const conversation = await findConversation(conversationId);
  if (!conversation?.memberIds.includes(userId)) {
    throw new ApiError("notChatMember", `the caller is not in conversationId ${conversationId}`);
  }
  return conversation;
}
