import { getEarlierDate } from "@quadmate/common/dates/dateRanges";
import { toClassTime } from "@quadmate/common/timetable/classTime";
import { editSeries } from "@quadmate/common/timetable/editSeries";
import { getDateInSameWeek } from "@quadmate/common/timetable/recurrence";
import { FormProvider, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useDiscardGuard } from "../../../hooks/useDiscardGuard";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { useTerm } from "../../../hooks/useTerm";
import { useTimetable } from "../../../hooks/useTimetable";
import { useLocale } from "../../../providers/LocaleProvider";
import { weeklyTimeSchema } from "../fields/classFormSchemas";
import { WeeklyTimeFields } from "../fields/WeeklyTimeFields";
import { useSaveClasses } from "../useSaveClasses";
import { ClassFormLayout, type ClassFormProps } from "./ClassFormLayout";

export function SeriesForm({ occurrence: { slot, date }, subject, scope }: ClassFormProps) {
  const { t } = useTranslation("timetable");
  const { formatDate, firstWeekday } = useLocale();
  const { slots } = useTimetable();
  const term = useTerm(subject.termId);
  const { weekday: initialWeekday, ...initialTime } = toClassTime(slot, firstWeekday);
  const form = useSchemaForm(weeklyTimeSchema, {
    ...initialTime,
    room: slot.room ?? "",
    weekdays: [initialWeekday],
  });
  const leaveForm = useDiscardGuard(form.formState.isDirty);
  const saveClasses = useSaveClasses(term, (message) => form.setError("weekdays", { message }));

  const [weekday = initialWeekday] = useWatch({ control: form.control, name: "weekdays" });
  // A move to an earlier weekday starts on that day, so that its week keeps a class.
  const firstDate = getEarlierDate(date, getDateInSameWeek(date, weekday, firstWeekday));

  const submitForm = form.handleSubmit(async (values) => {
    const edit = {
      slot,
      time: { ...values, weekday },
      fromDate: scope === "all" ? null : firstDate,
    };
    const isSaved = await saveClasses({
      subject,
      editSchedule: (schedule, context) => editSeries(schedule, edit, context),
      successMessage: t("classForm.saved"),
    });
    if (isSaved) leaveForm();
  });

  return (
    <ClassFormLayout
      subject={subject}
      scopeLabel={t(`classForm.scope.${scope}`, { date: formatDate(firstDate) })}
      onSubmit={form.formState.isDirty ? submitForm : leaveForm}
    >
      <FormProvider {...form}>
        <WeeklyTimeFields term={term} fromDate={firstDate} otherClasses={slots} />
      </FormProvider>
    </ClassFormLayout>
  );
}
