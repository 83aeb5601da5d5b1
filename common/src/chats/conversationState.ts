import { z } from "zod";
import { idSchema, instantSchema } from "../validation/fieldSchemas";

/** One user's private state of a conversation. Its id is the conversation's id. */
export const conversationStateSchema = z.object({
  id: idSchema,
  lastReadAt: instantSchema,
  muted: z.boolean(),
});
export type ConversationState = z.infer<typeof conversationStateSchema>;
