import { clampDate } from "@quadmate/common/dates/dateRanges";
import { createOneOffSlot, getClassDetails } from "@quadmate/common/timetable/classTime";
import { DEFAULT_CLASS_DETAILS } from "@quadmate/common/timetable/entrySuggestions";
import { FormProvider, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";
import { Button } from "../../components/buttons/Button";
import { Chip } from "../../components/buttons/Chip";
import { Field } from "../../components/inputs/Field";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useToday } from "../../hooks/useNow";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useTerm } from "../../hooks/useTerm";
import { useTimetable } from "../../hooks/useTimetable";
import { useLocale } from "../../providers/LocaleProvider";
import type { ScreenProps } from "../../routes/routeParams";
import { ClassDateField } from "./fields/ClassDateField";
import { ClassDetailsFields } from "./fields/ClassDetailsFields";
import { classDetailsSchema, createClassDateSchema } from "./fields/classFormSchemas";
import { useSaveClasses } from "./useSaveClasses";

export function ExtraClassScreen({ route: { params } }: ScreenProps<"ExtraClass">) {
  const { t } = useTranslation("timetable");
  const { formatDate } = useLocale();
  const { subjects, subjectsById, slots, holidays } = useTimetable();
  const term = useTerm();
  const today = useToday();

  const schema = classDetailsSchema.safeExtend({
    subjectId: z.string(),
    date: createClassDateSchema(holidays),
  });
  const defaultDetails =
    slots.find((slot) => slot.subjectId === params?.subjectId) ?? DEFAULT_CLASS_DETAILS;
  const form = useSchemaForm(schema, {
    ...getClassDetails(defaultDetails),
    room: defaultDetails.room ?? "",
    subjectId: params?.subjectId ?? "",
    date: clampDate(params?.date ?? today, term),
  });
  const { field, fieldState } = useController({ control: form.control, name: "subjectId" });
  const leaveForm = useDiscardGuard(form.formState.isDirty);
  const saveClasses = useSaveClasses(term, (message) => form.setError("date", { message }));

  const submitForm = form.handleSubmit(async ({ subjectId, date, ...details }) => {
    const subject = subjectsById.get(subjectId);
    if (!subject) return form.setError("subjectId", { message: t("fields.subjectRequired") });

    const isSaved = await saveClasses({
      subject,
      editSchedule(schedule, { generateId }) {
        const id = generateId();
        const slot = createOneOffSlot({ id, seriesId: id, subjectId }, details, date);
        return { ...schedule, slots: [...schedule.slots, slot] };
      },
      successMessage: t("extraClass.saved", { date: formatDate(date) }),
    });
    if (isSaved) leaveForm();
  });

  return (
    <Screen
      isModal
      title={t("extraClass.title")}
      footer={<Button label={t("extraClass.add")} onPress={submitForm} />}
    >
      <ScrollContent>
        <Field label={t("fields.subject")} error={fieldState.error?.message}>
          <View className="flex-row flex-wrap gap-x-2">
            {subjects.map(({ id, name }) => (
              <Chip
                key={id}
                label={name}
                isSelected={id === field.value}
                onPress={() => field.onChange(id)}
              />
            ))}
          </View>
        </Field>
        <ClassDateField control={form.control} name="date" term={term} />
        <FormProvider {...form}>
          <ClassDetailsFields otherClasses={slots} />
        </FormProvider>
      </ScrollContent>
    </Screen>
  );
}
