import { COLLECTION_NAMES } from "@quadmate/common/records/syncedCollections";
import { RetryingTask } from "../retry/RetryingTask";
import type { AccountStorage } from "../storage/AccountStorage";
import { pullStatesSchema, type PullStates } from "./pullStates";
import type { RecordEntry } from "./RecordTable";

const ENTRY_PREFIX = "records/";
const PULL_STATES_KEY = "cursors";
const KNOWN_COLLECTIONS = new Set<unknown>(COLLECTION_NAMES);

/** Checks only the envelope: the record was validated when saved, and this runs at every launch. */
function isRecordEntry(value: unknown): value is RecordEntry {
  return (
    typeof value === "object" &&
    value !== null &&
    "record" in value &&
    "collectionName" in value &&
    KNOWN_COLLECTIONS.has(value.collectionName)
  );
}

/** Stores entries and pull states in the background. A cursor is never stored before its records. */
export class RecordPersistence {
  private readonly dirtyEntries = new Map<string, RecordEntry>();
  private dirtyPullStates: PullStates | null = null;
  private readonly flushTask: RetryingTask;

  constructor(
    private readonly storage: AccountStorage,
    onFlush: (hasFailed: boolean) => void,
  ) {
    this.flushTask = new RetryingTask(() => this.writeDirtyValues(), onFlush);
  }

  /** Rejects if storage cannot be read. A corrupt entry is dropped, and everything pulled again. */
  async loadEntries(
    visitEntry: (entry: RecordEntry) => void,
  ): Promise<{ pullStates: PullStates; hadCorruptValues: boolean }> {
    const corruptKeys: string[] = [];
    await this.storage.readValues(ENTRY_PREFIX, (value, key) => {
      if (isRecordEntry(value)) visitEntry(value);
      else corruptKeys.push(key);
    });
    const hadCorruptValues = corruptKeys.length > 0;
    if (hadCorruptValues) {
      await this.storage.removeValues([PULL_STATES_KEY]);
      await this.storage.removeValues(corruptKeys);
    }
    const pullStates = (await this.storage.readValue(PULL_STATES_KEY, pullStatesSchema)) ?? {};
    return { pullStates, hadCorruptValues };
  }

  storeEntry(entry: RecordEntry): void {
    this.dirtyEntries.set(`${ENTRY_PREFIX}${entry.collectionName}/${entry.id}`, entry);
    void this.flushTask.requestRun();
  }

  storePullStates(pullStates: PullStates): void {
    this.dirtyPullStates = pullStates;
    void this.flushTask.requestRun();
  }

  flushWrites(): Promise<void> {
    return this.flushTask.requestRun();
  }

  stop(): void {
    this.flushTask.stop();
  }

  private async writeDirtyValues(): Promise<void> {
    const entries = [...this.dirtyEntries];
    const pullStates = this.dirtyPullStates;

    await this.storage.writeValues(entries);
    for (const [key, entry] of entries) {
      if (this.dirtyEntries.get(key) === entry) this.dirtyEntries.delete(key);
    }

    if (pullStates) await this.storage.writeValue(PULL_STATES_KEY, pullStates);
    if (this.dirtyPullStates === pullStates) this.dirtyPullStates = null;
  }
}
