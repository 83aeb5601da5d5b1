import type { DateStyle } from "@quadmate/common/dates/createDateFormatter";
import { getEarlierDate } from "@quadmate/common/dates/dateRanges";
import type { DateRange, LocalDate } from "@quadmate/common/dates/localDate";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { DateField } from "../../../components/inputs/DateTimeFields";

interface DateRangeFieldsProps {
  dateStyle: DateStyle;
  hint?: string;
  onChangeStartDate: (startDate: LocalDate) => void;
}

/** The `startDate` and `endDate` of the enclosing form. */
export function DateRangeFields({ dateStyle, hint, onChangeStartDate }: DateRangeFieldsProps) {
  const { t } = useTranslation("timetable");
  const { control } = useFormContext<DateRange>();
  const [startDate, endDate] = useWatch({ control, name: ["startDate", "endDate"] });

  return (
    <>
      <DateField
        control={control}
        name="startDate"
        label={t("dateRange.start")}
        dateStyle={dateStyle}
        onChange={onChangeStartDate}
      />
      <DateField
        control={control}
        name="endDate"
        label={t("dateRange.end")}
        dateStyle={dateStyle}
        hint={hint}
        // The picker opens on `endDate`, so its bounds include that date even while it is invalid.
        minimumDate={getEarlierDate(startDate, endDate)}
      />
    </>
  );
}
