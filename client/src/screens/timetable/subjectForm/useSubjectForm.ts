import type { LocalDate } from "@quadmate/common/dates/localDate";
import { findSubjectByName } from "@quadmate/common/timetable/entrySuggestions";
import { suggestSubjectIcon } from "@quadmate/common/timetable/subjectAppearance";
import {
  applyTimeChanges,
  diffTimes,
  hasTimeChanges,
  listOngoingSlots,
} from "@quadmate/common/timetable/subjectTimes";
import type { Subject } from "@quadmate/common/timetable/timetableRecords";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDiscardGuard } from "../../../hooks/useDiscardGuard";
import { useToday } from "../../../hooks/useNow";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { useTerm } from "../../../hooks/useTerm";
import { useServices } from "../../../providers/ServicesProvider";
import { useSession } from "../../../providers/SessionProvider";
import { useSaveClasses } from "../useSaveClasses";
import { subjectFormSchema, type SubjectFormOutput } from "./subjectFormSchema";
import { useStartDatePrompt } from "./useStartDatePrompt";
import { useSubjectDefaults, type GridCell } from "./useSubjectDefaults";

/** Edits `editedSubject`. Without one, adds times to the subject named, creating it if needed. */
export function useSubjectForm(editedSubject: Subject | undefined, cell: GridCell | undefined) {
  const { t } = useTranslation("timetable");
  const { records } = useSession();
  const { generateId } = useServices();
  const today = useToday();
  const term = useTerm(editedSubject?.termId);
  const { getEditValues, getNewValues, getCellTime, getNextTime } = useSubjectDefaults(term);
  const { promptForStartDate, startDateDialog } = useStartDatePrompt(term);

  const [initialSlots] = useState(() =>
    editedSubject
      ? listOngoingSlots(records.listGroup("classSlots", editedSubject.id), term, today)
      : [],
  );
  const [initialValues] = useState(() =>
    editedSubject
      ? getEditValues(editedSubject, initialSlots)
      : getNewValues(cell ? [getCellTime(cell)] : []),
  );
  const schema = subjectFormSchema
    .refine(({ name }) => !isNameTaken(name), { path: ["name"], error: t("subjectForm.nameTaken") })
    .refine(({ times }) => editedSubject !== undefined || times.length > 0, {
      path: ["times"],
      error: t("subjectForm.timeRequired"),
    });
  const form = useSchemaForm(schema, initialValues);
  const leaveForm = useDiscardGuard(form.formState.isDirty);
  const saveClasses = useSaveClasses(term, (message) => form.setError("times", { message }));

  function findNamedSubject(name: string): Subject | undefined {
    return findSubjectByName(records.listGroup("subjects", term.id), name);
  }

  function isNameTaken(name: string): boolean {
    if (!editedSubject || name === editedSubject.name) return false;
    const namedSubject = findNamedSubject(name);
    return namedSubject !== undefined && namedSubject.id !== editedSubject.id;
  }

  function buildSubject({ times, ...fields }: SubjectFormOutput): Subject {
    const base = editedSubject ?? {
      id: generateId(),
      termId: term.id,
      initialAttendedCount: 0,
      initialSkippedCount: 0,
    };
    return { ...base, ...fields, iconName: fields.iconName ?? suggestSubjectIcon(fields.name) };
  }

  /** A subject that is still being entered needs no start date: its times span the term. */
  function needsStartDate({ name, times }: SubjectFormOutput): boolean {
    const isMidTerm = term.startDate < today && today <= term.endDate;
    if (!isMidTerm || !hasTimeChanges(diffTimes(initialSlots, times))) return false;
    if (editedSubject) return true;
    const namedSubject = findNamedSubject(name);
    return (
      namedSubject !== undefined && records.listGroup("attendanceMarks", namedSubject.id).length > 0
    );
  }

  function saveSubject(values: SubjectFormOutput, fromDate: LocalDate | null): Promise<boolean> {
    const existingSubject = editedSubject ? undefined : findNamedSubject(values.name);
    const subject = existingSubject ?? buildSubject(values);
    const changes = { ...diffTimes(initialSlots, values.times), subjectId: subject.id, fromDate };
    return saveClasses({
      subject,
      editSchedule: (schedule, context) => applyTimeChanges(schedule, changes, context),
      otherChanges: {
        subjects: { save: existingSubject ? [] : [subject] },
        terms: { save: records.getRecord("terms", term.id) ? [] : [term] },
      },
      successMessage: t("subjectForm.saved", { name: subject.name }),
    });
  }

  function createSubmitHandler(onSaved: (values: SubjectFormOutput) => void) {
    return form.handleSubmit(async (values) => {
      async function saveFromDate(fromDate: LocalDate | null) {
        if (await saveSubject(values, fromDate)) onSaved(values);
      }
      if (needsStartDate(values)) promptForStartDate(saveFromDate);
      else await saveFromDate(null);
    });
  }

  /** A form opened from a grid cell continues with the next period of that day. */
  function startNextSubject({ times }: SubjectFormOutput) {
    const nextTimes = cell ? times.slice(0, 1).map(getNextTime) : [];
    form.reset(getNewValues(nextTimes.filter(({ start, end }) => start < end)));
  }

  return {
    form,
    term,
    startDateDialog,
    leaveForm,
    saveAndClose: createSubmitHandler(() => leaveForm()),
    saveAndAddNext: createSubmitHandler(startNextSubject),
  };
}
