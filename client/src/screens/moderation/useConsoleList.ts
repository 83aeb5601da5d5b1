import { MAX_CONSOLE_ITEM_COUNT } from "@quadmate/common/moderation/moderationOperations";
import { useIsFocused } from "@react-navigation/native";
import { usePagedQuery } from "../../hooks/usePagedQuery";
import { useSession } from "../../providers/SessionProvider";
import type { LiveQuery } from "../../services/queries/liveQuery";
import type { Session } from "../../services/session/Session";

const PAGE_SIZE = 50;

export function useConsoleList<Item>(
  createQuery: (session: Session, count: number) => LiveQuery<Item[]>,
) {
  const session = useSession();
  return usePagedQuery((count) => createQuery(session, count), {
    initialCount: PAGE_SIZE,
    maxCount: MAX_CONSOLE_ITEM_COUNT,
    isEnabled: useIsFocused(),
  });
}

export type ConsoleListState<Item> = ReturnType<typeof useConsoleList<Item>>;
