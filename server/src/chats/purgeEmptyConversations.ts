import { DAY_MS } from "@quadmate/common/dates/durations";
import type { QueryDocumentSnapshot } from "firebase-admin/firestore";
import { drainQuery } from "../database/drainQuery";
import { conversations, getMessageCollection, parseMessage } from "./chatDocuments";
import { removeMessageMedia } from "./messageMedia";

export const EMPTY_CONVERSATION_RETENTION_MS = 30 * DAY_MS;

async function purgeConversation({ id, ref, updateTime }: QueryDocumentSnapshot): Promise<void> {
  await drainQuery(getMessageCollection(id), async (snapshot) => {
    const message = parseMessage(snapshot);
    if (message) await removeMessageMedia(message);
    await snapshot.ref.delete();
  });
  // The precondition keeps a lecture that a student joined in the meantime.
  await ref.delete({ lastUpdateTime: updateTime });
}

/** Deletes conversations that have no members and no recent message, with their files. */
export function purgeEmptyConversations(now: number): Promise<void> {
  const emptyConversations = conversations
    .where("memberIds", "==", [])
    .where("lastActivityAt", "<=", now - EMPTY_CONVERSATION_RETENTION_MS);
  return drainQuery(emptyConversations, purgeConversation);
}
