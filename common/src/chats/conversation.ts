import { z } from "zod";
import { createTextSchema, idSchema, instantSchema } from "../validation/fieldSchemas";
import { messageSchema, type Message } from "./message";

export const MAX_GROUP_SIZE = 100;
const PREVIEW_LENGTH = 120;

export const groupNameSchema = createTextSchema(60);

const messagePreviewSchema = messageSchema.pick({
  id: true,
  senderId: true,
  kind: true,
  body: true,
  durationMs: true,
  removed: true,
  createdAt: true,
});
export type MessagePreview = z.infer<typeof messagePreviewSchema>;

/** `conversations/{id}`, written only by the server. */
export const conversationSchema = z.object({
  id: idSchema,
  type: z.enum(["dm", "group", "lecture"]),
  /** Set only for a group. */
  name: z.string().nullable(),
  ownerId: idSchema.nullable(),
  lectureKey: z.string().nullable(),
  /** In order of joining. */
  memberIds: z.array(idSchema),
  /** Absent from a lecture until its first message, because joining does not read the document. */
  lastMessage: messagePreviewSchema.nullable().default(null),
  lastActivityAt: instantSchema,
});
export type Conversation = z.infer<typeof conversationSchema>;

export function toMessagePreview(message: Message): MessagePreview {
  const { id, senderId, kind, durationMs, removed, createdAt } = message;
  // Truncates by code point, so that no surrogate pair is split.
  const body = message.body && [...message.body].slice(0, PREVIEW_LENGTH).join("");
  return { id, senderId, kind, body, durationMs, removed, createdAt };
}

/** The other member of a DM. Null for other types, and once that account is deleted. */
export function getPeerId(conversation: Conversation, userId: string): string | null {
  if (conversation.type !== "dm") return null;
  return conversation.memberIds.find((memberId) => memberId !== userId) ?? null;
}

export function isPeerDeleted({ type, memberIds }: Conversation): boolean {
  return type === "dm" && memberIds.length < 2;
}
