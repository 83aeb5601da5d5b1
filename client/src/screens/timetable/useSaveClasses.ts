import type { DateRange } from "@quadmate/common/dates/localDate";
import type { RecordChanges } from "@quadmate/common/records/syncedCollections";
import { findDuplicateClass } from "@quadmate/common/timetable/findDuplicateClass";
import { createEdit, type EditContext, type Schedule } from "@quadmate/common/timetable/schedule";
import type { Subject } from "@quadmate/common/timetable/timetableRecords";
import { useTranslation } from "react-i18next";
import { useScheduleEditor } from "../../hooks/useScheduleEditor";
import { useLocale } from "../../providers/LocaleProvider";

interface SaveRequest {
  subject: Subject;
  editSchedule: (schedule: Schedule, context: EditContext) => Schedule;
  otherChanges?: RecordChanges;
  successMessage: string;
}

/** Saves a form's edit of one subject's classes. `showError` gets the reason for a refusal. */
export function useSaveClasses(term: DateRange, showError: (message: string) => void) {
  const { t } = useTranslation("timetable");
  const { formatDate, formatTime } = useLocale();
  const { readSchedule, createEditContext, commitEdit } = useScheduleEditor();

  return async function saveClasses(request: SaveRequest): Promise<boolean> {
    const previous = readSchedule([request.subject]);
    const next = request.editSchedule(previous, createEditContext(term));
    const duplicate = findDuplicateClass(previous, next, term);
    if (duplicate) {
      const time = formatTime(duplicate.slot.start);
      showError(t("fields.duplicateClass", { date: formatDate(duplicate.date), time }));
      return false;
    }
    return commitEdit(createEdit(previous, next, request.otherChanges), request.successMessage);
  };
}
