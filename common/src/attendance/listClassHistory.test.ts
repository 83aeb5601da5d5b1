import { buildMark, buildSlot } from "../../../dev/fixtures/buildRecords";
import { expandClassSlots } from "../timetable/expandClassSlots";
import { listClassHistory } from "./listClassHistory";

const classes = expandClassSlots([buildSlot()], [], {
  startDate: "2027-01-04",
  endDate: "2027-01-11",
});

it("lists marked and unmarked classes, newest first", () => {
  const history = listClassHistory(classes, [buildMark({ date: "2027-01-04" })]);

  expect(history.map(({ target, value }) => [target.date, value])).toEqual([
    ["2027-01-11", null],
    ["2027-01-04", "went"],
  ]);
});

it("includes a mark whose class has left the timetable", () => {
  expect(listClassHistory([], [buildMark()])).toMatchObject([{ value: "went", slot: null }]);
});
