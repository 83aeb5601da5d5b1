import type { ParsedRequests } from "@quadmate/common/api/operations";
import { chatOperations } from "@quadmate/common/chats/chatOperations";
import {
  EMPTY_CONTENT,
  MAX_MESSAGE_LENGTH,
  messageKeySchema,
  type MessageKey,
} from "@quadmate/common/chats/message";
import { createTextSchema, idSchema } from "@quadmate/common/validation/fieldSchemas";
import { z } from "zod";
import { releaseAttachment } from "../media/attachments";
import type { OutboxHandler } from "../outbox/outboxHandler";
import { waitForDocumentWrites } from "../outbox/waitForDocumentWrites";
import { deliverMessage } from "./deliverMessage";
import { outgoingMessageSchema, type OutgoingMessage } from "./outgoingMessage";
import { readReceiptHandler } from "./readReceipts";
import { resolveDirectChatId } from "./resolveDirectChatId";

export const messageHandler: OutboxHandler<OutgoingMessage> = {
  name: "message",
  schema: outgoingMessageSchema,
  getText: (payload) => payload.content.body,
  sendItem: deliverMessage,
  async releaseItem({ payload }, session) {
    if (payload.attachment) await releaseAttachment(session, payload.attachment);
  },
};

const directTextSchema = z.object({
  recipientId: idSchema,
  body: createTextSchema(MAX_MESSAGE_LENGTH),
});

export const directTextHandler: OutboxHandler<z.infer<typeof directTextSchema>> = {
  name: "directText",
  schema: directTextSchema,
  getText: (payload) => payload.body,
  async sendItem(item, session) {
    const payload: OutgoingMessage = {
      conversationId: await resolveDirectChatId(session, item.payload.recipientId),
      content: { ...EMPTY_CONTENT, kind: "text", body: item.payload.body },
      attachment: null,
    };
    await deliverMessage({ ...item, payload }, session);
  },
};

export const reactionHandler: OutboxHandler<ParsedRequests["setReaction"]> = {
  name: "messageReaction",
  schema: chatOperations.setReaction.request,
  sendItem: ({ payload }, { backend }) => backend.callApi("setReaction", payload),
};

export const deletionHandler: OutboxHandler<MessageKey> = {
  name: "messageDeletion",
  schema: messageKeySchema,
  async sendItem({ payload }, { backend }) {
    await waitForDocumentWrites(backend.firestore);
    await backend.callApi("deleteMessage", payload);
  },
};

export const chatOutboxHandlers: OutboxHandler[] = [
  messageHandler,
  directTextHandler,
  reactionHandler,
  deletionHandler,
  readReceiptHandler,
];
