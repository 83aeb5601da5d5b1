import { projectTarget, type CgpaTarget } from "@quadmate/common/grades/calculateGpa";
import {
  GRADE_SCALE_SETTING,
  TARGET_CGPA_SETTING,
  UPCOMING_CREDITS_SETTING,
} from "@quadmate/common/grades/gradeSettings";
import type { GradeSummary } from "@quadmate/common/grades/summarizeGrades";
import { useTranslation } from "react-i18next";
import { useSetting } from "../../hooks/useSetting";
import type { Tone } from "../../theme/theme";
import { useGradeFormatter } from "./useGradeFormatter";

export function useCgpaTarget(summary: GradeSummary) {
  const { t } = useTranslation("grades");
  const { formatGpa, formatCredits } = useGradeFormatter();
  const [scaleMax] = useSetting(GRADE_SCALE_SETTING);
  const [targetCgpa, saveTargetCgpa] = useSetting(TARGET_CGPA_SETTING);
  const [upcomingCredits, saveUpcomingCredits] = useSetting(UPCOMING_CREDITS_SETTING);
  // A target that was set on a larger scale no longer applies.
  const hasTarget = targetCgpa !== null && upcomingCredits !== null && targetCgpa <= scaleMax;

  function saveTarget(target: CgpaTarget | null): void {
    saveTargetCgpa(target?.targetCgpa ?? null);
    saveUpcomingCredits(target?.upcomingCredits ?? null);
  }

  function describeTarget(target: CgpaTarget): { tone: Tone; message: string } {
    const projection = projectTarget(summary.currentGrades, target, scaleMax);
    const credits = formatCredits(target.upcomingCredits);
    switch (projection.status) {
      case "guaranteed":
        return { tone: "success", message: t("target.guaranteed", { credits }) };
      case "reachable":
        return {
          tone: "accent",
          message: t("target.reachable", { credits, gpa: formatGpa(projection.requiredGpa) }),
        };
      case "unreachable":
        return {
          tone: "warning",
          message: t("target.unreachable", { credits, gpa: formatGpa(projection.maxCgpa) }),
        };
    }
  }

  return {
    target: hasTarget ? { targetCgpa, upcomingCredits } : null,
    scaleMax,
    saveTarget,
    describeTarget,
  };
}
