import type { DateRange } from "@quadmate/common/dates/localDate";
import type { ComponentProps } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { DateField } from "../../../components/inputs/DateTimeFields";

type ClassDateFieldProps<Values extends FieldValues, Output> = Pick<
  ComponentProps<typeof DateField<Values, Output>>,
  "control" | "name"
> & { term: DateRange };

/** Picks a date within `term`. */
export function ClassDateField<Values extends FieldValues, Output>({
  term,
  ...fieldProps
}: ClassDateFieldProps<Values, Output>) {
  const { t } = useTranslation("timetable");
  return (
    <DateField
      {...fieldProps}
      label={t("fields.date")}
      dateStyle="long"
      minimumDate={term.startDate}
      maximumDate={term.endDate}
    />
  );
}
