import { toMarkTarget } from "@quadmate/common/attendance/markClasses";
import { addDaysToDate, getWeekStartDate, toLocalDate } from "@quadmate/common/dates/localDate";
import { expandClassSlots } from "@quadmate/common/timetable/expandClassSlots";
import { buildSlot, buildSubject, buildTerm } from "../../dev/fixtures/buildRecords";
import { createTestAccount } from "../../dev/fixtures/createTestAccount";
import { writeSyncedRecords } from "../../server/src/records/writeSyncedRecords";
import {
  dismissSheet,
  fillField,
  pickDateOrTime,
  pressButton,
  selectTab,
} from "../support/actions";
import { captureScreen } from "../support/captureScreen";
import { test } from "../support/fixtures";
import { openMidTermStudent } from "../support/midTermStudent";
import {
  getClassBlock,
  selectHolidayArea,
  selectTimetableOption,
} from "../support/timetableActions";

const LONG_NAME = "Grundlagen der Wahrscheinlichkeitstheorie und Statistik";

async function createCrowdedTimetable(): Promise<string> {
  const { id: userId } = await createTestAccount();
  const now = Date.now();
  const startDate = addDaysToDate(getWeekStartDate(toLocalDate(now), 1), -14);
  const term = buildTerm({ startDate, endDate: addDaysToDate(startDate, 180) });
  const subjects = [LONG_NAME, "线性代数与解析几何", "हिन्दी साहित्य"].map((name, index) =>
    buildSubject({ id: `subject-${index}`, name, colorIndex: index + 1 }),
  );
  const slots = [
    { subjectId: "subject-0", weekday: 1, start: "08:00", end: "10:00" },
    { subjectId: "subject-1", weekday: 1, start: "09:00", end: "10:30" },
    { subjectId: "subject-2", weekday: 2, start: "10:00", end: "10:20" },
    { subjectId: "subject-0", weekday: 3, start: "09:15", end: "10:45" },
    { subjectId: "subject-1", weekday: 4, start: "11:00", end: "11:50" },
    { subjectId: "subject-2", weekday: 6, start: "09:00", end: "10:00" },
  ].map((slot, index) =>
    buildSlot({
      ...slot,
      id: `slot-${index}`,
      room: "Hörsaalzentrum 101",
      termStart: startDate,
      termEnd: term.endDate,
    }),
  );
  const pastClasses = expandClassSlots(slots, [], { startDate, endDate: toLocalDate(now) });
  const marks = pastClasses.map((occurrence, index) => ({
    ...toMarkTarget(occurrence),
    value: index % 5 === 0 ? "bunked" : "went",
  }));
  await writeSyncedRecords(userId, "terms", [term], now);
  await writeSyncedRecords(userId, "subjects", subjects, now);
  await writeSyncedRecords(userId, "classSlots", slots, now);
  await writeSyncedRecords(userId, "attendanceMarks", marks, now);
  return userId;
}

test("week grid and class editing", async ({ openDevice }) => {
  const page = await openMidTermStudent(openDevice);
  await selectTab(page, "Academics");
  await getClassBlock(page, "Algorithms", "Monday").waitFor();
  await captureScreen(page, "timetable-grid");
  await pressButton(page, "Previous week");
  await getClassBlock(page, "Physics Lab", "Wednesday").click();
  await captureScreen(page, "timetable-class");
  await pressButton(page, "Edit or move");
  await captureScreen(page, "timetable-scope");
  await pressButton(page, /^From this date/);
  await captureScreen(page, "timetable-edit-series");
  await pressButton(page, "Close");
  await getClassBlock(page, "Physics Lab", "Wednesday").click();
  await pressButton(page, "Edit or move");
  await pressButton(page, /^This class only/);
  await captureScreen(page, "timetable-edit-occurrence");
  await pressButton(page, "Close");
  await getClassBlock(page, "Physics Lab", "Wednesday").click();
  await pressButton(page, /^Attendance/);
  await pressButton(page, "Edit subject");
  await captureScreen(page, "timetable-edit-subject");
  await pressButton(page, "Delete subject");
  await captureScreen(page, "timetable-clear-marks");
});

test("adding classes", async ({ openDevice }) => {
  const page = await openMidTermStudent(openDevice);
  await selectTab(page, "Academics");
  await pressButton(page, /^Add class, Thursday 11:00/);
  await page.getByRole("radio", { name: "Databases" }).click();
  await captureScreen(page, "timetable-add-from-cell");
  await pressButton(page, /^Thursday 11:00/);
  await captureScreen(page, "timetable-time-sheet");
  await pressButton(page, "Done");
  await pressButton(page, "Save");
  await captureScreen(page, "timetable-start-date");
  await dismissSheet(page);
  await pressButton(page, "Close");
  await pressButton(page, "Discard");
  await pressButton(page, "Timetable options");
  await captureScreen(page, "timetable-options");
  await pressButton(page, "Add an extra class");
  await captureScreen(page, "timetable-extra-class");
  await pressButton(page, "Close");
  await selectTimetableOption(page, "Follow another day");
  await captureScreen(page, "timetable-substitute-day");
});

test("first class", async ({ openDevice }) => {
  const page = await openDevice((await createTestAccount()).id);
  await selectTab(page, "Academics");
  await captureScreen(page, "timetable-empty");
  await selectTimetableOption(page, "Holidays");
  await captureScreen(page, "holidays-empty");
  await pressButton(page, "Back");
  await selectTimetableOption(page, "Terms");
  await captureScreen(page, "terms-empty");
  await pressButton(page, "Set term dates");
  await pickDateOrTime(page, "Last day", addDaysToDate(toLocalDate(Date.now()), 1000));
  await pressButton(page, "Save");
  await captureScreen(page, "terms-too-long");
  await pressButton(page, "Close");
  await pressButton(page, "Discard");
  await pressButton(page, "Back");
  await pressButton(page, "Add classes by hand");
  await pressButton(page, "Save");
  await captureScreen(page, "timetable-add-errors");
  await fillField(page, "Subject", "Organic Chemistry");
  await pressButton(page, "Colour and icon");
  await captureScreen(page, "timetable-appearance");
});

test("holidays", async ({ openDevice }) => {
  const page = await openDevice(await createCrowdedTimetable());
  await selectTab(page, "Academics");
  await pressButton(page, "Next week");
  await pressButton(page, /^Friday/);
  await captureScreen(page, "timetable-day-menu");
  await pressButton(page, "Make it a holiday");
  await fillField(page, "Name", "College Foundation Day");
  await captureScreen(page, "holidays-form");
  await pressButton(page, "Save");
  await page.getByRole("alert").click();
  await captureScreen(page, "timetable-crowded");
  await selectTimetableOption(page, "Holidays");
  await pressButton(page, /^Import public holidays/);
  await pressButton(page, /^Country/);
  await captureScreen(page, "holidays-country");
  await fillField(page, "Search", "Atlantis");
  await captureScreen(page, "holidays-country-no-match");
  await pressButton(page, "Back");
  await selectHolidayArea(page, "Country", "Germany");
  await selectHolidayArea(page, "State", "Bayern");
  await page.getByRole("button", { name: /^Country/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, "holidays-import");
  await pressButton(page, /^Add \d+ holiday/);
  await captureScreen(page, "holidays-list");
});

test("terms", async ({ openDevice }) => {
  const page = await openDevice(await createCrowdedTimetable());
  await selectTab(page, "Academics");
  await selectTimetableOption(page, "Terms");
  await pressButton(page, "Start a new term");
  await captureScreen(page, "terms-new");
  await pressButton(page, "Save");
  await captureScreen(page, "terms-list");
  await pressButton(page, /^Spring term/);
  await captureScreen(page, "terms-past");
  await pressButton(page, "Attendance");
  await captureScreen(page, "terms-past-attendance");
});
