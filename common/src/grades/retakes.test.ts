import { buildGrade } from "../../../dev/fixtures/buildGrade";
import { listReplaceableGrades } from "./retakes";

const first = buildGrade({ id: "first" });
const second = buildGrade({ id: "second", replacedGradeId: "first" });
const third = buildGrade({ id: "third", replacedGradeId: "second" });
const attempts = [first, second, third];

it("offers a new grade only the attempt that is not yet replaced", () => {
  expect(listReplaceableGrades(attempts, "new")).toEqual([third]);
});

it("offers a retake the attempt that it already replaces", () => {
  expect(listReplaceableGrades(attempts, "third")).toEqual([second]);
});

it("offers no attempt that would form a cycle", () => {
  expect(listReplaceableGrades(attempts, "first")).toEqual([]);
});
