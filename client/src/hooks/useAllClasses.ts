import { expandClassSlots } from "@quadmate/common/timetable/expandClassSlots";
import type { ClassSlot } from "@quadmate/common/timetable/timetableRecords";
import { useMemo } from "react";
import { useRecords } from "./useRecords";

/** Each slot is bounded by its own term dates. */
const UNBOUNDED_RANGE = { startDate: "1970-01-01", endDate: "9999-12-31" };

/** Every class of `slots`, in chronological order. */
export function useAllClasses(slots: readonly ClassSlot[]) {
  const holidays = useRecords("holidays");
  return useMemo(() => expandClassSlots(slots, holidays, UNBOUNDED_RANGE), [holidays, slots]);
}
