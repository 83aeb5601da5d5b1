import type { Page } from "@playwright/test";
import type { CourseGrade } from "@quadmate/common/grades/courseGrade";
import { GRADE_SCALE_SETTING } from "@quadmate/common/grades/gradeSettings";
import { buildGrade } from "../../dev/fixtures/buildGrade";
import { createTestAccount } from "../../dev/fixtures/createTestAccount";
import { writeSyncedRecords } from "../../server/src/records/writeSyncedRecords";
import { fillField, getVisibleText, pressButton, selectTab } from "../support/actions";
import { captureScreen } from "../support/captureScreen";
import { test } from "../support/fixtures";

async function openGrades(page: Page, expectedText: string): Promise<void> {
  await selectTab(page, "Academics");
  await selectTab(page, "Grades");
  await getVisibleText(page, expectedText).waitFor();
}

test("grades after three terms", async ({ openDevice }) => {
  const page = await openDevice("asha");
  await openGrades(page, "Aiming for");
  await captureScreen(page, "grades-overview");
  await pressButton(page, /^Aiming for/);
  await fillField(page, "Target CGPA", "9.5");
  await captureScreen(page, "grades-target-unreachable");
});

test("the grade form", async ({ openDevice }) => {
  const page = await openDevice("asha");
  await openGrades(page, "Aiming for");
  await pressButton(page, /^Yoga/);
  await captureScreen(page, "grades-edit-pass-fail");
  await pressButton(page, "Close");
  await pressButton(page, "Add grade");
  await fillField(page, "Course", "Calculus");
  await fillField(page, "Credits", "45");
  await fillField(page, "Grade", "85");
  await pressButton(page, "Save");
  await captureScreen(page, "grades-form-errors");
  await pressButton(page, /^Grading scale/);
  await page.getByRole("radio", { name: "Out of 4" }).click();
  await captureScreen(page, "grades-scale-rejected");
});

test("the first grade", async ({ openDevice }) => {
  const page = await openDevice((await createTestAccount()).id);
  await openGrades(page, "Know your CGPA");
  await captureScreen(page, "grades-empty");
  await pressButton(page, "Add grade");
  await fillField(page, "Course", "Calculus");
  await fillField(page, "Credits", "4");
  await fillField(page, "Grade", "8,5");
  await pressButton(page, "Save");
  await captureScreen(page, "grades-single-term");
});

test("many terms with long names", async ({ openDevice }) => {
  const { id } = await createTestAccount();
  const earlierGrades = [71, 64.5, 78, 82, 74, 88, 85].map((gradePoint, termIndex) =>
    buildGrade({
      id: `grade-${termIndex}`,
      term: `Trimester ${termIndex + 1}`,
      termIndex,
      gradePoint,
    }),
  );
  const latestFields: Partial<CourseGrade>[] = [
    {
      id: "attempt",
      name: "Einführung in die theoretische Informatik und Berechenbarkeitstheorie",
      gradePoint: 32.75,
    },
    {
      id: "retake",
      name: "線形代数学 II",
      gradePoint: 58.5,
      credits: 7.5,
      replacedGradeId: "attempt",
    },
    { id: "elective", name: "संस्कृत", gradePoint: "fail" },
    { id: "project", name: "Project", gradePoint: 100, credits: 1 },
  ];
  const latestGrades = latestFields.map((fields) =>
    buildGrade({ ...fields, term: "Wintersemester 2026/27", termIndex: 7 }),
  );
  await writeSyncedRecords(
    id,
    "settings",
    [{ id: GRADE_SCALE_SETTING.id, value: 100 }],
    Date.now(),
  );
  await writeSyncedRecords(id, "courseGrades", [...earlierGrades, ...latestGrades], Date.now());

  const page = await openDevice(id);
  await openGrades(page, "/ 100");
  await captureScreen(page, "grades-long-names");
  await pressButton(page, /^Options for Winter/);
  await captureScreen(page, "grades-term-menu");
  await pressButton(page, "Rename term");
  await captureScreen(page, "grades-rename-term");
});
