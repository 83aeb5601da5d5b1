import { z } from "zod";
import type { User } from "../users/user";
import { idSchema } from "../validation/fieldSchemas";

/** `profiles/{uid}`: the part of a user that other students can read. */
export const profileSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  collegeId: idSchema,
  collegeName: z.string(),
  course: z.string().nullable(),
});
export type Profile = z.infer<typeof profileSchema>;

export function toProfile(user: User): Profile {
  const { id, displayName, photoUrl, collegeId, collegeName, course } = user;
  return { id, displayName, photoUrl, collegeId, collegeName, course };
}
