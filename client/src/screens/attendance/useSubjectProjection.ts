import {
  projectAttendance,
  sumAttendanceWeights,
} from "@quadmate/common/attendance/projectAttendance";
import type { Subject } from "@quadmate/common/timetable/timetableRecords";
import { useTranslation } from "react-i18next";
import { useSubjectAttendance } from "../../hooks/useAttendance";
import { useRecord, useRecordGroup } from "../../hooks/useRecords";
import { useUnmarkedClasses } from "../../hooks/useUnmarkedClasses";

/** A subject's attendance, and the best percentage that its remaining classes can reach. */
export function useSubjectProjection(subject: Subject) {
  const { t } = useTranslation("attendance");
  const attendance = useSubjectAttendance(subject);
  const isArchived = useRecord("terms", subject.termId)?.archived ?? false;
  const remaining = useUnmarkedClasses(useRecordGroup("classSlots", subject.id), "remaining");
  const remainingCount = isArchived ? 0 : sumAttendanceWeights(remaining);
  const { percentage } = projectAttendance(attendance, { attendedCount: remainingCount });
  const bestPossibleLabel =
    remainingCount > 0 ? t("subject.bestPossible", { count: remainingCount, percentage }) : null;

  return { attendance, isArchived, remainingCount, bestPossibleLabel };
}
