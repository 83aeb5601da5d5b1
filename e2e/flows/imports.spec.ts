import { addDaysToDate, getWeekday, toLocalDate } from "@quadmate/common/dates/localDate";
import { createSharedTimetable } from "@quadmate/common/sharing/sharedTimetable";
import {
  buildAllDayLines,
  buildCalendar,
  buildMeetingLines,
} from "../../dev/fixtures/buildCalendar";
import { buildSlot, buildSubject, buildTerm } from "../../dev/fixtures/buildRecords";
import { createTestAccount } from "../../dev/fixtures/createTestAccount";
import { writeSyncedRecords } from "../../server/src/records/writeSyncedRecords";
import { shareTimetable } from "../../server/src/sharing/timetableShares";
import { getUserReference } from "../../server/src/users/userDocuments";
import { fillField, getVisibleText, pressButton } from "../support/actions";
import { setAirplaneMode } from "../support/airplaneMode";
import { expect, test } from "../support/fixtures";
import {
  chooseCalendarFile,
  openShareScreen,
  readShareCode,
  scanQr,
} from "../support/importActions";

async function listSyncedValues(userId: string, collectionName: string, fieldName: string) {
  const { docs } = await getUserReference(userId).collection(collectionName).get();
  return docs.map((snapshot) => snapshot.get(fieldName));
}

/** Both subjects meet all day today. */
function buildTimetable() {
  const startDate = toLocalDate(Date.now());
  const endDate = addDaysToDate(startDate, 70);
  const subjects = ["Algorithms", "Economics"].map((name) => buildSubject({ id: name, name }));
  const times = {
    weekday: getWeekday(startDate),
    start: "00:00",
    end: "23:59",
    termStart: startDate,
    termEnd: endDate,
  };
  const slots = subjects.map(({ id }) => buildSlot({ id, subjectId: id, ...times }));
  return { term: buildTerm({ startDate, endDate }), subjects, slots };
}

async function createAccountWithTimetable() {
  const account = await createTestAccount();
  const { term, subjects, slots } = buildTimetable();
  const now = Date.now();
  await writeSyncedRecords(account.id, "terms", [term], now);
  await writeSyncedRecords(account.id, "subjects", subjects, now);
  await writeSyncedRecords(account.id, "classSlots", slots, now);
  return account;
}

test("one student shares, another imports by typed code and marks a class", async ({
  openDevice,
}) => {
  const sharerPage = await openDevice((await createAccountWithTimetable()).id);
  await openShareScreen(sharerPage);
  const code = await readShareCode(sharerPage);

  const importer = await createTestAccount();
  const page = await openDevice(importer.id);
  await pressButton(page, "Scan a classmate’s code");
  await fillField(page, "Timetable code", code.toLowerCase());
  await pressButton(page, "Preview timetable");
  await page.getByRole("checkbox", { name: "Economics" }).click();
  await pressButton(page, "Add to my timetable");
  await pressButton(page, "Went, Algorithms");

  await expect
    .poll(() => listSyncedValues(importer.id, "attendanceMarks", "value"))
    .toEqual(["went"]);
  expect(await listSyncedValues(importer.id, "subjects", "name")).toEqual(["Algorithms"]);
});

test("a scanned timetable takes two taps from an empty Today, besides the camera prompt", async ({
  openDevice,
}) => {
  const { term, subjects, slots } = buildTimetable();
  const { user } = await createTestAccount();
  const timetable = createSharedTimetable(term, subjects, slots);
  const { code } = await shareTimetable(timetable, { user, now: Date.now() });
  const page = await openDevice((await createTestAccount()).id);

  await pressButton(page, "Scan a classmate’s code");
  await scanQr(page, code);
  await pressButton(page, "Add to my timetable");

  await expect(page.getByRole("button", { name: "Went, Algorithms" })).toBeVisible();
});

test("a calendar file becomes a timetable offline, and syncs later", async ({ openDevice }) => {
  const today = toLocalDate(Date.now());
  const calendar = buildCalendar([
    [
      ...buildMeetingLines({ title: "GEO210 LEC", date: today, start: "00:00" }),
      "RRULE:FREQ=WEEKLY;COUNT=8",
    ],
    buildMeetingLines({ title: "GEO210 PRA", date: addDaysToDate(today, 1) }),
    buildAllDayLines("Field report [GEO210]", addDaysToDate(today, 2)),
    buildAllDayLines("Campus closed", addDaysToDate(today, 3)),
  ]);
  const { id } = await createTestAccount();
  const page = await openDevice(id);
  await pressButton(page, "Import a calendar file");
  await setAirplaneMode(page, true);

  await chooseCalendarFile(page, "term.ics", calendar);
  await pressButton(page, "Rename or merge, GEO210 LEC");
  await page.getByRole("dialog").getByRole("checkbox", { name: "GEO210 PRA" }).click();
  await fillField(page, "Subject name", "Geography");
  await pressButton(page, "Save");
  await pressButton(page, "Import");

  await expect(page.getByRole("button", { name: "Went, Geography" })).toBeVisible();
  await expect(getVisibleText(page, "Field report [GEO210]")).toBeVisible();
  await setAirplaneMode(page, false);
  await expect.poll(() => listSyncedValues(id, "subjects", "name")).toEqual(["Geography"]);
  await expect.poll(() => listSyncedValues(id, "classSlots", "start")).toHaveLength(2);
  await expect.poll(() => listSyncedValues(id, "holidays", "name")).toEqual(["Campus closed"]);
});
