import type { DateRange } from "@quadmate/common/dates/localDate";
import { countTermWeeks, getWeekNumber } from "@quadmate/common/terms/termWeeks";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../../../components/buttons/IconButton";
import { Text } from "../../../components/text/Text";
import { useFormatDateRange } from "../../../hooks/useFormatDateRange";
import { useLocale } from "../../../providers/LocaleProvider";

interface WeekHeaderProps {
  term: DateRange;
  visibleRange: DateRange;
  onStep: (weekCount: number) => void;
}

export function WeekHeader({ term, visibleRange, onStep }: WeekHeaderProps) {
  const { t } = useTranslation("timetable");
  const { firstWeekday } = useLocale();
  const formatDateRange = useFormatDateRange();

  function describeWeek(): string {
    const weekNumber = getWeekNumber(term, visibleRange.startDate, firstWeekday);
    if (weekNumber < 1) return t("grid.beforeTerm");
    if (weekNumber > countTermWeeks(term, firstWeekday)) return t("grid.afterTerm");
    return t("grid.weekNumber", { weekNumber });
  }

  return (
    <View className="-mt-2 flex-row items-center px-1.5 pb-1">
      <IconButton icon="chevron-left" label={t("grid.previousWeek")} onPress={() => onStep(-1)} />
      <Text aria-live="polite" color="text-muted" className="flex-1 text-center">
        <Text bold>{formatDateRange(visibleRange)}</Text> · {describeWeek()}
      </Text>
      <IconButton icon="chevron-right" label={t("grid.nextWeek")} onPress={() => onStep(1)} />
    </View>
  );
}
