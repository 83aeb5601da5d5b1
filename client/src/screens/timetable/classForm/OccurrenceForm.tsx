import { getClassDetails } from "@quadmate/common/timetable/classTime";
import { editOccurrence } from "@quadmate/common/timetable/editOccurrence";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useDiscardGuard } from "../../../hooks/useDiscardGuard";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { useTerm } from "../../../hooks/useTerm";
import { useTimetable } from "../../../hooks/useTimetable";
import { useLocale } from "../../../providers/LocaleProvider";
import { ClassDateField } from "../fields/ClassDateField";
import { ClassDetailsFields } from "../fields/ClassDetailsFields";
import { classDetailsSchema, createClassDateSchema } from "../fields/classFormSchemas";
import { useSaveClasses } from "../useSaveClasses";
import { ClassFormLayout, type ClassFormProps } from "./ClassFormLayout";

export function OccurrenceForm({ occurrence, subject }: ClassFormProps) {
  const { t } = useTranslation("timetable");
  const { formatDate } = useLocale();
  const { slots, holidays } = useTimetable();
  const term = useTerm(subject.termId);
  const { slot, date } = occurrence;
  const form = useSchemaForm(
    classDetailsSchema.safeExtend({ date: createClassDateSchema(holidays) }),
    {
      ...getClassDetails(slot),
      room: slot.room ?? "",
      date,
    },
  );
  const leaveForm = useDiscardGuard(form.formState.isDirty);
  const saveClasses = useSaveClasses(term, (message) => form.setError("date", { message }));

  const submitForm = form.handleSubmit(async (values) => {
    const isSaved = await saveClasses({
      subject,
      editSchedule: (schedule, context) => editOccurrence(schedule, occurrence, values, context),
      successMessage: t("classForm.saved"),
    });
    if (isSaved) leaveForm();
  });

  return (
    <ClassFormLayout
      subject={subject}
      scopeLabel={t("classForm.scope.occurrence", { date: formatDate(date) })}
      onSubmit={form.formState.isDirty ? submitForm : leaveForm}
    >
      <ClassDateField control={form.control} name="date" term={term} />
      <FormProvider {...form}>
        <ClassDetailsFields otherClasses={slots} />
      </FormProvider>
    </ClassFormLayout>
  );
}
