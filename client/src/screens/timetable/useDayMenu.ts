import type { LocalDate } from "@quadmate/common/dates/localDate";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useDialogs } from "../../providers/DialogProvider";
import { useLocale } from "../../providers/LocaleProvider";
import { useSession } from "../../providers/SessionProvider";

export function useDayMenu() {
  const { t } = useTranslation("timetable");
  const navigation = useNavigation();
  const { records } = useSession();
  const { showMenu } = useDialogs();
  const { formatDate } = useLocale();

  return function showDayMenu(date: LocalDate): void {
    const holiday = records.getRecord("holidays", date);
    showMenu({
      title: formatDate(date, "long"),
      message: holiday?.name,
      items: [
        !holiday && {
          icon: "calendar-plus",
          label: t("options.extraClass"),
          onPress: () => navigation.navigate("ExtraClass", { date }),
        },
        !holiday && {
          icon: "swap-horizontal",
          label: t("options.substituteDay"),
          onPress: () => navigation.navigate("SubstituteDay", { date }),
        },
        {
          icon: "beach",
          label: t(holiday ? "options.editHoliday" : "options.makeHoliday"),
          onPress: () => navigation.navigate("HolidayForm", { date }),
        },
      ],
    });
  };
}
