import { buildMark } from "../../../dev/fixtures/buildRecords";
import { createMarkChanges } from "./markClasses";

const mark = buildMark({ date: "2027-01-11" });

it("marks a class on the current day", () => {
  const changes = createMarkChanges([mark], "bunked", "2027-01-11");

  expect(changes.attendanceMarks.save).toEqual([{ ...mark, value: "bunked" }]);
});

it("does not mark a future class", () => {
  expect(createMarkChanges([mark], "went", "2027-01-10").attendanceMarks.save).toEqual([]);
});

it("clears a mark when value is null", () => {
  expect(createMarkChanges([mark], null, "2027-01-11").attendanceMarks.removeIds).toEqual([
    mark.id,
  ]);
});
