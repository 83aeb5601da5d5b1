import { createStore } from "zustand/vanilla";
import { isTransientError, toApiError } from "../backend/apiErrors";
import { RetryingTask } from "../retry/RetryingTask";
import type { AccountStorage } from "../storage/AccountStorage";
import type { OutboxItem, OutboxKind, OutboxTransport } from "./outboxItem";
import { OutboxPersistence } from "./OutboxPersistence";

/** A server error can be brief contention. One that repeats is a bug, and must not hold a queue. */
const MAX_SERVER_ERROR_COUNT = 3;

interface OutboxState {
  /** Oldest first. */
  items: readonly OutboxItem[];
  hasStorageError: boolean;
  /** Whether loading removed an unreadable item. */
  hadCorruptValues: boolean;
}

/** A durable queue of what the user sends to other people. */
export class Outbox {
  readonly state = createStore<OutboxState>(() => ({
    items: [],
    hasStorageError: false,
    hadCorruptValues: false,
  }));
  private readonly persistence: OutboxPersistence;
  private readonly sendTasks = new Map<string, RetryingTask>();
  private readonly serverErrorCounts = new WeakMap<OutboxItem, number>();
  private isRunning = false;

  private constructor(
    storage: AccountStorage,
    private readonly transport: OutboxTransport,
  ) {
    this.persistence = new OutboxPersistence(storage, transport, (hasStorageError) => {
      if (hasStorageError !== this.state.getState().hasStorageError) {
        this.state.setState({ hasStorageError });
      }
    });
  }

  static async load(storage: AccountStorage, transport: OutboxTransport): Promise<Outbox> {
    const outbox = new Outbox(storage, transport);
    outbox.state.setState(await outbox.persistence.loadItems());
    return outbox;
  }

  /** Adds the item to `state` before any I/O. An `id` that is already queued is ignored. */
  enqueueItem<Payload>(
    kind: OutboxKind<Payload>,
    { id, queueId, payload }: { id: string; queueId: string; payload: Payload },
  ): void {
    if (this.findItem(id)) return;

    const { items } = this.state.getState();
    const item = {
      id,
      queueId,
      kindName: kind.name,
      createdAt: Math.max(Date.now(), (items.at(-1)?.createdAt ?? 0) + 1),
      payload: kind.schema.parse(payload),
      failure: null,
    };
    this.state.setState({ items: [...items, item] });
    this.persistence.storeItem(item);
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
    if (!item) return;
    this.state.setState(({ items }) => ({ items: items.filter((other) => other !== item) }));
    await this.persistence.removeItem(item);
  }

  /** Attempts every queue now. Resolves to the number of items that remain. */
  async sendNow(): Promise<number> {
    const queueIds = new Set(this.state.getState().items.map((item) => item.queueId));
    await Promise.all([...queueIds].map((queueId) => this.requestSend(queueId)));
    return this.state.getState().items.length;
  }

  /** Also ends the backoff of every queue. */
  resume(): void {
    this.isRunning = true;
    void this.sendNow();
  }

  pause(): void {
    this.isRunning = false;
  }

  stop(): void {
    this.pause();
    this.persistence.stop();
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
    await this.persistence.flushWrites();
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
      if (!this.findItem(item.id)) return;
      if (this.shouldRetry(item, error)) throw error;
      const { reason, params } = toApiError(error);
      return this.replaceItem({ ...item, failure: { reason, params } });
    }
    await this.discardItem(item.id);
  }

  private shouldRetry(item: OutboxItem, error: unknown): boolean {
    if (toApiError(error).reason !== "serverError") return isTransientError(error);
    const errorCount = (this.serverErrorCounts.get(item) ?? 0) + 1;
    this.serverErrorCounts.set(item, errorCount);
    return errorCount < MAX_SERVER_ERROR_COUNT;
  }

  private replaceItem(replacement: OutboxItem): void {
    this.state.setState(({ items }) => ({
      items: items.map((item) => (item.id === replacement.id ? replacement : item)),
    }));
    this.persistence.storeItem(replacement);
  }
}
