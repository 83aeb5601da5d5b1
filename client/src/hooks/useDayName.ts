import { countDaysBetween, type LocalDate } from "@quadmate/common/dates/localDate";
import { useTranslation } from "react-i18next";
import { useLocale } from "../providers/LocaleProvider";
import { useToday } from "./useNow";

/** Returns a function that names a date: Today, Tomorrow, Yesterday, a near weekday, or "10 Feb". */
export function useDayName(): (date: LocalDate) => string {
  const { t } = useTranslation("today");
  const { formatDate } = useLocale();
  const today = useToday();

  return (date) => {
    const dayOffset = countDaysBetween(today, date);
    if (dayOffset === 0) return t("title");
    if (dayOffset === 1) return t("tomorrow");
    if (dayOffset === -1) return t("yesterday");
    return formatDate(date, Math.abs(dayOffset) < 7 ? "weekday" : "short");
  };
}
