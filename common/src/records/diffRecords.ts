import type { RecordChanges } from "./syncedCollections";

/** Independent of the order of the record's fields. */
function serializeRecord(record: object): string {
  return JSON.stringify(Object.entries(record).sort(([left], [right]) => (left < right ? -1 : 1)));
}

/** Keeps an edit or a repeated import from writing, and syncing, what is already stored. */
export function omitUnchanged<Item extends { id: string }>(
  records: readonly Item[],
  storedRecords: readonly Item[],
): Item[] {
  const storedById = new Map(storedRecords.map((record) => [record.id, record]));
  return records.filter((record) => {
    const stored = storedById.get(record.id);
    return !stored || serializeRecord(stored) !== serializeRecord(record);
  });
}

/** Returns the changes that turn `storedRecords` into `records`. */
export function diffRecords<Item extends { id: string }>(
  storedRecords: readonly Item[],
  records: readonly Item[],
) {
  const ids = new Set(records.map(({ id }) => id));
  return {
    save: omitUnchanged(records, storedRecords),
    removeIds: storedRecords.map(({ id }) => id).filter((id) => !ids.has(id)),
  };
}

export function hasChanges(changes: RecordChanges): boolean {
  return Object.values(changes).some(
    ({ save = [], removeIds = [] }) => save.length + removeIds.length > 0,
  );
}
