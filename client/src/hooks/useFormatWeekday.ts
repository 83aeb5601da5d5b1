import { REFERENCE_DATE } from "@quadmate/common/dates/createDateFormatter";
import { getNextWeekdayDate } from "@quadmate/common/dates/localDate";
import { useLocale } from "../providers/LocaleProvider";

export function useFormatWeekday() {
  const { formatDate } = useLocale();
  return function formatWeekday(weekday: number, style: "weekday" | "shortWeekday" = "weekday") {
    return formatDate(getNextWeekdayDate(REFERENCE_DATE, weekday), style);
  };
}
