import type { CollectionName } from "@quadmate/common/records/syncedCollections";
import {
  collection,
  doc,
  runTransaction,
  serverTimestamp,
  writeBatch,
  type CollectionReference,
  type Firestore,
} from "firebase/firestore";
import type { PageObserver, RecordVersion, RemoteRecords } from "../../interfaces/RemoteRecords";
import { awaitResponse } from "../backend/awaitResponse";
import { fetchRecordPage } from "./fetchRecordPage";
import { listenToRecordPage } from "./listenToRecordPage";
import { decodeVersion } from "./recordDocuments";

function encodeVersion({ record, updatedAt }: RecordVersion) {
  const syncFields = { updatedAt, syncedAt: serverTimestamp(), deleted: record === null };
  if (!record) return syncFields;
  const { id, ...fields } = record;
  return { ...fields, ...syncFields };
}

/** Fetches the page after `cursor`. If it is the last one, a listener continues from its end. */
function fetchThenListen<Name extends CollectionName>(
  records: CollectionReference,
  collectionName: Name,
  cursor: string | null,
  observer: PageObserver<Name>,
): () => void {
  let isStopped = false;
  let stopListener: (() => void) | undefined;
  fetchRecordPage(records, collectionName, cursor).then(
    (page) => {
      if (isStopped) return;
      if (!page.isFull)
        stopListener = listenToRecordPage(records, collectionName, page.cursor, observer);
      observer.onPage(page);
    },
    (error: unknown) => {
      if (!isStopped) observer.onError(error);
    },
  );
  return () => {
    isStopped = true;
    stopListener?.();
  };
}

export function createFirestoreRecords(firestore: Firestore, userId: string): RemoteRecords {
  const getCollection = (name: CollectionName) => collection(firestore, "users", userId, name);
  const backloggedNames = new Set<CollectionName>();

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
      return decodeVersion(collectionName, id, snapshot.data());
    },

    watchPage(collectionName, cursor, { onPage, onError }) {
      // After a failed fetch the retry is a listener, which has no timeout.
      const followsFullPage = backloggedNames.delete(collectionName);
      const startWatching = followsFullPage ? fetchThenListen : listenToRecordPage;
      return startWatching(getCollection(collectionName), collectionName, cursor, {
        onError,
        onPage(page) {
          if (page.isFull) backloggedNames.add(collectionName);
          onPage(page);
        },
      });
    },
  };
}
