import { listWeekdays } from "@quadmate/common/dates/weekdays";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Field } from "../../../components/inputs/Field";
import { Text } from "../../../components/text/Text";
import { useFormatWeekday } from "../../../hooks/useFormatWeekday";
import { useIsNarrowLayout } from "../../../hooks/useIsNarrowLayout";
import { useLocale } from "../../../providers/LocaleProvider";

interface WeekdayPickerProps {
  weekdays: number[];
  onSelect: (weekday: number) => void;
  allowsMultiple?: boolean;
  label?: string;
  error?: string;
}

export function WeekdayPicker({
  weekdays,
  onSelect,
  allowsMultiple,
  label,
  error,
}: WeekdayPickerProps) {
  const { t } = useTranslation("timetable");
  const { firstWeekday } = useLocale();
  const formatWeekday = useFormatWeekday();
  // Seven 44-point buttons do not fit in one narrow row.
  const widthClassName = useIsNarrowLayout() ? "w-1/4" : "flex-1";

  return (
    <Field label={label ?? t(allowsMultiple ? "fields.days" : "fields.day")} error={error}>
      <View className="-m-0.5 flex-row flex-wrap">
        {listWeekdays(firstWeekday).map((weekday) => {
          const isSelected = weekdays.includes(weekday);
          return (
            <Pressable
              key={weekday}
              role={allowsMultiple ? "checkbox" : "radio"}
              aria-checked={isSelected}
              aria-label={formatWeekday(weekday)}
              onPress={() => onSelect(weekday)}
              className={`p-0.5 active:opacity-70 ${widthClassName}`}
            >
              <View
                className={`min-h-11 items-center justify-center rounded-xl ${isSelected ? "bg-accent" : "bg-surface"}`}
              >
                <Text
                  variant="small"
                  bold
                  color={isSelected ? "on-accent" : "text"}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                >
                  {formatWeekday(weekday, "shortWeekday")}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
}
