import type { Page } from "@playwright/test";
import type { MarkValue } from "@quadmate/common/attendance/attendanceMark";
import { addDaysToDate, getWeekday, toLocalDate } from "@quadmate/common/dates/localDate";
import type { Subject } from "@quadmate/common/timetable/timetableRecords";
import { buildMark, buildSlot, buildSubject, buildTerm } from "../../dev/fixtures/buildRecords";
import { createTestAccount } from "../../dev/fixtures/createTestAccount";
import { writeSyncedRecords } from "../../server/src/records/writeSyncedRecords";
import { pressButton, selectTab } from "./actions";

/**
 * Creates a student with one weekly class that meets today, unmarked, and 4 more times. The weeks
 * before hold the given numbers of marks. Resolves to the user id.
 */
export async function createStudentWithMarks(
  attendedCount: number,
  skippedCount: number,
  subject: Partial<Subject> = {},
): Promise<string> {
  const { id: userId } = await createTestAccount();
  const now = Date.now();
  const today = toLocalDate(now);
  const values = [
    ...Array<MarkValue>(attendedCount).fill("went"),
    ...Array<MarkValue>(skippedCount).fill("bunked"),
  ];
  const startDate = addDaysToDate(today, -7 * values.length);
  const endDate = addDaysToDate(today, 28);
  const slot = buildSlot({
    weekday: getWeekday(today),
    start: "00:00",
    end: "00:01",
    termStart: startDate,
    termEnd: endDate,
  });
  const marks = values.map((value, index) =>
    buildMark({ value, date: addDaysToDate(startDate, 7 * index) }),
  );

  await writeSyncedRecords(userId, "terms", [buildTerm({ startDate, endDate })], now);
  await writeSyncedRecords(userId, "subjects", [buildSubject(subject)], now);
  await writeSyncedRecords(userId, "classSlots", [slot], now);
  await writeSyncedRecords(userId, "attendanceMarks", marks, now);
  return userId;
}

export async function openSubject(page: Page, subjectName: string): Promise<void> {
  await selectTab(page, "Academics");
  await selectTab(page, "Attendance");
  await pressButton(page, new RegExp(`^${subjectName}`));
}
