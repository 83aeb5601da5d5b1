import {
  RECORD_SCHEMAS,
  type CollectionName,
  type SyncedRecord,
} from "@quadmate/common/records/syncedCollections";
import type { DocumentSnapshot, Query } from "firebase-admin/firestore";
import { getUserReference } from "../users/userDocuments";

/** Null for a missing, deleted or invalid record, none of which a phone shows either. */
export function decodeSyncedRecord<Name extends CollectionName>(
  collectionName: Name,
  snapshot: DocumentSnapshot,
): SyncedRecord<Name> | null {
  const fields = { ...snapshot.data(), id: snapshot.id };
  return RECORD_SCHEMAS[collectionName].safeParse(fields).data ?? null;
}

export async function readSyncedRecords<Name extends CollectionName>(
  userId: string,
  collectionName: Name,
  createQuery = (collection: Query) => collection.where("deleted", "==", false),
): Promise<SyncedRecord<Name>[]> {
  const { docs } = await createQuery(getUserReference(userId).collection(collectionName)).get();
  return docs
    .map((snapshot) => decodeSyncedRecord(collectionName, snapshot))
    .filter((record) => record !== null);
}
