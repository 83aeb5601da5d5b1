import {
  addDaysToDate,
  getNextWeekdayDate,
  toInstant,
  toLocalDate,
} from "@quadmate/common/dates/localDate";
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

const today = toLocalDate(Date.now());

test("today", async ({ openDevice }) => {
  const wednesday = getNextWeekdayDate(addDaysToDate(today, -6), 3);
  const page = await openDevice("asha");
  await getVisibleText(page, "below target").waitFor();
  await page.clock.setSystemTime(toInstant(wednesday, "11:30"));
  await page.reload();
  await getVisibleText(page, "Now ·").waitFor();
  await captureScreen(page, "today-in-class");

  await pressButton(page, /^More for/);
  await captureScreen(page, "today-class-menu");

  await page.clock.setSystemTime(toInstant(wednesday, "18:00"));
  await setAirplaneMode(page, true);
  await page.reload();
  await getVisibleText(page, "Offline").waitFor();
  await captureScreen(page, "today-evening-offline");

  await pressButton(page, "Go to a day");
  await answerPicker(page, addDaysToDate(wednesday, -1));
  await captureScreen(page, "today-earlier-day");
});

test("today without a timetable", async ({ openDevice }) => {
  const page = await openDevice((await createTestAccount()).id);
  await getVisibleText(page, "Add your timetable").waitFor();
  await captureScreen(page, "today-empty");
});

test("attendance and planning", async ({ openDevice }) => {
  const page = await openDevice("asha");
  await selectTab(page, "Academics");
  await selectTab(page, "Attendance");
  await getVisibleText(page, "can skip").waitFor();
  await captureScreen(page, "attendance-list");

  await pressButton(page, "Catch up");
  await captureScreen(page, "attendance-catch-up");
  await pressButton(page, "Back");

  await pressButton(page, /safe to skip/);
  await pickDateOrTime(page, "To", addDaysToDate(today, 6));
  await captureScreen(page, "attendance-skip-planner");
  await pickDateOrTime(page, "From", addDaysToDate(today, 300));
  await captureScreen(page, "attendance-skip-planner-empty");
});

test("subject and simulator", async ({ openDevice }) => {
  const page = await openDevice("asha");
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
