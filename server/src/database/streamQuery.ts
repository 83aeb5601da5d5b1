import { QueryDocumentSnapshot, type Query } from "firebase-admin/firestore";

function isSnapshot(value: unknown): value is QueryDocumentSnapshot {
  return value instanceof QueryDocumentSnapshot;
}

/** Yields the documents that `query` matches, without holding all of them. */
export async function* streamQuery(query: Query): AsyncIterable<QueryDocumentSnapshot> {
  const values: AsyncIterable<unknown> = query.stream();
  for await (const value of values) {
    if (!isSnapshot(value)) throw new TypeError("value is not a QueryDocumentSnapshot");
    yield value;
  }
}
