import { randomUUID } from "node:crypto";
import { buildMark, buildSlot, buildTerm } from "../../../../dev/fixtures/buildRecords";
import type { LocalDate } from "../../dates/localDate";
import { expandClassSlots } from "../expandClassSlots";
import type { EditContext, Schedule } from "../schedule";

export const TERM = buildTerm();
export const MONDAY_SLOT = buildSlot();
export const MARKED_MONDAYS = ["2027-01-04", "2027-01-11", "2027-01-18", "2027-01-25"];
export const WEEK_5_MONDAY = "2027-02-01";

/** A Monday class that is marked in the first four weeks of `TERM`. */
export const MARKED_SCHEDULE: Schedule = {
  slots: [MONDAY_SLOT],
  marks: MARKED_MONDAYS.map((date) => buildMark({ date })),
};

export const CONTEXT: EditContext = {
  term: TERM,
  today: WEEK_5_MONDAY,
  firstWeekday: 1,
  holidays: [],
  generateId: () => randomUUID(),
};

export function listClasses({ slots }: Schedule, endDate: LocalDate = "2027-12-31") {
  return expandClassSlots(slots, [], { startDate: "2026-01-01", endDate });
}

export function listClassDates(schedule: Schedule, endDate?: LocalDate): LocalDate[] {
  return listClasses(schedule, endDate).map(({ date }) => date);
}

export function listMarkDates({ marks }: Schedule): LocalDate[] {
  return marks.map(({ date }) => date).sort();
}
