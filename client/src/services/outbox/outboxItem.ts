import { z } from "zod";

export const outboxItemSchema = z.object({
  /** Generated on the device. A handler uses it to make a repeated send harmless. */
  id: z.string(),
  kindName: z.string(),
  /** Items that share a queue, such as a conversation, are sent in order. */
  queueId: z.string(),
  /** Strictly increasing on this device. */
  createdAt: z.number(),
  payload: z.unknown(),
  /** Set once the server has refused the item. */
  failure: z
    .object({ reason: z.string(), params: z.record(z.string(), z.union([z.string(), z.number()])) })
    .nullable(),
});

export interface OutboxItem<Payload = unknown> extends z.infer<typeof outboxItemSchema> {
  payload: Payload;
}

/** Describes one kind of payload. `name` is part of the stored format. */
export interface OutboxKind<Payload> {
  name: string;
  schema: z.ZodType<Payload>;
}

export interface OutboxTransport {
  /** Whether a stored item has a known kind and a payload of that kind. */
  isValidItem(item: OutboxItem): boolean;
  /** Must be idempotent by `item.id`. */
  sendItem(item: OutboxItem): Promise<void>;
  /** Frees what the item holds, such as a copied file, after it is sent or discarded. */
  releaseItem(item: OutboxItem): Promise<void>;
}
