import { z } from "zod";
import { createTextSchema, idSchema, instantSchema } from "../validation/fieldSchemas";

export const MAX_TASK_TITLE_LENGTH = 120;

export const taskSchema = z.object({
  id: idSchema,
  subjectId: idSchema.nullable(),
  title: createTextSchema(MAX_TASK_TITLE_LENGTH),
  type: z.enum(["assignment", "exam"]),
  dueAt: instantSchema,
  remindAt: instantSchema.nullable(),
  done: z.boolean(),
});
export type Task = z.infer<typeof taskSchema>;

export function hasUpcomingReminder(task: Task, now: number): boolean {
  return !task.done && task.remindAt !== null && task.remindAt > now;
}
