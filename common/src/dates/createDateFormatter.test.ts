import { createDateFormatter } from "./createDateFormatter";

it.each([
  ["en-US", false, "09:00", "10:00", "9:00 – 10:00 AM"],
  ["en-US", false, "11:00", "12:30", "11:00 AM – 12:30 PM"],
  ["en-US", true, "11:00", "14:30", "11:00 – 14:30"],
  ["de-DE", undefined, "14:00", "16:00", "14:00 – 16:00"],
])(
  "formats a range in %s with uses24HourClock %s",
  (languageTag, uses24HourClock, start, end, expected) => {
    const text = createDateFormatter(languageTag, uses24HourClock).formatTimeRange(start, end);

    expect(text.replace(/\s/g, " ")).toBe(expected);
  },
);

it("keeps a time on one line", () => {
  expect(createDateFormatter("en-IN", false).formatTime("18:46")).toMatch(/^6:46[\u00a0\u202f]pm$/);
});

it("keeps a short date on one line", () => {
  expect(createDateFormatter("en-GB", true).formatDate("2027-02-06", "short")).toBe("6\u00a0Feb");
});
