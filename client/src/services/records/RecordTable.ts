import type { CollectionName, SyncedRecord } from "@quadmate/common/records/syncedCollections";
import type { RecordVersion } from "../../interfaces/RemoteRecords";

export type SyncStatus = "synced" | "pending" | "failed";

export interface RecordEntry<
  Name extends CollectionName = CollectionName,
> extends RecordVersion<Name> {
  collectionName: Name;
  status: SyncStatus;
}

type GroupKeySelector<Name extends CollectionName> = (record: SyncedRecord<Name>) => string;

/** The key by which `listGroup` partitions a collection. */
const GROUP_KEY_SELECTORS: { [Name in CollectionName]?: GroupKeySelector<Name> } = {
  subjects: (subject) => subject.termId,
  classSlots: (slot) => slot.subjectId,
  attendanceMarks: (mark) => mark.subjectId,
  expenses: (expense) => expense.month,
};

export type GroupedCollectionName = "subjects" | "classSlots" | "attendanceMarks" | "expenses";

/**
 * One collection in memory. A write takes constant time, and a returned list keeps its identity
 * until one of its records changes, so that unrelated components do not re-render.
 */
export class RecordTable<Name extends CollectionName> {
  private readonly entries = new Map<string, RecordEntry<Name>>();
  private readonly unsyncedEntries = new Map<string, RecordEntry<Name>>();
  private readonly cachedGroups = new Map<string, readonly SyncedRecord<Name>[]>();
  private readonly getGroupKey: GroupKeySelector<Name>;
  private cachedRecords: readonly SyncedRecord<Name>[] | null = null;

  constructor(collectionName: Name) {
    this.getGroupKey = GROUP_KEY_SELECTORS[collectionName] ?? (() => "");
  }

  getEntry(id: string): RecordEntry<Name> | undefined {
    return this.entries.get(id);
  }

  /** For entries read at launch, before any list is cached. */
  loadEntry(entry: RecordEntry<Name>): void {
    this.entries.set(entry.id, entry);
    if (entry.status !== "synced") this.unsyncedEntries.set(entry.id, entry);
  }

  setEntry(entry: RecordEntry<Name>): void {
    const previousRecord = this.entries.get(entry.id)?.record ?? null;
    this.entries.set(entry.id, entry);
    if (entry.status === "synced") this.unsyncedEntries.delete(entry.id);
    else this.unsyncedEntries.set(entry.id, entry);

    if (entry.record === previousRecord) return;
    this.cachedRecords = null;
    if (this.cachedGroups.size > 0) this.updateGroups(previousRecord, entry.record);
  }

  listRecords(): readonly SyncedRecord<Name>[] {
    this.cachedRecords ??= [...this.entries.values()]
      .map((entry) => entry.record)
      .filter((record) => record !== null);
    return this.cachedRecords;
  }

  listGroup(groupKey: string): readonly SyncedRecord<Name>[] {
    const group =
      this.cachedGroups.get(groupKey) ??
      this.listRecords().filter((record) => this.getGroupKey(record) === groupKey);
    this.cachedGroups.set(groupKey, group);
    return group;
  }

  listUnsyncedEntries(): RecordEntry<Name>[] {
    return [...this.unsyncedEntries.values()];
  }

  private updateGroups(removed: SyncedRecord<Name> | null, added: SyncedRecord<Name> | null): void {
    if (removed) {
      const groupKey = this.getGroupKey(removed);
      const group = this.cachedGroups.get(groupKey)?.filter((record) => record !== removed);
      if (group) this.cachedGroups.set(groupKey, group);
    }
    if (added) {
      const groupKey = this.getGroupKey(added);
      const group = this.cachedGroups.get(groupKey);
      if (group) this.cachedGroups.set(groupKey, [...group, added]);
    }
  }
}
