import { buildSlot, buildSubject } from "../../../dev/fixtures/buildRecords";
import { expandClassSlots } from "../timetable/expandClassSlots";
import { calculateAttendance } from "./calculateAttendance";
import { listProjectionSteps, projectAttendance, projectSkippedClasses } from "./projectAttendance";

const nineOfTen = calculateAttendance({ attendedCount: 9, skippedCount: 1, targetPct: 75 });
const sixOfTen = calculateAttendance({ attendedCount: 6, skippedCount: 4, targetPct: 75 });

it("fails at 69% after 3 skips from 9 of 10", () => {
  const projected = projectAttendance(nineOfTen, { skippedCount: 3 });

  expect(projected).toMatchObject({ percentage: 69, meetsTarget: false });
});

it("reaches at best 71% from 6 of 10 with 4 classes left", () => {
  expect(projectAttendance(sixOfTen, { attendedCount: 4 }).percentage).toBe(71);
});

it("lists one step per planned class, attended classes first", () => {
  const steps = listProjectionSteps(sixOfTen, { attendedCount: 2, skippedCount: 1 });

  expect(steps.map((step) => step.percentage)).toEqual([60, 63, 66, 61]);
});

describe("projectSkippedClasses", () => {
  const subjects = [
    { subject: buildSubject({ id: "lab" }), attendance: nineOfTen },
    { subject: buildSubject({ id: "other" }), attendance: sixOfTen },
  ];
  const lab = buildSlot({ subjectId: "lab", attendanceWeight: 2 });
  const classes = expandClassSlots([lab], [], { startDate: "2027-01-04", endDate: "2027-01-04" });

  it("omits subjects with no skipped class", () => {
    expect(projectSkippedClasses(subjects, classes)).toHaveLength(1);
  });

  it("skips a class by its attendanceWeight", () => {
    expect(projectSkippedClasses(subjects, classes)[0].projected.percentage).toBe(75);
  });
});
