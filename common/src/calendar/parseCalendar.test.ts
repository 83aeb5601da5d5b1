import { readFileSync } from "node:fs";
import path from "node:path";
import fc from "fast-check";
import ICAL from "ical.js";
import { buildCalendar } from "../../../dev/fixtures/buildCalendar";
import samples from "../../../dev/fixtures/calendars/expected.json";
import { ApiError } from "../api/ApiError";
import { MAX_CALENDAR_BYTES } from "./calendarLimits";
import { parseCalendar } from "./parseCalendar";

const MONDAY_CLASS = [
  "UID:a",
  "SUMMARY:Algebra",
  "DTSTART;TZID=Europe/Berlin:20270104T090000",
  "DURATION:PT1H",
];
const THREE_MONDAYS = [...MONDAY_CLASS, "RRULE:FREQ=WEEKLY;COUNT=3"];

function readSample(fileName: string): string {
  return readFileSync(path.join(__dirname, "../../../dev/fixtures/calendars", fileName), "utf8");
}

function parseEvents(events: string[][], headerLines?: string[]) {
  return parseCalendar(buildCalendar(events, headerLines), "Europe/Berlin");
}

function listStarts(events: string[][], headerLines?: string[]): string[] {
  return parseEvents(events, headerLines).map(
    ({ date, startTime }) => `${date.slice(5)} ${startTime}`,
  );
}

function getRefusalReason(text: string): string | undefined {
  try {
    parseCalendar(text, "Europe/Berlin");
    return undefined;
  } catch (error) {
    if (error instanceof ApiError) return error.reason;
    throw error;
  }
}

describe.each(Object.entries(samples))("the sample %s", (fileName, { timeZone, events }) => {
  it.each(["\r\n", "\n", "\r"])(
    "gives the expected events with the line ending %j",
    (lineEnding) => {
      const text = readSample(fileName).replace(/\r?\n/g, lineEnding);

      const occurrences = parseCalendar(text, timeZone);

      expect(
        occurrences.map(({ title, date, startTime, endTime }) => ({
          title,
          date,
          startTime,
          endTime,
        })),
      ).toEqual(events);
    },
  );
});

describe("times", () => {
  it.each([
    ["a Windows zone name", "DTSTART;TZID=GMT Standard Time:20270705T080000"],
    ["a prefixed zone name", "DTSTART;TZID=/mozilla.org/20050126_1/Europe/London:20270705T080000"],
    ["an unknown zone as local time", "DTSTART;TZID=Campus:20270705T090000"],
    ["an ISO 8601 offset", "DTSTART:2027-07-05T12:30:00+05:30"],
    ["a time without seconds", "DTSTART:20270705T0700Z"],
    ["a time that is declared as a date", "DTSTART;VALUE=DATE:20270705T070000Z"],
  ])("reads %s", (_description, line) => {
    expect(listStarts([[line]])).toEqual(["07-05 09:00"]);
  });

  it("reads a zone that only its VTIMEZONE defines", () => {
    const text = readSample("deadlines.ics").replaceAll(
      "Central Standard Time",
      "(UTC-06:00) Campus",
    );

    expect(parseCalendar(text, "UTC").at(-1)?.startTime).toBe("14:00");
  });

  it("keeps a rule's clock time across a DST change", () => {
    const event = ["DTSTART;TZID=Europe/Berlin:20270322T090000", "RRULE:FREQ=WEEKLY;COUNT=2"];

    expect(listStarts([event])).toEqual(["03-22 09:00", "03-29 09:00"]);
  });

  it("repeats a UTC rule on the clock of X-WR-TIMEZONE", () => {
    const event = ["DTSTART:20270322T080000Z", "RRULE:FREQ=WEEKLY;COUNT=2"];

    expect(listStarts([event], ["X-WR-TIMEZONE:Europe/Berlin"])).toEqual([
      "03-22 09:00",
      "03-29 09:00",
    ]);
  });

  it("gives an all-day range an inclusive endDate", () => {
    const event = ["DTSTART;VALUE=DATE:20270329", "DTEND;VALUE=DATE:20270403"];

    expect(parseEvents([event])).toMatchObject([{ date: "2027-03-29", endDate: "2027-04-02" }]);
  });
});

describe("recurrence", () => {
  it.each(["20270111", "20270111T080000Z", "20270111T090000"])(
    "includes the class at UNTIL=%s",
    (until) => {
      expect(listStarts([[...MONDAY_CLASS, `RRULE:FREQ=WEEKLY;UNTIL=${until};`]])).toEqual([
        "01-04 09:00",
        "01-11 09:00",
      ]);
    },
  );

  it.each(["20270111T080000Z", "20270111T090000", "20270111", "20270111T000000Z"])(
    "applies EXDATE:%s",
    (value) => {
      expect(listStarts([[...THREE_MONDAYS, `EXDATE:${value}`]])).toEqual([
        "01-04 09:00",
        "01-18 09:00",
      ]);
    },
  );

  it("adds each RDATE to DTSTART", () => {
    const event = [
      ...MONDAY_CLASS,
      "RDATE:20270106T130000Z,20270108T130000Z",
      "RDATE;VALUE=DATE:20270109",
    ];

    expect(listStarts([event])).toEqual([
      "01-04 09:00",
      "01-06 14:00",
      "01-08 14:00",
      "01-09 09:00",
    ]);
  });

  it("omits a DTSTART that its rule does not produce", () => {
    expect(listStarts([[...MONDAY_CLASS, "RRULE:FREQ=WEEKLY;BYDAY=WE;COUNT=2"]])).toEqual([
      "01-06 09:00",
      "01-13 09:00",
    ]);
  });

  it("omits an occurrence whose override is cancelled", () => {
    const override = ["UID:a", "RECURRENCE-ID:20270111T080000Z", "STATUS:CANCELLED"];

    expect(listStarts([override, THREE_MONDAYS])).toEqual(["01-04 09:00", "01-18 09:00"]);
  });

  it("applies RANGE=THISANDFUTURE to later occurrences", () => {
    const override = [
      "UID:a",
      "RECURRENCE-ID;RANGE=THISANDFUTURE:20270111T080000Z",
      "DTSTART;TZID=Europe/Berlin:20270112T100000",
    ];

    expect(listStarts([THREE_MONDAYS, override])).toEqual([
      "01-04 09:00",
      "01-12 10:00",
      "01-19 10:00",
    ]);
  });

  it("bounds a rule with no end to one year", () => {
    expect(parseEvents([[...MONDAY_CLASS, "RRULE:FREQ=DAILY"]]).at(-1)?.date).toBe("2028-01-03");
  });

  it("terminates on a rule that matches no date", () => {
    expect(listStarts([[...MONDAY_CLASS, "RRULE:FREQ=DAILY;INTERVAL=7;BYDAY=TU"]])).toEqual([
      "01-04 09:00",
    ]);
  });
});

describe("events", () => {
  it("joins the rooms of a duplicated meeting", () => {
    const events = ["B12", "B14", "B12"].map((room) => [...MONDAY_CLASS, `LOCATION:${room}`]);

    expect(parseEvents(events)).toMatchObject([{ room: "B12, B14" }]);
  });

  it("keeps equal deadlines of different courses", () => {
    const events = ["CHEM101", "HIST140"].map((course) => [
      "SUMMARY:Quiz closes",
      "DTSTART:20270104T225900Z",
      `CATEGORIES:${course}`,
    ]);

    expect(parseEvents(events)).toHaveLength(2);
  });

  it("gives events that reuse a UID distinct sourceIds", () => {
    const events = ["20270104T080000Z", "20270105T080000Z"].map((start) => [
      "UID:a",
      `DTSTART:${start}`,
    ]);

    expect(new Set(parseEvents(events).map(({ sourceId }) => sourceId)).size).toBe(2);
  });

  it("omits an event that a later revision cancels", () => {
    expect(
      parseEvents([MONDAY_CLASS, [...MONDAY_CLASS, "SEQUENCE:1", "STATUS:CANCELLED"]]),
    ).toEqual([]);
  });

  it("ignores a description with unescaped line breaks", () => {
    expect(listStarts([["DESCRIPTION:Dr Rao", "bring a laptop", ...MONDAY_CLASS]])).toEqual([
      "01-04 09:00",
    ]);
  });

  it("ignores the properties of an alarm", () => {
    const alarm = ["BEGIN:VALARM", "SUMMARY:Reminder", "DURATION:PT5M", "END:VALARM"];

    expect(parseEvents([[...alarm, ...MONDAY_CLASS]])).toMatchObject([
      { title: "Algebra", endTime: "10:00" },
    ]);
  });

  it("removes line breaks and padding from a title", () => {
    const event = ["SUMMARY: Linear\\n  Algebra\0", "DTSTART:20270104T080000Z"];

    expect(parseEvents([event])).toMatchObject([{ title: "Linear Algebra" }]);
  });
});

describe.each([
  ["date", ["DTSTART:20270230T090000"]],
  ["rule", ["DTSTART:20270105T090000", "RRULE:FREQ=FORTNIGHTLY"]],
  ["duration", ["DTSTART:20270105T090000", "DURATION:P99999999999W"]],
  ["interval", ["DTSTART:20270105T090000", "RRULE:FREQ=WEEKLY;INTERVAL=999999999"]],
  [
    "day of the month",
    ["DTSTART:20270105T090000", "RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30;COUNT=3"],
  ],
  ["line", ['DTSTART;TZID="Europe/Berlin:20270105T090000']],
])("an event with an invalid %s", (_description, lines) => {
  const events = [["SUMMARY:Optics", ...lines], MONDAY_CLASS];

  it("leaves the other events readable", () => {
    expect(listStarts(events)).toEqual(["01-04 09:00"]);
  });

  it("is reported by its title", () => {
    const onInvalidEvent = jest.fn();

    parseCalendar(buildCalendar(events), "Europe/Berlin", onInvalidEvent);

    expect(onInvalidEvent.mock.calls).toEqual([["Optics"]]);
  });
});

describe("the occurrence limit", () => {
  function buildRuleCalendar(eventCount: number, rule: string): string {
    const events = Array.from({ length: eventCount }, (_, index) => [
      `SUMMARY:Course ${index}`,
      "DTSTART:20270104T090000",
      `RRULE:${rule}`,
    ]);
    return buildCalendar(events);
  }

  afterEach(() => jest.restoreAllMocks());

  it.each([
    [1, "FREQ=SECONDLY"],
    [1, "FREQ=DAILY;COUNT=50001"],
    [1, "FREQ=DAILY;BYDAY=MO;UNTIL=99991231"],
    [1, "FREQ=WEEKLY;BYDAY=MO,WE;UNTIL=99991231"],
    [1, "FREQ=MONTHLY;BYDAY=1MO;UNTIL=99991231"],
    [1, "FREQ=YEARLY;BYDAY=MO;UNTIL=99991231"],
    [137, "FREQ=DAILY"],
  ])("refuses %i × %s without iterating", (eventCount, rule) => {
    const iterate = jest.spyOn(ICAL.RecurIterator.prototype, "next");

    const reason = getRefusalReason(buildRuleCalendar(eventCount, rule));

    expect(reason).toBe("calendarTooManyOccurrences");
    expect(iterate).not.toHaveBeenCalled();
  });

  it("accepts exactly 50,000 occurrences", () => {
    const text = buildRuleCalendar(100, "FREQ=DAILY;BYDAY=MO,TU,WE,TH,FR;UNTIL=20281203");

    expect(parseCalendar(text, "Europe/Berlin")).toHaveLength(50_000);
  });

  it("refuses an excess that only the expansion shows", () => {
    expect(getRefusalReason(buildRuleCalendar(1, "FREQ=MONTHLY;UNTIL=61940101"))).toBe(
      "calendarTooManyOccurrences",
    );
  });
});

describe("refusals", () => {
  it.each([
    ["notCalendar", "<!doctype html><title>Sign in</title>"],
    ["calendarTruncated", buildCalendar([MONDAY_CLASS]).slice(0, -40)],
    ["calendarTooLarge", " ".repeat(MAX_CALENDAR_BYTES + 1)],
    ["calendarInvalidEvent", buildCalendar([["DTSTART:20270230T090000"]])],
    ["calendarInvalidEvent", buildCalendar([[...MONDAY_CLASS, "RRULE:FREQ=FORTNIGHTLY"]])],
    ["calendarInvalidEvent", buildCalendar([['DTSTART;TZID="Europe/Berlin:20270104T090000']])],
  ])("reports %s", (reason, text) => {
    expect(getRefusalReason(text)).toBe(reason);
  });

  it("throws only ApiErrors for corrupted samples", () => {
    const sampleText = fc.constantFrom(...Object.keys(samples).map(readSample));
    const property = fc.property(
      sampleText,
      fc.nat(850),
      fc.nat(20),
      fc.string(),
      (text, index, length, insertion) => {
        const corruptedText = text.slice(0, index) + insertion + text.slice(index + length);

        expect(() => getRefusalReason(corruptedText)).not.toThrow();
      },
    );
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});
