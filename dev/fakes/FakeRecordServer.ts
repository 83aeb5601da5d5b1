import { ApiError } from "@quadmate/common/api/ApiError";
import { RECORD_SCHEMAS, type CollectionName } from "@quadmate/common/records/syncedCollections";
import type {
  PageObserver,
  RecordVersion,
  RecordWrite,
  RemoteRecords,
} from "../../client/src/interfaces/RemoteRecords";

const PAGE_SIZE = 3;

interface StoredWrite extends RecordWrite {
  sequenceNumber: number;
}

function copyVersion<Name extends CollectionName>(
  name: Name,
  { id, updatedAt, record }: RecordVersion,
): RecordVersion<Name> {
  return { id, updatedAt, record: record && RECORD_SCHEMAS[name].parse(record) };
}

/** Firestore and its rules as the sync engine sees them, in memory and with a small page size. */
export class FakeRecordServer implements RemoteRecords {
  /** Writes to these ids are refused as invalid. */
  readonly refusedIds = new Set<string>();
  private readonly writes = new Map<string, StoredWrite>();
  private readonly watchers = new Set<() => void>();
  private writeCount = 0;

  getVersion(collectionName: CollectionName, id: string): RecordVersion | undefined {
    return this.writes.get(`${collectionName}/${id}`)?.version;
  }

  pushBatch(writes: RecordWrite[]): Promise<void> {
    const isRefused = writes.some(
      ({ collectionName, version }) =>
        this.refusedIds.has(version.id) ||
        version.updatedAt < (this.getVersion(collectionName, version.id)?.updatedAt ?? 0),
    );
    if (isRefused) return Promise.reject(new ApiError("forbidden", "a write is stale or invalid"));

    for (const { collectionName, version } of writes) {
      this.writes.set(`${collectionName}/${version.id}`, {
        collectionName,
        version: copyVersion(collectionName, version),
        sequenceNumber: ++this.writeCount,
      });
    }
    for (const schedulePage of this.watchers) schedulePage();
    return Promise.resolve();
  }

  fetchVersion<Name extends CollectionName>(collectionName: Name, id: string) {
    const version = this.getVersion(collectionName, id);
    return Promise.resolve(version ? copyVersion(collectionName, version) : null);
  }

  watchPage<Name extends CollectionName>(
    name: Name,
    cursor: string | null,
    { onPage }: PageObserver<Name>,
  ): () => void {
    const deliverPage = () => {
      if (!this.watchers.has(schedulePage)) return;
      const page = [...this.writes.values()]
        .filter((write) => write.collectionName === name && write.sequenceNumber > Number(cursor))
        .sort((left, right) => left.sequenceNumber - right.sequenceNumber)
        .slice(0, PAGE_SIZE);
      onPage({
        versions: page.map(({ version }) => copyVersion(name, version)),
        cursor: page.at(-1)?.sequenceNumber.toString() ?? cursor,
        isFull: page.length === PAGE_SIZE,
        hasSkippedData: false,
      });
    };
    const schedulePage = () => void Promise.resolve().then(deliverPage);

    this.watchers.add(schedulePage);
    schedulePage();
    return () => this.watchers.delete(schedulePage);
  }
}
