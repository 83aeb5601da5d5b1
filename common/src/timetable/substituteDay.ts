import { getWeekday, type LocalDate } from "../dates/localDate";
import { deriveId } from "../records/deriveId";
import { createOneOffSlot } from "./classTime";
import { excludeDate } from "./editOccurrence";
import type { Schedule } from "./schedule";
import type { ClassSlot } from "./timetableRecords";

/**
 * Replaces the classes on `date` with those of `sourceSlots`. Source slots of the date's own
 * weekday are restored instead of copied, which reverts an earlier substitution.
 */
export function substituteDay(
  schedule: Schedule,
  date: LocalDate,
  sourceSlots: readonly ClassSlot[],
): Schedule {
  const daySlots = sourceSlots.map((slot) =>
    slot.weekday === getWeekday(date) ? restoreDate(slot, date) : copySlotToDate(slot, date),
  );
  const otherSlots = schedule.slots
    .filter((slot) => !daySlots.some(({ id }) => id === slot.id))
    .flatMap((slot) => excludeDate(slot, date));

  return {
    slots: [...otherSlots, ...daySlots],
    marks: schedule.marks.filter(
      (mark) => mark.date !== date || daySlots.some(({ seriesId }) => seriesId === mark.seriesId),
    ),
  };
}

function restoreDate(slot: ClassSlot, date: LocalDate): ClassSlot {
  return { ...slot, excludedDates: slot.excludedDates.filter((excluded) => excluded !== date) };
}

/** The id is derived, so that repeating a substitution keeps the copy's mark. */
function copySlotToDate(slot: ClassSlot, date: LocalDate): ClassSlot {
  const id = deriveId("substitute", slot.seriesId, date);
  return createOneOffSlot({ id, seriesId: id, subjectId: slot.subjectId }, slot, date);
}
