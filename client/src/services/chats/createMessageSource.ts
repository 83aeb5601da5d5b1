import type { ApiError } from "@quadmate/common/api/ApiError";
import { messageSchema, type Message } from "@quadmate/common/chats/message";
import { SECOND_MS } from "@quadmate/common/dates/durations";
import { limit, orderBy, query, Timestamp, where, type Firestore } from "firebase/firestore";
import { createListQuery, fetchItems } from "../queries/liveQuery";
import { getMessageCollection } from "./chatQueries";
import { MESSAGE_PAGE_SIZE } from "./messageWindow";

/** Concurrent writes can commit slightly out of the order of their timestamps. */
const CURSOR_OVERLAP_MS = 2 * SECOND_MS;
/** The message that this device is sending can occupy one result, which is then filtered out. */
const QUERY_LIMIT = MESSAGE_PAGE_SIZE + 1;

export interface MessageSource {
  /** The newest page of the messages created up to `maxCreatedAt`, or of all if it is undefined. */
  fetchPage(maxCreatedAt?: number): Promise<Message[]>;
  /** Reports the most recently changed page of the messages changed since `cursor`. */
  watchChanges(
    cursor: number,
    onChanges: (changes: Message[]) => void,
    onError: (error: ApiError) => void,
  ): () => void;
}

export function createMessageSource(firestore: Firestore, conversationId: string): MessageSource {
  const messages = getMessageCollection(firestore, conversationId);

  return {
    fetchPage(maxCreatedAt) {
      const latestPage = query(messages, orderBy("createdAt", "desc"), limit(QUERY_LIMIT));
      if (maxCreatedAt === undefined) return fetchItems(latestPage, messageSchema);
      const upperBound = where("createdAt", "<", Timestamp.fromMillis(maxCreatedAt + 1));
      return fetchItems(query(latestPage, upperBound), messageSchema);
    },

    watchChanges(cursor, onChanges, onError) {
      const changes = query(
        messages,
        where("updatedAt", ">=", Timestamp.fromMillis(cursor - CURSOR_OVERLAP_MS)),
        orderBy("updatedAt", "desc"),
        limit(QUERY_LIMIT),
      );
      return createListQuery({ key: messages.path }, changes, messageSchema).subscribe(
        onChanges,
        onError,
      );
    },
  };
}
