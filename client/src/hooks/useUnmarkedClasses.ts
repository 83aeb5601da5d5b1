import { partitionByEnd } from "@quadmate/common/attendance/classProgress";
import { expandClassSlots } from "@quadmate/common/timetable/expandClassSlots";
import type { ClassSlot } from "@quadmate/common/timetable/timetableRecords";
import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";
import { useNow } from "./useNow";
import { useRecords, useRecordSelector } from "./useRecords";

/** Each slot is bounded by its own term dates. */
const UNBOUNDED_RANGE = { startDate: "1970-01-01", endDate: "9999-12-31" };

/** Every class of `slots`, in chronological order. */
export function useAllClasses(slots: readonly ClassSlot[]) {
  const holidays = useRecords("holidays");
  return useMemo(() => expandClassSlots(slots, holidays, UNBOUNDED_RANGE), [holidays, slots]);
}

/** The classes of `slots` that have no mark, split into `ended` and `remaining`. */
export function useUnmarkedClasses(slots: readonly ClassSlot[]) {
  const now = useNow();
  const classes = useAllClasses(slots);
  const unmarkedClasses = useRecordSelector(
    useShallow((records) => classes.filter(({ id }) => !records.getRecord("attendanceMarks", id))),
  );
  return useMemo(() => partitionByEnd(unmarkedClasses, now), [now, unmarkedClasses]);
}
