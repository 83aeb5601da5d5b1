import { countRangeDays, isDateInRange } from "@quadmate/common/dates/dateRanges";
import type { LocalDate } from "@quadmate/common/dates/localDate";
import {
  createHolidayEdit,
  expandPeriod,
  groupHolidays,
  MAX_HOLIDAY_DAY_COUNT,
} from "@quadmate/common/holidays/holidayPeriods";
import { expandClassSlots } from "@quadmate/common/timetable/expandClassSlots";
import { holidaySchema, type Holiday } from "@quadmate/common/timetable/timetableRecords";
import { localDateSchema } from "@quadmate/common/validation/fieldSchemas";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { DeleteButton } from "../../components/buttons/DeleteButton";
import { Banner } from "../../components/feedback/Banner";
import { DateField } from "../../components/inputs/DateTimeFields";
import { TextField } from "../../components/inputs/TextField";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useToday } from "../../hooks/useNow";
import { useScheduleEditor } from "../../hooks/useScheduleEditor";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useTimetable } from "../../hooks/useTimetable";
import { useSession } from "../../providers/SessionProvider";
import type { ScreenProps } from "../../routes/routeParams";

/** Edits the holiday period that contains `date`, or adds one that starts on it. */
export function HolidayFormScreen({ route }: ScreenProps<"HolidayForm">) {
  const { t } = useTranslation(["holidays", "timetable", "common"]);
  const { records } = useSession();
  const { commitEdit } = useScheduleEditor();
  const { slots, holidays } = useTimetable();
  const today = useToday();
  const date = route.params?.date;
  const [editedPeriod] = useState(() =>
    groupHolidays(holidays).find((period) => date && isDateInRange(date, period)),
  );

  const schema = holidaySchema
    .pick({ name: true })
    .extend({ startDate: localDateSchema, endDate: localDateSchema })
    .refine((period) => period.startDate <= period.endDate, {
      path: ["endDate"],
      error: t("timetable:dateRange.endsBeforeStart"),
    })
    .refine((period) => countRangeDays(period) <= MAX_HOLIDAY_DAY_COUNT, {
      path: ["endDate"],
      error: t("form.tooLong", { count: MAX_HOLIDAY_DAY_COUNT }),
    });
  const { control, formState, handleSubmit, setValue } = useSchemaForm(
    schema,
    editedPeriod ?? { name: "", startDate: date ?? today, endDate: date ?? today },
  );
  const leaveForm = useDiscardGuard(formState.isDirty);
  const [startDate, endDate] = useWatch({ control, name: ["startDate", "endDate"] });
  const classCount = expandClassSlots(slots, [], { startDate, endDate }).length;

  /** A single day stays a single day, and a break never ends before it starts. */
  function adjustEndDate(nextStartDate: LocalDate) {
    if (startDate === endDate || endDate < nextStartDate) setValue("endDate", nextStartDate);
  }

  async function replaceHolidays(nextHolidays: Holiday[], message: string) {
    const edit = createHolidayEdit(
      nextHolidays,
      records.listRecords("attendanceMarks"),
      editedPeriod,
    );
    if (await commitEdit(edit, message)) leaveForm();
  }

  const submitForm = handleSubmit((period) =>
    replaceHolidays(expandPeriod(period), t("form.saved", { name: period.name })),
  );

  return (
    <Screen
      isModal
      title={t(editedPeriod ? "form.editTitle" : "form.addTitle")}
      actions={
        editedPeriod && (
          <DeleteButton
            label={t("form.delete")}
            onPress={() => replaceHolidays([], t("form.deleted", { name: editedPeriod.name }))}
          />
        )
      }
      footer={<Button label={t("common:actions.save")} onPress={submitForm} />}
    >
      <ScrollContent>
        <TextField
          control={control}
          name="name"
          label={t("form.name")}
          placeholder={t("form.namePlaceholder")}
          returnKeyType="done"
        />
        <DateField
          control={control}
          name="startDate"
          label={t("timetable:dateRange.start")}
          dateStyle="long"
          onChange={adjustEndDate}
        />
        <DateField
          control={control}
          name="endDate"
          label={t("timetable:dateRange.end")}
          dateStyle="long"
          minimumDate={startDate}
        />
        <Banner tone="accent" icon="beach" message={t("form.classCount", { count: classCount })} />
      </ScrollContent>
    </Screen>
  );
}
