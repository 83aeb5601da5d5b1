import { buildGrade } from "../../../dev/fixtures/buildGrade";
import { findGradeAboveScale } from "./gradeSettings";

it("finds the grade that rules out a smaller scale", () => {
  const grade = buildGrade({ gradePoint: 4.1 });

  expect(findGradeAboveScale([grade], 4)).toBe(grade);
});

it("accepts a grade equal to the scale's maximum", () => {
  expect(findGradeAboveScale([buildGrade({ gradePoint: 4 })], 4)).toBeUndefined();
});
