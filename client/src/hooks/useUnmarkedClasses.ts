import type { AttendanceMark } from "@quadmate/common/attendance/attendanceMark";
import { partitionByEnd } from "@quadmate/common/attendance/classProgress";
import { groupBy } from "@quadmate/common/collections/groupBy";
import {
  compareOccurrences,
  type ClassOccurrence,
} from "@quadmate/common/timetable/expandClassSlots";
import type { ClassSlot } from "@quadmate/common/timetable/timetableRecords";
import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";
import type { RecordStore } from "../services/records/RecordStore";
import { useAllClasses } from "./useAllClasses";
import { useNow } from "./useNow";
import { useRecordSelector } from "./useRecords";

/** Caches its result by the subject's list of marks, so a new mark rescans only its own subject. */
function createUnmarkedSelector(subjectId: string, classes: readonly ClassOccurrence[]) {
  const resultsByMarks = new WeakMap<readonly AttendanceMark[], ClassOccurrence[]>();
  return (records: RecordStore) => {
    const marks = records.listGroup("attendanceMarks", subjectId);
    const unmarkedClasses =
      resultsByMarks.get(marks) ??
      classes.filter(({ id }) => !records.getRecord("attendanceMarks", id));
    resultsByMarks.set(marks, unmarkedClasses);
    return unmarkedClasses;
  };
}

/** The ended or the remaining classes of `slots` that have no mark, in chronological order. */
export function useUnmarkedClasses(slots: readonly ClassSlot[], phase: "ended" | "remaining") {
  const now = useNow();
  const classes = useAllClasses(slots);
  const selectors = useMemo(() => {
    const groups = groupBy(partitionByEnd(classes, now)[phase], ({ slot }) => slot.subjectId);
    return [...groups].map(([subjectId, group]) => createUnmarkedSelector(subjectId, group));
  }, [classes, now, phase]);
  const unmarkedGroups = useRecordSelector(
    useShallow((records) => selectors.map((selectUnmarked) => selectUnmarked(records))),
  );
  return useMemo(() => unmarkedGroups.flat().sort(compareOccurrences), [unmarkedGroups]);
}
