import type { QueryDocumentSnapshot } from "firebase-admin/firestore";
import { anonymizeChatUser } from "../../chats/anonymizeChatUser";
import { conversations, parseMessage } from "../../chats/chatDocuments";
import { firestore } from "../../database/firebaseAdmin";
import { streamRecords } from "./streamRecords";
import type { ExportContext, UserDataSource } from "./userDataSource";

/** Leaves out `reactions` and `openedBy`, which other people wrote. */
const MESSAGE_FIELDS = [
  "createdAt",
  "kind",
  "body",
  "mediaUrl",
  "durationMs",
  "clipId",
  "replyToId",
  "removed",
];

const messages = firestore.collectionGroup("messages");

function getConversationId(snapshot: QueryDocumentSnapshot): string | undefined {
  return snapshot.ref.parent.parent?.id;
}

function getMessageKey(snapshot: QueryDocumentSnapshot) {
  return { conversationId: getConversationId(snapshot), messageId: snapshot.id };
}

function readConversations({ user }: ExportContext) {
  const query = conversations.where("memberIds", "array-contains", user.id);
  return streamRecords(query.select("type", "name", "lectureKey"), (snapshot) => ({
    id: snapshot.id,
    ...snapshot.data(),
  }));
}

function readMessages({ user }: ExportContext) {
  const query = messages.where("senderId", "==", user.id).orderBy("createdAt");
  return streamRecords(query.select(...MESSAGE_FIELDS), (snapshot) => ({
    ...getMessageKey(snapshot),
    ...snapshot.data(),
  }));
}

function readReactions({ user }: ExportContext) {
  return streamRecords(messages.where("reactorIds", "array-contains", user.id), (snapshot) => ({
    ...getMessageKey(snapshot),
    emoji: parseMessage(snapshot)?.reactions.find(({ userId }) => userId === user.id)?.emoji,
  }));
}

function readViewOnceOpenings({ user }: ExportContext) {
  const query = messages.where("openedBy", "array-contains", user.id);
  return streamRecords(query.select(), getMessageKey);
}

function readSharedReceipts({ user }: ExportContext) {
  const query = firestore.collectionGroup("readReceipts").where("userId", "==", user.id);
  return streamRecords(query.select("lastReadAt"), (snapshot) => ({
    conversationId: getConversationId(snapshot),
    ...snapshot.data(),
  }));
}

export const chatSource: UserDataSource = {
  collectionNames: ["conversations", "messages", "readReceipts", "lectureMemberships"],
  exportFiles: [
    { name: "conversations", description: "The chats you are in", readRecords: readConversations },
    { name: "messages", description: "Messages you sent", readRecords: readMessages },
    { name: "reactions", description: "Your reactions to messages", readRecords: readReactions },
    {
      name: "viewOnceOpenings",
      description: "Which view-once photos you opened",
      readRecords: readViewOnceOpenings,
    },
    { name: "readReceipts", description: "Your read receipts", readRecords: readSharedReceipts },
  ],
  removeData: anonymizeChatUser,
};
