import { z } from "zod";
import type { LocalDate } from "../dates/localDate";
import { attendanceWeightSchema } from "../timetable/timetableRecords";
import { idSchema, localDateSchema } from "../validation/fieldSchemas";

export const attendanceMarkSchema = z.object({
  id: idSchema,
  seriesId: idSchema,
  subjectId: idSchema,
  date: localDateSchema,
  value: z.enum(["went", "bunked", "cancelled"]),
  attendanceWeight: attendanceWeightSchema,
});
export type AttendanceMark = z.infer<typeof attendanceMarkSchema>;
export type MarkValue = AttendanceMark["value"];

/** A series has at most one mark per date, because both form the mark's id. */
export function getMarkId(seriesId: string, date: LocalDate): string {
  return `${seriesId}_${date}`;
}
