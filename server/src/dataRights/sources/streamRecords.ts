import type { Query, QueryDocumentSnapshot } from "firebase-admin/firestore";
import { streamQuery } from "../../database/streamQuery";

/** Yields one record for each document that `query` matches. Null records are skipped. */
export async function* streamRecords(
  query: Query,
  toRecord: (snapshot: QueryDocumentSnapshot) => object | null = (snapshot) => snapshot.data(),
): AsyncIterable<object> {
  for await (const snapshot of streamQuery(query)) {
    const record = toRecord(snapshot);
    if (record) yield record;
  }
}
