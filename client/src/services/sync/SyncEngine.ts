import { COLLECTION_NAMES, type CollectionName } from "@quadmate/common/records/syncedCollections";
import type { RemoteRecords } from "../../interfaces/RemoteRecords";
import { isTransientError } from "../backend/apiErrors";
import type { RecordStore } from "../records/RecordStore";
import type { RecordEntry, SyncStatus } from "../records/RecordTable";
import { getBackoffDelay, RetryingTask } from "../retry/RetryingTask";

const PUSH_BATCH_SIZE = 100;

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

  /** Also ends the backoff of a failed push. Without `shouldPull`, no listener stays open. */
  resume({ shouldPull } = { shouldPull: true }): void {
    this.isRunning = true;
    if (shouldPull) this.startPulling();
    else this.stopPulling();
    void this.pushTask.requestRun();
  }

  pause(): void {
    this.isRunning = false;
    this.stopPulling();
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

  /** Replaces each refused edit with the server's version. Rejects if that cannot be read. */
  async discardFailedEntries(): Promise<void> {
    let [entry] = this.listEntries("failed");
    while (entry) {
      this.store.revertEntry(entry, await this.remote.fetchVersion(entry.collectionName, entry.id));
      [entry] = this.listEntries("failed");
    }
  }

  private listEntries(status: SyncStatus): RecordEntry[] {
    return this.store.listUnsyncedEntries().filter((entry) => entry.status === status);
  }

  private startPulling(): void {
    for (const name of COLLECTION_NAMES) {
      if (!this.stopWatchers.has(name)) this.watchCollection(name);
    }
  }

  private stopPulling(): void {
    for (const stopWatcher of this.stopWatchers.values()) stopWatcher();
    this.stopWatchers.clear();
  }

  private watchCollection(name: CollectionName, initialFailureCount = 0): void {
    let failureCount = initialFailureCount;
    this.stopWatchers.get(name)?.();
    const stopWatcher = this.remote.watchPage(name, this.store.getCursor(name), {
      onPage: (page) => {
        failureCount = 0;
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
        if (!this.isRunning || !this.store.isCurrentEntry(entry)) continue;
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
      if (isTransientError(error)) throw error;
      return false;
    }
    this.store.setSyncStatus(entries, "synced");
    return true;
  }

  /**
   * The rules refuse stale and invalid writes alike, and the server's version tells them apart.
   * If that read is refused too, the token is at fault, and the entry stays pending.
   */
  private async resolveRefusal(entry: RecordEntry): Promise<void> {
    const version = await this.remote.fetchVersion(entry.collectionName, entry.id);
    const isStale = version !== null && version.updatedAt > entry.updatedAt;
    if (isStale) this.store.revertEntry(entry, version);
    else this.store.setSyncStatus([entry], "failed");
  }
}
