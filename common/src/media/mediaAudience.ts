import { z } from "zod";
import { idSchema } from "../validation/fieldSchemas";

/** Who may download a file. The uploader chooses it once. */
export const uploadAudienceSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("profile") }),
  // `collegeId` is null for a global post.
  z.object({ kind: z.literal("post"), collegeId: idSchema.nullable() }),
  z.object({ kind: z.literal("conversation"), conversationId: idSchema }),
  z.object({ kind: z.literal("viewOnce"), conversationId: idSchema }),
  z.object({ kind: z.literal("bugReport") }),
]);
export type UploadAudience = z.infer<typeof uploadAudienceSchema>;

/** Only the server creates `evidence`, as a copy of a reported file. */
export const mediaAudienceSchema = z.discriminatedUnion("kind", [
  ...uploadAudienceSchema.options,
  z.object({ kind: z.literal("evidence") }),
]);
export type MediaAudience = z.infer<typeof mediaAudienceSchema>;
