import type { Message } from "@quadmate/common/chats/message";
import { MINUTE_MS } from "@quadmate/common/dates/durations";
import { startOfDay } from "date-fns/startOfDay";
import type { OutboxItem } from "../outbox/outboxItem";
import {
  getOutboxStatus,
  toLocalMessage,
  type DeliveryStatus,
  type OutgoingMessage,
} from "./outgoingMessage";

/** Messages from one sender that are closer than this form a cluster under one name. */
const CLUSTER_INTERVAL_MS = 10 * MINUTE_MS;

export interface MessageRowData {
  message: Message;
  /** Null for another user's message. */
  status: DeliveryStatus | null;
  failure: OutboxItem["failure"];
  startsDay: boolean;
  startsUnread: boolean;
  startsCluster: boolean;
  endsCluster: boolean;
}

export interface RowContext {
  userId: string;
  outboxItems: readonly OutboxItem<OutgoingMessage>[];
  /** The newest `lastReadAt` in the other members' receipts. */
  othersLastReadAt: number;
  firstUnreadId: string | undefined;
  hasOlder: boolean;
}

/** False while the message exists only in the outbox. */
export function isDelivered({ status }: MessageRowData): boolean {
  return status !== "queued" && status !== "failed";
}

function startsNewDay(previous: Message | undefined, message: Message): boolean {
  return !previous || previous.createdAt < startOfDay(message.createdAt).getTime();
}

function isSameCluster(earlier: Message | undefined, later: Message | undefined): boolean {
  if (!earlier || !later) return false;
  return (
    earlier.senderId === later.senderId &&
    later.createdAt - earlier.createdAt < CLUSTER_INTERVAL_MS &&
    !startsNewDay(earlier, later)
  );
}

/** Lists `sentMessages`, then the outbox. A message that is in both appears once, as sent. */
export function buildMessageRows(
  sentMessages: readonly Message[],
  context: RowContext,
): MessageRowData[] {
  const { userId, othersLastReadAt } = context;
  const sentIds = new Set(sentMessages.map(({ id }) => id));
  const unsentItems = context.outboxItems.filter(({ id }) => !sentIds.has(id));
  const messages = [...sentMessages, ...unsentItems.map((item) => toLocalMessage(item, userId))];

  function getSentStatus({ senderId, createdAt }: Message): DeliveryStatus | null {
    if (senderId !== userId) return null;
    return createdAt <= othersLastReadAt ? "read" : "sent";
  }

  const rows = messages.map((message, index) => {
    const item = unsentItems[index - sentMessages.length];
    return {
      message,
      status: item ? getOutboxStatus(item) : getSentStatus(message),
      failure: item?.failure ?? null,
      startsDay: startsNewDay(messages[index - 1], message),
      startsUnread: message.id === context.firstUnreadId,
      startsCluster: !isSameCluster(messages[index - 1], message),
      endsCluster: !isSameCluster(message, messages[index + 1]),
    };
  });
  // The oldest row's separators depend on the next page, and would shift the list when it loads.
  return context.hasOlder && sentMessages.length > 1 ? rows.slice(1) : rows;
}
