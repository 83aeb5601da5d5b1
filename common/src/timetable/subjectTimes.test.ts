import { buildSlot } from "../../../dev/fixtures/buildRecords";
import { toClassTime } from "./classTime";
import {
  applyTimeChanges,
  diffTimes,
  hasTimeChanges,
  listOngoingSlots,
  type SubjectTime,
} from "./subjectTimes";
import { CONTEXT, listClassDates, MONDAY_SLOT, TERM, WEEK_5_MONDAY } from "./test/scheduleFixtures";

const MONDAY_TIME: SubjectTime = { ...toClassTime(MONDAY_SLOT, 1), seriesId: MONDAY_SLOT.seriesId };
const NEW_FRIDAY_TIME: SubjectTime = { ...MONDAY_TIME, weekday: 5, seriesId: null };

function saveTimes(times: SubjectTime[], fromDate: string | null) {
  const changes = { ...diffTimes([MONDAY_SLOT], times), subjectId: "subject-1", fromDate };
  return applyTimeChanges({ slots: [MONDAY_SLOT], marks: [] }, changes, CONTEXT);
}

describe("saving a subject's times", () => {
  it("finds no change in untouched times", () => {
    expect(hasTimeChanges(diffTimes([MONDAY_SLOT], [MONDAY_TIME]))).toBe(false);
  });

  it("replaces one time with another from the chosen date", () => {
    const result = saveTimes([NEW_FRIDAY_TIME], "2027-01-11");

    expect(listClassDates(result, "2027-01-24")).toEqual([
      "2027-01-04",
      "2027-01-15",
      "2027-01-22",
    ]);
  });

  it("starts an even-week time in week 2", () => {
    const result = saveTimes(
      [{ ...NEW_FRIDAY_TIME, intervalWeeks: 2, anchorDate: "2027-01-11" }],
      null,
    );

    expect(listClassDates(result, "2027-01-31")).toEqual(["2027-01-15", "2027-01-29"]);
  });

  it("keeps the series of an edited time", () => {
    expect(saveTimes([{ ...MONDAY_TIME, room: "Lab 1" }], null).slots).toEqual([
      { ...MONDAY_SLOT, room: "Lab 1" },
    ]);
  });
});

describe("listOngoingSlots", () => {
  const endedSlot = buildSlot({ termEnd: "2027-01-17" });

  it("omits a series that was ended mid-term", () => {
    expect(listOngoingSlots([endedSlot], TERM, WEEK_5_MONDAY)).toEqual([]);
  });

  it("lists only the latest slot of a split series", () => {
    const latestSlot = buildSlot({
      id: "latest",
      seriesId: endedSlot.seriesId,
      termStart: "2027-01-18",
    });

    expect(listOngoingSlots([latestSlot, endedSlot], TERM, TERM.startDate)).toEqual([latestSlot]);
  });

  it("lists a full-term series after the term has ended", () => {
    expect(listOngoingSlots([MONDAY_SLOT], TERM, "2027-06-01")).toEqual([MONDAY_SLOT]);
  });
});
