import type { DateRange } from "@quadmate/common/dates/localDate";
import { useLocale } from "../providers/LocaleProvider";
import type { DateStyle } from "../services/locale/createDateFormatter";

export function useFormatDateRange() {
  const { formatDate } = useLocale();
  return function formatDateRange({ startDate, endDate }: DateRange, style: DateStyle = "short") {
    const startLabel = formatDate(startDate, style);
    return startDate === endDate ? startLabel : `${startLabel} – ${formatDate(endDate, style)}`;
  };
}
