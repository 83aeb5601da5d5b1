import type { Query } from "firebase-admin/firestore";
import { firestore } from "./firebaseAdmin";

const BATCH_SIZE = 400;

/** Deletes every document that `query` matches. Subcollections are not deleted. */
export async function deleteQueryResults(query: Query): Promise<void> {
  let page;
  do {
    page = await query.select().limit(BATCH_SIZE).get();
    const batch = firestore.batch();
    for (const snapshot of page.docs) batch.delete(snapshot.ref);
    await batch.commit();
  } while (page.size === BATCH_SIZE);
}
