import type { AttendanceMark } from "../attendance/attendanceMark";
import type { Holiday } from "../timetable/timetableRecords";

/** Only a `new` holiday is selected by default. */
type HolidayStatus = "new" | "saved" | "deleted" | "hasMarks";

interface HolidayCandidate {
  holiday: Holiday;
  status: HolidayStatus;
}

interface ExistingRecords {
  holidays: readonly Holiday[];
  marks: readonly AttendanceMark[];
  isDeleted: (holidayId: string) => boolean;
}

export function previewHolidays(
  publicHolidays: readonly Holiday[],
  existing: ExistingRecords,
): HolidayCandidate[] {
  const savedDates = new Set(existing.holidays.map((holiday) => holiday.date));
  const markedDates = new Set(existing.marks.map((mark) => mark.date));

  function getStatus({ id, date }: Holiday): HolidayStatus {
    if (savedDates.has(date)) return "saved";
    if (markedDates.has(date)) return "hasMarks";
    return existing.isDeleted(id) ? "deleted" : "new";
  }

  return publicHolidays.map((holiday) => ({ holiday, status: getStatus(holiday) }));
}
