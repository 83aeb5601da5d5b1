import { RECORD_SCHEMAS, type CollectionName } from "@quadmate/common/records/syncedCollections";
import type { DocumentData, DocumentSnapshot } from "firebase/firestore";
import { z } from "zod";
import type { RecordPage, RecordVersion } from "../../interfaces/RemoteRecords";

export const PAGE_SIZE = 500;

/** What the snapshots of the full SDK and of the Lite SDK have in common. */
type RecordSnapshot = Pick<DocumentSnapshot, "id" | "data" | "get">;

const SYNC_FIELD_NAMES = ["updatedAt", "syncedAt", "deleted"];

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
  id: string,
  data: DocumentData | undefined,
): RecordVersion<Name> | null {
  const syncFields = syncFieldsSchema.safeParse(data).data;
  if (!syncFields) return null;
  if (syncFields.deleted) return { id, updatedAt: syncFields.updatedAt, record: null };

  const record = RECORD_SCHEMAS[collectionName].safeParse({ ...data, id }).data;
  return record ? { id, updatedAt: syncFields.updatedAt, record } : null;
}

function hasUnknownField(data: DocumentData, { record }: RecordVersion): boolean {
  if (!record) return false;
  return Object.keys(data).some((name) => !(name in record) && !SYNC_FIELD_NAMES.includes(name));
}

export function decodeVersions<Name extends CollectionName>(
  collectionName: Name,
  snapshots: RecordSnapshot[],
): Pick<RecordPage<Name>, "versions" | "hasSkippedData"> {
  const versions: RecordVersion<Name>[] = [];
  let hasSkippedData = false;
  for (const snapshot of snapshots) {
    const data = snapshot.data() ?? {};
    const version = decodeVersion(collectionName, snapshot.id, data);
    if (version) versions.push(version);
    if (!version || hasUnknownField(data, version)) hasSkippedData = true;
  }
  return { versions, hasSkippedData };
}
