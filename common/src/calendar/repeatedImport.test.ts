import fc from "fast-check";
import {
  buildAllDayLines,
  buildMeetingLines,
  type MeetingFields,
} from "../../../dev/fixtures/buildCalendar";
import { addDaysToDate } from "../dates/localDate";
import { hasChanges } from "../records/diffRecords";
import { changeTermDates } from "../terms/changeTermDates";
import { toClassTime, type ClassTime } from "../timetable/classTime";
import { editOccurrence, removeOccurrence } from "../timetable/editOccurrence";
import { editSeries } from "../timetable/editSeries";
import type { ClassOccurrence } from "../timetable/expandClassSlots";
import { createEdit, type Schedule } from "../timetable/schedule";
import { removeSeries } from "../timetable/splitSeries";
import { CONTEXT } from "../timetable/test/scheduleFixtures";
import { countRemovedClasses } from "./countRemovedClasses";
import {
  buildClasses,
  importEvents,
  LECTURES_AND_LABS,
  listClasses,
  markFirstClass,
  mergeAllGroups,
  MONDAYS,
  planImport,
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
      fc.pre(secondFile.some((second) => firstFile.some((first) => second.date <= first.date)));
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

  it.each([
    [2, "ends earlier", buildClasses(MONDAYS.slice(0, 2))],
    [0, "moves them", buildClasses(MONDAYS, { start: "08:00" })],
  ])("counts %i removed classes when the file %s", (expectedCount, _description, events) => {
    importEvents(buildClasses(MONDAYS));

    const changes = planImport(events);

    expect(countRemovedClasses(changes, records.listRecords("classSlots"))).toBe(expectedCount);
  });

  it("keeps the past when the file starts today", () => {
    importEvents(buildClasses(MONDAYS));

    importEvents(buildClasses(["2027-01-25"]));

    expect(listClasses().map(({ date }) => date)).toEqual(MONDAYS);
  });

  it("keeps the upcoming classes when the file covers the next month", () => {
    importEvents(buildClasses(MONDAYS));

    importEvents(buildClasses(["2027-02-01"]));

    expect(listClasses().map(({ date }) => date)).toEqual([...MONDAYS, "2027-02-01"]);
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
});

describe("a repeated import after edits by hand", () => {
  const LATER_MONDAYS = [...MONDAYS, "2027-02-01"];

  function editSchedule(edit: (schedule: Schedule) => Schedule) {
    const schedule = {
      slots: records.listRecords("classSlots"),
      marks: records.listRecords("attendanceMarks"),
    };
    records.applyChanges(createEdit(schedule, edit(schedule)).changes);
  }

  /** Applies `edit` to the class on 11 January. */
  function editSecondClass(edit: (schedule: Schedule, occurrence: ClassOccurrence) => Schedule) {
    editSchedule((schedule) => edit(schedule, listClasses()[1]));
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
    "changes nothing after the edit %j",
    (changes) => {
      editAllClasses(changes);

      expect(hasChanges(importEvents(buildClasses(MONDAYS)))).toBe(false);
    },
  );

  it("changes nothing after the term is shortened", () => {
    const [term] = records.listRecords("terms");
    const shorterTerm = { ...term, endDate: "2027-01-22" };
    records.saveRecord("terms", shorterTerm);
    editSchedule((schedule) => changeTermDates(schedule, term, shorterTerm));

    expect(hasChanges(importEvents(buildClasses(MONDAYS)))).toBe(false);
  });

  it.each([
    ["time", buildClasses(MONDAYS, { start: "14:00", end: "15:00" })],
    ["weekday", buildClasses([...MONDAYS.slice(0, 3), "2027-01-27"])],
  ])("keeps an edited room and weight when the file changes the %s", (_field, events) => {
    const changes = { room: "Lab 9", attendanceWeight: 2 };
    editAllClasses(changes);

    importEvents(events);

    expect(listClasses().map(({ slot }) => slot)).toMatchObject(Array(4).fill(changes));
  });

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
});
