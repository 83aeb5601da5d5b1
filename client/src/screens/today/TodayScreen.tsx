import { addDaysToDate, type LocalDate } from "@quadmate/common/dates/localDate";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { IconButton } from "../../components/buttons/IconButton";
import { DateDialog } from "../../components/inputs/DateTimeFields";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { TabScreen } from "../../components/layout/TabScreen";
import { useDayName } from "../../hooks/useDayName";
import { useIsFirstPullPending } from "../../hooks/useIsFirstPullPending";
import { useToday } from "../../hooks/useNow";
import { useTimetable, type Timetable } from "../../hooks/useTimetable";
import { useLocale } from "../../providers/LocaleProvider";
import { BudgetTile } from "../budget/BudgetTile";
import { UpcomingTasks } from "../tasks/UpcomingTasks";
import { TimetableEmptyState } from "../timetable/TimetableEmptyState";
import { AttendanceTile } from "./AttendanceTile";
import { DayClasses } from "./DayClasses";
import { TodaySkeleton } from "./TodaySkeleton";

export function TodayScreen() {
  const today = useToday();
  // A new day resets the selected date, so that the app never resumes on an outdated one.
  return <DayBrowser key={today} today={today} />;
}

function DayBrowser({ today }: { today: LocalDate }) {
  const { t } = useTranslation("today");
  const { formatDate } = useLocale();
  const getDayName = useDayName();
  const timetable = useTimetable();
  const [date, setDate] = useState(today);
  const [isPickingDate, setIsPickingDate] = useState(false);

  return (
    <TabScreen
      title={getDayName(date)}
      caption={formatDate(date, "long")}
      actions={
        timetable.subjects.length > 0 && (
          <IconButton
            icon="calendar-month-outline"
            label={t("pickDay")}
            onPress={() => setIsPickingDate(true)}
          />
        )
      }
    >
      <ScrollContent>
        {date === today ? (
          <TodayContent timetable={timetable} today={today} />
        ) : (
          <>
            <DayNavigation date={date} today={today} onSelect={setDate} />
            <DayClasses timetable={timetable} date={date} />
          </>
        )}
      </ScrollContent>
      {isPickingDate && (
        <DateDialog
          title={t("pickDay")}
          initialDate={date}
          onConfirm={setDate}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </TabScreen>
  );
}

function TodayContent({ timetable, today }: { timetable: Timetable; today: LocalDate }) {
  const isLoading = useIsFirstPullPending("subjects");
  const hasTimetable = timetable.subjects.length > 0;
  if (isLoading && !hasTimetable) return <TodaySkeleton />;

  return (
    <>
      {!hasTimetable && <TimetableEmptyState />}
      <View className="flex-row gap-3">
        {hasTimetable && <AttendanceTile subjects={timetable.subjects} />}
        <BudgetTile isFullWidth={!hasTimetable} />
      </View>
      {hasTimetable && <DayClasses timetable={timetable} date={today} />}
      <UpcomingTasks />
    </>
  );
}

interface DayNavigationProps {
  date: LocalDate;
  today: LocalDate;
  onSelect: (date: LocalDate) => void;
}

function DayNavigation({ date, today, onSelect }: DayNavigationProps) {
  const { t } = useTranslation("today");
  return (
    <View className="flex-row items-center justify-between rounded-control bg-surface px-1">
      <IconButton
        icon="chevron-left"
        label={t("previousDay")}
        onPress={() => onSelect(addDaysToDate(date, -1))}
      />
      <Button variant="link" label={t("backToToday")} onPress={() => onSelect(today)} />
      <IconButton
        icon="chevron-right"
        label={t("nextDay")}
        onPress={() => onSelect(addDaysToDate(date, 1))}
      />
    </View>
  );
}
