import type { AttendanceMark } from "../attendance/attendanceMark";
import { listRangeDates } from "../dates/dateRanges";
import { addDaysToDate, type DateRange } from "../dates/localDate";
import type { TimetableEdit } from "../timetable/schedule";
import type { Holiday } from "../timetable/timetableRecords";

export const MAX_HOLIDAY_DAY_COUNT = 120;

/** Consecutive holidays with one name. */
export interface HolidayPeriod extends DateRange {
  name: string;
}

export function groupHolidays(holidays: readonly Holiday[]): HolidayPeriod[] {
  const sortedHolidays = [...holidays].sort((left, right) => (left.date < right.date ? -1 : 1));
  const periods: HolidayPeriod[] = [];
  for (const { date, name } of sortedHolidays) {
    const period = periods.at(-1);
    if (period?.name === name && addDaysToDate(period.endDate, 1) === date) period.endDate = date;
    else periods.push({ name, startDate: date, endDate: date });
  }
  return periods;
}

export function expandPeriod(period: HolidayPeriod): Holiday[] {
  return listRangeDates(period).map((date) => ({ id: date, date, name: period.name }));
}

/** Saves `holidays` in place of `replacedPeriod`, and clears the marks on their dates. */
export function createHolidayEdit(
  holidays: readonly Holiday[],
  marks: readonly AttendanceMark[],
  replacedPeriod?: DateRange,
): TimetableEdit {
  const dates = new Set(holidays.map((holiday) => holiday.date));
  const replacedDates = replacedPeriod ? listRangeDates(replacedPeriod) : [];
  const markIds = marks.filter((mark) => dates.has(mark.date)).map((mark) => mark.id);
  return {
    changes: {
      holidays: { save: holidays, removeIds: replacedDates.filter((date) => !dates.has(date)) },
      attendanceMarks: { removeIds: markIds },
    },
    clearedMarkCount: markIds.length,
  };
}
