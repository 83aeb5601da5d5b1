import type { ClassOccurrence } from "../timetable/expandClassSlots";
import { calculateAttendance, type Attendance, type AttendanceCounts } from "./calculateAttendance";
import type { SubjectAttendance } from "./calculateSubjectAttendance";

export interface SkipProjection extends SubjectAttendance {
  skippedCount: number;
  projected: Attendance;
}

export function projectAttendance(
  attendance: Attendance,
  { attendedCount = 0, skippedCount = 0 }: Partial<AttendanceCounts>,
): Attendance {
  return calculateAttendance({
    attendedCount: attendance.attendedCount + attendedCount,
    skippedCount: attendance.skippedCount + skippedCount,
    targetPct: attendance.targetPct,
  });
}

/** The attendance now and after each planned class, with the attended classes first. */
export function listProjectionSteps(attendance: Attendance, plan: AttendanceCounts): Attendance[] {
  return Array.from({ length: plan.attendedCount + plan.skippedCount + 1 }, (_, classCount) => {
    const attendedCount = Math.min(classCount, plan.attendedCount);
    return projectAttendance(attendance, {
      attendedCount,
      skippedCount: classCount - attendedCount,
    });
  });
}

export function sumAttendanceWeights(occurrences: readonly ClassOccurrence[]): number {
  return occurrences.reduce((sum, { slot }) => sum + slot.attendanceWeight, 0);
}

/** Projects each subject that has a class among `skippedClasses`. */
export function projectSkippedClasses(
  subjects: readonly SubjectAttendance[],
  skippedClasses: readonly ClassOccurrence[],
): SkipProjection[] {
  return subjects
    .map(({ subject, attendance }) => {
      const skippedCount = sumAttendanceWeights(
        skippedClasses.filter(({ slot }) => slot.subjectId === subject.id),
      );
      const projected = projectAttendance(attendance, { skippedCount });
      return { subject, attendance, skippedCount, projected };
    })
    .filter(({ skippedCount }) => skippedCount > 0);
}
