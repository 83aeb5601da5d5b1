import { isDateInRange } from "@quadmate/common/dates/dateRanges";
import type { LocalDate } from "@quadmate/common/dates/localDate";
import {
  createHolidayEdit,
  expandPeriod,
  groupHolidays,
  MAX_HOLIDAY_DAY_COUNT,
} from "@quadmate/common/holidays/holidayPeriods";
import { expandClassSlots } from "@quadmate/common/timetable/expandClassSlots";
import { holidaySchema, type Holiday } from "@quadmate/common/timetable/timetableRecords";
import { useState } from "react";
import { FormProvider, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { DeleteButton } from "../../components/buttons/DeleteButton";
import { Banner } from "../../components/feedback/Banner";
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
import { createDateRangeSchema } from "../timetable/fields/createDateRangeSchema";
import { DateRangeFields } from "../timetable/fields/DateRangeFields";

/** Edits the holiday period that contains `date`, or adds one that starts on it. */
export function HolidayFormScreen({ route }: ScreenProps<"HolidayForm">) {
  const { t } = useTranslation(["holidays", "common"]);
  const { records } = useSession();
  const { commitEdit } = useScheduleEditor();
  const { slots, holidays } = useTimetable();
  const today = useToday();
  const date = route.params?.date;
  const [editedPeriod] = useState(() =>
    groupHolidays(holidays).find((period) => date && isDateInRange(date, period)),
  );

  const tooLongMessage = t("form.tooLong", { count: MAX_HOLIDAY_DAY_COUNT });
  const rangeSchema = createDateRangeSchema(MAX_HOLIDAY_DAY_COUNT, tooLongMessage);
  const form = useSchemaForm(
    rangeSchema.safeExtend({ name: holidaySchema.shape.name }),
    editedPeriod ?? { name: "", startDate: date ?? today, endDate: date ?? today },
  );
  const { control, formState, handleSubmit, setValue } = form;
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
        <FormProvider {...form}>
          <DateRangeFields dateStyle="long" onChangeStartDate={adjustEndDate} />
        </FormProvider>
        <Banner tone="accent" icon="beach" message={t("form.classCount", { count: classCount })} />
      </ScrollContent>
    </Screen>
  );
}
