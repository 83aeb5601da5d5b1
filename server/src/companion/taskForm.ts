import { randomUUID } from "node:crypto";
import type { LocalClock } from "@quadmate/common/dates/localClock";
import { taskSchema, type Task } from "@quadmate/common/tasks/task";
import {
  createTaskDraft,
  findReminderError,
  resolveTaskTimes,
  taskDraftSchema,
} from "@quadmate/common/tasks/taskDraft";
import { localDateSchema } from "@quadmate/common/validation/fieldSchemas";

export type FormValues = Partial<Record<string, string>>;

export interface TaskForm {
  values: FormValues;
  invalidFields: string[];
}

/** A browser's date field reads a year typed as "27" as the year 0027. */
export const pageDateSchema = localDateSchema.startsWith("20");

const submissionSchema = taskDraftSchema.extend({
  id: taskSchema.shape.id,
  dueDate: pageDateSchema,
});

/** The form carries the new task's id, so that a repeated submission adds one task. */
export function createTaskForm(now: number, clock: LocalClock): TaskForm {
  const { type, dueDate, dueTime, reminder } = createTaskDraft(now, clock);
  return { values: { id: randomUUID(), type, dueDate, dueTime, reminder }, invalidFields: [] };
}

export function parseTaskForm(
  values: FormValues,
  now: number,
  clock: LocalClock,
): { task: Task } | TaskForm {
  const result = submissionSchema.safeParse({
    ...createTaskDraft(now, clock),
    ...values,
    subjectId: values.subjectId || null,
  });
  if (!result.success) {
    return { values, invalidFields: result.error.issues.map(({ path }) => String(path[0])) };
  }

  const times = resolveTaskTimes(result.data, undefined, clock);
  if (findReminderError(times, now)) return { values, invalidFields: ["reminder"] };
  return { task: taskSchema.parse({ ...result.data, ...times }) };
}
