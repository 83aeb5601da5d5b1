import { toMinuteOfDay } from "@quadmate/common/dates/localDate";
import { isWeekend, listWeekdays } from "@quadmate/common/dates/weekdays";
import type { SlotPattern } from "@quadmate/common/timetable/timetableRecords";
import { View } from "react-native";
import { Text } from "../../components/text/Text";
import { useFormatWeekday } from "../../hooks/useFormatWeekday";
import { useLocale } from "../../providers/LocaleProvider";
import { createPalette } from "../../theme/theme";

export type ColoredPattern = SlotPattern & { colorIndex: number };

const COLUMN_HEIGHT = 84;
const BLOCK_GAP = 2;
const MIN_VISIBLE_MINUTES = { start: 9 * 60, end: 16 * 60 };
/** The hero card is dark in both colour schemes. */
const HERO_PALETTE = createPalette("dark");

/** A miniature week grid of `patterns`, for a hero card. */
export function WeekThumbnail({ patterns }: { patterns: readonly ColoredPattern[] }) {
  const { firstWeekday } = useLocale();
  const formatWeekday = useFormatWeekday();
  const blocksByTime = new Map(
    patterns.map((pattern) => [`${pattern.weekday} ${pattern.start}`, pattern]),
  );
  const blocks = [...blocksByTime.values()];
  const startMinute = Math.min(
    MIN_VISIBLE_MINUTES.start,
    ...blocks.map(({ start }) => toMinuteOfDay(start)),
  );
  const endMinute = Math.max(
    MIN_VISIBLE_MINUTES.end,
    ...blocks.map(({ end }) => toMinuteOfDay(end)),
  );
  const getOffset = (time: string) =>
    ((toMinuteOfDay(time) - startMinute) / (endMinute - startMinute)) * COLUMN_HEIGHT;

  const weekdays = listWeekdays(firstWeekday).filter(
    (weekday) => !isWeekend(weekday) || blocks.some((block) => block.weekday === weekday),
  );

  return (
    <View aria-hidden className="flex-row gap-1.5">
      {weekdays.map((weekday) => (
        <View key={weekday} className="flex-1 gap-1">
          <View className="rounded-lg bg-white/10 p-1">
            <View style={{ height: COLUMN_HEIGHT - BLOCK_GAP }}>
              {blocks
                .filter((block) => block.weekday === weekday)
                .map(({ start, end, colorIndex }) => (
                  <View
                    key={start}
                    className="absolute w-full rounded"
                    style={{
                      top: getOffset(start),
                      height: Math.max(BLOCK_GAP, getOffset(end) - getOffset(start) - BLOCK_GAP),
                      backgroundColor: HERO_PALETTE.getSubjectColors(colorIndex).strong,
                    }}
                  />
                ))}
            </View>
          </View>
          <Text variant="caption" color="on-hero-muted" numberOfLines={1} className="text-center">
            {formatWeekday(weekday, "shortWeekday")}
          </Text>
        </View>
      ))}
    </View>
  );
}
