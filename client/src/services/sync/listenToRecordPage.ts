import type { CollectionName } from "@quadmate/common/records/syncedCollections";
import {
  documentId,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  Timestamp,
  type CollectionReference,
} from "firebase/firestore";
import type { PageObserver } from "../../interfaces/RemoteRecords";
import { decodeCursor, decodeVersions, encodeCursor, PAGE_SIZE } from "./recordDocuments";

function createCursorConstraint(cursor: string) {
  const { seconds, nanoseconds, id } = decodeCursor(cursor);
  return startAfter(new Timestamp(seconds, nanoseconds), id);
}

/** Delivers the page after `initialCursor`, then each change to it. Returns the unsubscriber. */
export function listenToRecordPage<Name extends CollectionName>(
  records: CollectionReference,
  collectionName: Name,
  initialCursor: string | null,
  { onPage, onError }: PageObserver<Name>,
): () => void {
  // An unacknowledged write hides its document. If the write is refused, the server's version
  // appears behind the cursor, so a comparison with the cursor would miss it.
  let deliveredCursors = new Set<string>();
  const pageQuery = query(
    records,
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
      const unseen = committed.filter((_, index) => !deliveredCursors.has(cursors[index] ?? ""));
      deliveredCursors = new Set(cursors);
      onPage({
        ...decodeVersions(collectionName, unseen),
        cursor: cursors.at(-1) ?? initialCursor,
        isFull: committed.length === PAGE_SIZE,
      });
    },
    onError,
  );
}
