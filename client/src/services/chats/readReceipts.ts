import { readReceiptSchema } from "@quadmate/common/chats/readReceipt";
import { idSchema, instantSchema } from "@quadmate/common/validation/fieldSchemas";
import { collection, doc, limit, query, setDoc, where } from "firebase/firestore";
import { z } from "zod";
import { isTransientError } from "../backend/apiErrors";
import { awaitResponse } from "../backend/awaitResponse";
import type { OutboxHandler } from "../outbox/outboxHandler";
import { createListQuery, fetchItems } from "../queries/liveQuery";
import type { Session } from "../session/Session";

/** In larger conversations a listener would cost a read for each reader, so receipts are fetched on demand. */
export const MAX_LIVE_RECEIPT_MEMBER_COUNT = 8;
export const MAX_FETCHED_RECEIPT_COUNT = 100;

function getReceiptCollection({ backend }: Session, conversationId: string) {
  return collection(backend.firestore, "conversations", conversationId, "readReceipts");
}

/** The receipts of the other members. */
export function createReceiptQuery(session: Session, conversationId: string) {
  return createListQuery(
    { key: `readReceipts/${conversationId}` },
    query(
      getReceiptCollection(session, conversationId),
      where("userId", "!=", session.userId),
      limit(MAX_LIVE_RECEIPT_MEMBER_COUNT),
    ),
    readReceiptSchema,
  );
}

/** The other members who have read the message sent at `createdAt`. */
export async function fetchReaderIds(
  session: Session,
  conversationId: string,
  createdAt: number,
): Promise<string[]> {
  const receipts = await fetchItems(
    query(
      getReceiptCollection(session, conversationId),
      where("lastReadAt", ">=", createdAt),
      limit(MAX_FETCHED_RECEIPT_COUNT + 1),
    ),
    readReceiptSchema,
  );
  const readerIds = receipts.map(({ userId }) => userId).filter((id) => id !== session.userId);
  return readerIds.slice(0, MAX_FETCHED_RECEIPT_COUNT);
}

const outgoingReceiptSchema = z.object({ conversationId: idSchema, lastReadAt: instantSchema });

export const readReceiptHandler: OutboxHandler<z.infer<typeof outgoingReceiptSchema>> = {
  name: "readReceipt",
  schema: outgoingReceiptSchema,
  async sendItem({ payload: { conversationId, lastReadAt } }, session) {
    const { userId } = session;
    const reference = doc(getReceiptCollection(session, conversationId), userId);
    try {
      await awaitResponse(setDoc(reference, { userId, lastReadAt }));
    } catch (error) {
      // A refused receipt is obsolete: another device sent a later one, or the user has left.
      if (isTransientError(error)) throw error;
    }
  },
};

/** Does nothing while the user has read receipts off. */
export function sendReadReceipt(
  session: Session,
  conversationId: string,
  lastReadAt: number,
): void {
  if (!session.state.getState().user.readReceipts) return;
  session.outbox.enqueueItem(readReceiptHandler, {
    id: session.services.generateId(),
    queueId: `readReceipts/${conversationId}`,
    payload: { conversationId, lastReadAt },
  });
}
