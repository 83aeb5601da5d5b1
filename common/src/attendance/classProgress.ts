import { MINUTE_MS } from "../dates/durations";
import { toInstant, toLocalDate, toLocalTime } from "../dates/localDate";
import type { ClassOccurrence } from "../timetable/expandClassSlots";

/** Splits `occurrences` into those that have ended by `now` and those in progress or to come. */
export function partitionByEnd(occurrences: readonly ClassOccurrence[], now: number) {
  const currentDateTime = `${toLocalDate(now)} ${toLocalTime(now)}`;
  const hasEnded = ({ date, slot }: ClassOccurrence) => `${date} ${slot.end}` <= currentDateTime;
  return {
    ended: occurrences.filter(hasEnded),
    remaining: occurrences.filter((occurrence) => !hasEnded(occurrence)),
  };
}

/** Counts the minutes, rounded up, until the class starts or, once it has started, until it ends. */
export function calculateCountdown({ date, slot }: ClassOccurrence, now: number) {
  const hasStarted = toInstant(date, slot.start).getTime() <= now;
  const remainingMs = toInstant(date, hasStarted ? slot.end : slot.start).getTime() - now;
  return { hasStarted, minuteCount: Math.ceil(remainingMs / MINUTE_MS) };
}
