import { omitCountedClasses } from "@quadmate/common/attendance/initialCounts";
import { listClassHistory, type HistoryEntry } from "@quadmate/common/attendance/listClassHistory";
import { useAllClasses } from "../../hooks/useAllClasses";
import { useToday } from "../../hooks/useNow";
import { useRecordGroup, useRecords } from "../../hooks/useRecords";

/** The subject's marks, and its classes up to today that still need one. */
export function useClassHistory(subjectId: string): HistoryEntry[] {
  const today = useToday();
  const subjects = useRecords("subjects");
  const settings = useRecords("settings");
  const classes = useAllClasses(useRecordGroup("classSlots", subjectId));
  const marks = useRecordGroup("attendanceMarks", subjectId);
  const pastClasses = classes.filter(({ date }) => date <= today);
  return listClassHistory(omitCountedClasses(pastClasses, subjects, settings), marks);
}
