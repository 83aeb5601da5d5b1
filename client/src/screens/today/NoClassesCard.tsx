import { isDateInRange } from "@quadmate/common/dates/dateRanges";
import type { LocalDate } from "@quadmate/common/dates/localDate";
import type { Holiday, Term } from "@quadmate/common/timetable/timetableRecords";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { IconTile } from "../../components/icons/IconTile";
import { ListCard } from "../../components/lists/ListCard";
import { ListRow } from "../../components/lists/ListRow";
import type { Timetable } from "../../hooks/useTimetable";
import { useLocale } from "../../providers/LocaleProvider";
import { useTheme } from "../../providers/ThemeProvider";

export function NoClassesCard({ timetable, date }: { timetable: Timetable; date: LocalDate }) {
  const { term, holidays } = timetable;
  return (
    <ListCard>
      {term && !isDateInRange(date, term) ? (
        <OutsideTermRow term={term} hasEnded={date > term.endDate} />
      ) : (
        <NoClassesRow holiday={holidays.find((holiday) => holiday.date === date)} />
      )}
    </ListCard>
  );
}

function OutsideTermRow({ term, hasEnded }: { term: Term; hasEnded: boolean }) {
  const { t } = useTranslation("today");
  const navigation = useNavigation();
  const { formatDate } = useLocale();
  const { tones } = useTheme();
  const phase = hasEnded ? "afterTerm" : "beforeTerm";

  return (
    <ListRow
      leading={
        <IconTile icon={hasEnded ? "flag-checkered" : "calendar-range"} colors={tones.accent} />
      }
      title={t(`classes.${phase}`, { termName: term.name })}
      subtitle={t(`classes.${phase}Message`, { startDate: formatDate(term.startDate) })}
      onPress={() => navigation.navigate("Terms")}
    />
  );
}

function NoClassesRow({ holiday }: { holiday: Holiday | undefined }) {
  const { t } = useTranslation("today");
  const { tones } = useTheme();

  return (
    <ListRow
      leading={<IconTile icon={holiday ? "party-popper" : "beach"} colors={tones.success} />}
      title={holiday?.name ?? t("classes.none")}
      subtitle={t(holiday ? "classes.holidayMessage" : "classes.noneMessage")}
    />
  );
}
