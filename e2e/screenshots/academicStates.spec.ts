import type { Page } from "@playwright/test";
import { addDaysToDate, toLocalDate } from "@quadmate/common/dates/localDate";
import { getAccountPrefix } from "../../client/src/services/storage/storageKeys";
import { buildSlot, buildSubject, buildTerm } from "../../dev/fixtures/buildRecords";
import { createTestAccount } from "../../dev/fixtures/createTestAccount";
import { writeSyncedRecords } from "../../server/src/records/writeSyncedRecords";
import {
  dismissSheet,
  fillField,
  getVisibleText,
  pressButton,
  selectTab,
} from "../support/actions";
import { createStudentWithMarks, openSubject } from "../support/attendanceFixtures";
import { captureScreen } from "../support/captureScreen";
import { test } from "../support/fixtures";
import { holdQueries } from "../support/holdQueries";
import { getClassBlock, selectTimetableOption } from "../support/timetableActions";

const TAB_NAMES_BY_SCREEN = {
  today: ["Today"],
  timetable: ["Academics", "Timetable"],
  attendance: ["Academics", "Attendance"],
  tasks: ["Academics", "Tasks"],
  grades: ["Academics", "Grades"],
  budget: ["Money"],
  "chats-list": ["Chats"],
};

/** Leaves the account signed in, as on a new phone whose first download has not finished. */
async function restartWithoutRecords(page: Page, userId: string): Promise<void> {
  await page.evaluate((prefix) => {
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith(prefix) && key !== `${prefix}account`) localStorage.removeItem(key);
    }
  }, getAccountPrefix(userId));
  await page.reload();
}

async function deleteSubject(page: Page): Promise<void> {
  await openSubject(page, "Algorithms");
  await pressButton(page, "Edit subject");
  await pressButton(page, "Delete subject");
  await pressButton(page, "Delete");
}

test("first download", async ({ openDevice }) => {
  const { id: userId } = await createTestAccount();
  const page = await openDevice(userId);
  await getVisibleText(page, "No deadlines this week").waitFor();
  await holdQueries(page);

  // Each restart also restarts the timeout after which the app counts as offline.
  for (const [screenName, tabNames] of Object.entries(TAB_NAMES_BY_SCREEN)) {
    await restartWithoutRecords(page, userId);
    for (const tabName of tabNames) await selectTab(page, tabName);
    await captureScreen(page, `${screenName}-loading`);
  }
  for (const label of ["Terms", "Holidays"]) {
    await restartWithoutRecords(page, userId);
    await selectTab(page, "Academics");
    await selectTimetableOption(page, label);
    await captureScreen(page, `${label.toLowerCase()}-loading`);
  }
});

test("a term that has ended and is then deleted", async ({ openDevice }) => {
  const { id: userId } = await createTestAccount();
  const now = Date.now();
  const startDate = addDaysToDate(toLocalDate(now), -120);
  const endDate = addDaysToDate(toLocalDate(now), -10);
  await writeSyncedRecords(userId, "terms", [buildTerm({ startDate, endDate })], now);
  await writeSyncedRecords(userId, "subjects", [buildSubject()], now);
  await writeSyncedRecords(
    userId,
    "classSlots",
    [buildSlot({ termStart: startDate, termEnd: endDate })],
    now,
  );

  const page = await openDevice(userId);
  await getVisibleText(page, "Spring term has ended").waitFor();
  await captureScreen(page, "today-term-ended");
  await selectTab(page, "Academics");
  await captureScreen(page, "timetable-term-ended");

  await pressButton(page, "New term");
  await pressButton(page, "Save");
  const otherPage = await openDevice(userId);
  await selectTab(otherPage, "Academics");
  for (const devicePage of [page, otherPage]) {
    await selectTimetableOption(devicePage, "Terms");
    await pressButton(devicePage, /^Spring term/);
  }
  await pressButton(otherPage, "Term options");
  await pressButton(otherPage, /^Delete term/);
  await getVisibleText(page, "This term was deleted").waitFor();
  await captureScreen(page, "terms-missing");
});

test("discarding counts and a deleted subject", async ({ openDevice }) => {
  const userId = await createStudentWithMarks(3, 1);
  const page = await openDevice(userId);
  await openSubject(page, "Algorithms");
  await pressButton(page, /^Earlier classes/);
  await fillField(page, "Classes held", "12");
  await dismissSheet(page);
  await getVisibleText(page, "Keep editing").waitFor();
  await captureScreen(page, "attendance-discard-counts");
  await pressButton(page, "Discard");

  await deleteSubject(await openDevice(userId));
  await getVisibleText(page, "This subject is gone").waitFor();
  await captureScreen(page, "attendance-subject-missing");
});

test("a class whose subject is deleted during an edit", async ({ openDevice }) => {
  const userId = await createStudentWithMarks(3, 1);
  const page = await openDevice(userId);
  await selectTab(page, "Academics");
  await getClassBlock(page, "Algorithms", "").click();
  await pressButton(page, "Edit or move");
  await pressButton(page, /^All classes/);

  await deleteSubject(await openDevice(userId));

  await getVisibleText(page, "This class is gone").waitFor();
  await captureScreen(page, "timetable-class-missing");
});
