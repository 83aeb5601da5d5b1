import type { DateRange } from "../dates/localDate";
import { expandClassSlots, type ClassOccurrence } from "./expandClassSlots";
import type { Schedule } from "./schedule";

/**
 * Finds a class of `next` with the subject, date and start of another, which would be counted
 * twice. Duplicates that `previous` already has, such as imported parallel groups, are ignored.
 */
export function findDuplicateClass(
  previous: Schedule,
  next: Schedule,
  range: DateRange,
): ClassOccurrence | undefined {
  const existingKeys = new Set(listDuplicates(previous, range).map(getClassKey));
  return listDuplicates(next, range).find((duplicate) => !existingKeys.has(getClassKey(duplicate)));
}

function listDuplicates({ slots }: Schedule, range: DateRange): ClassOccurrence[] {
  const occurrences = expandClassSlots(slots, [], range);
  const lastByKey = new Map(occurrences.map((occurrence) => [getClassKey(occurrence), occurrence]));
  return occurrences.filter((occurrence) => lastByKey.get(getClassKey(occurrence)) !== occurrence);
}

function getClassKey({ date, slot }: ClassOccurrence): string {
  return `${slot.subjectId} ${date} ${slot.start}`;
}
