import { toLocalDate, type LocalDate } from "@quadmate/common/dates/localDate";
import type { WeekLayout } from "@quadmate/common/timetable/weekGeometry";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { FLOATING_BUTTON_INSET } from "../../../components/buttons/FloatingButton";
import { useNow } from "../../../hooks/useNow";
import { DayColumn, type DayColumnActions } from "./DayColumn";
import { DayHeader } from "./DayHeader";
import { getColumnWidth, GRID_END_PADDING, GRID_MARGIN, GUTTER_WIDTH } from "./gridMetrics";
import { HolidayColumn } from "./HolidayColumn";
import { HourLines, NowLine } from "./TimeLines";

export interface WeekGridProps extends DayColumnActions {
  week: WeekLayout;
  onPressDay?: (date: LocalDate) => void;
}

const CONTENT_STYLE = {
  paddingTop: 8,
  paddingRight: GRID_END_PADDING,
  paddingBottom: FLOATING_BUTTON_INSET,
};

export function WeekGrid({ week, onPressDay, ...columnActions }: WeekGridProps) {
  const now = useNow();
  const today = toLocalDate(now);
  const width = getColumnWidth(useWindowDimensions().width, week.days.length);

  return (
    <View className="flex-1 rounded-t-card bg-surface" style={{ marginHorizontal: GRID_MARGIN }}>
      <View className="flex-row" style={{ paddingLeft: GUTTER_WIDTH }}>
        {week.days.map(({ date }) => (
          <DayHeader
            key={date}
            date={date}
            width={width}
            isToday={date === today}
            onPress={onPressDay}
          />
        ))}
      </View>
      <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={CONTENT_STYLE}>
        <View>
          <HourLines hours={week.hours} />
          {week.days.some(({ date }) => date === today) && <NowLine week={week} now={now} />}
          <View className="absolute inset-y-0 flex-row" style={{ left: GUTTER_WIDTH }}>
            {week.days.map((day) =>
              day.holiday ? (
                <HolidayColumn key={day.date} name={day.holiday.name} width={width} />
              ) : (
                <DayColumn
                  key={day.date}
                  day={day}
                  week={week}
                  width={width}
                  now={now}
                  {...columnActions}
                />
              ),
            )}
          </View>
        </View>
      </ScrollView>
    </View>
  );
}
