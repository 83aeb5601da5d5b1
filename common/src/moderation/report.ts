import { z } from "zod";
import { createTextSchema, idSchema, instantSchema } from "../validation/fieldSchemas";

/**
 * Replaces a deleted user's id in reports and audit entries. Null would hide them from the console,
 * because a `!=` filter never matches null.
 */
export const ANONYMOUS_USER_ID = "anonymous";

export const MAX_REPORT_NOTE_LENGTH = 500;

export const reportReasonSchema = z.enum(["spam", "harassment", "nudity", "other"]);
export type ReportReason = z.infer<typeof reportReasonSchema>;

const targetTypeSchema = z.enum(["user", "post", "message"]);

const reportTargetSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("user"), userId: idSchema }),
  z.object({ type: z.literal("post"), postId: idSchema }),
  z.object({ type: z.literal("message"), conversationId: idSchema, messageId: idSchema }),
]);
export type ReportTarget = z.infer<typeof reportTargetSchema>;

/** What the reporter sends. The server adds the evidence, so that a reporter cannot forge it. */
export const reportDraftSchema = z.object({
  target: reportTargetSchema,
  reason: reportReasonSchema,
  note: createTextSchema(MAX_REPORT_NOTE_LENGTH).nullable(),
});
export type ReportDraft = z.infer<typeof reportDraftSchema>;

/** The target's content at the time of the report. A view-once photo has only `kind` and its size. */
const evidenceSchema = z.object({
  kind: z.enum(["profile", "vibe", "story", "text", "voice", "photo", "viewonce", "gif"]),
  text: z.string().nullable(),
  /** A copy that only moderators can download. */
  mediaUrl: z.string().nullable(),
  width: z.number().nullable(),
  height: z.number().nullable(),
  durationMs: z.number().nullable(),
  waveform: z.string().nullable(),
  clipId: z.string().nullable(),
});
export type Evidence = z.infer<typeof evidenceSchema>;

/** Every field of `Evidence` except `kind`. */
export const EMPTY_EVIDENCE = {
  text: null,
  mediaUrl: null,
  width: null,
  height: null,
  durationMs: null,
  waveform: null,
  clipId: null,
};

export const reportActionSchema = z.enum(["dismiss", "remove", "suspend", "ban"]);
export type ReportAction = z.infer<typeof reportActionSchema>;

/** `reports/{id}`. */
export const reportSchema = z.object({
  id: idSchema,
  reporterId: idSchema,
  targetType: targetTypeSchema,
  targetId: idSchema,
  /** Set for a message. */
  conversationId: idSchema.nullable(),
  /** The reported user, or the author of the reported content. */
  targetUserId: idSchema,
  reason: reportReasonSchema,
  note: z.string().nullable(),
  /** Null once it has expired or its author has deleted the account. */
  evidence: evidenceSchema.nullable(),
  evidenceExpiresAt: instantSchema.nullable(),
  state: z.enum(["open", "actioned", "dismissed"]),
  moderatorId: idSchema.nullable(),
  action: reportActionSchema.nullable(),
  createdAt: instantSchema,
  resolvedAt: instantSchema.nullable(),
});
export type Report = z.infer<typeof reportSchema>;
