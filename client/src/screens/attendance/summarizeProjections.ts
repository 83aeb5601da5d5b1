import type { SkipProjection } from "@quadmate/common/attendance/projectAttendance";
import { i18n } from "../../translations/i18n";

export function summarizeProjections(projections: readonly SkipProjection[]) {
  const t = i18n.getFixedT(null, "attendance");
  const failures = projections.filter(({ projected }) => !projected.meetsTarget);
  const [firstFailure] = failures;
  const message = firstFailure
    ? t("planner.failing", { count: failures.length, subjectName: firstFailure.subject.name })
    : t("planner.passing", { count: projections.length });
  return { isSafe: !firstFailure, message };
}
