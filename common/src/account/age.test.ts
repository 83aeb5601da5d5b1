import { calculateAge, isAdult } from "./age";

it.each([
  ["the day before a birthday", "2009-05-17", "2027-05-16", 17],
  ["a birthday", "2009-05-17", "2027-05-17", 18],
  ["28 February after a leap-day birth", "2008-02-29", "2026-02-28", 17],
  ["1 March after a leap-day birth", "2008-02-29", "2026-03-01", 18],
])("calculates the age on %s", (_description, birthDate, today, expectedAge) => {
  expect(calculateAge(birthDate, today)).toBe(expectedAge);
});

it("accepts an 18th birthday that has begun locally but not in UTC", () => {
  const claim = { birthDate: "2009-05-17", utcOffsetMinutes: 330 };

  expect(isAdult(claim, Date.parse("2027-05-16T19:00Z"))).toBe(true);
});

it("rejects an 18th birthday that has begun in UTC but not locally", () => {
  const claim = { birthDate: "2009-05-17", utcOffsetMinutes: -420 };

  expect(isAdult(claim, Date.parse("2027-05-17T03:00Z"))).toBe(false);
});
