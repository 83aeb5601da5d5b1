import type { CollectionName } from "@quadmate/common/records/syncedCollections";
import type { CollectionReference } from "firebase/firestore";
import {
  collection,
  documentId,
  getDocs,
  getFirestore,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
} from "firebase/firestore/lite";
import type { RecordPage } from "../../interfaces/RemoteRecords";
import { awaitResponse } from "../backend/awaitResponse";
import { decodeCursor, decodeVersions, encodeCursor, PAGE_SIZE } from "./recordDocuments";

function createCursorConstraint(cursor: string) {
  const { seconds, nanoseconds, id } = decodeCursor(cursor);
  return startAfter(new Timestamp(seconds, nanoseconds), id);
}

/**
 * Reads a page through the Lite SDK, whose query objects are its own. The full SDK files every
 * document in several sorted maps, which without a JIT costs far more than decoding it.
 */
export async function fetchRecordPage<Name extends CollectionName>(
  { firestore, path }: CollectionReference,
  collectionName: Name,
  cursor: string | null,
): Promise<RecordPage<Name>> {
  const pageQuery = query(
    collection(getFirestore(firestore.app), path),
    orderBy("syncedAt"),
    orderBy(documentId()),
    ...(cursor ? [createCursorConstraint(cursor)] : []),
    limit(PAGE_SIZE),
  );
  const { docs } = await awaitResponse(getDocs(pageQuery));
  const lastSnapshot = docs.at(-1);
  return {
    ...decodeVersions(collectionName, docs),
    cursor: lastSnapshot ? encodeCursor(lastSnapshot) : cursor,
    isFull: docs.length === PAGE_SIZE,
  };
}
