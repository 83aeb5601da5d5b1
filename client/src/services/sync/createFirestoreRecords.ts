import { RECORD_SCHEMAS, type CollectionName } from "@quadmate/common/records/syncedCollections";
import {
  collection,
  doc,
  documentId,
  limit,
  onSnapshot,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  startAfter,
  Timestamp,
  writeBatch,
  type DocumentSnapshot,
  type Firestore,
} from "firebase/firestore";
import { z } from "zod";
import type { RecordVersion, RemoteRecords } from "../../interfaces/RemoteRecords";
import { awaitResponse } from "../backend/awaitResponse";

const PAGE_SIZE = 500;

const syncFieldsSchema = z.object({ updatedAt: z.number(), deleted: z.boolean() });
const timestampSchema = z.object({ seconds: z.number(), nanoseconds: z.number() });

/** A batch shares one `syncedAt`, so the id breaks ties. */
function encodeCursor(snapshot: DocumentSnapshot): string {
  const { seconds, nanoseconds } = timestampSchema.parse(snapshot.get("syncedAt"));
  return `${seconds}/${String(nanoseconds).padStart(9, "0")}/${snapshot.id}`;
}

function createCursorConstraint(cursor: string) {
  const [seconds, nanoseconds, id] = cursor.split("/");
  return startAfter(new Timestamp(Number(seconds), Number(nanoseconds)), id);
}

/** Returns null for a document that is missing or does not match its collection's schema. */
function decodeVersion<Name extends CollectionName>(
  collectionName: Name,
  snapshot: DocumentSnapshot,
): RecordVersion<Name> | null {
  const { id } = snapshot;
  const data = snapshot.data();
  const syncFields = syncFieldsSchema.safeParse(data).data;
  if (!syncFields) return null;
  if (syncFields.deleted) return { id, updatedAt: syncFields.updatedAt, record: null };

  const record = RECORD_SCHEMAS[collectionName].safeParse({ ...data, id }).data;
  return record ? { id, updatedAt: syncFields.updatedAt, record } : null;
}

function encodeVersion({ record, updatedAt }: RecordVersion) {
  const syncFields = { updatedAt, syncedAt: serverTimestamp(), deleted: record === null };
  if (!record) return syncFields;
  const { id, ...fields } = record;
  return { ...fields, ...syncFields };
}

export function createFirestoreRecords(firestore: Firestore, userId: string): RemoteRecords {
  const getCollection = (name: CollectionName) => collection(firestore, "users", userId, name);

  return {
    pushBatch(writes) {
      const batch = writeBatch(firestore);
      for (const { collectionName, version } of writes) {
        batch.set(doc(getCollection(collectionName), version.id), encodeVersion(version));
      }
      return awaitResponse(batch.commit());
    },

    async fetchVersion(collectionName, id) {
      // Unlike getDocFromServer, a transaction's read excludes this client's unacknowledged writes.
      const reference = doc(getCollection(collectionName), id);
      const snapshot = await awaitResponse(
        runTransaction(firestore, (transaction) => transaction.get(reference)),
      );
      return decodeVersion(collectionName, snapshot);
    },

    watchPage(collectionName, initialCursor, { onPage, onError }) {
      // An unacknowledged write hides its document. If the write is refused, the server's version
      // appears behind the cursor, so a comparison with the cursor would miss it.
      let deliveredCursors = new Set<string>();
      const pageQuery = query(
        getCollection(collectionName),
        orderBy("syncedAt"),
        orderBy(documentId()),
        ...(initialCursor ? [createCursorConstraint(initialCursor)] : []),
        limit(PAGE_SIZE),
      );

      return onSnapshot(
        pageQuery,
        { includeMetadataChanges: true },
        (snapshot) => {
          // Only a snapshot confirmed by the server is free of gaps.
          if (snapshot.metadata.fromCache) return;
          const committed = snapshot.docs.filter((entry) => !entry.metadata.hasPendingWrites);
          const cursors = committed.map(encodeCursor);
          const unseen = committed.filter(
            (_, index) => !deliveredCursors.has(cursors[index] ?? ""),
          );
          deliveredCursors = new Set(cursors);
          onPage({
            versions: unseen.flatMap((entry) => decodeVersion(collectionName, entry) ?? []),
            cursor: cursors.at(-1) ?? initialCursor,
            isFull: committed.length === PAGE_SIZE,
          });
        },
        onError,
      );
    },
  };
}
