import type { ClassOccurrence } from "../timetable/expandClassSlots";
import type { ClassSlot } from "../timetable/timetableRecords";
import type { AttendanceMark, MarkValue } from "./attendanceMark";
import { toMarkTarget, type MarkTarget } from "./markClasses";

export interface HistoryEntry {
  target: MarkTarget;
  value: MarkValue | null;
  /** Null for a mark whose class is no longer in the timetable. */
  slot: ClassSlot | null;
}

/** Lists `pastClasses` and every mark, newest first, so that each counted mark can be edited. */
export function listClassHistory(
  pastClasses: readonly ClassOccurrence[],
  marks: readonly AttendanceMark[],
): HistoryEntry[] {
  const entries = new Map<string, HistoryEntry>(
    pastClasses.map((occurrence) => [
      occurrence.id,
      { target: toMarkTarget(occurrence), value: null, slot: occurrence.slot },
    ]),
  );
  for (const { value, ...target } of marks) {
    entries.set(target.id, { target, value, slot: entries.get(target.id)?.slot ?? null });
  }

  const getSortKey = ({ target, slot }: HistoryEntry) =>
    target.date + (slot?.start ?? "") + target.id;
  return [...entries.values()].sort((left, right) =>
    getSortKey(left) > getSortKey(right) ? -1 : 1,
  );
}
