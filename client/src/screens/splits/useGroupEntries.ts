import { useMemo } from "react";
import { usePagedQuery } from "../../hooks/usePagedQuery";
import { useSession } from "../../providers/SessionProvider";
import { mergePendingChanges } from "../../services/splits/mergePendingChanges";
import { createSplitEntriesQuery, ENTRY_PAGE_SIZE } from "../../services/splits/splitQueries";
import { useGroup } from "./GroupProvider";
import { useEntryChanges } from "./useEntryChanges";

/** The group's newest entries, with this device's pending changes. */
export function useGroupEntries() {
  const session = useSession();
  const { group, ownParticipant } = useGroup();
  const { items } = useEntryChanges();
  const query = usePagedQuery((count) => createSplitEntriesQuery(session, group.id, count), {
    initialCount: ENTRY_PAGE_SIZE,
  });
  const entries = useMemo(
    () => mergePendingChanges(query.items ?? [], items, ownParticipant.id),
    [items, ownParticipant.id, query.items],
  );

  return { entries, query };
}
