import type { LocalDate } from "@quadmate/common/dates/localDate";
import { activateTerm } from "@quadmate/common/terms/activateTerm";
import { changeTermDates } from "@quadmate/common/terms/changeTermDates";
import { createDefaultTermRange } from "@quadmate/common/terms/proposeTermDates";
import { countTermWeeks } from "@quadmate/common/terms/termWeeks";
import { createEdit, type TimetableEdit } from "@quadmate/common/timetable/schedule";
import { termSchema, type Term } from "@quadmate/common/timetable/timetableRecords";
import { useState } from "react";
import { FormProvider, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { Banner } from "../../components/feedback/Banner";
import { TextField } from "../../components/inputs/TextField";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useProposeTerm } from "../../hooks/useProposeTerm";
import { useRecord } from "../../hooks/useRecords";
import { useScheduleEditor } from "../../hooks/useScheduleEditor";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useTimetable } from "../../hooks/useTimetable";
import { useLocale } from "../../providers/LocaleProvider";
import { useSession } from "../../providers/SessionProvider";
import type { ScreenProps } from "../../routes/routeParams";
import { createDateRangeSchema } from "../timetable/fields/createDateRangeSchema";
import { DateRangeFields } from "../timetable/fields/DateRangeFields";

const MAX_TERM_DAY_COUNT = 731;

/** Edits the term `termId`. Without one, starts a new term and archives the current one. */
export function TermFormScreen({ route }: ScreenProps<"TermForm">) {
  const { t } = useTranslation(["timetable", "common"]);
  const { records } = useSession();
  const { firstWeekday } = useLocale();
  const { readSchedule, commitEdit } = useScheduleEditor();
  const proposeTerm = useProposeTerm();
  const currentTerm = useTimetable().term;
  const editedTerm = useRecord("terms", route.params?.termId);
  const [initialTerm] = useState(() => editedTerm ?? proposeTerm());

  const rangeSchema = createDateRangeSchema(MAX_TERM_DAY_COUNT, t("terms.tooLong"));
  const form = useSchemaForm(rangeSchema.safeExtend({ name: termSchema.shape.name }), initialTerm);
  const { control, formState, handleSubmit, setValue } = form;
  const leaveForm = useDiscardGuard(formState.isDirty);
  const [name, startDate, endDate] = useWatch({ control, name: ["name", "startDate", "endDate"] });
  const weekCount = countTermWeeks({ startDate, endDate }, firstWeekday);

  /** A proposed name and end follow the first day until the user changes them. */
  function updateProposal(nextStartDate: LocalDate) {
    const previous = proposeTerm(createDefaultTermRange(startDate));
    const next = proposeTerm(createDefaultTermRange(nextStartDate));
    if (name === previous.name) setValue("name", next.name);
    if (!editedTerm && endDate === previous.endDate) setValue("endDate", next.endDate);
  }

  function createTermEdit(term: Term): TimetableEdit {
    if (!editedTerm) {
      return { changes: activateTerm(records.listRecords("terms"), term), clearedMarkCount: 0 };
    }
    const previous = readSchedule(records.listGroup("subjects", term.id));
    return createEdit(previous, changeTermDates(previous, editedTerm, term), {
      terms: { save: [term] },
    });
  }

  const submitForm = handleSubmit(async (values) => {
    const term = { ...(editedTerm ?? initialTerm), ...values };
    if (await commitEdit(createTermEdit(term), t("terms.saved"))) leaveForm();
  });

  return (
    <Screen
      isModal
      title={t(editedTerm ? "terms.edit" : "terms.newTitle")}
      footer={<Button label={t("common:actions.save")} onPress={submitForm} />}
    >
      <ScrollContent>
        <TextField
          control={control}
          name="name"
          label={t("terms.name")}
          selectTextOnFocus
          returnKeyType="done"
        />
        <FormProvider {...form}>
          <DateRangeFields
            dateStyle="longWithYear"
            hint={weekCount > 0 ? t("terms.weekCount", { count: weekCount }) : undefined}
            onChangeStartDate={updateProposal}
          />
        </FormProvider>
        {!editedTerm && currentTerm && currentTerm.id !== initialTerm.id && (
          <Banner
            tone="accent"
            icon="archive-outline"
            message={t("terms.archiveNotice", { name: currentTerm.name })}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
