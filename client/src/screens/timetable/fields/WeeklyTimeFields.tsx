import type { ClassDetails } from "@quadmate/common/timetable/classTime";
import { useController } from "react-hook-form";
import { ClassDetailsFields } from "./ClassDetailsFields";
import type { WeeklyTimeValues } from "./classFormSchemas";
import { RepeatField, type RepeatFieldProps } from "./RepeatField";
import { WeekdayPicker } from "./WeekdayPicker";

interface WeeklyTimeFieldsProps extends RepeatFieldProps {
  otherClasses: readonly ClassDetails[];
  allowsMultipleDays?: boolean;
}

export function WeeklyTimeFields({
  otherClasses,
  allowsMultipleDays,
  ...repeatProps
}: WeeklyTimeFieldsProps) {
  const { field, fieldState } = useController<WeeklyTimeValues, "weekdays">({ name: "weekdays" });
  const weekdays = field.value;

  function selectWeekday(weekday: number) {
    if (!allowsMultipleDays) field.onChange([weekday]);
    else if (weekdays.includes(weekday)) field.onChange(weekdays.filter((day) => day !== weekday));
    else field.onChange([...weekdays, weekday]);
  }

  return (
    <>
      <WeekdayPicker
        weekdays={weekdays}
        onSelect={selectWeekday}
        allowsMultiple={allowsMultipleDays}
        error={fieldState.error?.message}
      />
      <ClassDetailsFields otherClasses={otherClasses}>
        <RepeatField {...repeatProps} />
      </ClassDetailsFields>
    </>
  );
}
