import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { FloatingButton } from "../../components/buttons/FloatingButton";
import { Banner } from "../../components/feedback/Banner";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { useIsFirstPullPending } from "../../hooks/useIsFirstPullPending";
import { useToday } from "../../hooks/useNow";
import { useTimetable } from "../../hooks/useTimetable";
import { WeekBrowser } from "./grid/WeekBrowser";
import { TimetableEmptyState } from "./TimetableEmptyState";
import { TimetableSkeleton } from "./TimetableSkeleton";
import { useDayMenu } from "./useDayMenu";

export function TimetablePane() {
  const { t } = useTranslation("timetable");
  const navigation = useNavigation();
  const { term, subjects, slots } = useTimetable();
  const isLoading = useIsFirstPullPending(term ? "subjects" : "terms");
  const showDayMenu = useDayMenu();
  const today = useToday();

  if (!term || subjects.length === 0) {
    return (
      <ScrollContent>{isLoading ? <TimetableSkeleton /> : <TimetableEmptyState />}</ScrollContent>
    );
  }

  return (
    <>
      {today > term.endDate && (
        <Banner
          tone="accent"
          icon="flag-checkered"
          className="mx-4 mb-3"
          title={t("grid.termEnded")}
          action={{ label: t("terms.newTitle"), onPress: () => navigation.navigate("TermForm") }}
        />
      )}
      <WeekBrowser
        // A new term or a new day returns the grid to the current week.
        key={`${term.id} ${today}`}
        term={term}
        slots={slots}
        onPressDay={showDayMenu}
        onPressCell={(date, hour) => navigation.navigate("SubjectForm", { cell: { date, hour } })}
      />
      <FloatingButton
        label={t("grid.addClass")}
        onPress={() => navigation.navigate("SubjectForm")}
      />
    </>
  );
}
