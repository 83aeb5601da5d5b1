import {
  COLLECTION_NAMES,
  RECORD_SCHEMAS,
  type CollectionName,
  type RecordChanges,
  type SyncedRecord,
} from "@quadmate/common/records/syncedCollections";
import { dequal } from "dequal/lite";
import { createStore } from "zustand/vanilla";
import type { RecordPage, RecordVersion } from "../../interfaces/RemoteRecords";
import type { AccountStorage } from "../storage/AccountStorage";
import { mergeVersion } from "./mergeVersion";
import { resolvePullState, type PullStates } from "./pullStates";
import { RecordPersistence } from "./RecordPersistence";
import {
  RecordTable,
  type GroupedCollectionName,
  type RecordEntry,
  type SyncStatus,
} from "./RecordTable";

type RecordTables = { [Name in CollectionName]?: RecordTable<Name> };

/** An account's synced records. Edits apply in memory at once and are stored in the background. */
export class RecordStore {
  /** `revision` changes with any entry; `editCount` only with an edit made on this device. */
  readonly state = createStore(() => ({
    revision: 0,
    editCount: 0,
    hasStorageError: false,
    hadCorruptValues: false,
  }));
  private readonly tables: RecordTables = {};
  private readonly persistence: RecordPersistence;
  private pullStates: PullStates = {};

  private constructor(
    storage: AccountStorage,
    private readonly appVersion: string,
    private readonly getNow: () => number,
  ) {
    this.persistence = new RecordPersistence(storage, (hasStorageError) => {
      if (hasStorageError !== this.state.getState().hasStorageError) {
        this.state.setState({ hasStorageError });
      }
    });
  }

  static async load(
    storage: AccountStorage,
    appVersion: string,
    getNow = () => Date.now(),
  ): Promise<RecordStore> {
    const store = new RecordStore(storage, appVersion, getNow);
    const { pullStates, hadCorruptValues } = await store.persistence.loadEntries((entry) =>
      store.getTable(entry.collectionName).loadEntry(entry),
    );
    store.pullStates = pullStates;
    store.state.setState({ hadCorruptValues });
    return store;
  }

  getRecord<Name extends CollectionName>(name: Name, id: string): SyncedRecord<Name> | undefined {
    return this.getTable(name).getEntry(id)?.record ?? undefined;
  }

  listRecords<Name extends CollectionName>(name: Name): readonly SyncedRecord<Name>[] {
    return this.getTable(name).listRecords();
  }

  /** Lists subjects by `termId`, slots and marks by `subjectId`, or expenses by `month`. */
  listGroup<Name extends GroupedCollectionName>(name: Name, groupKey: string) {
    return this.getTable(name).listGroup(groupKey);
  }

  isDeleted(name: CollectionName, id: string): boolean {
    return this.getTable(name).getEntry(id)?.record === null;
  }

  /** False until this device has first heard from the server about the collection. */
  hasPulled(name: CollectionName): boolean {
    return name in this.pullStates;
  }

  /** For an account that was just created, and so has nothing on the server to wait for. */
  markAllPulled(): void {
    const emptyPage = { versions: [], cursor: null, isFull: false, hasSkippedData: false };
    for (const name of COLLECTION_NAMES) this.mergePage(name, emptyPage);
  }

  saveRecord<Name extends CollectionName>(name: Name, record: SyncedRecord<Name>): () => void {
    return this.applyChanges({ [name]: { save: [record] } });
  }

  removeRecord(name: CollectionName, id: string): () => void {
    return this.applyChanges({ [name]: { removeIds: [id] } });
  }

  /** Applies all of `changes`, or throws and applies none. Returns a function that undoes them. */
  applyChanges(changes: RecordChanges): () => void {
    const edits = COLLECTION_NAMES.flatMap((name) => this.prepareEdits(name, changes));
    const previousVersions = edits.map(({ collectionName, id }) => ({
      collectionName,
      id,
      record: this.getRecord(collectionName, id) ?? null,
    }));
    this.commitEdits(edits);
    return () =>
      this.commitEdits(
        previousVersions.map(({ collectionName, id, record }) =>
          this.createEdit(collectionName, id, record),
        ),
      );
  }

  /** Creates a record on the app's own initiative. It loses to any edit from any device. */
  saveDefaultRecord<Name extends CollectionName>(name: Name, record: SyncedRecord<Name>): void {
    if (this.getTable(name).getEntry(record.id)) return;
    const edit = this.createEdit(name, record.id, RECORD_SCHEMAS[name].parse(record));
    this.commitEdits([{ ...edit, updatedAt: 0 }]);
  }

  listUnsyncedEntries(): RecordEntry[] {
    return COLLECTION_NAMES.flatMap((name) => this.getTable(name).listUnsyncedEntries());
  }

  /** False once an edit or a pull has replaced `entry`. */
  isCurrentEntry(entry: RecordEntry): boolean {
    return this.getTable(entry.collectionName).getEntry(entry.id) === entry;
  }

  /** Ignores an entry that is no longer current. */
  setSyncStatus(entries: RecordEntry[], status: SyncStatus): void {
    for (const entry of entries) {
      if (this.isCurrentEntry(entry)) this.setEntry({ ...entry, status });
    }
    this.publishRevision();
  }

  /** Gives up the edit `entry` for `serverVersion`. Ignores an entry that is no longer current. */
  revertEntry(entry: RecordEntry, serverVersion: RecordVersion | null): void {
    if (!this.isCurrentEntry(entry)) return;
    const version = serverVersion ?? { updatedAt: 0, record: null };
    this.setEntry({ ...entry, ...version, status: "synced" });
    this.publishRevision();
  }

  getCursor(name: CollectionName): string | null {
    return resolvePullState(this.pullStates[name], this.appVersion).cursor;
  }

  mergePage(
    collectionName: CollectionName,
    { versions, cursor, hasSkippedData }: RecordPage,
  ): void {
    const storedState = this.pullStates[collectionName];
    const isOutdated = hasSkippedData || storedState?.outdatedAppVersion === this.appVersion;
    const pullState = { cursor, outdatedAppVersion: isOutdated ? this.appVersion : null };
    if (versions.length === 0 && dequal(pullState, storedState)) return;

    for (const version of versions) {
      const local = this.getTable(collectionName).getEntry(version.id);
      const merged = mergeVersion(local, { ...version, collectionName, status: "synced" });
      if (merged !== local) this.setEntry(merged);
    }
    this.pullStates = { ...this.pullStates, [collectionName]: pullState };
    this.persistence.storePullStates(this.pullStates);
    this.publishRevision();
  }

  /** Resolves once the edits so far have been written to storage, or the write has failed. */
  flushWrites(): Promise<void> {
    return this.persistence.flushWrites();
  }

  stop(): void {
    this.persistence.stop();
  }

  private getTable<Name extends CollectionName>(name: Name): RecordTable<Name> {
    const tables: { [Key in Name]?: RecordTable<Key> } = this.tables;
    return (tables[name] ??= new RecordTable(name));
  }

  private prepareEdits<Name extends CollectionName>(name: Name, changes: RecordChanges) {
    const removals = (changes[name]?.removeIds ?? []).map((id) => this.createEdit(name, id, null));
    const saves = (changes[name]?.save ?? []).map((record) =>
      this.createEdit(name, record.id, RECORD_SCHEMAS[name].parse(record)),
    );
    return [...removals, ...saves];
  }

  private createEdit(name: CollectionName, id: string, record: SyncedRecord | null): RecordEntry {
    // Exceeds the edited version even when this device's clock is behind.
    const previousUpdatedAt = this.getTable(name).getEntry(id)?.updatedAt ?? 0;
    const updatedAt = Math.max(this.getNow(), previousUpdatedAt + 1);
    return { collectionName: name, id, updatedAt, status: "pending", record };
  }

  private commitEdits(edits: RecordEntry[]): void {
    for (const edit of edits) this.setEntry(edit);
    this.state.setState(({ revision, editCount }) => ({
      revision: revision + 1,
      editCount: editCount + 1,
    }));
  }

  private setEntry(entry: RecordEntry): void {
    this.getTable(entry.collectionName).setEntry(entry);
    this.persistence.storeEntry(entry);
  }

  private publishRevision(): void {
    this.state.setState(({ revision }) => ({ revision: revision + 1 }));
  }
}
