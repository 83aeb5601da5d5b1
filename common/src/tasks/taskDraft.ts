import { z } from "zod";
import { DAY_MS, HOUR_MS } from "../dates/durations";
import { DEVICE_CLOCK, type LocalClock } from "../dates/localClock";
import { addDaysToDate, toLocalDate, toLocalTime } from "../dates/localDate";
import type { LocalDate, LocalTime } from "../dates/localDate";
import { localDateSchema, localTimeSchema } from "../validation/fieldSchemas";
import { taskSchema, type Task } from "./task";

const DEFAULT_DUE_TIME = "23:59";
const DEFAULT_REMINDER_TIME = "18:00";

const REMINDER_PRESETS = ["hourBefore", "dayBefore", "weekBefore"] as const;
const REMINDER_OFFSETS_MS = { hourBefore: HOUR_MS, dayBefore: DAY_MS, weekBefore: 7 * DAY_MS };
export const REMINDER_OPTIONS = ["none", ...REMINDER_PRESETS, "custom"] as const;

/** A task as it is edited. `remindDate` and `remindTime` apply when `reminder` is `custom`. */
export const taskDraftSchema = taskSchema
  .pick({ title: true, type: true, subjectId: true, done: true })
  .extend({
    dueDate: localDateSchema,
    dueTime: localTimeSchema,
    reminder: z.enum(REMINDER_OPTIONS),
    remindDate: localDateSchema,
    remindTime: localTimeSchema,
  });
export type TaskDraft = z.infer<typeof taskDraftSchema>;

type TaskTimes = Pick<Task, "dueAt" | "remindAt">;

export function createTaskDraft(now: number, clock = DEVICE_CLOCK): TaskDraft {
  const tomorrow = addDaysToDate(clock.toLocalDate(now), 1);
  return {
    title: "",
    type: "assignment",
    subjectId: null,
    done: false,
    dueDate: tomorrow,
    dueTime: DEFAULT_DUE_TIME,
    reminder: "none",
    remindDate: tomorrow,
    remindTime: DEFAULT_REMINDER_TIME,
  };
}

function getReminderOption({ dueAt, remindAt }: TaskTimes): TaskDraft["reminder"] {
  if (remindAt === null) return "none";
  const offsetMs = dueAt - remindAt;
  return REMINDER_PRESETS.find((preset) => REMINDER_OFFSETS_MS[preset] === offsetMs) ?? "custom";
}

export function toTaskDraft(task: Task): TaskDraft {
  return {
    title: task.title,
    type: task.type,
    subjectId: task.subjectId,
    done: task.done,
    dueDate: toLocalDate(task.dueAt),
    dueTime: toLocalTime(task.dueAt),
    reminder: getReminderOption(task),
    remindDate: toLocalDate(task.remindAt ?? task.dueAt),
    remindTime: task.remindAt === null ? DEFAULT_REMINDER_TIME : toLocalTime(task.remindAt),
  };
}

/** Keeps an unedited `savedInstant`, whose seconds and UTC offset a draft does not hold. */
function resolveInstant(
  date: LocalDate,
  time: LocalTime,
  savedInstant: number | null,
  clock: LocalClock,
): number {
  const isUnedited =
    savedInstant !== null &&
    clock.toLocalDate(savedInstant) === date &&
    clock.toLocalTime(savedInstant) === time;
  return isUnedited ? savedInstant : clock.toInstant(date, time).getTime();
}

export function resolveTaskTimes(
  draft: TaskDraft,
  savedTask?: TaskTimes,
  clock = DEVICE_CLOCK,
): TaskTimes {
  const dueAt = resolveInstant(draft.dueDate, draft.dueTime, savedTask?.dueAt ?? null, clock);
  switch (draft.reminder) {
    case "none":
      return { dueAt, remindAt: null };
    case "custom":
      return {
        dueAt,
        remindAt: resolveInstant(
          draft.remindDate,
          draft.remindTime,
          savedTask?.remindAt ?? null,
          clock,
        ),
      };
    default:
      return { dueAt, remindAt: dueAt - REMINDER_OFFSETS_MS[draft.reminder] };
  }
}

/** A past reminder is accepted while it is unchanged, so that its task stays editable. */
export function findReminderError(
  { dueAt, remindAt }: TaskTimes,
  now: number,
  savedTask?: TaskTimes,
): "reminderAfterDue" | "reminderInPast" | null {
  if (remindAt === null) return null;
  if (remindAt > dueAt) return "reminderAfterDue";
  return remindAt <= now && remindAt !== savedTask?.remindAt ? "reminderInPast" : null;
}
