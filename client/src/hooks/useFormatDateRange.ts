import type { DateStyle } from "@quadmate/common/dates/createDateFormatter";
import type { DateRange } from "@quadmate/common/dates/localDate";
import { useLocale } from "../providers/LocaleProvider";

export function useFormatDateRange() {
  const { formatDate } = useLocale();
  return function formatDateRange({ startDate, endDate }: DateRange, style: DateStyle = "short") {
    const startLabel = formatDate(startDate, style);
    return startDate === endDate ? startLabel : `${startLabel} – ${formatDate(endDate, style)}`;
  };
}
