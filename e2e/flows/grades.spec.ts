import type { Page } from "@playwright/test";
import { buildGrade } from "../../dev/fixtures/buildGrade";
import { createTestAccount } from "../../dev/fixtures/createTestAccount";
import { writeSyncedRecords } from "../../server/src/records/writeSyncedRecords";
import { fillField, getVisibleText, pressButton, selectTab } from "../support/actions";
import { setAirplaneMode } from "../support/airplaneMode";
import { expect, test } from "../support/fixtures";

async function openGrades(page: Page): Promise<void> {
  await selectTab(page, "Academics");
  await selectTab(page, "Grades");
}

async function fillGrade(page: Page, name: string, grade: string, credits: string): Promise<void> {
  await fillField(page, "Course", name);
  await fillField(page, "Credits", credits);
  await fillField(page, "Grade", grade);
}

test("acceptance check 6: 9 (4 credits) and 7 (2 credits) show a CGPA of 8.33", async ({
  openDevice,
}) => {
  const account = await createTestAccount();
  const page = await openDevice(account.id);
  await setAirplaneMode(page, true);
  await openGrades(page);

  await pressButton(page, "Add grade");
  await fillGrade(page, "Operating Systems", "9", "4");
  await pressButton(page, "Save, add next");
  await expect(page.getByRole("textbox", { name: "Course" })).toBeEmpty();
  await fillGrade(page, "Technical Writing", "7", "2");
  await pressButton(page, "Save");
  await expect(getVisibleText(page, /CGPA · 6 credits\s*8\.33\s*\/ 10/)).toBeVisible();

  await setAirplaneMode(page, false);
  const secondPage = await openDevice(account.id);
  await openGrades(secondPage);
  await expect(getVisibleText(secondPage, /^8\.33$/)).toBeVisible();
});

test("a retake replaces the failed attempt in the CGPA", async ({ openDevice }) => {
  const account = await createTestAccount();
  const grades = [
    buildGrade({ id: "calculus", name: "Calculus", gradePoint: 0, credits: 4 }),
    buildGrade({ id: "writing", name: "Writing", gradePoint: 7, credits: 2 }),
  ];
  await writeSyncedRecords(account.id, "courseGrades", grades, Date.now());
  const page = await openDevice(account.id);
  await openGrades(page);
  await expect(getVisibleText(page, /^2\.33$/)).toBeVisible();

  await pressButton(page, "Add grade");
  await fillGrade(page, "calculus ", "8", "4");
  await fillField(page, "Term", "Semester 2");
  await pressButton(page, "Replace it");
  await pressButton(page, "Save");

  await expect(getVisibleText(page, /^7\.67$/)).toBeVisible();
});
