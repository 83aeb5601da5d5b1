import { clampDate } from "@quadmate/common/dates/dateRanges";
import { getNextWeekdayDate } from "@quadmate/common/dates/localDate";
import { MONDAY, SATURDAY } from "@quadmate/common/dates/weekdays";
import { getDateInSameWeek } from "@quadmate/common/timetable/recurrence";
import { listRegularSlots } from "@quadmate/common/timetable/regularSlots";
import { createEdit } from "@quadmate/common/timetable/schedule";
import { substituteDay } from "@quadmate/common/timetable/substituteDay";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button } from "../../components/buttons/Button";
import { Banner } from "../../components/feedback/Banner";
import { SubjectIcon } from "../../components/icons/SubjectIcon";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { ListCard } from "../../components/lists/ListCard";
import { CheckRow } from "../../components/lists/SelectionRows";
import { useDescribeClass } from "../../hooks/useDescribeClass";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useToday } from "../../hooks/useNow";
import { useScheduleEditor } from "../../hooks/useScheduleEditor";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useTerm } from "../../hooks/useTerm";
import { useTimetable } from "../../hooks/useTimetable";
import { useLocale } from "../../providers/LocaleProvider";
import type { ScreenProps } from "../../routes/routeParams";
import { ClassDateField } from "./fields/ClassDateField";
import { createClassDateSchema } from "./fields/classFormSchemas";
import { WeekdayPicker } from "./fields/WeekdayPicker";

export function SubstituteDayScreen({ route }: ScreenProps<"SubstituteDay">) {
  const { t } = useTranslation(["timetable", "common"]);
  const { formatDate, firstWeekday } = useLocale();
  const describeClass = useDescribeClass();
  const { subjects, subjectsById, slots, holidays } = useTimetable();
  const { readSchedule, commitEdit } = useScheduleEditor();
  const term = useTerm();
  const today = useToday();

  const schema = z.object({
    date: createClassDateSchema(holidays),
    weekday: z.int(),
    omittedSlotIds: z.array(z.string()),
  });
  const { control, formState, handleSubmit, setValue } = useSchemaForm(schema, {
    date: clampDate(route.params?.date ?? getNextWeekdayDate(today, SATURDAY), term),
    weekday: MONDAY,
    omittedSlotIds: [],
  });
  const leaveForm = useDiscardGuard(formState.isDirty);
  const [date, weekday, omittedSlotIds] = useWatch({
    control,
    name: ["date", "weekday", "omittedSlotIds"],
  });

  const sourceDate = getDateInSameWeek(date, weekday, firstWeekday);
  const sourceSlots = listRegularSlots(slots, sourceDate);
  const selectedSlots = sourceSlots.filter(({ id }) => !omittedSlotIds.includes(id));
  const labels = { date: formatDate(date), day: formatDate(sourceDate, "weekday") };

  function setSlotSelected(slotId: string, isSelected: boolean) {
    const otherIds = omittedSlotIds.filter((id) => id !== slotId);
    setValue("omittedSlotIds", isSelected ? otherIds : [...otherIds, slotId], {
      shouldDirty: true,
    });
  }

  const submitForm = handleSubmit(async () => {
    const previous = readSchedule(subjects);
    const edit = createEdit(previous, substituteDay(previous, date, selectedSlots));
    if (await commitEdit(edit, t("substituteDay.saved", labels))) leaveForm();
  });

  return (
    <Screen
      isModal
      title={t("substituteDay.title")}
      footer={
        <Button
          label={t("common:actions.save")}
          isDisabled={selectedSlots.length === 0}
          onPress={submitForm}
        />
      }
    >
      <ScrollContent>
        <ClassDateField control={control} name="date" term={term} />
        <WeekdayPicker
          label={t("substituteDay.source")}
          weekdays={[weekday]}
          onSelect={(selected) => setValue("weekday", selected, { shouldDirty: true })}
        />
        {sourceSlots.length > 0 && (
          <ListCard title={t("substituteDay.classes", labels)}>
            {sourceSlots.map((slot) => {
              const subject = subjectsById.get(slot.subjectId);
              return (
                subject && (
                  <CheckRow
                    key={slot.id}
                    leading={<SubjectIcon subject={subject} />}
                    title={subject.name}
                    subtitle={describeClass(slot)}
                    isChecked={selectedSlots.includes(slot)}
                    onChange={(isChecked) => setSlotSelected(slot.id, isChecked)}
                  />
                )
              );
            })}
          </ListCard>
        )}
        <Banner
          tone="neutral"
          icon="information-outline"
          message={t(
            sourceSlots.length > 0 ? "substituteDay.replaces" : "substituteDay.noClasses",
            labels,
          )}
        />
      </ScrollContent>
    </Screen>
  );
}
