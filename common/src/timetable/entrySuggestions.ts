import { groupBy } from "../collections/groupBy";
import { fromMinuteOfDay, toMinuteOfDay } from "../dates/localDate";
import { isSameName } from "../text/normalizeName";
import { hasTimeOverlap, type ClassDetails, type TimeRange } from "./classTime";
import type { Subject } from "./timetableRecords";

const DEFAULT_DURATION_MINUTES = 60;
const LAST_MINUTE_OF_DAY = 24 * 60 - 1;

export const DEFAULT_CLASS_DETAILS: ClassDetails = {
  start: "09:00",
  end: "10:00",
  room: null,
  attendanceWeight: 1,
};

export function findSubjectByName(subjects: readonly Subject[], name: string): Subject | undefined {
  return subjects.find((subject) => isSameName(subject.name, name));
}

/** Lists the distinct time ranges in chronological order. */
export function listUsedTimeRanges(classes: readonly TimeRange[]): TimeRange[] {
  const ranges = new Map(classes.map(({ start, end }) => [start + end, { start, end }]));
  return [...ranges].sort(([left], [right]) => (left < right ? -1 : 1)).map(([, range]) => range);
}

/** Lists the distinct rooms, the most used first. */
export function listUsedRooms(classes: readonly ClassDetails[]): string[] {
  return sortByFrequency(classes.flatMap(({ room }) => room ?? []));
}

export function getDurationMinutes({ start, end }: TimeRange): number {
  return toMinuteOfDay(end) - toMinuteOfDay(start);
}

/** The range ends at 23:59 at the latest. */
export function createTimeRange(startMinute: number, durationMinutes: number): TimeRange {
  const endMinute = Math.min(startMinute + durationMinutes, LAST_MINUTE_OF_DAY);
  return { start: fromMinuteOfDay(startMinute), end: fromMinuteOfDay(endMinute) };
}

/**
 * Suggests the time of a class added at `hour` on a day that has `dayClasses`: a free range in use
 * that starts in that hour, otherwise the most common duration from the hour's first free minute.
 */
export function suggestTimeRange(
  hour: number,
  allClasses: readonly TimeRange[],
  dayClasses: readonly TimeRange[],
): TimeRange {
  const isInHour = (minute: number) => Math.floor(minute / 60) === hour;
  const usedRange = listUsedTimeRanges(allClasses).find(
    (range) =>
      isInHour(toMinuteOfDay(range.start)) &&
      !dayClasses.some((dayClass) => hasTimeOverlap(dayClass, range)),
  );
  if (usedRange) return usedRange;

  const endMinutes = dayClasses.map(({ end }) => toMinuteOfDay(end)).filter(isInHour);
  const [duration = DEFAULT_DURATION_MINUTES] = sortByFrequency(allClasses.map(getDurationMinutes));
  return createTimeRange(Math.max(hour * 60, ...endMinutes), duration);
}

/** Suggests the period after `previous`: the next range in use, otherwise one of equal length. */
export function suggestNextTimeRange(
  previous: TimeRange,
  allClasses: readonly TimeRange[],
): TimeRange {
  return (
    listUsedTimeRanges(allClasses).find((range) => range.start >= previous.end) ??
    createTimeRange(toMinuteOfDay(previous.end), getDurationMinutes(previous))
  );
}

function sortByFrequency<Value>(values: Value[]): Value[] {
  const groups = [...groupBy(values, (value) => value).values()];
  return groups.sort((left, right) => right.length - left.length).map(([value]) => value);
}
