import { clampDate, isDateInRange } from "@quadmate/common/dates/dateRanges";
import { addDaysToDate, getWeekStartDate } from "@quadmate/common/dates/localDate";
import type { ClassOccurrence } from "@quadmate/common/timetable/expandClassSlots";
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

/** Opens on the week of `term` that is nearest to today. */
export function WeekBrowser({ term, slots, ...gridActions }: WeekBrowserProps) {
  const { t } = useTranslation("timetable");
  const { firstWeekday } = useLocale();
  const today = useToday();
  const holidays = useRecords("holidays");
  const [weekOffset, setWeekOffset] = useState(0);
  const [selectedClass, setSelectedClass] = useState<ClassOccurrence | null>(null);
  const selectedSubject = useRecord("subjects", selectedClass?.slot.subjectId);

  const initialWeekStart = getWeekStartDate(clampDate(today, term), firstWeekday);
  const weekStart = addDaysToDate(initialWeekStart, weekOffset * 7);
  const week = useMemo(() => layOutWeek(slots, holidays, weekStart), [holidays, slots, weekStart]);

  function stepWeek(weekCount: number) {
    setWeekOffset((offset) => offset + weekCount);
  }

  return (
    <View className="flex-1">
      <WeekHeader term={term} visibleRange={week.visibleRange} onStep={stepWeek} />
      <WeekSwipeArea onStep={stepWeek}>
        <WeekGrid week={week} onPressClass={setSelectedClass} {...gridActions} />
      </WeekSwipeArea>
      {weekOffset !== 0 && isDateInRange(today, term) && (
        <View
          className="absolute bottom-4 left-4 rounded-control bg-background"
          style={FLOATING_SHADOW}
        >
          <Button variant="secondary" label={t("grid.thisWeek")} onPress={() => setWeekOffset(0)} />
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
