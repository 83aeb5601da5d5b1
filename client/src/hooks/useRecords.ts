import type { CollectionName, SyncedRecord } from "@quadmate/common/records/syncedCollections";
import { useStore } from "zustand";
import { useSession } from "../providers/SessionProvider";
import type { RecordStore } from "../services/records/RecordStore";
import type { GroupedCollectionName } from "../services/records/RecordTable";

/** Re-renders when the result of `select` changes identity. */
export function useRecordSelector<Result>(select: (records: RecordStore) => Result): Result {
  const { records } = useSession();
  return useStore(records.state, () => select(records));
}

/** The order is unspecified. */
export function useRecords<Name extends CollectionName>(name: Name): readonly SyncedRecord<Name>[] {
  return useRecordSelector((records) => records.listRecords(name));
}

export function useRecord<Name extends CollectionName>(
  name: Name,
  id: string | null | undefined,
): SyncedRecord<Name> | undefined {
  return useRecordSelector((records) => (id ? records.getRecord(name, id) : undefined));
}

/** Subjects by `termId`, slots and marks by `subjectId`, or expenses by `month`. */
export function useRecordGroup<Name extends GroupedCollectionName>(
  name: Name,
  groupKey: string,
): readonly SyncedRecord<Name>[] {
  return useRecordSelector((records) => records.listGroup(name, groupKey));
}
