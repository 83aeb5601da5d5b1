import { addDaysToDate } from "@quadmate/common/dates/localDate";
import { createTestAccount } from "../../dev/fixtures/createTestAccount";
import {
  answerPicker,
  fillField,
  getVisibleText,
  pickDateOrTime,
  pressButton,
  selectTab,
} from "../support/actions";
import { setAirplaneMode } from "../support/airplaneMode";
import { createStudentWithMarks, openSubject } from "../support/attendanceFixtures";
import { captureScreen } from "../support/captureScreen";
import { test } from "../support/fixtures";
import { openMidTermStudent, restartAtTime, WEDNESDAY_DATE } from "../support/midTermStudent";

async function selectDay(page, dayOffset) {
  await pressButton(page, "Go to a day");
  await answerPicker(page, addDaysToDate(WEDNESDAY_DATE, dayOffset));
}

test("today", async ({ openDevice }) => {
  const page = await openMidTermStudent(openDevice);
  await captureScreen(page, "today-in-class");

  await pressButton(page, "Bunked, Linear Algebra");
  await pressButton(page, /^Physics Lab/);
  await captureScreen(page, "today-class-menu");
  await page.getByRole("radio", { name: "Cancelled" }).click();

  await setAirplaneMode(page, true);
  await restartAtTime(page, WEDNESDAY_DATE, "18:00");
  await getVisibleText(page, "Offline").waitFor();
  await captureScreen(page, "today-evening-offline");
});

test("other days", async ({ openDevice }) => {
  const page = await openMidTermStudent(openDevice);
  await selectDay(page, -1);
  await captureScreen(page, "today-earlier-day");
  await selectDay(page, 8);
  await captureScreen(page, "today-holiday");
  await selectDay(page, -40);
  await captureScreen(page, "today-before-term");
});

test("today without a timetable", async ({ openDevice }) => {
  const page = await openDevice((await createTestAccount()).id);
  await getVisibleText(page, "Add your timetable").waitFor();
  await captureScreen(page, "today-empty");
});

test("attendance and planning", async ({ openDevice }) => {
  const page = await openMidTermStudent(openDevice);
  await selectTab(page, "Academics");
  await selectTab(page, "Attendance");
  await getVisibleText(page, "can skip").waitFor();
  await captureScreen(page, "attendance-list");

  await pressButton(page, "Catch up");
  await captureScreen(page, "attendance-catch-up");
  await pressButton(page, "Went, Design");
  await pressButton(page, "Bunked, Algorithms");
  await captureScreen(page, "attendance-catch-up-done");
  await pressButton(page, "Done");

  await pressButton(page, /safe to skip/);
  await pickDateOrTime(page, "To", addDaysToDate(WEDNESDAY_DATE, 6));
  await captureScreen(page, "attendance-skip-planner");
  await pickDateOrTime(page, "From", addDaysToDate(WEDNESDAY_DATE, 300));
  await captureScreen(page, "attendance-skip-planner-empty");
});

test("subject and simulator", async ({ openDevice }) => {
  const page = await openMidTermStudent(openDevice);
  await openSubject(page, "Algorithms");
  await captureScreen(page, "attendance-subject");

  await pressButton(page, "Simulate");
  await captureScreen(page, "attendance-simulator-start");
  for (let count = 0; count < 6; count++) await pressButton(page, "Increase Classes I skip");
  await captureScreen(page, "attendance-simulator");
  await pressButton(page, "Back");

  await pressButton(page, /^Attendance target/);
  await captureScreen(page, "attendance-target");
});

test("subject with a long name below its target", async ({ openDevice }) => {
  const name = "अभियांत्रिकी गणित और संख्यात्मक विधियाँ (Advanced Numerical Methods II)";
  const page = await openDevice(await createStudentWithMarks(6, 4, { name, colorIndex: 2 }));
  await getVisibleText(page, "attend 6 more").waitFor();
  await captureScreen(page, "today-long-name");
  await openSubject(page, "अभियांत्रिकी");
  await captureScreen(page, "attendance-subject-below-target");

  await pressButton(page, /^Earlier classes/);
  await fillField(page, "Classes attended", "8");
  await pressButton(page, "Save");
  await captureScreen(page, "attendance-initial-counts");
});

test("subject without marks", async ({ openDevice }) => {
  const page = await openDevice(await createStudentWithMarks(0, 0));
  await openSubject(page, "Algorithms");
  await captureScreen(page, "attendance-subject-empty");

  await pressButton(page, "Simulate");
  await captureScreen(page, "attendance-simulator-empty");
});
