import type { SkipProjection } from "@quadmate/common/attendance/projectAttendance";
import { i18n } from "../../translations/i18n";

export function summarizeProjections(projections: readonly SkipProjection[]) {
  const failures = projections.filter(({ projected }) => !projected.meetsTarget);
  const isSafe = failures.length === 0;
  const reportedProjections = isSafe ? projections : failures;
  const message = i18n.t(isSafe ? "attendance:planner.passing" : "attendance:planner.failing", {
    count: reportedProjections.length,
    subjectName: reportedProjections[0]?.subject.name,
  });
  return { isSafe, message };
}
