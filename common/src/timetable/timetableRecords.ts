import { z } from "zod";
import {
  createTextSchema,
  idSchema,
  localDateSchema,
  localTimeSchema,
} from "../validation/fieldSchemas";

export const DEFAULT_TARGET_PCT = 75;
export const SUBJECT_COLOR_COUNT = 8;
export const MAX_INITIAL_COUNT = 999;
export const MAX_ATTENDANCE_WEIGHT = 8;
export const MAX_CODE_LENGTH = 24;
export const MAX_SECTION_LENGTH = 16;
export const MAX_ROOM_LENGTH = 120;

export const attendanceWeightSchema = z.int().min(1).max(MAX_ATTENDANCE_WEIGHT);

export const termSchema = z.object({
  id: idSchema,
  name: createTextSchema(60),
  startDate: localDateSchema,
  endDate: localDateSchema,
  archived: z.boolean(),
});
export type Term = z.infer<typeof termSchema>;

export const subjectSchema = z.object({
  id: idSchema,
  termId: idSchema,
  name: createTextSchema(120),
  code: createTextSchema(MAX_CODE_LENGTH).nullable(),
  section: createTextSchema(MAX_SECTION_LENGTH).nullable(),
  targetPct: z.int().min(1).max(100),
  colorIndex: z.int().min(0).lt(SUBJECT_COLOR_COUNT),
  iconName: createTextSchema(40),
  initialAttendedCount: z.int().min(0).max(MAX_INITIAL_COUNT),
  initialSkippedCount: z.int().min(0).max(MAX_INITIAL_COUNT),
});
export type Subject = z.infer<typeof subjectSchema>;

/**
 * A class that first meets on the first `weekday` on or after `termStart`, then every
 * `intervalWeeks` until `termEnd`. A one-off class has `termStart === termEnd`.
 */
export const classSlotSchema = z.object({
  id: idSchema,
  /** Shared by the slots that an edit splits from one another, so their marks stay attached. */
  seriesId: idSchema,
  subjectId: idSchema,
  /** 0 is Sunday. */
  weekday: z.int().min(0).max(6),
  start: localTimeSchema,
  end: localTimeSchema,
  room: createTextSchema(MAX_ROOM_LENGTH).nullable(),
  termStart: localDateSchema,
  termEnd: localDateSchema,
  intervalWeeks: z.int().min(1).max(4),
  excludedDates: z.array(localDateSchema).max(200),
  attendanceWeight: attendanceWeightSchema,
});
export type ClassSlot = z.infer<typeof classSlotSchema>;

/** A slot that does not belong to a timetable yet. */
export const slotPatternSchema = classSlotSchema.omit({
  id: true,
  seriesId: true,
  subjectId: true,
});
export type SlotPattern = z.infer<typeof slotPatternSchema>;

/** One day without classes. Its id is its date. */
export const holidaySchema = z.object({
  id: idSchema,
  date: localDateSchema,
  name: createTextSchema(120),
});
export type Holiday = z.infer<typeof holidaySchema>;
