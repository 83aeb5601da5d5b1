import type { Conversation } from "@quadmate/common/chats/conversation";
import { useIsFocused } from "@react-navigation/native";
import { useHiddenUserIds } from "../../hooks/useHiddenUsers";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useCurrentUser, useSession } from "../../providers/SessionProvider";
import {
  createReceiptQuery,
  MAX_LIVE_RECEIPT_MEMBER_COUNT,
} from "../../services/chats/readReceipts";

/**
 * The newest `lastReadAt` of the other members; 0 in a large conversation or with receipts off.
 * The `cache` source costs no reads: it has the receipts from the conversation's last visit.
 */
export function useOthersLastReadAt(
  { id, memberIds }: Conversation,
  source: "server" | "cache",
): number {
  const liveQuery = createReceiptQuery(useSession(), id);
  const hiddenUserIds = useHiddenUserIds();
  const hasReceipts =
    useCurrentUser().readReceipts && memberIds.length <= MAX_LIVE_RECEIPT_MEMBER_COUNT;
  const query =
    source === "server" ? liveQuery : { ...liveQuery, subscribe: () => () => undefined };
  const { data: receipts = [] } = useLiveQuery(hasReceipts ? query : null, useIsFocused());

  const visibleReceipts = receipts.filter(({ userId }) => !hiddenUserIds.has(userId));
  return Math.max(0, ...visibleReceipts.map(({ lastReadAt }) => lastReadAt));
}
