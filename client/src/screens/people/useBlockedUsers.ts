import { useIsFocused } from "@react-navigation/native";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useOutboxItems } from "../../hooks/useOutboxItems";
import { useCurrentUser, useSession } from "../../providers/SessionProvider";
import {
  applyQueuedBlocks,
  blockOutboxHandler,
  createBlocksQuery,
} from "../../services/people/blocks";

/** The people whom the user has blocked, with the changes that are still in the outbox. */
export function useBlockedUsers() {
  const { data, error, retry } = useLiveQuery(createBlocksQuery(useSession()), useIsFocused());
  const { hiddenUserIds } = useCurrentUser();
  // The stored list can predate an unblock, whereas the user document is always current.
  const blocks = (data ?? []).filter(({ blockedId }) => hiddenUserIds.includes(blockedId));
  const blockedUsers = applyQueuedBlocks(blocks, useOutboxItems(blockOutboxHandler));
  return { blockedUsers, isLoaded: data !== undefined, error, retry };
}
