import type { LocalDate } from "../dates/localDate";
import type { ClassDetails, ClassTime } from "./classTime";
import { getRecurrence, isSameRecurrence } from "./recurrence";
import { rescheduleSeries } from "./rescheduleSeries";
import type { EditContext, Schedule } from "./schedule";
import { removeSeries, selectSeries } from "./splitSeries";
import type { ClassSlot } from "./timetableRecords";

export interface SeriesEdit {
  /** The slot that the form was filled from. */
  slot: ClassSlot;
  time: ClassTime;
  /** Null edits all classes of the series. */
  fromDate: LocalDate | null;
}

/** Edits a series from a date onward. Earlier classes and their marks stay as they are. */
export function editSeries(schedule: Schedule, edit: SeriesEdit, context: EditContext): Schedule {
  const { slot, time, fromDate } = edit;
  const unaffected = removeSeries(schedule, slot.seriesId, fromDate);
  const affected = selectSeries(schedule, slot.seriesId, fromDate, context.generateId);
  const edited = isSameRecurrence(getRecurrence(slot), time)
    ? updateDetails(affected, getChangedDetails(slot, time))
    : rescheduleSeries(schedule, affected, edit, context);

  return {
    slots: [...unaffected.slots, ...edited.slots],
    marks: [...unaffected.marks, ...edited.marks],
  };
}

/** Only these are applied, so that a new room does not also undo an earlier change of time. */
function getChangedDetails(previous: ClassDetails, next: ClassDetails): Partial<ClassDetails> {
  const { start, end, room, attendanceWeight } = next;
  return {
    ...((start !== previous.start || end !== previous.end) && { start, end }),
    ...(room !== previous.room && { room }),
    ...(attendanceWeight !== previous.attendanceWeight && { attendanceWeight }),
  };
}

function updateDetails({ slots, marks }: Schedule, details: Partial<ClassDetails>): Schedule {
  const { attendanceWeight } = details;
  return {
    slots: slots.map((slot) => ({ ...slot, ...details })),
    marks: attendanceWeight ? marks.map((mark) => ({ ...mark, attendanceWeight })) : marks,
  };
}
