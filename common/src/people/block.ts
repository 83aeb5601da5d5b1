import { z } from "zod";
import { idSchema, instantSchema } from "../validation/fieldSchemas";

export const MAX_BLOCK_COUNT = 500;

/** `users/{blockerId}/blocks/{blockedId}`. */
export const blockSchema = z.object({
  blockerId: idSchema,
  blockedId: idSchema,
  /** Kept for the unblock screen, because the blocker can no longer read the profile. */
  displayName: z.string(),
  createdAt: instantSchema,
});
export type Block = z.infer<typeof blockSchema>;
