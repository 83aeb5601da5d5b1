import type { Query } from "firebase-admin/firestore";

const PAGE_SIZE = 100;

/** Deletes every document that `query` matches. Subcollections are not deleted. */
export async function deleteQueryResults(query: Query): Promise<void> {
  let page;
  do {
    page = await query.select().limit(PAGE_SIZE).get();
    // Not a batch, whose limit of 10 MiB includes the documents that it deletes.
    await Promise.all(page.docs.map((snapshot) => snapshot.ref.delete()));
  } while (page.size === PAGE_SIZE);
}
