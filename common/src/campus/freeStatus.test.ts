import { buildSlot } from "../../../dev/fixtures/buildRecords";
import { toInstant } from "../dates/localDate";
import { findNextClassStart } from "./freeStatus";

const getInstant = (time) => toInstant("2027-01-04", time).getTime();
const classes = ["09:00", "14:00"].map((start) => ({
  id: start,
  date: "2027-01-04",
  slot: buildSlot({ start }),
}));

it("skips a class that has already started", () => {
  expect(findNextClassStart(classes, getInstant("09:30"))).toBe(getInstant("14:00"));
});

it("ignores a class more than 8 hours away", () => {
  expect(findNextClassStart(classes, getInstant("00:30"))).toBeNull();
});
