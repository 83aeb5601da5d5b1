import type { CollectionName, SyncedRecord } from "@quadmate/common/records/syncedCollections";
import { FieldValue, type Transaction } from "firebase-admin/firestore";
import { z } from "zod";
import { getUserReference } from "../users/userDocuments";

export interface SyncedWrite<Name extends CollectionName> {
  userId: string;
  id: string;
  /** Null deletes the record. */
  record: SyncedRecord<Name> | null;
}

function toDocumentFields(record: SyncedRecord | null) {
  if (!record) return { deleted: true };
  const { id, ...fields } = record;
  return { ...fields, deleted: false };
}

/**
 * Adds `writes` to `transaction` with the sync fields that a phone would set. It reads first, so
 * it must follow the transaction's other reads and precede its other writes.
 */
export async function stageSyncedWrites<Name extends CollectionName>(
  transaction: Transaction,
  collectionName: Name,
  writes: readonly SyncedWrite<Name>[],
  now: number,
): Promise<void> {
  if (writes.length === 0) return;
  const snapshots = await transaction.getAll(
    ...writes.map(({ userId, id }) => getUserReference(userId).collection(collectionName).doc(id)),
  );

  snapshots.forEach((snapshot, index) => {
    const record = writes[index]?.record ?? null;
    const isStored = snapshot.get("deleted") === false;
    if (!record && !isStored) return;

    const previousUpdatedAt = z.number().default(0).parse(snapshot.get("updatedAt"));
    transaction.set(snapshot.ref, {
      ...toDocumentFields(record),
      updatedAt: Math.max(now, previousUpdatedAt + 1),
      syncedAt: FieldValue.serverTimestamp(),
    });
  });
}
