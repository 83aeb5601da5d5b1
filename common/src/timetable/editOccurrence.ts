import type { LocalDate } from "../dates/localDate";
import { createOneOffSlot, type ClassDetails } from "./classTime";
import { listSlotDates, type ClassOccurrence } from "./expandClassSlots";
import { isOneOff } from "./recurrence";
import { moveMark, type EditContext, type Schedule } from "./schedule";
import type { ClassSlot } from "./timetableRecords";

/** Removes one class and its mark. */
export function removeOccurrence(schedule: Schedule, occurrence: ClassOccurrence): Schedule {
  return {
    slots: schedule.slots.flatMap((slot) =>
      slot.seriesId === occurrence.slot.seriesId ? excludeDate(slot, occurrence.date) : [slot],
    ),
    marks: schedule.marks.filter((mark) => mark.id !== occurrence.id),
  };
}

/** Replaces one class with a one-off class on `date`. Its mark moves with it. */
export function editOccurrence(
  schedule: Schedule,
  occurrence: ClassOccurrence,
  { date, ...details }: ClassDetails & { date: LocalDate },
  context: EditContext,
): Schedule {
  const id = context.generateId();
  // The series may also meet on the new date, and a series has only one mark per date.
  const seriesId = date === occurrence.date ? occurrence.slot.seriesId : id;
  const { subjectId } = occurrence.slot;
  const slot = createOneOffSlot({ id, seriesId, subjectId }, details, date);
  const mark = schedule.marks.find((candidate) => candidate.id === occurrence.id);
  const movedMark = mark && moveMark(mark, slot, date, context);

  const { slots, marks } = removeOccurrence(schedule, occurrence);
  return { slots: [...slots, slot], marks: movedMark ? [...marks, movedMark] : marks };
}

/** Returns what remains of `slot` without its meeting on `date`. */
export function excludeDate(slot: ClassSlot, date: LocalDate): ClassSlot[] {
  if (listSlotDates(slot, { startDate: date, endDate: date }).length === 0) return [slot];
  return isOneOff(slot) ? [] : [{ ...slot, excludedDates: [...slot.excludedDates, date] }];
}
