import { z } from "zod";
import { idSchema, instantSchema } from "../validation/fieldSchemas";

export const MAX_MESSAGE_LENGTH = 4000;

export const REACTION_EMOJIS = [
  "❤️",
  "👍",
  "😂",
  "😍",
  "😮",
  "😢",
  "🙏",
  "🔥",
  "🎉",
  "💯",
  "👀",
  "👎",
] as const;
export type ReactionEmoji = (typeof REACTION_EMOJIS)[number];

/** The part of a message that its sender composes. The rules enforce the limits. */
export const messageContentSchema = z.object({
  kind: z.enum(["text", "voice", "photo", "viewonce", "gif"]),
  /** The text, or the caption of a photo. */
  body: z.string().nullable(),
  mediaUrl: z.string().nullable(),
  w: z.int().nullable(),
  h: z.int().nullable(),
  durationMs: z.int().nullable(),
  waveform: z.string().nullable(),
  /** A GIF from the bundled pack, which needs no upload. */
  clipId: z.string().nullable(),
  replyToId: idSchema.nullable(),
});
export type MessageContent = z.infer<typeof messageContentSchema>;

/** Every content field except `kind`. */
export const EMPTY_CONTENT = {
  body: null,
  mediaUrl: null,
  w: null,
  h: null,
  durationMs: null,
  waveform: null,
  clipId: null,
  replyToId: null,
};

const reactionSchema = z.object({ userId: idSchema, emoji: z.string() });
export type Reaction = z.infer<typeof reactionSchema>;

/** `conversations/{id}/messages/{clientId}`. Firestore stores both instants as Timestamps. */
export const messageSchema = messageContentSchema.extend({
  id: idSchema,
  /** Null once the sender's account is deleted. */
  senderId: idSchema.nullable(),
  /** At most one for each user. */
  reactions: z.array(reactionSchema),
  /** The users in `reactions`, which a query cannot search. */
  reactorIds: z.array(idSchema),
  openedBy: z.array(idSchema),
  removed: z.boolean(),
  createdAt: instantSchema,
  /** Advances with every change, so that a device downloads only what changed. */
  updatedAt: instantSchema,
});
export type Message = z.infer<typeof messageSchema>;

/** The values that a new message must have in the fields that only the server changes. */
export const INITIAL_SERVER_FIELDS = {
  reactions: [],
  reactorIds: [],
  openedBy: [],
  removed: false,
} satisfies Partial<Message>;

export const messageKeySchema = z.object({ conversationId: idSchema, messageId: idSchema });
export type MessageKey = z.infer<typeof messageKeySchema>;

/** Replaces the reaction of `userId`. A null `emoji` removes it. */
export function replaceReaction(
  reactions: readonly Reaction[],
  userId: string,
  emoji: string | null,
): Reaction[] {
  const otherReactions = reactions.filter((reaction) => reaction.userId !== userId);
  return emoji === null ? otherReactions : [...otherReactions, { userId, emoji }];
}
