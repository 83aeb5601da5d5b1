import { toLocalDate, type DateRange } from "@quadmate/common/dates/localDate";
import { proposeTermDates } from "@quadmate/common/terms/proposeTermDates";
import type { Term } from "@quadmate/common/timetable/timetableRecords";
import { useTranslation } from "react-i18next";
import { useLocale } from "../providers/LocaleProvider";
import { useServices } from "../providers/ServicesProvider";

/** Returns a function that builds an unsaved term with a new id, named after its first month. */
export function useProposeTerm() {
  const { t } = useTranslation("timetable");
  const { formatDate } = useLocale();
  const { generateId } = useServices();

  return function proposeTerm(range: DateRange = proposeTermDates(toLocalDate(Date.now()))): Term {
    return {
      id: generateId(),
      name: t("terms.defaultName", { month: formatDate(range.startDate, "monthWithYear") }),
      startDate: range.startDate,
      endDate: range.endDate,
      archived: false,
    };
  };
}
