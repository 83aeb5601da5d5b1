import {
  addDaysToDate,
  getWeekStartDate,
  type DateRange,
  type LocalDate,
} from "@quadmate/common/dates/localDate";
import {
  findNextDate,
  isSameRecurrence,
  type Recurrence,
} from "@quadmate/common/timetable/recurrence";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Chip, ChipRow } from "../../../components/buttons/Chip";
import { Field } from "../../../components/inputs/Field";
import { useLocale } from "../../../providers/LocaleProvider";
import { useDescribeRecurrence } from "../useDescribeRecurrence";
import type { WeeklyTimeValues } from "./classFormSchemas";

export interface RepeatFieldProps {
  term: DateRange;
  /** The hint names the first class on or after this date. */
  fromDate: LocalDate;
}

export function RepeatField({ term, fromDate }: RepeatFieldProps) {
  const { t } = useTranslation("timetable");
  const { firstWeekday, formatDate } = useLocale();
  const describeRecurrence = useDescribeRecurrence(term);
  const { control, setValue } = useFormContext<WeeklyTimeValues>();
  const [weekdays, intervalWeeks, anchorDate] = useWatch({
    control,
    name: ["weekdays", "intervalWeeks", "anchorDate"],
  });

  const selected = { weekday: firstWeekday, intervalWeeks, anchorDate };
  const firstWeekStart = getWeekStartDate(term.startDate, firstWeekday);
  const options: Recurrence[] = [
    { ...selected, intervalWeeks: 1 },
    { ...selected, intervalWeeks: 2, anchorDate: firstWeekStart },
    { ...selected, intervalWeeks: 2, anchorDate: addDaysToDate(firstWeekStart, 7) },
    // Longer intervals come only from imported calendars.
    ...(intervalWeeks > 2 ? [selected] : []),
  ];
  const [nextDate] = weekdays
    .map((weekday) => findNextDate({ ...selected, weekday }, fromDate))
    .sort();

  function selectRecurrence(recurrence: Recurrence) {
    setValue("intervalWeeks", recurrence.intervalWeeks, { shouldDirty: true });
    setValue("anchorDate", recurrence.anchorDate, { shouldDirty: true });
  }

  return (
    <Field
      label={t("repeat.label")}
      hint={
        intervalWeeks > 1 && nextDate
          ? t("repeat.nextClass", { date: formatDate(nextDate) })
          : undefined
      }
    >
      <ChipRow>
        {options.map((option, index) => (
          <Chip
            key={index}
            label={describeRecurrence(option)}
            isSelected={isSameRecurrence(option, selected)}
            onPress={() => selectRecurrence(option)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
