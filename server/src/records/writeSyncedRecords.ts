import type { CollectionName, SyncedRecord } from "@quadmate/common/records/syncedCollections";
import { firestore } from "../database/firebaseAdmin";
import { stageSyncedWrites } from "./stageSyncedWrites";

/** Saves records with the sync fields that a phone would set, so that phones pull them. */
export async function writeSyncedRecords<Name extends CollectionName>(
  userId: string,
  collectionName: Name,
  records: readonly SyncedRecord<Name>[],
  now: number,
): Promise<void> {
  const writes = records.map((record) => ({ userId, id: record.id, record }));
  await firestore.runTransaction((transaction) =>
    stageSyncedWrites(transaction, collectionName, writes, now),
  );
}
