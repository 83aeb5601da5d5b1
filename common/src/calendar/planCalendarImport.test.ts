import fc from "fast-check";
import {
  buildAllDayLines,
  buildMeetingLines,
  type MeetingFields,
} from "../../../dev/fixtures/buildCalendar";
import { buildSlot, buildSubject, buildTerm } from "../../../dev/fixtures/buildRecords";
import { addDaysToDate, toInstant } from "../dates/localDate";
import { hasChanges } from "../records/diffRecords";
import {
  buildClasses,
  importEvents,
  listClasses,
  MONDAYS,
  records,
  resetRecords,
} from "./test/importFixtures";

beforeEach(resetRecords);

describe("a first import", () => {
  it("expands to exactly the meetings of the selected titles", async () => {
    const titles = ["Algebra", "Mécanique", "物理"];
    const formatMeeting = ({ title, date, start, end }: MeetingFields) =>
      `${title} ${date} ${start} ${end}`;
    const meeting = fc.record({
      title: fc.constantFrom(...titles),
      date: fc
        .tuple(fc.oneof(fc.nat(14), fc.nat(300)), fc.nat(1))
        .map(([weekIndex, dayIndex]) => addDaysToDate("2027-01-03", weekIndex * 7 + dayIndex)),
      start: fc.constantFrom("09:00", "09:30"),
      end: fc.constantFrom("10:00", "11:00"),
      room: fc.constantFrom("B12", "B12", "B12", "C01", null),
    });
    const meetingList = fc.uniqueArray(meeting, {
      selector: formatMeeting,
      maxLength: 300,
      size: "max",
    });

    const property = fc.asyncProperty(
      meetingList,
      fc.subarray(titles),
      async (meetings, selectedTitles) => {
        await resetRecords();
        importEvents(meetings.map(buildMeetingLines), ({ classGroups }) => {
          const groups = classGroups.filter(({ title }) => selectedTitles.includes(title));
          return {
            selectedIds: new Set(groups.flatMap(({ series }) => series.map(({ id }) => id))),
          };
        });

        const actual = listClasses().map(({ date, slot }) => ({
          ...slot,
          date,
          title: records.getRecord("subjects", slot.subjectId)?.name ?? "",
        }));
        const expected = meetings.filter(({ title }) => selectedTitles.includes(title));
        const formatWithRoom = (item: MeetingFields) => `${formatMeeting(item)} ${item.room}`;
        expect(actual.map(formatWithRoom).sort()).toEqual(expected.map(formatWithRoom).sort());
      },
    );
    await fc.assert(property, { seed: 3, numRuns: 100 });
  });

  it("stores a skipped week as an excluded date", () => {
    importEvents(buildClasses(["2027-01-04", "2027-01-11", "2027-01-25"]));

    expect(records.listRecords("classSlots")).toMatchObject([
      { intervalWeeks: 1, excludedDates: ["2027-01-18"] },
    ]);
  });

  it("stores alternate weeks as an interval", () => {
    importEvents(buildClasses(["2027-01-04", "2027-01-18", "2027-02-01"]));

    expect(records.listRecords("classSlots")).toMatchObject([
      { intervalWeeks: 2, excludedDates: [] },
    ]);
  });

  it("creates a term that covers the classes", () => {
    importEvents(buildClasses(MONDAYS));

    expect(records.listRecords("terms")).toMatchObject([
      { startDate: "2027-01-04", endDate: "2027-01-25" },
    ]);
  });

  it("archives a term that ended before the classes", () => {
    records.saveRecord("terms", buildTerm({ startDate: "2026-09-01", endDate: "2026-12-18" }));

    importEvents(buildClasses(MONDAYS));

    expect(records.listRecords("terms")).toMatchObject([{ archived: true }, { archived: false }]);
  });

  it("adds nothing over a class that was typed by hand", () => {
    records.applyChanges({
      terms: { save: [buildTerm()] },
      subjects: { save: [buildSubject({ name: "algorithms" })] },
      classSlots: { save: [buildSlot()] },
    });

    expect(hasChanges(importEvents(buildClasses(MONDAYS)))).toBe(false);
  });

  it("links a deadline to the subject with its course code", () => {
    importEvents([
      ...buildClasses(MONDAYS, { title: "HIST140 Lecture" }),
      buildAllDayLines("Essay [HIST140]", "2027-02-05"),
    ]);

    expect(records.listRecords("tasks")).toMatchObject([
      {
        subjectId: records.listRecords("subjects")[0].id,
        dueAt: toInstant("2027-02-05", "23:59").getTime(),
      },
    ]);
  });

  it("makes each day of a break a holiday", () => {
    importEvents([
      [...buildAllDayLines("Spring break", "2027-03-01"), "DTEND;VALUE=DATE:20270303"],
    ]);

    expect(records.listRecords("holidays").map(({ date }) => date)).toEqual([
      "2027-03-01",
      "2027-03-02",
    ]);
  });

  it("does not select a holiday that would hide a class", () => {
    importEvents([...buildClasses(MONDAYS), buildAllDayLines("Library closed", "2027-01-25")]);

    expect(listClasses()).toHaveLength(4);
  });
});
