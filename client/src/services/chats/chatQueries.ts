import { conversationSchema } from "@quadmate/common/chats/conversation";
import { messageSchema, type MessageKey } from "@quadmate/common/chats/message";
import { collection, doc, limit, orderBy, query, where, type Firestore } from "firebase/firestore";
import { createDocumentQuery, createListQuery } from "../queries/liveQuery";
import type { Session } from "../session/Session";

export function getMessageCollection(firestore: Firestore, conversationId: string) {
  return collection(firestore, "conversations", conversationId, "messages");
}

export function createConversationListQuery({ backend, userId }: Session, maxCount: number) {
  return createListQuery(
    { key: `conversations?limit=${maxCount}`, cacheKey: "conversations" },
    query(
      collection(backend.firestore, "conversations"),
      where("memberIds", "array-contains", userId),
      orderBy("lastActivityAt", "desc"),
      limit(maxCount),
    ),
    conversationSchema,
  );
}

export function createConversationQuery({ backend }: Session, conversationId: string) {
  const reference = doc(backend.firestore, "conversations", conversationId);
  return createDocumentQuery(
    { key: reference.path, cacheKey: null },
    reference,
    conversationSchema,
  );
}

export function createMessageQuery(
  { backend }: Session,
  { conversationId, messageId }: MessageKey,
) {
  const reference = doc(getMessageCollection(backend.firestore, conversationId), messageId);
  return createDocumentQuery({ key: reference.path, cacheKey: null }, reference, messageSchema);
}
