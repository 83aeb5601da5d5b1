import { DAY_MS, HOUR_MS } from "../dates/durations";
import { getNextCollegeChangeAt } from "./collegeChange";

it("allows the first change at any time", () => {
  expect(getNextCollegeChangeAt({ createdAt: 0, collegeChangedAt: null }, 2 * DAY_MS)).toBeNull();
});

it("does not count a change made on the first day", () => {
  expect(
    getNextCollegeChangeAt({ createdAt: 0, collegeChangedAt: HOUR_MS }, 2 * HOUR_MS),
  ).toBeNull();
});

it("requires 30 days after a later change", () => {
  const user = { createdAt: 0, collegeChangedAt: 5 * DAY_MS };

  expect(getNextCollegeChangeAt(user, 35 * DAY_MS - 1)).toBe(35 * DAY_MS);
  expect(getNextCollegeChangeAt(user, 35 * DAY_MS)).toBeNull();
});
