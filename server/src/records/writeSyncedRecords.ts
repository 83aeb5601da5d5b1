import type { CollectionName, SyncedRecord } from "@quadmate/common/records/syncedCollections";
import { FieldValue } from "firebase-admin/firestore";
import { z } from "zod";
import { firestore } from "../database/firebaseAdmin";
import { getUserReference } from "../users/userDocuments";

/** Saves records with the sync fields that a phone would set, so that phones pull them. */
export async function writeSyncedRecords<Name extends CollectionName>(
  userId: string,
  collectionName: Name,
  records: readonly SyncedRecord<Name>[],
  now: number,
): Promise<void> {
  if (records.length === 0) return;
  const collection = getUserReference(userId).collection(collectionName);

  await firestore.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(...records.map(({ id }) => collection.doc(id)));
    records.forEach(({ id, ...fields }, index) => {
      const previousUpdatedAt = z.number().default(0).parse(snapshots[index]?.get("updatedAt"));
      transaction.set(collection.doc(id), {
        ...fields,
        updatedAt: Math.max(now, previousUpdatedAt + 1),
        syncedAt: FieldValue.serverTimestamp(),
        deleted: false,
      });
    });
  });
}
