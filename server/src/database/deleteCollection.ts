import type { CollectionReference } from "firebase-admin/firestore";
import { firestore } from "./firebaseAdmin";
import { streamQuery } from "./streamQuery";

const BATCH_SIZE = 400;

/** For large collections: one query serves every batch. Subcollections are not deleted. */
export async function deleteCollection(collection: CollectionReference): Promise<void> {
  let batch = firestore.batch();
  let documentCount = 0;
  for await (const snapshot of streamQuery(collection.select())) {
    batch.delete(snapshot.ref);
    documentCount++;
    if (documentCount % BATCH_SIZE === 0) {
      await batch.commit();
      batch = firestore.batch();
    }
  }
  await batch.commit();
}
