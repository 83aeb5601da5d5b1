import { COLLECTION_NAMES, type CollectionName } from "@quadmate/common/records/syncedCollections";
import type { RemoteRecords } from "../../interfaces/RemoteRecords";
import { toApiError } from "../backend/apiErrors";
import type { RecordStore } from "../records/RecordStore";
import type { RecordEntry, SyncStatus } from "../records/RecordTable";
import { getBackoffDelay, RetryingTask } from "../retry/RetryingTask";

const PUSH_BATCH_SIZE = 100;

function isRefusal(error: unknown): boolean {
  return toApiError(error).reason === "forbidden";
}

/** Pushes a store's pending edits and pulls other devices' edits, for every collection. */
export class SyncEngine {
  private readonly pushTask = new RetryingTask(() => this.pushPendingEntries());
  private readonly stopWatchers = new Map<CollectionName, () => void>();
  private readonly unsubscribeFromEdits: () => void;
  private isRunning = false;

  constructor(
    private readonly store: RecordStore,
    private readonly remote: RemoteRecords,
  ) {
    this.unsubscribeFromEdits = store.state.subscribe((state, previousState) => {
      if (state.editCount !== previousState.editCount) void this.pushTask.requestRun();
    });
  }

  resume(): void {
    if (this.isRunning) return;
    this.isRunning = true;
    for (const name of COLLECTION_NAMES) this.watchCollection(name);
    void this.pushTask.requestRun();
  }

  pause(): void {
    this.isRunning = false;
    for (const stopWatcher of this.stopWatchers.values()) stopWatcher();
    this.stopWatchers.clear();
  }

  stop(): void {
    this.pause();
    this.pushTask.stop();
    this.unsubscribeFromEdits();
  }

  /** Attempts a push now. Resolves to the number of edits that are still not on the server. */
  async pushNow(): Promise<number> {
    await this.pushTask.requestRun();
    return this.store.listUnsyncedEntries().length;
  }

  retryFailedEntries(): Promise<number> {
    this.store.setSyncStatus(this.listEntries("failed"), "pending");
    return this.pushNow();
  }

  private listEntries(status: SyncStatus): RecordEntry[] {
    return this.store.listUnsyncedEntries().filter((entry) => entry.status === status);
  }

  private watchCollection(name: CollectionName, failureCount = 0): void {
    this.stopWatchers.get(name)?.();
    const stopWatcher = this.remote.watchPage(name, this.store.getCursor(name), {
      onPage: (page) => {
        this.store.mergePage(name, page);
        if (page.isFull) this.watchCollection(name);
      },
      onError: () => {
        const rewatch = () => this.watchCollection(name, failureCount + 1);
        const timer = setTimeout(rewatch, getBackoffDelay(failureCount));
        this.stopWatchers.set(name, () => clearTimeout(timer));
      },
    });
    this.stopWatchers.set(name, stopWatcher);
  }

  private async pushPendingEntries(): Promise<void> {
    while (this.isRunning) {
      const batch = this.listEntries("pending").slice(0, PUSH_BATCH_SIZE);
      if (batch.length === 0) return;
      if (await this.pushEntries(batch)) continue;

      // One refused write fails its whole batch, so each is tried alone.
      for (const entry of batch) {
        const isAccepted = batch.length > 1 && (await this.pushEntries([entry]));
        if (!isAccepted) await this.resolveRefusal(entry);
      }
    }
  }

  /** Resolves to false if the server refused. Rejects if it could not be reached. */
  private async pushEntries(entries: RecordEntry[]): Promise<boolean> {
    try {
      await this.remote.pushBatch(
        entries.map((entry) => ({ collectionName: entry.collectionName, version: entry })),
      );
    } catch (error) {
      if (isRefusal(error)) return false;
      throw error;
    }
    this.store.setSyncStatus(entries, "synced");
    return true;
  }

  /** The rules refuse stale and invalid writes alike; only a stale one is replaced by merging. */
  private async resolveRefusal(entry: RecordEntry): Promise<void> {
    try {
      const version = await this.remote.fetchVersion(entry.collectionName, entry.id);
      if (version) this.store.mergeVersions(entry.collectionName, [version]);
      // Merging an equal version with other content has replaced `entry` with a copy.
      const refusedEntries = this.listEntries("pending").filter(
        ({ collectionName, id, updatedAt }) =>
          collectionName === entry.collectionName &&
          id === entry.id &&
          updatedAt === entry.updatedAt,
      );
      this.store.setSyncStatus(refusedEntries, "failed");
    } catch (error) {
      if (!isRefusal(error)) throw error;
      this.store.setSyncStatus([entry], "failed");
    }
  }
}
