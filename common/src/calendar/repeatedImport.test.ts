import fc from "fast-check";
import {
  buildAllDayLines,
  buildMeetingLines,
  type MeetingFields,
} from "../../../dev/fixtures/buildCalendar";
import { addDaysToDate, toInstant } from "../dates/localDate";
import { hasChanges } from "../records/diffRecords";
import { toClassTime, type ClassTime } from "../timetable/classTime";
import { editOccurrence, removeOccurrence } from "../timetable/editOccurrence";
import { editSeries } from "../timetable/editSeries";
import { type ClassOccurrence } from "../timetable/expandClassSlots";
import { createEdit, type Schedule } from "../timetable/schedule";
import { removeSeries } from "../timetable/splitSeries";
import { CONTEXT } from "../timetable/test/scheduleFixtures";
import {
  buildClasses,
  importEvents,
  LECTURES_AND_LABS,
  listClasses,
  markFirstClass,
  mergeAllGroups,
  MONDAYS,
  records,
  resetRecords,
  TODAY,
} from "./test/importFixtures";

beforeEach(resetRecords);

describe("a repeated import", () => {
  it("expands to exactly the meetings of the second file", async () => {
    const formatMeeting = ({ date, start, room }: Omit<MeetingFields, "title">) =>
      `${date} ${start} ${room}`;
    const meeting = fc.record({
      title: fc.constant("Algorithms"),
      date: fc.nat(40).map((dayCount) => addDaysToDate(TODAY, dayCount)),
      start: fc.constantFrom("09:00", "09:30"),
      room: fc.constantFrom("B12", "C01", null),
    });
    const file = fc.uniqueArray(meeting, {
      selector: ({ date, start }) => date + start,
      minLength: 1,
      maxLength: 50,
      size: "max",
    });

    const property = fc.asyncProperty(file, file, async (firstFile, secondFile) => {
      await resetRecords();
      importEvents(firstFile.map(buildMeetingLines));

      importEvents(secondFile.map(buildMeetingLines));

      const actual = listClasses().map(({ date, slot }) => formatMeeting({ ...slot, date }));
      expect(actual.sort()).toEqual(secondFile.map(formatMeeting).sort());
    });
    await fc.assert(property, { seed: 4, numRuns: 50 });
  });

  it("changes nothing after a merge", () => {
    const events = [...LECTURES_AND_LABS, buildAllDayLines("Essay", "2027-02-05")];
    importEvents(events, mergeAllGroups);

    expect(hasChanges(importEvents(events))).toBe(false);
  });

  it("does not add the titles and series that were deselected", () => {
    const events = [...LECTURES_AND_LABS, ...buildClasses(["2027-01-06"])];
    importEvents(events, ({ classGroups }) => ({
      selectedIds: new Set([classGroups[0].series[0].id]),
    }));

    expect(hasChanges(importEvents(events))).toBe(false);
  });

  it("removes a meeting that the file no longer has", () => {
    importEvents(buildClasses(MONDAYS));

    importEvents(buildClasses(MONDAYS.slice(0, 3)));

    expect(listClasses().map(({ date }) => date)).toEqual(MONDAYS.slice(0, 3));
  });

  it("keeps the past when the file starts today", () => {
    importEvents(buildClasses(MONDAYS));

    importEvents(buildClasses(["2027-01-25"]));

    expect(listClasses().map(({ date }) => date)).toEqual(MONDAYS);
  });

  it.each([{ room: "C01" }, { start: "14:00", end: "15:00" }])(
    "keeps a mark on its class after the change %j",
    (fields) => {
      importEvents(buildClasses(MONDAYS));
      markFirstClass();

      importEvents(buildClasses(MONDAYS, fields));

      expect(listClasses()[0].slot).toMatchObject(fields);
      expect(records.listRecords("attendanceMarks")).toMatchObject([
        { id: listClasses()[0].id, value: "went" },
      ]);
    },
  );

  it("merges two imported subjects with their marks", () => {
    const events = [
      ...buildClasses(MONDAYS, { title: "Lecture" }),
      ...buildClasses(["2027-01-05"], { title: "Lab" }),
    ];
    importEvents(events);
    markFirstClass();

    importEvents(events, mergeAllGroups);

    const [{ subjectId }] = records.listRecords("attendanceMarks");
    expect(records.listRecords("subjects")).toMatchObject([{ id: subjectId, name: "Algo" }]);
  });

  it("moves a deadline and keeps its done flag", () => {
    importEvents([["UID:d1", ...buildAllDayLines("Essay", "2027-02-05")]]);
    records.saveRecord("tasks", { ...records.listRecords("tasks")[0], done: true });

    importEvents([["UID:d1", ...buildAllDayLines("Essay", "2027-02-08")]]);

    expect(records.listRecords("tasks")).toMatchObject([
      { done: true, dueAt: toInstant("2027-02-08", "23:59").getTime() },
    ]);
  });

  it("recognises a deadline whose UID changed", () => {
    importEvents([["UID:d1", ...buildAllDayLines("Essay", "2027-02-05")]]);

    expect(hasChanges(importEvents([["UID:d2", ...buildAllDayLines("Essay", "2027-02-05")]]))).toBe(
      false,
    );
  });

  it("does not restore a deleted holiday", () => {
    const events = [buildAllDayLines("Bank holiday", "2027-03-01")];
    importEvents(events);
    records.removeRecord("holidays", "2027-03-01");

    expect(hasChanges(importEvents(events))).toBe(false);
  });
});

describe("a repeated import after edits by hand", () => {
  const LATER_MONDAYS = [...MONDAYS, "2027-02-01"];

  /** Applies `edit` to the class on 11 January. */
  function editSecondClass(edit: (schedule: Schedule, occurrence: ClassOccurrence) => Schedule) {
    const schedule = {
      slots: records.listRecords("classSlots"),
      marks: records.listRecords("attendanceMarks"),
    };
    records.applyChanges(createEdit(schedule, edit(schedule, listClasses()[1])).changes);
  }

  function editAllClasses(changes: Partial<ClassTime>) {
    editSecondClass((schedule, { slot }) => {
      const time = { ...toClassTime(slot, CONTEXT.firstWeekday), ...changes };
      return editSeries(schedule, { slot, time, fromDate: null }, CONTEXT);
    });
  }

  const listDates = () => listClasses().map(({ date }) => date.slice(5));

  beforeEach(() => void importEvents(buildClasses(MONDAYS)));

  it("does not restore a removed class", () => {
    editSecondClass(removeOccurrence);

    importEvents(buildClasses(LATER_MONDAYS));

    expect(listDates()).toEqual(["01-04", "01-18", "01-25", "02-01"]);
  });

  it("does not duplicate a moved class", () => {
    editSecondClass((schedule, occurrence) =>
      editOccurrence(schedule, occurrence, { ...occurrence.slot, date: "2027-01-13" }, CONTEXT),
    );

    importEvents(buildClasses(MONDAYS));

    expect(listDates()).toEqual(["01-04", "01-13", "01-18", "01-25"]);
  });

  it.each([{ room: "Lab 9" }, { start: "09:15" }, { weekday: 3 }, { attendanceWeight: 2 }])(
    "keeps the edit %j",
    (changes) => {
      editAllClasses(changes);

      importEvents(buildClasses(MONDAYS));

      expect(listClasses().map(({ slot }) => slot)).toMatchObject(Array(4).fill(changes));
    },
  );

  it("combines an edited time with the file's new room", () => {
    editAllClasses({ start: "09:15" });

    importEvents(buildClasses(MONDAYS, { room: "C01" }));

    expect(listClasses()[0].slot).toMatchObject({ start: "09:15", room: "C01" });
  });

  it("removes an edited class that the file cancels", () => {
    editAllClasses({ room: "Lab 9" });

    importEvents(buildClasses(MONDAYS.slice(0, 3)));

    expect(listDates()).toEqual(["01-04", "01-11", "01-18"]);
  });

  it("keeps one marked class when the file repeats the student's move", () => {
    editAllClasses({ weekday: 3 });
    markFirstClass();

    importEvents(buildClasses(MONDAYS.map((date) => addDaysToDate(date, 2))));

    expect(listDates()).toEqual(["01-06", "01-13", "01-20", "01-27"]);
    expect(records.listRecords("attendanceMarks")).toMatchObject([{ id: listClasses()[0].id }]);
  });

  describe("with one of two series removed", () => {
    const events = buildClasses([...MONDAYS, "2027-01-29"]);

    beforeEach(() => {
      importEvents(events);
      editSecondClass((schedule, { slot }) => removeSeries(schedule, slot.seriesId, null));
    });

    it("leaves it out by default", () => {
      importEvents(events);

      expect(listDates()).toEqual(["01-29"]);
    });

    it("restores it when it is selected", () => {
      importEvents(events, ({ classGroups }) => ({
        selectedIds: new Set(classGroups[0].series.map(({ id }) => id)),
      }));

      expect(listClasses()).toHaveLength(5);
    });
  });

  it("keeps a task's edited title", () => {
    const events = [buildAllDayLines("Essay", "2027-02-05")];
    importEvents(events);
    records.saveRecord("tasks", { ...records.listRecords("tasks")[0], title: "Essay on Kant" });

    expect(hasChanges(importEvents(events))).toBe(false);
  });
});
