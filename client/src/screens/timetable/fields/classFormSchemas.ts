import {
  classSlotSchema,
  MAX_ROOM_LENGTH,
  type Holiday,
} from "@quadmate/common/timetable/timetableRecords";
import { createLengthCheck, localDateSchema } from "@quadmate/common/validation/fieldSchemas";
import { z } from "zod";
import { i18n } from "../../../translations/i18n";

/** Blank text becomes null. */
export function createOptionalTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .check(createLengthCheck(maxLength))
    .transform((text) => text || null);
}

export const classDetailsSchema = classSlotSchema
  .pick({ start: true, end: true, attendanceWeight: true })
  .extend({ room: createOptionalTextSchema(MAX_ROOM_LENGTH) })
  .refine(({ start, end }) => start < end, {
    path: ["end"],
    error: () => i18n.t("fields.endsBeforeStart", { ns: "timetable" }),
  });
export type ClassDetailsValues = z.input<typeof classDetailsSchema>;

export const weeklyTimeSchema = classDetailsSchema.safeExtend({
  weekdays: z
    .array(classSlotSchema.shape.weekday)
    .min(1, { error: () => i18n.t("fields.dayRequired", { ns: "timetable" }) }),
  intervalWeeks: classSlotSchema.shape.intervalWeeks,
  anchorDate: localDateSchema,
});
export type WeeklyTimeValues = z.input<typeof weeklyTimeSchema>;

/** Refuses a holiday, on which the class would be hidden. */
export function createClassDateSchema(holidays: readonly Holiday[]) {
  return localDateSchema.superRefine((date, context) => {
    const holiday = holidays.find((candidate) => candidate.date === date);
    if (holiday)
      context.addIssue(i18n.t("fields.dateIsHoliday", { ns: "timetable", name: holiday.name }));
  });
}
