import { isDateInRange } from "@quadmate/common/dates/dateRanges";
import { addDaysToDate, type LocalDate } from "@quadmate/common/dates/localDate";
import type { ClassOccurrence } from "@quadmate/common/timetable/expandClassSlots";
import { findDefaultWeekStart } from "@quadmate/common/timetable/findDefaultWeekStart";
import type { ClassSlot, Term } from "@quadmate/common/timetable/timetableRecords";
import { layOutWeek } from "@quadmate/common/timetable/weekGeometry";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { useToday } from "../../../hooks/useNow";
import { useRecord, useRecords } from "../../../hooks/useRecords";
import { useLocale } from "../../../providers/LocaleProvider";
import { FLOATING_SHADOW } from "../../../theme/theme";
import { ClassSheet } from "../ClassSheet";
import { WeekGrid, type WeekGridProps } from "./WeekGrid";
import { WeekHeader } from "./WeekHeader";
import { WeekSwipeArea } from "./WeekSwipeArea";

interface WeekBrowserProps extends Pick<WeekGridProps, "onPressCell" | "onPressDay"> {
  term: Term;
  slots: readonly ClassSlot[];
}

export function WeekBrowser({ term, slots, ...gridActions }: WeekBrowserProps) {
  const { t } = useTranslation("timetable");
  const { firstWeekday } = useLocale();
  const today = useToday();
  const holidays = useRecords("holidays");
  const [selectedWeekStart, setSelectedWeekStart] = useState<LocalDate | null>(null);
  const [selectedClass, setSelectedClass] = useState<ClassOccurrence | null>(null);
  const selectedSubject = useRecord("subjects", selectedClass?.slot.subjectId);

  const defaultWeekStart = findDefaultWeekStart({ term, slots, holidays }, today, firstWeekday);
  const weekStart = selectedWeekStart ?? defaultWeekStart;
  const week = useMemo(() => layOutWeek(slots, holidays, weekStart), [holidays, slots, weekStart]);

  function stepWeek(weekCount: number) {
    setSelectedWeekStart(addDaysToDate(weekStart, weekCount * 7));
  }

  return (
    <View className="flex-1">
      <WeekHeader term={term} visibleRange={week.visibleRange} onStep={stepWeek} />
      <WeekSwipeArea onStep={stepWeek}>
        <WeekGrid week={week} onPressClass={setSelectedClass} {...gridActions} />
      </WeekSwipeArea>
      {weekStart !== defaultWeekStart && isDateInRange(today, term) && (
        <View
          className="absolute bottom-4 left-4 rounded-control bg-background"
          style={FLOATING_SHADOW}
        >
          <Button
            variant="secondary"
            label={t(defaultWeekStart > today ? "grid.comingWeek" : "grid.thisWeek")}
            onPress={() => setSelectedWeekStart(null)}
          />
        </View>
      )}
      {selectedClass && selectedSubject && (
        <ClassSheet
          occurrence={selectedClass}
          subject={selectedSubject}
          term={term}
          onClose={() => setSelectedClass(null)}
        />
      )}
    </View>
  );
}
