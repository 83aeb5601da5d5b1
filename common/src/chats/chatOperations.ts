import { z } from "zod";
import type { OperationTable } from "../api/operationTypes";
import { idSchema } from "../validation/fieldSchemas";
import { groupNameSchema, MAX_GROUP_SIZE } from "./conversation";
import { messageKeySchema, REACTION_EMOJIS } from "./message";

const conversationKeySchema = z.object({ conversationId: idSchema });
const inviteeIdsSchema = z
  .array(idSchema)
  .min(1)
  .max(MAX_GROUP_SIZE - 1);

export const chatOperations = {
  openDirectChat: { request: z.object({ userId: idSchema }), response: conversationKeySchema },
  createGroupChat: {
    /** A repeated `requestId` returns the same group. */
    request: z.object({ requestId: idSchema, name: groupNameSchema, userIds: inviteeIdsSchema }),
    response: conversationKeySchema,
  },
  renameGroupChat: {
    request: conversationKeySchema.extend({ name: groupNameSchema }),
    response: z.void(),
  },
  addGroupChatMembers: {
    request: conversationKeySchema.extend({ userIds: inviteeIdsSchema }),
    response: z.void(),
  },
  removeGroupChatMember: {
    request: conversationKeySchema.extend({ userId: idSchema }),
    response: z.void(),
  },
  leaveGroupChat: { request: conversationKeySchema, response: z.void() },
  setReaction: {
    request: messageKeySchema.extend({ emoji: z.enum(REACTION_EMOJIS).nullable() }),
    response: z.void(),
  },
  deleteMessage: { request: messageKeySchema, response: z.void() },
  openViewOncePhoto: {
    request: messageKeySchema,
    response: z.object({ decryptionKey: z.string() }),
  },
} satisfies OperationTable;
