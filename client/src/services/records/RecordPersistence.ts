import { COLLECTION_NAMES } from "@quadmate/common/records/syncedCollections";
import { z } from "zod";
import { RetryingTask } from "../retry/RetryingTask";
import type { AccountStorage } from "../storage/AccountStorage";
import type { RecordEntry } from "./RecordTable";

const ENTRY_PREFIX = "records/";
const CURSORS_KEY = "cursors";
const KNOWN_COLLECTIONS = new Set<unknown>(COLLECTION_NAMES);

/** A null cursor means that the collection was pulled and is empty. */
const cursorsSchema = z.partialRecord(z.enum(COLLECTION_NAMES), z.string().nullable());
export type Cursors = z.infer<typeof cursorsSchema>;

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

/** Stores entries and cursors in the background. A cursor is never stored before its records. */
export class RecordPersistence {
  private readonly dirtyEntries = new Map<string, RecordEntry>();
  private dirtyCursors: Cursors | null = null;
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
  ): Promise<{ cursors: Cursors; hadCorruptValues: boolean }> {
    const corruptKeys: string[] = [];
    await this.storage.readValues(ENTRY_PREFIX, (value, key) => {
      if (isRecordEntry(value)) visitEntry(value);
      else corruptKeys.push(key);
    });
    const hadCorruptValues = corruptKeys.length > 0;
    if (hadCorruptValues) {
      await this.storage.removeValues([CURSORS_KEY]);
      await this.storage.removeValues(corruptKeys);
    }
    const cursors = (await this.storage.readValue(CURSORS_KEY, cursorsSchema)) ?? {};
    return { cursors, hadCorruptValues };
  }

  storeEntry(entry: RecordEntry): void {
    this.dirtyEntries.set(`${ENTRY_PREFIX}${entry.collectionName}/${entry.id}`, entry);
    void this.flushTask.requestRun();
  }

  storeCursors(cursors: Cursors): void {
    this.dirtyCursors = cursors;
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
    const cursors = this.dirtyCursors;

    await this.storage.writeValues(entries);
    for (const [key, entry] of entries) {
      if (this.dirtyEntries.get(key) === entry) this.dirtyEntries.delete(key);
    }

    if (cursors) await this.storage.writeValue(CURSORS_KEY, cursors);
    if (this.dirtyCursors === cursors) this.dirtyCursors = null;
  }
}
