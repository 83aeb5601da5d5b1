import { toLocalDate, toLocalTime } from "../dates/localDate";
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
