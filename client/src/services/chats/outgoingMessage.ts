import {
  INITIAL_SERVER_FIELDS,
  messageContentSchema,
  type Message,
} from "@quadmate/common/chats/message";
import { attachmentSchema } from "@quadmate/common/media/attachment";
import { idSchema } from "@quadmate/common/validation/fieldSchemas";
import { z } from "zod";
import type { OutboxItem } from "../outbox/outboxItem";

export const outgoingMessageSchema = z.object({
  conversationId: idSchema,
  content: messageContentSchema,
  attachment: attachmentSchema.nullable(),
});
export type OutgoingMessage = z.infer<typeof outgoingMessageSchema>;

export type DeliveryStatus = "queued" | "failed" | "sent" | "read";

export function getOutboxStatus({ failure }: OutboxItem): DeliveryStatus {
  return failure ? "failed" : "queued";
}

/** The message as it is shown before the server has assigned its timestamps. */
export function toLocalMessage(
  { id, createdAt, payload }: OutboxItem<OutgoingMessage>,
  senderId: string,
): Message {
  return { ...payload.content, ...INITIAL_SERVER_FIELDS, id, senderId, createdAt, updatedAt: 0 };
}
