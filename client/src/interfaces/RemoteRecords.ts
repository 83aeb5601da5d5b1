import type { CollectionName, SyncedRecord } from "@quadmate/common/records/syncedCollections";

export interface RecordVersion<Name extends CollectionName = CollectionName> {
  id: string;
  updatedAt: number;
  /** Null for a tombstone. */
  record: SyncedRecord<Name> | null;
}

export interface RecordWrite {
  collectionName: CollectionName;
  version: RecordVersion;
}

export interface RecordPage<Name extends CollectionName = CollectionName> {
  versions: RecordVersion<Name>[];
  /** Opaque position after the last version delivered. Null before the first. */
  cursor: string | null;
  /** A full page delivers nothing further: watch again from `cursor`. */
  isFull: boolean;
  /** Whether `versions` omits a record or a field that this release's schemas do not accept. */
  hasSkippedData: boolean;
}

export interface PageObserver<Name extends CollectionName> {
  onPage: (page: RecordPage<Name>) => void;
  onError: (error: unknown) => void;
}

/** The server's copy of one account's synced records. */
export interface RemoteRecords {
  /** Atomic. Rejects with reason `forbidden` if any write is stale or invalid. */
  pushBatch(writes: RecordWrite[]): Promise<void>;
  fetchVersion<Name extends CollectionName>(
    collectionName: Name,
    id: string,
  ): Promise<RecordVersion<Name> | null>;
  /** Delivers the versions stored after `cursor`, in server order. Returns the unsubscriber. */
  watchPage<Name extends CollectionName>(
    collectionName: Name,
    cursor: string | null,
    observer: PageObserver<Name>,
  ): () => void;
}
