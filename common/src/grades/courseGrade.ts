import { z } from "zod";
import { createTextSchema, idSchema } from "../validation/fieldSchemas";

export const MIN_CREDITS = 0.5;
export const MAX_CREDITS = 30;
/** The precision of grade points and credits. It holds values such as 3.667. */
export const GRADE_DECIMAL_COUNT = 3;

export const courseGradeSchema = z.object({
  id: idSchema,
  term: createTextSchema(60),
  /** The chronological position of `term`. */
  termIndex: z.int().min(0).max(9999),
  name: createTextSchema(120),
  credits: z.number().min(MIN_CREDITS).max(MAX_CREDITS),
  gradePoint: z.union([z.number().min(0).max(100), z.enum(["pass", "fail"])]),
  /** The earlier attempt that this retake replaces. */
  replacedGradeId: idSchema.nullable(),
});
export type CourseGrade = z.infer<typeof courseGradeSchema>;
