import { buildGrade } from "../../../dev/fixtures/buildGrade";
import { summarizeGrades } from "./summarizeGrades";

const failedAttempt = buildGrade({ id: "attempt", gradePoint: 0, credits: 4 });
const otherCourse = buildGrade({ id: "other", name: "Writing", gradePoint: 7, credits: 2 });
const retake = buildGrade({
  id: "retake",
  term: "Semester 2",
  termIndex: 1,
  gradePoint: 8,
  credits: 4,
  replacedGradeId: "attempt",
});

it("gives 7.67 for 0 (4 credits) retaken as 8 (4), with 7 (2)", () => {
  expect(summarizeGrades([failedAttempt, otherCourse, retake]).cgpa).toBe(7.67);
});

it("leaves a replaced attempt out of its term's GPA", () => {
  const { terms } = summarizeGrades([retake, failedAttempt, otherCourse]);

  expect(terms).toMatchObject([
    { name: "Semester 1", gpa: 7 },
    { name: "Semester 2", gpa: 8 },
  ]);
});

it("measures the change from the CGPA before the latest term's retake", () => {
  expect(summarizeGrades([failedAttempt, otherCourse, retake]).cgpaChange).toBe(5.34);
});

it("reports no change for a single term", () => {
  expect(summarizeGrades([failedAttempt, otherCourse]).cgpaChange).toBeNull();
});
