import { Timestamp, type DocumentSnapshot } from "firebase-admin/firestore";
import { z } from "zod";

/** Reads a Firestore Timestamp as epoch milliseconds. */
export const timestampSchema = z.instanceof(Timestamp).transform((value) => value.toMillis());

/** Parses the fields of `snapshot` together with its `id`. Null if the document is missing. */
export function parseDocument<Item>(
  snapshot: DocumentSnapshot,
  schema: z.ZodType<Item>,
): Item | null {
  return snapshot.exists ? schema.parse({ ...snapshot.data(), id: snapshot.id }) : null;
}
