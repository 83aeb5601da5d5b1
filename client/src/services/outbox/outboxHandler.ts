import type { Session } from "../session/Session";
import type { OutboxItem, OutboxKind } from "./outboxItem";

/** An outbox kind together with the code that delivers it. */
export interface OutboxHandler<Payload = unknown> extends OutboxKind<Payload> {
  /** Must be idempotent by `item.id`. A transient `ApiError` is retried; any other fails the item. */
  sendItem(item: OutboxItem<Payload>, session: Session): Promise<void>;
  /** The text that the user typed, which they can copy out of a refused item. */
  getText?(payload: Payload): string | null;
  /** Frees what the item holds after it is sent or discarded. */
  releaseItem?(item: OutboxItem<Payload>, session: Session): Promise<void>;
}
