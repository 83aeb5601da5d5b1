import { fromMinuteOfDay, toInstant, type LocalDate } from "@quadmate/common/dates/localDate";
import type { ClassOccurrence } from "@quadmate/common/timetable/expandClassSlots";
import {
  getMinuteOffset,
  HOUR_HEIGHT,
  type BlockLayout,
  type DayLayout,
  type WeekLayout,
} from "@quadmate/common/timetable/weekGeometry";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useLocale } from "../../../providers/LocaleProvider";
import { ClassBlock } from "./ClassBlock";

const BLOCK_GAP = 3;

export interface DayColumnActions {
  onPressClass: (occurrence: ClassOccurrence) => void;
  /** Omitted for a read-only grid. */
  onPressCell?: (date: LocalDate, hour: number) => void;
}

interface DayColumnProps extends DayColumnActions {
  day: DayLayout;
  week: WeekLayout;
  width: number;
  now: number;
}

export function DayColumn({ day, week, width, now, onPressClass, onPressCell }: DayColumnProps) {
  const { t } = useTranslation("timetable");
  const { formatDate, formatTime } = useLocale();
  const dayName = formatDate(day.date, "weekday");

  function getBlockFrame({ startMinute, endMinute, laneIndex, laneCount }: BlockLayout) {
    const top = getMinuteOffset(startMinute, week.startHour);
    const laneWidth = width / laneCount;
    return {
      top: top + BLOCK_GAP / 2,
      left: laneIndex * laneWidth + BLOCK_GAP / 2,
      width: laneWidth - BLOCK_GAP,
      height: getMinuteOffset(endMinute, week.startHour) - top - BLOCK_GAP,
    };
  }

  return (
    <View style={{ width }}>
      {onPressCell &&
        week.hours.map((hour) => (
          <Pressable
            key={hour}
            role="button"
            aria-label={t("grid.addClassAt", {
              day: dayName,
              time: formatTime(fromMinuteOfDay(hour * 60)),
            })}
            onPress={() => onPressCell(day.date, hour)}
            className="rounded-lg active:bg-accent-soft"
            style={{ height: HOUR_HEIGHT }}
          />
        ))}
      {day.blocks.map((block) => (
        <ClassBlock
          key={block.occurrence.id}
          occurrence={block.occurrence}
          frame={getBlockFrame(block)}
          isPast={toInstant(day.date, block.occurrence.slot.end).getTime() <= now}
          onPress={() => onPressClass(block.occurrence)}
        />
      ))}
    </View>
  );
}
