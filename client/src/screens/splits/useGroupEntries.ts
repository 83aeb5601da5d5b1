import type { SplitEntry } from "@quadmate/common/splits/splitEntry";
import { useMemo, useState } from "react";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useSession } from "../../providers/SessionProvider";
import { mergePendingChanges } from "../../services/splits/mergePendingChanges";
import { createSplitEntriesQuery, ENTRY_PAGE_SIZE } from "../../services/splits/splitQueries";
import { useGroup } from "./GroupProvider";
import { useEntryChanges } from "./useEntryChanges";

interface EntryRange {
  entryCount: number;
  /** Shown until the longer list has loaded. */
  previousEntries?: SplitEntry[];
}

/** The group's newest entries, with this device's pending changes. */
export function useGroupEntries() {
  const { group, me } = useGroup();
  const { items } = useEntryChanges();
  const [range, setRange] = useState<EntryRange>({ entryCount: ENTRY_PAGE_SIZE });
  const query = useLiveQuery(createSplitEntriesQuery(useSession(), group.id, range.entryCount));
  const storedEntries = query.data ?? range.previousEntries;

  const entries = useMemo(
    () => mergePendingChanges(storedEntries ?? [], items, me.id),
    [items, me.id, storedEntries],
  );

  /** Doubling keeps the total number of reads linear in the entries shown. */
  function loadEarlier(): void {
    setRange({ entryCount: range.entryCount * 2, previousEntries: storedEntries });
  }

  return { entries, query, hasEarlier: query.data?.length === range.entryCount, loadEarlier };
}
