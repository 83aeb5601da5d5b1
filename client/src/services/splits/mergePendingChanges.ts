import { createBill, createSettlement } from "@quadmate/common/splits/createEntries";
import type { SplitEntry } from "@quadmate/common/splits/splitEntry";
import type { OutboxItem } from "../outbox/outboxItem";
import type { EntryChange } from "./splitOutboxHandlers";

export interface ListedEntry {
  id: string;
  entry: SplitEntry;
  /** The latest change to the entry that the server has not applied. */
  pendingItem: OutboxItem<EntryChange> | null;
}

/** Returns the entry to show for `item`, or undefined if the server has already applied it. */
function previewChange(
  { payload, createdAt }: OutboxItem<EntryChange>,
  current: SplitEntry | undefined,
  creatorId: string,
): SplitEntry | undefined {
  switch (payload.action) {
    case "saveBill":
      if (current?.kind === "bill" && current.updatedAt >= payload.entry.updatedAt)
        return undefined;
      return createBill(payload.entry, creatorId, current?.createdAt ?? createdAt);
    case "recordSettlement":
      return current ? undefined : createSettlement(payload.entry, creatorId, createdAt);
    case "deleteEntry":
      return current;
  }
}

function compareEntries({ entry: left }: ListedEntry, { entry: right }: ListedEntry): number {
  if (left.date !== right.date) return left.date < right.date ? 1 : -1;
  return right.createdAt - left.createdAt;
}

/** Overlays this device's outbox `items` (oldest first) on `storedEntries`. Newest first. */
export function mergePendingChanges(
  storedEntries: readonly SplitEntry[],
  items: readonly OutboxItem<EntryChange>[],
  creatorId: string,
): ListedEntry[] {
  const entriesById = new Map<string, ListedEntry>(
    storedEntries.map((entry) => [entry.id, { id: entry.id, entry, pendingItem: null }]),
  );
  for (const item of items) {
    const { id } = item.payload.entry;
    const entry = previewChange(item, entriesById.get(id)?.entry, creatorId);
    if (entry) entriesById.set(id, { id, entry, pendingItem: item });
  }
  return [...entriesById.values()].sort(compareEntries);
}
