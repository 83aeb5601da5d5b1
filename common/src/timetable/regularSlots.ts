import type { LocalDate } from "../dates/localDate";
import type { ClassOccurrence } from "./expandClassSlots";
import { findNextDate, getRecurrence, isOneOff } from "./recurrence";
import type { ClassSlot } from "./timetableRecords";

/** True for an extra or moved class, which is the only class of its series. */
export function isStandaloneClass(slots: readonly ClassSlot[], slot: ClassSlot): boolean {
  return (
    isOneOff(slot) &&
    !slots.some(({ id, seriesId }) => seriesId === slot.seriesId && id !== slot.id)
  );
}

/** Returns the recurring slot that a "this class only" edit replaced, or else the class's own. */
export function findRegularSlot(
  slots: readonly ClassSlot[],
  { slot, date }: Pick<ClassOccurrence, "slot" | "date">,
): ClassSlot {
  if (!isOneOff(slot)) return slot;
  const replacedSlot = slots.find(
    (other) => other.seriesId === slot.seriesId && !isOneOff(other) && includesDate(other, date),
  );
  return replacedSlot ?? slot;
}

/** Lists the slots of the series that fall on `date`, ignoring holidays and edits of one class. */
export function listRegularSlots(slots: readonly ClassSlot[], date: LocalDate): ClassSlot[] {
  return slots
    .filter((slot) => includesDate(slot, date) && !isStandaloneClass(slots, slot))
    .filter((slot) => slot === findRegularSlot(slots, { slot, date }))
    .sort((left, right) => left.start.localeCompare(right.start));
}

/** Ignores `excludedDates`. */
function includesDate(slot: ClassSlot, date: LocalDate): boolean {
  const isInRange = slot.termStart <= date && date <= slot.termEnd;
  return isInRange && findNextDate(getRecurrence(slot), date) === date;
}
