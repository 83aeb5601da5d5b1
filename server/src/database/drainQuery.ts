import type { Query, QueryDocumentSnapshot } from "firebase-admin/firestore";

const PAGE_SIZE = 50;

/** Processes the results of `query` in pages. `processDocument` must make its document stop matching. */
export async function drainQuery(
  query: Query,
  processDocument: (snapshot: QueryDocumentSnapshot) => Promise<unknown>,
): Promise<void> {
  let page;
  do {
    page = await query.limit(PAGE_SIZE).get();
    await Promise.all(page.docs.map(processDocument));
  } while (page.size === PAGE_SIZE);
}
