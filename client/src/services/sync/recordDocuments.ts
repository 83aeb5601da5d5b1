import { RECORD_SCHEMAS, type CollectionName } from "@quadmate/common/records/syncedCollections";
import type { DocumentSnapshot } from "firebase/firestore";
import { z } from "zod";
import type { RecordVersion } from "../../interfaces/RemoteRecords";

export const PAGE_SIZE = 500;

/** What the snapshots of the full SDK and of the Lite SDK have in common. */
type RecordSnapshot = Pick<DocumentSnapshot, "id" | "data" | "get">;

const syncFieldsSchema = z.object({ updatedAt: z.number(), deleted: z.boolean() });
const timestampSchema = z.object({ seconds: z.number(), nanoseconds: z.number() });

/** A batch shares one `syncedAt`, so the id breaks ties. */
export function encodeCursor(snapshot: RecordSnapshot): string {
  const { seconds, nanoseconds } = timestampSchema.parse(snapshot.get("syncedAt"));
  return `${seconds}/${String(nanoseconds).padStart(9, "0")}/${snapshot.id}`;
}

export function decodeCursor(cursor: string) {
  const [seconds, nanoseconds, id] = cursor.split("/");
  return { seconds: Number(seconds), nanoseconds: Number(nanoseconds), id };
}

/** Returns null for a document that is missing or does not match its collection's schema. */
export function decodeVersion<Name extends CollectionName>(
  collectionName: Name,
  snapshot: RecordSnapshot,
): RecordVersion<Name> | null {
  const { id } = snapshot;
  const data = snapshot.data();
  const syncFields = syncFieldsSchema.safeParse(data).data;
  if (!syncFields) return null;
  if (syncFields.deleted) return { id, updatedAt: syncFields.updatedAt, record: null };

  const record = RECORD_SCHEMAS[collectionName].safeParse({ ...data, id }).data;
  return record ? { id, updatedAt: syncFields.updatedAt, record } : null;
}
