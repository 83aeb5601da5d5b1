import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";
import { toMonth } from "@quadmate/common/budget/months";
import {
  addDaysToDate,
  getWeekStartDate,
  toInstant,
  toLocalDate,
  type LocalDate,
  type LocalTime,
} from "@quadmate/common/dates/localDate";
import { buildBudget, buildExpense } from "../../dev/fixtures/buildMoney";
import { buildTask } from "../../dev/fixtures/buildTask";
import { createTestAccount } from "../../dev/fixtures/createTestAccount";
import { seedFullTimetable } from "../../dev/seed/seedTimetables";
import { writeSyncedRecords } from "../../server/src/records/writeSyncedRecords";
import { getVisibleText } from "./actions";

const WEDNESDAY = 3;
/** The latest Wednesday on or before today. */
export const WEDNESDAY_DATE = getWeekStartDate(toLocalDate(Date.now()), WEDNESDAY);
const CLASS_TIME = "11:30";

export async function restartAtTime(page: Page, date: LocalDate, time: LocalTime): Promise<void> {
  await page.clock.setSystemTime(toInstant(date, time));
  await page.reload();
  await page.getByRole("tab", { name: "Today" }).waitFor();
}

/** Opens the seed's full timetable during a Wednesday class, on whichever day the scene runs. */
export async function openMidTermStudent(openDevice: (userId: string) => Promise<Page>) {
  const page = await openDevice(await createMidTermStudent());
  await getVisibleText(page, "below target").waitFor();
  await restartAtTime(page, WEDNESDAY_DATE, CLASS_TIME);
  await getVisibleText(page, "Now ·").waitFor();
  return page;
}

async function createMidTermStudent(): Promise<string> {
  const { id: userId } = await createTestAccount({ collegeId: randomUUID() });
  const now = toInstant(WEDNESDAY_DATE, CLASS_TIME).getTime();
  const budget = buildBudget({ month: toMonth(WEDNESDAY_DATE) });
  const expense = buildExpense({ date: WEDNESDAY_DATE, amount: 458_000 });
  const tasks = [
    buildTask({ subjectId: "linear-algebra", dueAt: toInstant(WEDNESDAY_DATE, "23:59").getTime() }),
    buildTask({
      id: "task-2",
      title: "Optics lab report",
      subjectId: "physics-lab",
      dueAt: toInstant(addDaysToDate(WEDNESDAY_DATE, 2), "17:00").getTime(),
    }),
  ];

  await seedFullTimetable(userId, now);
  await writeSyncedRecords(userId, "budgets", [budget], now);
  await writeSyncedRecords(userId, "expenses", [expense], now);
  await writeSyncedRecords(userId, "tasks", tasks, now);
  return userId;
}
