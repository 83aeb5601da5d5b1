import type { Attendance, AttendanceStatus } from "@quadmate/common/attendance/calculateAttendance";
import type { ColorName } from "../../theme/theme";
import { i18n } from "../../translations/i18n";

export const STATUS_COLORS: Record<AttendanceStatus, { onSurface: ColorName; onHero: ColorName }> =
  {
    empty: { onSurface: "text-muted", onHero: "on-hero-muted" },
    safe: { onSurface: "success", onHero: "hero-success" },
    atLimit: { onSurface: "warning", onHero: "hero-warning" },
    belowTarget: { onSurface: "danger", onHero: "hero-danger" },
    unreachable: { onSurface: "danger", onHero: "hero-danger" },
  };

/** `advice` is a fragment ("can skip 2"); `headline` is a sentence ("You can skip 2"). */
export function formatAdvice(
  attendance: Attendance,
  form: "advice" | "headline" = "advice",
): string {
  const count = attendance.requiredCount || attendance.skippableCount;
  return i18n.t(`${form}.${attendance.status}`, { ns: "attendance", count });
}

/** "90% · can skip 2" */
export function formatAttendanceSummary(attendance: Attendance): string {
  const advice = formatAdvice(attendance);
  return attendance.percentage === null ? advice : `${attendance.percentage}% · ${advice}`;
}

/** Replaces the advice for a subject of an archived term, which has no class left to skip. */
export function describeFinalResult({ status, meetsTarget }: Attendance): {
  label: string;
  color: ColorName;
} {
  if (status === "empty")
    return { label: i18n.t("attendance:finalResult.empty"), color: "text-muted" };
  if (meetsTarget) return { label: i18n.t("attendance:finalResult.met"), color: "success" };
  return { label: i18n.t("attendance:finalResult.missed"), color: "danger" };
}
