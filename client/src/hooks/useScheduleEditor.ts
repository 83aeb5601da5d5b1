import { toLocalDate, type DateRange } from "@quadmate/common/dates/localDate";
import type { EditContext, Schedule, TimetableEdit } from "@quadmate/common/timetable/schedule";
import type { Subject } from "@quadmate/common/timetable/timetableRecords";
import { useTranslation } from "react-i18next";
import { showUndoToast } from "../components/feedback/showToast";
import type { ConfirmOptions } from "../components/sheets/ConfirmSheet";
import { useDialogs } from "../providers/DialogProvider";
import { useLocale } from "../providers/LocaleProvider";
import { useServices } from "../providers/ServicesProvider";
import { useSession } from "../providers/SessionProvider";

/** Connects the pure timetable edits to the record store. */
export function useScheduleEditor() {
  const { t } = useTranslation("timetable");
  const { records } = useSession();
  const { generateId } = useServices();
  const { firstWeekday } = useLocale();
  const { confirmAction } = useDialogs();

  function readSchedule(subjects: readonly Subject[]): Schedule {
    return {
      slots: subjects.flatMap(({ id }) => records.listGroup("classSlots", id)),
      marks: subjects.flatMap(({ id }) => records.listGroup("attendanceMarks", id)),
    };
  }

  function createEditContext(term: DateRange): EditContext {
    const holidays = records.listRecords("holidays");
    return { term, today: toLocalDate(Date.now()), firstWeekday, holidays, generateId };
  }

  /** Resolves to true at once for an edit that clears no marks. */
  async function confirmEdit(
    { clearedMarkCount: count }: TimetableEdit,
    confirmOptions?: Partial<ConfirmOptions>,
  ): Promise<boolean> {
    if (count === 0) return true;
    return confirmAction({
      title: t("clearMarks.title", { count }),
      message: t("clearMarks.message", { count }),
      confirmLabel: t("clearMarks.confirm"),
      isDestructive: true,
      ...confirmOptions,
    });
  }

  /** Confirms and applies `edit`, then shows `message` with Undo. Resolves to whether it applied. */
  async function commitEdit(
    edit: TimetableEdit,
    message: string,
    confirmOptions?: Partial<ConfirmOptions>,
  ): Promise<boolean> {
    const isConfirmed = await confirmEdit(edit, confirmOptions);
    if (isConfirmed) showUndoToast(message, records.applyChanges(edit.changes));
    return isConfirmed;
  }

  return { readSchedule, createEditContext, confirmEdit, commitEdit };
}
