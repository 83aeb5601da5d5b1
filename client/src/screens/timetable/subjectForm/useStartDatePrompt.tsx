import type { DateRange, LocalDate } from "@quadmate/common/dates/localDate";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { DateDialog } from "../../../components/inputs/DateTimeFields";
import { useToday } from "../../../hooks/useNow";
import { useDialogs } from "../../../providers/DialogProvider";

/** `fromDate` is null for the whole term. */
type StartDateHandler = (fromDate: LocalDate | null) => Promise<void>;

/** Asks from when changed times apply. The caller renders `startDateDialog`. */
export function useStartDatePrompt(term: DateRange) {
  const { t } = useTranslation("timetable");
  const { showMenu } = useDialogs();
  const today = useToday();
  const [request, setRequest] = useState<{ onSelect: StartDateHandler } | null>(null);

  function promptForStartDate(onSelect: StartDateHandler): void {
    showMenu({
      title: t("scope.timesTitle"),
      items: [
        {
          icon: "calendar-today-outline",
          label: t("scope.fromToday"),
          description: t("scope.followingDescription"),
          onPress: () => onSelect(today),
        },
        {
          icon: "calendar-arrow-right",
          label: t("scope.fromDate"),
          onPress: () => setRequest({ onSelect }),
        },
        {
          icon: "calendar-multiple",
          label: t("scope.wholeTerm"),
          description: t("scope.allDescription"),
          onPress: () => onSelect(null),
        },
      ],
    });
  }

  const startDateDialog = request && (
    <DateDialog
      title={t("scope.timesTitle")}
      initialDate={today}
      minimumDate={term.startDate}
      maximumDate={term.endDate}
      onConfirm={request.onSelect}
      onClose={() => setRequest(null)}
    />
  );

  return { promptForStartDate, startDateDialog };
}
