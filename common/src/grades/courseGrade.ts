import { z } from "zod";
import { createTextSchema, idSchema } from "../validation/fieldSchemas";

export const courseGradeSchema = z.object({
  id: idSchema,
  term: createTextSchema(60),
  name: createTextSchema(120),
  credits: z.number().min(0.5).max(30),
  gradePoint: z.number().min(0).max(100),
});
export type CourseGrade = z.infer<typeof courseGradeSchema>;
