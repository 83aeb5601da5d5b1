import { addDaysToDate, type LocalDate } from "@quadmate/common/dates/localDate";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { IconButton } from "../../components/buttons/IconButton";
import { ListSkeleton } from "../../components/feedback/Skeleton";
import { DateDialog } from "../../components/inputs/DateTimeFields";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { TabScreen } from "../../components/layout/TabScreen";
import { useDayName } from "../../hooks/useDayName";
import { useIsFirstPullPending } from "../../hooks/useIsFirstPullPending";
import { useToday } from "../../hooks/useNow";
import { useTimetable } from "../../hooks/useTimetable";
import { useLocale } from "../../providers/LocaleProvider";
import { BudgetTile } from "../budget/BudgetTile";
import { UpcomingTasks } from "../tasks/UpcomingTasks";
import { TimetableEmptyState } from "../timetable/TimetableEmptyState";
import { AttendanceTile } from "./AttendanceTile";
import { DayClasses } from "./DayClasses";

export function TodayScreen() {
  const { t } = useTranslation("today");
  const { formatDate } = useLocale();
  const getDayName = useDayName();
  const today = useToday();
  const timetable = useTimetable();
  const isLoading = useIsFirstPullPending("subjects");
  // Null follows the current date, also across midnight.
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const [isPickingDate, setIsPickingDate] = useState(false);
  const date = selectedDate ?? today;
  const hasTimetable = timetable.subjects.length > 0;

  function selectDate(nextDate: LocalDate) {
    setSelectedDate(nextDate === today ? null : nextDate);
  }

  return (
    <TabScreen
      title={getDayName(date)}
      caption={formatDate(date, "long")}
      actions={
        hasTimetable && (
          <IconButton
            icon="calendar-month-outline"
            label={t("pickDay")}
            onPress={() => setIsPickingDate(true)}
          />
        )
      }
    >
      <ScrollContent>
        {date !== today && <DayNavigation date={date} today={today} onSelect={selectDate} />}
        {!hasTimetable && (isLoading ? <ListSkeleton rowCount={3} /> : <TimetableEmptyState />)}
        {date === today && (
          <View className="flex-row gap-3">
            {hasTimetable && <AttendanceTile subjects={timetable.subjects} />}
            <BudgetTile isFullWidth={!hasTimetable} />
          </View>
        )}
        {hasTimetable && <DayClasses timetable={timetable} date={date} />}
        {date === today && <UpcomingTasks />}
      </ScrollContent>
      {isPickingDate && (
        <DateDialog
          title={t("pickDay")}
          initialDate={date}
          onConfirm={selectDate}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </TabScreen>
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
