import { z } from "zod";
import { courseSchema, displayNameSchema } from "../users/user";

/** The rules refuse a name or course of only spaces and zero-width characters. */
const VISIBLE_CHARACTER = /[^\s\p{Z}\p{C}]/u;

/** The name and course as they are typed. A blank course becomes null. */
export const profileFormSchema = z.object({
  displayName: displayNameSchema.regex(VISIBLE_CHARACTER),
  course: z
    .string()
    .transform((text) => (VISIBLE_CHARACTER.test(text) ? text : null))
    .pipe(courseSchema.nullable()),
});
export type ProfileFormValues = z.output<typeof profileFormSchema>;
