import type { LocalDate } from "@quadmate/common/dates/localDate";
import { Pressable, useWindowDimensions, View } from "react-native";
import { Text } from "../../../components/text/Text";
import { useLocale } from "../../../providers/LocaleProvider";
import { GRID_MAX_FONT_SCALE } from "./gridMetrics";

const MIN_SINGLE_LINE_WIDTH = 54;

interface DayHeaderProps {
  date: LocalDate;
  width: number;
  isToday: boolean;
  onPress?: (date: LocalDate) => void;
}

export function DayHeader({ date, width, isToday, onPress }: DayHeaderProps) {
  const { formatDate } = useLocale();
  const { fontScale } = useWindowDimensions();
  const separator = width / fontScale < MIN_SINGLE_LINE_WIDTH ? "\n" : " ";

  return (
    <Pressable
      role="button"
      aria-label={formatDate(date, "long")}
      disabled={!onPress}
      onPress={() => onPress?.(date)}
      className="min-h-11 justify-center px-px py-1 active:opacity-60"
      style={{ width }}
    >
      <View className={`rounded-xl py-1 ${isToday ? "bg-accent" : "bg-transparent"}`}>
        <Text
          variant="caption"
          bold
          color={isToday ? "on-accent" : "text-muted"}
          maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
          className="text-center"
        >
          {formatDate(date, "shortWeekday") + separator + formatDate(date, "day")}
        </Text>
      </View>
    </Pressable>
  );
}
