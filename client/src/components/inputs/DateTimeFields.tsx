import { REFERENCE_DATE, type DateStyle } from "@quadmate/common/dates/createDateFormatter";
import { toInstant, toLocalDate, toLocalTime } from "@quadmate/common/dates/localDate";
import type { LocalDate, LocalTime } from "@quadmate/common/dates/localDate";
import { useState } from "react";
import { useController, type FieldPathByValue, type FieldValues } from "react-hook-form";
import { useLocale } from "../../providers/LocaleProvider";
import { useServices } from "../../providers/ServicesProvider";
import type { ControlledFieldProps } from "./controlledField";
import { SelectField } from "./SelectField";

interface DateBounds {
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  startsWithYear?: boolean;
}

interface DateDialogProps extends DateBounds {
  title: string;
  initialDate: LocalDate;
  onConfirm: (date: LocalDate) => void;
  /** Called after confirming and after cancelling. */
  onClose: () => void;
}

/** The platform's date picker. It is open while mounted. */
export function DateDialog({ minimumDate, maximumDate, ...props }: DateDialogProps) {
  const { DateTimeDialog } = useServices();
  return (
    <DateTimeDialog
      mode="date"
      title={props.title}
      initialValue={toInstant(props.initialDate, "12:00")}
      minimumDate={minimumDate ? toInstant(minimumDate) : undefined}
      maximumDate={maximumDate ? toInstant(maximumDate, "23:59") : undefined}
      startsWithYear={props.startsWithYear}
      onCancel={props.onClose}
      onConfirm={(value) => {
        props.onClose();
        props.onConfirm(toLocalDate(value));
      }}
    />
  );
}

interface PickerFieldProps<Values extends FieldValues, Output> extends ControlledFieldProps<
  Values,
  Output
> {
  name: FieldPathByValue<Values, string | null>;
  placeholder?: string;
  /** Called after the form value has changed. */
  onChange?: (value: string) => void;
}

/** Binds a `LocalDate` form field to the platform's date picker. */
export function DateField<Values extends FieldValues, Output>(
  props: PickerFieldProps<Values, Output> & DateBounds & { dateStyle?: DateStyle },
) {
  const { formatDate } = useLocale();
  const { field, fieldState } = useController({ control: props.control, name: props.name });
  const [isOpen, setIsOpen] = useState(false);
  const date: LocalDate | null = field.value;

  return (
    <>
      <SelectField
        {...props}
        icon="calendar-outline"
        valueLabel={date ? formatDate(date, props.dateStyle ?? "shortWithYear") : null}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateDialog
          {...props}
          title={props.label}
          initialDate={date || toLocalDate(Date.now())}
          onClose={() => setIsOpen(false)}
          onConfirm={(value) => {
            field.onChange(value);
            props.onChange?.(value);
          }}
        />
      )}
    </>
  );
}

/** Binds a `LocalTime` form field to the platform's time picker. */
export function TimeField<Values extends FieldValues, Output>(
  props: PickerFieldProps<Values, Output>,
) {
  const { DateTimeDialog } = useServices();
  const { formatTime } = useLocale();
  const { field, fieldState } = useController({ control: props.control, name: props.name });
  const [isOpen, setIsOpen] = useState(false);
  const time: LocalTime | null = field.value;

  return (
    <>
      <SelectField
        {...props}
        icon="clock-outline"
        valueLabel={time ? formatTime(time) : null}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimeDialog
          mode="time"
          title={props.label}
          initialValue={toInstant(REFERENCE_DATE, time || "09:00")}
          onCancel={() => setIsOpen(false)}
          onConfirm={(value) => {
            setIsOpen(false);
            field.onChange(toLocalTime(value));
            props.onChange?.(toLocalTime(value));
          }}
        />
      )}
    </>
  );
}
