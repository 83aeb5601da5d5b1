import { createZoneClock } from "./createZoneClock";

describe("createZoneClock", () => {
  const instant = Date.parse("2027-02-10T20:00Z");

  it.each([
    ["Asia/Kolkata", "2027-02-11", "01:30"],
    ["America/Los_Angeles", "2027-02-10", "12:00"],
  ])("converts in both directions in %s", (timeZone, date, time) => {
    const clock = createZoneClock(timeZone);

    expect([clock.toLocalDate(instant), clock.toLocalTime(instant)]).toEqual([date, time]);
    expect(clock.toInstant(date, time).getTime()).toBe(instant);
  });

  it("applies the offset of the given date, across a daylight-saving change", () => {
    const clock = createZoneClock("Europe/Berlin");

    expect(clock.toInstant("2027-03-28").toISOString()).toBe("2027-03-27T23:00:00.000Z");
    expect(clock.toInstant("2027-03-29").toISOString()).toBe("2027-03-28T22:00:00.000Z");
  });
});
