import { RetryingTask } from "../retry/RetryingTask";
import type { AccountStorage } from "../storage/AccountStorage";
import { outboxItemSchema, type OutboxItem, type OutboxTransport } from "./outboxItem";

const ITEM_PREFIX = "outbox/";

/** Stores outbox items in the background. */
export class OutboxPersistence {
  private readonly unstoredItems = new Map<string, OutboxItem>();
  private readonly removedItems = new Set<OutboxItem>();
  private readonly flushTask: RetryingTask;

  constructor(
    private readonly storage: AccountStorage,
    private readonly transport: OutboxTransport,
    onFlush: (hasFailed: boolean) => void,
  ) {
    this.flushTask = new RetryingTask(async () => {
      // Removals go first: they succeed when storage is full, and prevent a resend.
      await this.flushRemovals();
      await this.flushItems();
    }, onFlush);
  }

  /** Resolves to the items, oldest first. A corrupt value is removed and reported. */
  async loadItems(): Promise<{ items: OutboxItem[]; hadCorruptValues: boolean }> {
    const items: OutboxItem[] = [];
    const corruptKeys: string[] = [];
    await this.storage.readValues(ITEM_PREFIX, (value, key) => {
      const item = outboxItemSchema.safeParse(value).data;
      if (item && this.transport.isValidItem(item)) items.push(item);
      else corruptKeys.push(key);
    });
    await this.storage.removeValues(corruptKeys);
    items.sort((left, right) => left.createdAt - right.createdAt);
    return { items, hadCorruptValues: corruptKeys.length > 0 };
  }

  storeItem(item: OutboxItem): void {
    this.unstoredItems.set(item.id, item);
    void this.flushTask.requestRun();
  }

  removeItem(item: OutboxItem): Promise<void> {
    this.unstoredItems.delete(item.id);
    this.removedItems.add(item);
    return this.flushTask.requestRun();
  }

  flushWrites(): Promise<void> {
    return this.flushTask.requestRun();
  }

  stop(): void {
    this.flushTask.stop();
  }

  private async flushRemovals(): Promise<void> {
    const items = [...this.removedItems];
    await this.storage.removeValues(items.map(({ id }) => ITEM_PREFIX + id));
    for (const item of items) this.removedItems.delete(item);
    // An item that is still stored is sent again after a restart, and needs its file until now.
    await Promise.allSettled(items.map((item) => this.transport.releaseItem(item)));
  }

  /** Writes in order, so that a restart never finds an item without its predecessors. */
  private async flushItems(): Promise<void> {
    for (const [id, item] of this.unstoredItems) {
      await this.storage.writeValue(ITEM_PREFIX + id, item);
      if (this.unstoredItems.get(id) === item) this.unstoredItems.delete(id);
    }
  }
}
