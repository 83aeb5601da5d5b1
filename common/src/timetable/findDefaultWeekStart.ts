import { clampDate } from "../dates/dateRanges";
import {
  addDaysToDate,
  getWeekStartDate,
  type DateRange,
  type LocalDate,
} from "../dates/localDate";
import type { ClassSlot, Holiday } from "./timetableRecords";
import { layOutWeek } from "./weekGeometry";

interface TermTimetable {
  term: DateRange;
  slots: readonly ClassSlot[];
  holidays: readonly Holiday[];
}

/** Returns the term's week nearest to `today`, or the next one on a weekend without classes. */
export function findDefaultWeekStart(
  { term, slots, holidays }: TermTimetable,
  today: LocalDate,
  firstWeekday: number,
): LocalDate {
  const weekStart = getWeekStartDate(today, firstWeekday);
  const hasWeekEnded = today > layOutWeek(slots, holidays, weekStart).visibleRange.endDate;
  const date = hasWeekEnded ? addDaysToDate(weekStart, 7) : today;
  return getWeekStartDate(clampDate(date, term), firstWeekday);
}
