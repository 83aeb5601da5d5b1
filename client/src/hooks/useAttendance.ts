import type { Attendance } from "@quadmate/common/attendance/calculateAttendance";
import {
  calculateSubjectAttendance,
  type SubjectAttendance,
} from "@quadmate/common/attendance/calculateSubjectAttendance";
import type { Subject } from "@quadmate/common/timetable/timetableRecords";
import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";
import { useRecordGroup, useRecordSelector } from "./useRecords";

export function useSubjectAttendance(subject: Subject): Attendance {
  const marks = useRecordGroup("attendanceMarks", subject.id);
  return useMemo(() => calculateSubjectAttendance(subject, marks), [marks, subject]);
}

export function useAttendanceList(subjects: readonly Subject[]): SubjectAttendance[] {
  const markGroups = useRecordSelector(
    useShallow((records) => subjects.map(({ id }) => records.listGroup("attendanceMarks", id))),
  );
  return useMemo(
    () =>
      subjects.map((subject, index) => ({
        subject,
        attendance: calculateSubjectAttendance(subject, markGroups[index] ?? []),
      })),
    [markGroups, subjects],
  );
}
