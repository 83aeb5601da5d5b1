import type { LocalDate } from "@quadmate/common/dates/localDate";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { IconTile } from "../../components/icons/IconTile";
import { ListCard } from "../../components/lists/ListCard";
import { ListRow } from "../../components/lists/ListRow";
import type { Timetable } from "../../hooks/useTimetable";
import { useTheme } from "../../providers/ThemeProvider";

export function NoClassesCard({ timetable, date }: { timetable: Timetable; date: LocalDate }) {
  const { t } = useTranslation("today");
  const navigation = useNavigation();
  const { tones } = useTheme();
  const { term, holidays } = timetable;
  const holiday = holidays.find((entry) => entry.date === date);

  return (
    <ListCard>
      {term && date > term.endDate ? (
        <ListRow
          leading={<IconTile icon="flag-checkered" colors={tones.accent} />}
          title={t("classes.termEnded", { termName: term.name })}
          subtitle={t("classes.termEndedMessage")}
          onPress={() => navigation.navigate("Terms")}
        />
      ) : (
        <ListRow
          leading={<IconTile icon={holiday ? "party-popper" : "beach"} colors={tones.success} />}
          title={holiday?.name ?? t("classes.none")}
          subtitle={t(holiday ? "classes.holidayMessage" : "classes.noneMessage")}
        />
      )}
    </ListCard>
  );
}
