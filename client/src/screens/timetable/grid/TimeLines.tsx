import { toLocalTime, toMinuteOfDay } from "@quadmate/common/dates/localDate";
import {
  getMinuteOffset,
  HOUR_HEIGHT,
  type WeekLayout,
} from "@quadmate/common/timetable/weekGeometry";
import { View } from "react-native";
import { Text } from "../../../components/text/Text";
import { useLocale } from "../../../providers/LocaleProvider";
import { GRID_MAX_FONT_SCALE, GUTTER_WIDTH } from "./gridMetrics";

const NOW_DOT_SIZE = 8;

export function HourLines({ hours }: { hours: number[] }) {
  const { uses24HourClock = true } = useLocale();
  return (
    <View aria-hidden>
      {hours.map((hour) => (
        <View key={hour} className="flex-row items-start" style={{ height: HOUR_HEIGHT }}>
          <Text
            variant="caption"
            color="text-muted"
            maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
            className="-mt-2 text-center"
            style={{ width: GUTTER_WIDTH }}
          >
            {uses24HourClock ? hour : hour % 12 || 12}
          </Text>
          <View className="h-px flex-1 bg-border" />
        </View>
      ))}
    </View>
  );
}

export function NowLine({ week, now }: { week: WeekLayout; now: number }) {
  const offset = getMinuteOffset(toMinuteOfDay(toLocalTime(now)), week.startHour);
  if (offset < 0 || offset > week.hours.length * HOUR_HEIGHT) return null;

  return (
    <View
      testID="now-line"
      className="absolute right-0 flex-row items-center"
      style={{ top: offset - NOW_DOT_SIZE / 2, left: GUTTER_WIDTH - NOW_DOT_SIZE + 1 }}
    >
      <View
        className="rounded-full bg-danger"
        style={{ width: NOW_DOT_SIZE, height: NOW_DOT_SIZE }}
      />
      <View className="h-0.5 flex-1 bg-danger" />
    </View>
  );
}
