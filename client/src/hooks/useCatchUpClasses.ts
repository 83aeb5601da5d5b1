import { omitCountedClasses } from "@quadmate/common/attendance/initialCounts";
import type { ClassOccurrence } from "@quadmate/common/timetable/expandClassSlots";
import { useIsFirstPullPending } from "./useIsFirstPullPending";
import { useRecords } from "./useRecords";
import type { Timetable } from "./useTimetable";
import { useUnmarkedClasses } from "./useUnmarkedClasses";

/** The ended classes that neither a mark nor initial counts cover, in chronological order. */
export function useCatchUpClasses({ subjects, slots }: Timetable): ClassOccurrence[] {
  const unmarkedClasses = useUnmarkedClasses(slots, "ended");
  const settings = useRecords("settings");
  // Until a new device has pulled the marks, marking every class would overwrite them.
  const isLoading = useIsFirstPullPending("attendanceMarks");
  return isLoading ? [] : omitCountedClasses(unmarkedClasses, subjects, settings);
}
