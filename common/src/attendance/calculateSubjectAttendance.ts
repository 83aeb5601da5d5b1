import type { Subject } from "../timetable/timetableRecords";
import type { AttendanceMark } from "./attendanceMark";
import { calculateAttendance, calculatePercentage, type Attendance } from "./calculateAttendance";

export interface SubjectAttendance {
  subject: Subject;
  attendance: Attendance;
}

/** Cancelled and unmarked classes are not counted. */
export function calculateSubjectAttendance(
  subject: Subject,
  marks: readonly AttendanceMark[],
): Attendance {
  let attendedCount = subject.initialAttendedCount;
  let skippedCount = subject.initialSkippedCount;
  for (const { value, attendanceWeight } of marks) {
    if (value === "went") attendedCount += attendanceWeight;
    if (value === "bunked") skippedCount += attendanceWeight;
  }
  return calculateAttendance({ attendedCount, skippedCount, targetPct: subject.targetPct });
}

/** `belowTargetCount` accompanies the percentage, which alone could hide a failing subject. */
export function calculateOverallAttendance(subjects: readonly SubjectAttendance[]) {
  const counts = { attendedCount: 0, skippedCount: 0 };
  for (const { attendance } of subjects) {
    counts.attendedCount += attendance.attendedCount;
    counts.skippedCount += attendance.skippedCount;
  }
  return {
    ...counts,
    percentage: calculatePercentage(counts),
    belowTargetCount: subjects.filter(({ attendance }) => !attendance.meetsTarget).length,
  };
}

function getMargin({ status, skippableCount, requiredCount }: Attendance): number {
  if (status === "empty") return Number.MAX_SAFE_INTEGER;
  return requiredCount === null ? Number.MIN_SAFE_INTEGER : skippableCount - requiredCount;
}

/** The subject with the least room to skip comes first; subjects with no marks come last. */
export function sortByUrgency(subjects: readonly SubjectAttendance[]): SubjectAttendance[] {
  return [...subjects].sort(
    (left, right) => getMargin(left.attendance) - getMargin(right.attendance),
  );
}
