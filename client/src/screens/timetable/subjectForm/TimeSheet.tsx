import { clampDate } from "@quadmate/common/dates/dateRanges";
import type { DateRange } from "@quadmate/common/dates/localDate";
import type { ClassDetails } from "@quadmate/common/timetable/classTime";
import type { SubjectTime } from "@quadmate/common/timetable/subjectTimes";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { Button } from "../../../components/buttons/Button";
import { FormSheet } from "../../../components/sheets/FormSheet";
import { useToday } from "../../../hooks/useNow";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { weeklyTimeSchema } from "../fields/classFormSchemas";
import { WeeklyTimeFields } from "../fields/WeeklyTimeFields";

/** A time whose weekday may not have been chosen yet. */
export type DraftTime = Omit<SubjectTime, "weekday"> & { weekday: number | null };

interface TimeSheetProps {
  time: DraftTime;
  term: DateRange;
  otherClasses: readonly ClassDetails[];
  /** Gets one time for each chosen weekday. */
  onSave: (times: SubjectTime[]) => void;
  onClose: () => void;
}

export function TimeSheet({ time, term, otherClasses, onSave, onClose }: TimeSheetProps) {
  const { t } = useTranslation(["timetable", "common"]);
  const today = useToday();
  const { seriesId, weekday: initialWeekday, ...initialValues } = time;
  const form = useSchemaForm(weeklyTimeSchema, {
    ...initialValues,
    room: time.room ?? "",
    weekdays: initialWeekday === null ? [] : [initialWeekday],
  });

  function saveTimes({ weekdays, ...values }: z.output<typeof weeklyTimeSchema>) {
    onSave(weekdays.map((weekday) => ({ ...values, weekday, seriesId })));
    onClose();
  }

  return (
    <FormSheet
      isDirty={form.formState.isDirty}
      title={t("subjectForm.timeTitle")}
      isDraggable={false}
      onClose={onClose}
      footer={<Button label={t("common:actions.done")} onPress={form.handleSubmit(saveTimes)} />}
    >
      <FormProvider {...form}>
        <WeeklyTimeFields
          term={term}
          fromDate={clampDate(today, term)}
          otherClasses={otherClasses}
          allowsMultipleDays={seriesId === null}
        />
      </FormProvider>
    </FormSheet>
  );
}
