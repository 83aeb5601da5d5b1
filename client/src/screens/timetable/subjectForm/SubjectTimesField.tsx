import { getWeekStartDate, type DateRange } from "@quadmate/common/dates/localDate";
import { getClassDetails } from "@quadmate/common/timetable/classTime";
import { DEFAULT_CLASS_DETAILS } from "@quadmate/common/timetable/entrySuggestions";
import { sortTimes, type SubjectTime } from "@quadmate/common/timetable/subjectTimes";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { Field } from "../../../components/inputs/Field";
import { ListCard } from "../../../components/lists/ListCard";
import { useTimetable } from "../../../hooks/useTimetable";
import { useLocale } from "../../../providers/LocaleProvider";
import type { SubjectFormValues } from "./subjectFormSchema";
import { TimeRow } from "./TimeRow";
import { TimeSheet, type DraftTime } from "./TimeSheet";

export function SubjectTimesField({ term, colorIndex }: { term: DateRange; colorIndex: number }) {
  const { t } = useTranslation("timetable");
  const { firstWeekday } = useLocale();
  const { slots } = useTimetable();
  const { field, fieldState } = useController<SubjectFormValues, "times">({ name: "times" });
  const [draftTime, setDraftTime] = useState<DraftTime | null>(null);
  const times = field.value;

  function replaceTime(replacedTime: DraftTime, replacements: SubjectTime[]) {
    field.onChange([...times.filter((time) => time !== replacedTime), ...replacements]);
  }

  function startNewTime() {
    setDraftTime({
      ...getClassDetails(times.at(-1) ?? DEFAULT_CLASS_DETAILS),
      seriesId: null,
      weekday: null,
      intervalWeeks: 1,
      anchorDate: getWeekStartDate(term.startDate, firstWeekday),
    });
  }

  return (
    <Field label={t("subjectForm.when")} error={fieldState.error?.message}>
      <ListCard>
        {sortTimes(times, firstWeekday).map((time, index) => (
          <TimeRow
            key={index}
            time={time}
            term={term}
            colorIndex={colorIndex}
            onPress={() => setDraftTime(time)}
            onRemove={() => replaceTime(time, [])}
          />
        ))}
        <Button
          variant="link"
          icon="plus"
          className="my-1"
          label={t(times.length > 0 ? "subjectForm.addAnotherTime" : "subjectForm.addTime")}
          onPress={startNewTime}
        />
      </ListCard>
      {draftTime && (
        <TimeSheet
          time={draftTime}
          term={term}
          otherClasses={[...slots, ...times]}
          onSave={(savedTimes) => replaceTime(draftTime, savedTimes)}
          onClose={() => setDraftTime(null)}
        />
      )}
    </Field>
  );
}
