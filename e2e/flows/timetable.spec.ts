import type { Page } from "@playwright/test";
import { buildMark, buildSlot, buildSubject, buildTerm } from "../../dev/fixtures/buildRecords";
import { createTestAccount } from "../../dev/fixtures/createTestAccount";
import { writeSyncedRecords } from "../../server/src/records/writeSyncedRecords";
import {
  fillField,
  getVisibleText,
  pickDateOrTime,
  pressButton,
  selectTab,
} from "../support/actions";
import { expect, test } from "../support/fixtures";
import {
  getClassBlock,
  selectHolidayArea,
  selectTimetableOption,
} from "../support/timetableActions";

// The term has ended, so the grid opens on its last week, week 6, on whichever day the tests run.
const TERM = buildTerm({ startDate: "2025-01-06", endDate: "2025-02-15" });
const MARKED_MONDAYS = ["2025-01-06", "2025-01-13", "2025-01-20", "2025-01-27"];

/** Creates a student whose Monday class is marked in weeks 1 to 4. */
async function createStudent(): Promise<string> {
  const { id } = await createTestAccount();
  const now = Date.now();
  const slot = buildSlot({ termStart: TERM.startDate, termEnd: TERM.endDate });
  const marks = MARKED_MONDAYS.map((date) => buildMark({ date }));
  await writeSyncedRecords(id, "terms", [TERM], now);
  await writeSyncedRecords(id, "subjects", [buildSubject()], now);
  await writeSyncedRecords(id, "classSlots", [slot], now);
  await writeSyncedRecords(id, "attendanceMarks", marks, now);
  return id;
}

async function swipeToPreviousWeek(page: Page): Promise<void> {
  await page.mouse.move(120, 520);
  await page.mouse.down();
  await page.mouse.move(340, 520, { steps: 8 });
  await page.mouse.up();
}

test("a student builds a timetable by hand", async ({ openDevice }) => {
  const page = await openDevice((await createTestAccount()).id);
  await selectTab(page, "Academics");
  await pressButton(page, "Add classes by hand");

  await test.step("enter the term dates once", async () => {
    await pressButton(page, /^Check your term dates/);
    await pickDateOrTime(page, "First day", TERM.startDate);
    await pickDateOrTime(page, "Last day", TERM.endDate);
    await pressButton(page, "Save");
  });

  await test.step("add one subject on two days", async () => {
    await fillField(page, "Subject", "Algorithms");
    await pressButton(page, "Add a time");
    await page.getByRole("checkbox", { name: "Monday" }).click();
    await page.getByRole("checkbox", { name: "Wednesday" }).click();
    await fillField(page, "Room", "Hall 2");
    await pressButton(page, "Done");
    await pressButton(page, "Save, add next");
  });

  await test.step("add an odd-week lab by typing the subject's name again", async () => {
    await pressButton(page, "Add a time");
    await page.getByRole("checkbox", { name: "Tuesday" }).click();
    await pickDateOrTime(page, "Starts", "14:00");
    await page.getByRole("radio", { name: "Odd weeks" }).click();
    await pressButton(page, "Increase Counts as");
    await pressButton(page, "Done");
    await fillField(page, "Subject", " algorithms");
    await pressButton(page, "Save");
  });

  await test.step("add a class from an empty cell in three taps", async () => {
    await pressButton(page, /^Add class, Friday 11:00/);
    await page.getByRole("radio", { name: "Algorithms" }).click();
    await pressButton(page, "Save");
  });

  await expect(getClassBlock(page, "Algorithms", "Friday")).toHaveAccessibleName(
    /11:00.+12:00.+Hall 2/,
  );
  await expect(page.getByRole("button", { name: /^Algorithms · / })).toHaveCount(3);

  await pressButton(page, "Previous week");
  await getClassBlock(page, "Algorithms", "Tuesday").click();
  await pressButton(page, "Went, Algorithms");
  await pressButton(page, /^Attendance/);
  await pressButton(page, "Back");
  await selectTab(page, "Attendance");
  await expect(getVisibleText(page, /2 of 2/)).toBeVisible();
});

test("a Monday class that moves to Wednesday in week 5 keeps its 4 marks", async ({
  openDevice,
}) => {
  const page = await openDevice(await createStudent());
  await selectTab(page, "Academics");
  await getClassBlock(page, "Algorithms", "Monday").waitFor();
  await swipeToPreviousWeek(page);
  await getVisibleText(page, "Week 5").waitFor();

  await getClassBlock(page, "Algorithms", "Monday").click();
  await pressButton(page, "Edit or move");
  await pressButton(page, /^From this date/);
  await page.getByRole("radio", { name: "Wednesday" }).click();
  await pressButton(page, "Save");

  await expect(getClassBlock(page, "Algorithms", "Wednesday")).toBeVisible();
  await pressButton(page, "Previous week");
  await expect(page.getByRole("button", { name: /^Algorithms · / })).toHaveAccessibleName(
    /Monday.+Went/,
  );
  await selectTab(page, "Attendance");
  await expect(getVisibleText(page, /4 of 4/)).toBeVisible();
});

test("a class keeps its day and time when the phone changes zone", async ({ openDevice }) => {
  const page = await openDevice(await createStudent());
  const devTools = await page.context().newCDPSession(page);

  for (const timezoneId of ["Pacific/Kiritimati", "Pacific/Pago_Pago"]) {
    await devTools.send("Emulation.setTimezoneOverride", { timezoneId });
    // On a phone, `reloadOnTimeZoneChange` does this.
    await page.reload();
    await selectTab(page, "Academics");
    await pressButton(page, "Previous week");

    await expect(getClassBlock(page, "Algorithms", "Monday")).toHaveAccessibleName(
      / 9:00.+10:00\sam/,
    );
  }
});

// Korean New Year needs the lunar calendar, which works only in the library's ES module build.
test("a deleted public holiday stays deleted at the next import", async ({ openDevice }) => {
  const page = await openDevice(await createStudent());
  await selectTab(page, "Academics");
  await selectTimetableOption(page, "Holidays");
  await pressButton(page, "Import public holidays");
  await selectHolidayArea(page, "Country", "South Korea");
  await pressButton(page, /^Add \d holidays/);

  await pressButton(page, /^Korean New Year.+3 days/);
  await pressButton(page, "Delete holiday");
  await pressButton(page, /^Import public holidays/);

  await expect(
    page.getByRole("checkbox", { name: /You deleted this/, checked: false }),
  ).toHaveCount(3);
});
