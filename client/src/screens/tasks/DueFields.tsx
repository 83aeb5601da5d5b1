import { addDaysToDate, toInstant, toLocalDate } from "@quadmate/common/dates/localDate";
import type { LocalDate } from "@quadmate/common/dates/localDate";
import type { TaskDraft } from "@quadmate/common/tasks/taskDraft";
import { expandClassSlots } from "@quadmate/common/timetable/expandClassSlots";
import { useWatch, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip, ChipRow } from "../../components/buttons/Chip";
import { DateField, TimeField } from "../../components/inputs/DateTimeFields";
import { Text } from "../../components/text/Text";
import { useNow } from "../../hooks/useNow";
import { useTimetable } from "../../hooks/useTimetable";

const NEXT_CLASS_LOOKAHEAD_DAY_COUNT = 35;

function useNextClass(subjectId: string | null, now: number) {
  const { slots, holidays } = useTimetable();
  const startDate = toLocalDate(now);
  const endDate = addDaysToDate(startDate, NEXT_CLASS_LOOKAHEAD_DAY_COUNT);
  const subjectSlots = slots.filter((slot) => slot.subjectId === subjectId);
  return expandClassSlots(subjectSlots, holidays, { startDate, endDate }).find(
    ({ date, slot }) => toInstant(date, slot.start).getTime() > now,
  );
}

export function DueFields({ form: { control, setValue } }: { form: UseFormReturn<TaskDraft> }) {
  const { t } = useTranslation("tasks");
  const now = useNow();
  const today = toLocalDate(now);
  const [subjectId, dueDate, dueTime] = useWatch({
    control,
    name: ["subjectId", "dueDate", "dueTime"],
  });
  const nextClass = useNextClass(subjectId, now);
  const isNextClass = nextClass?.date === dueDate && nextClass.slot.start === dueTime;
  const shortcuts = [
    { label: t("row.today"), date: today },
    { label: t("row.tomorrow"), date: addDaysToDate(today, 1) },
    { label: t("form.nextWeek"), date: addDaysToDate(today, 7) },
  ];

  function setDeadline(date: LocalDate, time = dueTime) {
    setValue("dueDate", date, { shouldDirty: true });
    setValue("dueTime", time, { shouldDirty: true });
  }

  return (
    <View className="gap-1.5">
      <View className="flex-row gap-3">
        <DateField
          control={control}
          name="dueDate"
          label={t("form.dueDate")}
          dateStyle="medium"
          className="flex-1"
        />
        <TimeField control={control} name="dueTime" label={t("form.dueTime")} className="flex-1" />
      </View>
      <ChipRow>
        {nextClass && (
          <Chip
            label={t("form.nextClass")}
            isSelected={isNextClass}
            onPress={() => setDeadline(nextClass.date, nextClass.slot.start)}
          />
        )}
        {shortcuts.map(({ label, date }) => (
          <Chip
            key={date}
            label={label}
            isSelected={date === dueDate && !isNextClass}
            onPress={() => setDeadline(date)}
          />
        ))}
      </ChipRow>
      {toInstant(dueDate, dueTime).getTime() < now && (
        <Text variant="small" color="warning" className="px-1.5">
          {t("form.pastDue")}
        </Text>
      )}
    </View>
  );
}
