import { RecordStore } from "../../../../client/src/services/records/RecordStore";
import { AccountStorage } from "../../../../client/src/services/storage/AccountStorage";
import { MemoryStorage } from "../../../../dev/fakes/MemoryStorage";
import {
  buildCalendar,
  buildMeetingLines,
  type MeetingFields,
} from "../../../../dev/fixtures/buildCalendar";
import { buildMark, buildTerm } from "../../../../dev/fixtures/buildRecords";
import { createImportedTerm, resolveImportTarget } from "../../imports/importTarget";
import { expandClassSlots } from "../../timetable/expandClassSlots";
import { findActiveTerm } from "../../timetable/findActiveTerm";
import type { CalendarSelection, CalendarTarget } from "../calendarSelection";
import { groupOccurrences, listPatterns, type CalendarContents } from "../groupOccurrences";
import { parseCalendar } from "../parseCalendar";
import { planCalendarImport } from "../planCalendarImport";
import { suggestSelection } from "../suggestSelection";

export const TODAY = "2027-01-20";
export const MONDAYS = ["2027-01-04", "2027-01-11", "2027-01-18", "2027-01-25"];

export let records: RecordStore;

export async function resetRecords() {
  records = await RecordStore.load(new AccountStorage(new MemoryStorage(), "user-1"), "1.0.0");
}

type EditSelection = (contents: CalendarContents) => Partial<CalendarSelection>;

export function planImport(events: string[][], editSelection?: EditSelection) {
  const contents = groupOccurrences(
    parseCalendar(buildCalendar(events), "Europe/Paris"),
    "Untitled",
  );
  const timetable = {
    term: findActiveTerm(records.listRecords("terms")),
    subjects: records.listRecords("subjects"),
    slots: records.listRecords("classSlots"),
  };
  const target: CalendarTarget = {
    ...resolveImportTarget(timetable, listPatterns(contents.classGroups), TODAY),
    today: TODAY,
    marks: records.listRecords("attendanceMarks"),
    tasks: records.listRecords("tasks"),
    holidays: records.listRecords("holidays"),
    settings: records.listRecords("settings"),
    isDeleted: (name, id) => records.isDeleted(name, id),
  };
  const selection = { ...suggestSelection(contents, target), ...editSelection?.(contents) };
  return planCalendarImport(contents, selection, target, (range) =>
    createImportedTerm(buildTerm(range)),
  );
}

export function importEvents(events: string[][], editSelection?: EditSelection) {
  const changes = planImport(events, editSelection);
  records.applyChanges(changes);
  return changes;
}

export function buildClasses(dates: string[], fields: Partial<MeetingFields> = {}): string[][] {
  return dates.map((date) => buildMeetingLines({ title: "Algorithms", date, ...fields }));
}

export function listClasses() {
  const range = { startDate: "2020-01-01", endDate: "2040-01-01" };
  return expandClassSlots(
    records.listRecords("classSlots"),
    records.listRecords("holidays"),
    range,
  );
}

export function markFirstClass() {
  const [firstClass] = listClasses();
  if (!firstClass) throw new Error("the timetable has no class to mark");
  const { date, slot } = firstClass;
  records.saveRecord(
    "attendanceMarks",
    buildMark({ date, seriesId: slot.seriesId, subjectId: slot.subjectId }),
  );
}

export function mergeAllGroups({ classGroups }: CalendarContents) {
  return { subjectNames: new Map(classGroups.map(({ id }) => [id, "Algo"])) };
}

export const LECTURES_AND_LABS = [
  ...buildClasses(MONDAYS),
  ...buildClasses(["2027-01-05"], { title: "Algorithms lab" }),
];
