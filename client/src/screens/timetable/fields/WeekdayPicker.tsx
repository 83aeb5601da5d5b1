import { listWeekdays } from "@quadmate/common/dates/weekdays";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Field } from "../../../components/inputs/Field";
import { Text } from "../../../components/text/Text";
import { useFormatWeekday } from "../../../hooks/useFormatWeekday";
import { useLocale } from "../../../providers/LocaleProvider";

interface WeekdayPickerProps {
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
  allowsMultiple?: boolean;
  label?: string;
  error?: string;
}

export function WeekdayPicker({
  weekdays,
  onChange,
  allowsMultiple,
  label,
  error,
}: WeekdayPickerProps) {
  const { t } = useTranslation("timetable");
  const { firstWeekday } = useLocale();
  const formatWeekday = useFormatWeekday();

  function toggleWeekday(weekday: number): number[] {
    return weekdays.includes(weekday)
      ? weekdays.filter((other) => other !== weekday)
      : [...weekdays, weekday];
  }

  return (
    <Field label={label ?? t(allowsMultiple ? "fields.days" : "fields.day")} error={error}>
      <View className="-mx-0.5 flex-row">
        {listWeekdays(firstWeekday).map((weekday) => {
          const isSelected = weekdays.includes(weekday);
          return (
            <Pressable
              key={weekday}
              role={allowsMultiple ? "checkbox" : "radio"}
              aria-checked={isSelected}
              aria-label={formatWeekday(weekday)}
              onPress={() => onChange(allowsMultiple ? toggleWeekday(weekday) : [weekday])}
              className="flex-1 px-0.5 active:opacity-70"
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
