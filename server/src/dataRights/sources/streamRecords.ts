import { QueryDocumentSnapshot, type Query } from "firebase-admin/firestore";

/** Yields one record for each document, without holding all of them. Null records are skipped. */
export async function* streamRecords(
  query: Query,
  toRecord: (snapshot: QueryDocumentSnapshot) => object | null = (snapshot) => snapshot.data(),
): AsyncIterable<object> {
  const snapshots: AsyncIterable<unknown> = query.stream();
  for await (const snapshot of snapshots) {
    if (!isSnapshot(snapshot)) {
      throw new TypeError("query.stream() yielded a value that is not a QueryDocumentSnapshot");
    }
    const record = toRecord(snapshot);
    if (record) yield record;
  }
}

function isSnapshot(value: unknown): value is QueryDocumentSnapshot {
  return value instanceof QueryDocumentSnapshot;
}
