import { buildMark, buildSubject } from "../../../dev/fixtures/buildRecords";
import {
  calculateOverallAttendance,
  calculateSubjectAttendance,
  sortByUrgency,
} from "./calculateSubjectAttendance";

function buildEntry(id, initialAttendedCount, initialSkippedCount) {
  const subject = buildSubject({ id, initialAttendedCount, initialSkippedCount });
  return { subject, attendance: calculateSubjectAttendance(subject, []) };
}

it("requires 4 classes from initial counts of 8 of 12", () => {
  expect(buildEntry("a", 8, 4).attendance.requiredCount).toBe(4);
});

it("excludes cancelled classes", () => {
  const marks = [buildMark({ value: "cancelled" })];

  expect(calculateSubjectAttendance(buildSubject(), marks).totalCount).toBe(0);
});

it("counts a mark by its attendanceWeight", () => {
  const marks = [buildMark({ value: "bunked", attendanceWeight: 2 })];

  expect(calculateSubjectAttendance(buildSubject(), marks).skippedCount).toBe(2);
});

it("reports a subject below target even when the overall percentage is high", () => {
  const overall = calculateOverallAttendance([buildEntry("a", 40, 0), buildEntry("b", 6, 4)]);

  expect(overall).toMatchObject({ percentage: 92, belowTargetCount: 1 });
});

it("sorts subjects from below target to safe, with unmarked ones last", () => {
  const entries = [buildEntry("new", 0, 0), buildEntry("safe", 9, 1), buildEntry("low", 6, 4)];

  expect(sortByUrgency(entries).map(({ subject }) => subject.id)).toEqual(["low", "safe", "new"]);
});
