import { buildSlot } from "../../../dev/fixtures/buildRecords";
import { toInstant } from "../dates/localDate";
import { createOccurrence } from "../timetable/expandClassSlots";
import { evaluateInTimeZone } from "../timetable/test/evaluateInTimeZone";
import { calculateCountdown, partitionByEnd } from "./classProgress";

const SLOT = buildSlot({ start: "09:00", end: "10:00" });
const OCCURRENCE = createOccurrence(SLOT, "2027-01-04");

const getInstant = (time) => toInstant(OCCURRENCE.date, time).getTime();

describe("partitionByEnd", () => {
  it("counts a class in progress as remaining", () => {
    expect(partitionByEnd([OCCURRENCE], getInstant("09:59"))).toEqual({
      ended: [],
      remaining: [OCCURRENCE],
    });
  });

  it("counts a class as ended from its end time", () => {
    expect(partitionByEnd([OCCURRENCE], getInstant("10:00"))).toEqual({
      ended: [OCCURRENCE],
      remaining: [],
    });
  });
});

describe("calculateCountdown", () => {
  it("rounds the time until the start up to a minute", () => {
    expect(calculateCountdown(OCCURRENCE, getInstant("08:59:30"))).toEqual({
      hasStarted: false,
      minuteCount: 1,
    });
  });

  it("counts to the end from the start time", () => {
    expect(calculateCountdown(OCCURRENCE, getInstant("09:00"))).toEqual({
      hasStarted: true,
      minuteCount: 60,
    });
  });

  it("counts 8 hours from midnight to 9:00 when the clocks go forward", () => {
    const countdown = evaluateInTimeZone(
      "America/New_York",
      `const { calculateCountdown } = require("./attendance/classProgress.ts");
      const occurrence = ${JSON.stringify(createOccurrence(SLOT, "2027-03-14"))};
      return calculateCountdown(occurrence, Date.parse("2027-03-14T00:00"));`,
    );

    expect(countdown).toEqual({ hasStarted: false, minuteCount: 8 * 60 });
  });
});
