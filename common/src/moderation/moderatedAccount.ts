import { z } from "zod";
import { profileSchema } from "../people/profile";
import { instantSchema } from "../validation/fieldSchemas";

/** What a moderator learns about an account: its public profile, status and penalty count. */
export const moderatedAccountSchema = profileSchema.extend({
  status: z.enum(["active", "suspended", "banned"]),
  suspendedUntil: instantSchema.nullable(),
  penaltyCount: z.int(),
  createdAt: instantSchema,
});
export type ModeratedAccount = z.infer<typeof moderatedAccountSchema>;
