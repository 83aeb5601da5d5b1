import { toMinuteOfDay, type LocalTime } from "@quadmate/common/dates/localDate";
import type { TimeRange } from "@quadmate/common/timetable/classTime";
import {
  createTimeRange,
  getDurationMinutes,
  listUsedTimeRanges,
} from "@quadmate/common/timetable/entrySuggestions";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip, ChipRow } from "../../../components/buttons/Chip";
import { TimeField } from "../../../components/inputs/DateTimeFields";
import { useLocale } from "../../../providers/LocaleProvider";
import type { ClassDetailsValues } from "./classFormSchemas";

/** The times of `otherClasses` are offered as one-tap choices. */
export function TimeRangeFields({ otherClasses }: { otherClasses: readonly TimeRange[] }) {
  const { t } = useTranslation("timetable");
  const { formatTimeRange } = useLocale();
  const { control, setValue } = useFormContext<ClassDetailsValues>();
  const [start, end] = useWatch({ control, name: ["start", "end"] });
  const usedRanges = listUsedTimeRanges(otherClasses);

  function setRange(range: TimeRange) {
    setValue("start", range.start, { shouldDirty: true });
    setValue("end", range.end, { shouldDirty: true, shouldValidate: true });
  }

  function keepDuration(nextStart: LocalTime) {
    const duration = getDurationMinutes({ start, end });
    if (duration > 0) setRange(createTimeRange(toMinuteOfDay(nextStart), duration));
  }

  return (
    <View className="gap-1">
      <View className="flex-row gap-3">
        <TimeField
          control={control}
          name="start"
          label={t("fields.start")}
          className="flex-1"
          onChange={keepDuration}
        />
        <TimeField control={control} name="end" label={t("fields.end")} className="flex-1" />
      </View>
      {usedRanges.length > 0 && (
        <ChipRow>
          {usedRanges.map((range) => (
            <Chip
              key={range.start + range.end}
              label={formatTimeRange(range.start, range.end)}
              isSelected={range.start === start && range.end === end}
              onPress={() => setRange(range)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}
