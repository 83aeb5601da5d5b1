import { buildSlot } from "../../../dev/fixtures/buildRecords";
import { toInstant } from "../dates/localDate";
import { partitionByEnd } from "./classProgress";

const classes = [{ id: "class-1", date: "2027-01-04", slot: buildSlot({ end: "10:00" }) }];

it("counts a class in progress as remaining", () => {
  const now = toInstant("2027-01-04", "09:59").getTime();

  expect(partitionByEnd(classes, now)).toEqual({ ended: [], remaining: classes });
});

it("counts a class as ended from its end time", () => {
  const now = toInstant("2027-01-04", "10:00").getTime();

  expect(partitionByEnd(classes, now)).toEqual({ ended: classes, remaining: [] });
});
