import { randomUUID } from "node:crypto";
import type { Route } from "@playwright/test";
import { DAY_MS } from "@quadmate/common/dates/durations";
import { addDaysToDate, getWeekStartDate, toLocalDate } from "@quadmate/common/dates/localDate";
import {
  buildAllDayLines,
  buildCalendar,
  buildMeetingLines,
} from "../../dev/fixtures/buildCalendar";
import { createTestAccount } from "../../dev/fixtures/createTestAccount";
import { getDenialKey } from "../../dev/preview/media/previewPermissions";
import {
  fillField,
  getVisibleText,
  pickDateOrTime,
  pressButton,
  selectTab,
} from "../support/actions";
import { setAirplaneMode } from "../support/airplaneMode";
import { captureScreen } from "../support/captureScreen";
import { test } from "../support/fixtures";
import {
  chooseCalendarFile,
  openShareScreen,
  readShareCode,
  scanQr,
} from "../support/importActions";
import { selectTimetableOption } from "../support/timetableActions";

function getDate(dayIndex: number): string {
  return addDaysToDate(getWeekStartDate(toLocalDate(Date.now()), 1), dayIndex);
}

function buildWeeklyLines(
  title: string,
  dayIndex: number,
  start: string,
  end: string,
  room: string,
) {
  return [
    ...buildMeetingLines({ title, date: getDate(dayIndex), start, end, room }),
    "RRULE:FREQ=WEEKLY;COUNT=12",
  ];
}

const TERM_CALENDAR = buildCalendar([
  buildWeeklyLines("GEO210 Climate - Lecture", 0, "09:00", "10:30", "North 4"),
  buildWeeklyLines("GEO210 Climate - Lecture", 2, "15:00", "16:30", "North 4"),
  buildWeeklyLines("GEO210 Climate - Practical", 1, "09:00", "12:00", "Lab 2"),
  buildWeeklyLines(
    "Grundlagen der Wahrscheinlichkeitstheorie und mathematischen Statistik für Ingenieure",
    3,
    "11:00",
    "13:00",
    "Hauptgebäude\\, Großer Hörsaal 0.014",
  ),
  buildWeeklyLines("線形代数学", 0, "13:00", "14:30", "3号館"),
  buildAllDayLines("Field report [GEO210]", getDate(10)),
  buildAllDayLines("Campus closed", getDate(18)),
  buildMeetingLines({ title: "GEO210 midterm exam", date: getDate(39) }),
  buildAllDayLines("Reading week", getDate(42)),
]);

const DEPARTMENT_CALENDAR = buildCalendar(
  Array.from({ length: 330 }, (_, index) =>
    buildWeeklyLines(`CS${100 + index} Seminar`, index % 5, "09:00", "11:00", "Hall 2"),
  ),
);

test("sharing and scanning", async ({ openDevice }) => {
  const sharerPage = await openDevice("asha");
  const shareRequest = new Promise<Route>((resolve) => {
    void sharerPage.route(/handleApiRequest/, resolve, { times: 1 });
  });
  await openShareScreen(sharerPage);
  await captureScreen(sharerPage, "imports-share-loading");
  await (await shareRequest).continue();
  const code = await readShareCode(sharerPage);
  await captureScreen(sharerPage, "imports-share");
  await pressButton(sharerPage, "Back");
  await setAirplaneMode(sharerPage, true);
  await openShareScreen(sharerPage);
  await captureScreen(sharerPage, "imports-share-offline");
  await pressButton(sharerPage, "Back");
  await pressButton(sharerPage, /^Scan/);
  await captureScreen(sharerPage, "imports-scan-offline");

  const page = await openDevice((await createTestAccount({ collegeId: randomUUID() })).id);
  await pressButton(page, "Scan a classmate’s code");
  await captureScreen(page, "imports-scan");
  await scanQr(page, code);
  await page.getByRole("checkbox").nth(1).click();
  await captureScreen(page, "imports-preview");
  await pressButton(page, "Add to my timetable");

  await page.evaluate((key) => localStorage.setItem(key, "true"), getDenialKey("camera"));
  await page.reload();
  await selectTab(page, "Academics");
  await pressButton(page, /^Scan/);
  await captureScreen(page, "imports-scan-denied");
  await fillField(page, "Timetable code", "K7QM-4XWD");
  await pressButton(page, "Preview timetable");
  await getVisibleText(page, /No timetable has that code/).waitFor();
  await captureScreen(page, "imports-scan-unknown-code");
  await fillField(page, "Timetable code", code);
  await pressButton(page, "Preview timetable");
  await getVisibleText(page, "1 new class time").waitFor();
  await captureScreen(page, "imports-preview-repeated");
});

test("sharing while suspended", async ({ openDevice }) => {
  const { id } = await createTestAccount({
    status: "suspended",
    statusReason: "spam",
    suspendedUntil: Date.now() + 3 * DAY_MS,
  });
  const page = await openDevice(id);
  await pressButton(page, "Import a calendar file");
  await chooseCalendarFile(page, "spring-timetable.ics", TERM_CALENDAR);
  await pressButton(page, "Import");
  await openShareScreen(page);
  await getVisibleText(page, "Calendar imported").waitFor({ state: "hidden" });
  await captureScreen(page, "imports-share-suspended");
});

test("calendar import", async ({ openDevice }) => {
  const page = await openDevice((await createTestAccount()).id);
  await pressButton(page, "Import a calendar file");
  await captureScreen(page, "imports-calendar");
  await chooseCalendarFile(page, "timetable.pdf", "%PDF-1.7");
  await getVisibleText(page, "Nothing was imported").waitFor();
  await captureScreen(page, "imports-calendar-refused");
  await chooseCalendarFile(page, "stundenplan.ics", Buffer.from(TERM_CALENDAR, "latin1"));
  await getVisibleText(page, "UTF-8").waitFor();
  await captureScreen(page, "imports-calendar-encoding");

  await chooseCalendarFile(page, "department.ics", DEPARTMENT_CALENDAR);
  await getVisibleText(page, "330 found").waitFor();
  await captureScreen(page, "imports-calendar-department");
  await fillField(page, "Search this file", "cs21");
  await captureScreen(page, "imports-calendar-search");
  await fillField(page, "Search this file", "geography");
  await captureScreen(page, "imports-calendar-no-match");
  await pressButton(page, "Back");

  await pressButton(page, "Import a calendar file");
  await chooseCalendarFile(page, "spring-timetable.ics", TERM_CALENDAR);
  await getVisibleText(page, "4 subjects").waitFor();
  await captureScreen(page, "imports-calendar-subjects");
  await selectTab(page, "Tasks and days off");
  await captureScreen(page, "imports-calendar-entries");
  await selectTab(page, "Subjects");
  await pressButton(page, "Rename or merge, GEO210 Climate - Lecture");
  await page.getByRole("dialog").getByRole("checkbox", { name: "Practical" }).click();
  await captureScreen(page, "imports-calendar-merge");
  await pressButton(page, "Save");
  await getVisibleText(page, "線形代数学").scrollIntoViewIfNeeded();
  await captureScreen(page, "imports-calendar-long-names");
});

test("calendar with unreadable events", async ({ openDevice }) => {
  const calendar = buildCalendar([
    buildWeeklyLines("GEO210 Climate", 0, "09:00", "10:30", "North 4"),
    ["SUMMARY:GEO210 Field trip", "DTSTART:TBA"],
    ["SUMMARY:Guest lecture", "DTSTART:TBA"],
  ]);
  const page = await openDevice((await createTestAccount()).id);
  await pressButton(page, "Import a calendar file");
  await chooseCalendarFile(page, "spring-timetable.ics", calendar);
  await getVisibleText(page, "left out").waitFor();
  await captureScreen(page, "imports-calendar-invalid-events");
});

test("importing a changed calendar", async ({ openDevice }) => {
  const buildCourseCalendar = (essayDayIndex: number, classCount: number) =>
    buildCalendar([
      ["UID:report", ...buildAllDayLines("Field report", getDate(7))],
      ["UID:essay", ...buildAllDayLines("Climate essay", getDate(essayDayIndex))],
      [
        ...buildMeetingLines({ title: "GEO210 Climate", date: getDate(0) }),
        `RRULE:FREQ=WEEKLY;COUNT=${classCount}`,
      ],
    ]);
  const page = await openDevice((await createTestAccount()).id);
  await pressButton(page, "Import a calendar file");
  await chooseCalendarFile(page, "moodle.ics", buildCourseCalendar(20, 12));
  await pressButton(page, "Import");
  await pressButton(page, /^Field report/);
  await pickDateOrTime(page, "Due time", "12:00");
  await pressButton(page, "Save task");

  await selectTab(page, "Academics");
  await selectTimetableOption(page, "Import a calendar");
  await chooseCalendarFile(page, "moodle.ics", buildCourseCalendar(23, 10));
  await selectTab(page, "Tasks and days off");
  await getVisibleText(page, "Calendar imported").waitFor({ state: "hidden" });
  await captureScreen(page, "imports-calendar-repeated");
});
