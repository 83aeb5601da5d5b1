import { GRADE_DECIMAL_COUNT } from "@quadmate/common/grades/courseGrade";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useLocale } from "../../providers/LocaleProvider";

export function useGradeFormatter() {
  const { t } = useTranslation("grades");
  const { languageTag } = useLocale();

  return useMemo(() => {
    const gpaFormat = new Intl.NumberFormat(languageTag, { minimumFractionDigits: 2 });
    const numberFormat = new Intl.NumberFormat(languageTag, {
      maximumFractionDigits: GRADE_DECIMAL_COUNT,
    });
    return {
      formatGpa: (gpa: number | null) => (gpa === null ? "—" : gpaFormat.format(gpa)),
      formatNumber: (value: number) => numberFormat.format(value),
      formatCredits: (count: number) =>
        t("credits", { count, credits: numberFormat.format(count) }),
    };
  }, [languageTag, t]);
}
