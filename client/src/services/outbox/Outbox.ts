import { createStore } from "zustand/vanilla";
import { isTransientError, toApiError } from "../backend/apiErrors";
import { RetryingTask } from "../retry/RetryingTask";
import type { AccountStorage } from "../storage/AccountStorage";
import {
  outboxItemSchema,
  type OutboxItem,
  type OutboxKind,
  type OutboxTransport,
} from "./outboxItem";

const ITEM_PREFIX = "outbox/";

interface OutboxState {
  /** Oldest first. */
  items: readonly OutboxItem[];
  hasStorageError: boolean;
}

/** A durable queue of what the user sends to other people. */
export class Outbox {
  readonly state = createStore<OutboxState>(() => ({ items: [], hasStorageError: false }));
  private readonly sendTasks = new Map<string, RetryingTask>();
  private readonly storeTask = new RetryingTask(() => this.storeChanges());
  /** Changes that are not stored yet, by item id. Null is a removal. */
  private readonly unstoredChanges = new Map<string, OutboxItem | null>();
  private isRunning = false;

  private constructor(
    private readonly storage: AccountStorage,
    private readonly transport: OutboxTransport,
  ) {}

  static async load(storage: AccountStorage, transport: OutboxTransport): Promise<Outbox> {
    const items: OutboxItem[] = [];
    await storage.readValues(ITEM_PREFIX, (value) => {
      const item = outboxItemSchema.safeParse(value).data;
      if (item) items.push(item);
    });
    const outbox = new Outbox(storage, transport);
    outbox.state.setState({ items: items.sort((left, right) => left.createdAt - right.createdAt) });
    return outbox;
  }

  /** Adds the item to `state` before any I/O. An `id` that is already queued is ignored. */
  enqueueItem<Payload>(
    kind: OutboxKind<Payload>,
    { id, queueId, payload }: { id: string; queueId: string; payload: Payload },
  ): void {
    const { items } = this.state.getState();
    if (items.some((item) => item.id === id)) return;

    const item = {
      id,
      queueId,
      kindName: kind.name,
      createdAt: Math.max(Date.now(), (items.at(-1)?.createdAt ?? 0) + 1),
      payload: kind.schema.parse(payload),
      failure: null,
    };
    this.state.setState({ items: [...items, item] });
    this.recordChange(id, item);
    void this.requestSend(queueId);
  }

  retryItem(id: string): void {
    const item = this.findItem(id);
    if (!item) return;
    this.replaceItem({ ...item, failure: null });
    void this.requestSend(item.queueId);
  }

  async discardItem(id: string): Promise<void> {
    const item = this.findItem(id);
    if (item) await this.removeItem(item);
  }

  /** Attempts every queue now. Resolves to the number of items that remain. */
  async sendNow(): Promise<number> {
    const queueIds = new Set(this.state.getState().items.map((item) => item.queueId));
    await Promise.all([...queueIds].map((queueId) => this.requestSend(queueId)));
    return this.state.getState().items.length;
  }

  resume(): void {
    if (this.isRunning) return;
    this.isRunning = true;
    void this.sendNow();
  }

  pause(): void {
    this.isRunning = false;
  }

  stop(): void {
    this.pause();
    this.storeTask.stop();
    for (const task of this.sendTasks.values()) task.stop();
  }

  private findItem(id: string): OutboxItem | undefined {
    return this.state.getState().items.find((item) => item.id === id);
  }

  private requestSend(queueId: string): Promise<void> {
    const task = this.sendTasks.get(queueId) ?? new RetryingTask(() => this.sendQueue(queueId));
    this.sendTasks.set(queueId, task);
    return task.requestRun();
  }

  private async sendQueue(queueId: string): Promise<void> {
    await this.storeTask.requestRun();
    while (this.isRunning) {
      const { items } = this.state.getState();
      const item = items.find((candidate) => candidate.queueId === queueId && !candidate.failure);
      if (!item) return;
      await this.sendItem(item);
    }
  }

  private async sendItem(item: OutboxItem): Promise<void> {
    try {
      await this.transport.sendItem(item);
    } catch (error) {
      if (isTransientError(error)) throw error;
      const { reason, params } = toApiError(error);
      if (this.findItem(item.id)) this.replaceItem({ ...item, failure: { reason, params } });
      return;
    }
    await this.removeItem(item);
  }

  private replaceItem(replacement: OutboxItem): void {
    this.state.setState(({ items }) => ({
      items: items.map((item) => (item.id === replacement.id ? replacement : item)),
    }));
    this.recordChange(replacement.id, replacement);
  }

  private async removeItem(item: OutboxItem): Promise<void> {
    this.state.setState(({ items }) => ({ items: items.filter(({ id }) => id !== item.id) }));
    this.recordChange(item.id, null);
    await this.storeTask.requestRun();
    // An item that is still stored is sent again after a restart, and needs its file then.
    if (!this.unstoredChanges.has(item.id)) await this.transport.releaseItem(item);
  }

  private recordChange(id: string, item: OutboxItem | null): void {
    this.unstoredChanges.set(id, item);
    void this.storeTask.requestRun();
  }

  /** Writes in order of change, so that a restart never finds an item without its predecessors. */
  private async storeChanges(): Promise<void> {
    try {
      for (const [id, item] of [...this.unstoredChanges]) {
        if (item) await this.storage.writeValue(ITEM_PREFIX + id, item);
        else await this.storage.removeValues([ITEM_PREFIX + id]);
        if (this.unstoredChanges.get(id) === item) this.unstoredChanges.delete(id);
      }
    } catch (error) {
      this.state.setState({ hasStorageError: true });
      throw error;
    }
    if (this.state.getState().hasStorageError) this.state.setState({ hasStorageError: false });
  }
}
