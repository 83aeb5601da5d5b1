import { expect, type Page } from "@playwright/test";
import type { Expense } from "@quadmate/common/budget/budgetRecords";
import { toMonth } from "@quadmate/common/budget/months";
import { toLocalDate } from "@quadmate/common/dates/localDate";
import { buildBudget, buildExpense } from "../../dev/fixtures/buildMoney";
import { writeSyncedRecords } from "../../server/src/records/writeSyncedRecords";
import { pressButton, selectTab } from "./actions";

/** Sets this month's limit in INR, and adds `expenses` dated today. */
export async function writeBudget(
  userId: string,
  limit: number,
  expenses: Partial<Expense>[] = [],
) {
  const now = Date.now();
  const date = toLocalDate(now);
  const records = expenses.map((fields, index) =>
    buildExpense({ id: `expense-${index}`, date, ...fields }),
  );
  await writeSyncedRecords(userId, "budgets", [buildBudget({ month: toMonth(date), limit })], now);
  await writeSyncedRecords(userId, "expenses", records, now);
}

export async function openSplits(page: Page): Promise<void> {
  await selectTab(page, "Money");
  await selectTab(page, "Splits");
}

export async function openSplitGroup(page: Page, groupName = "Flat 4B"): Promise<void> {
  await openSplits(page);
  await pressButton(page, new RegExp(`^${groupName}`));
}

/** Fails unless the app has focused the field itself, so that no tap is needed. */
export async function typeInFocusedField(page: Page, name: string, text: string): Promise<void> {
  await expect(page.getByRole("textbox", { name, exact: true })).toBeFocused();
  await page.keyboard.type(text);
}

/** From a group's screen, in two taps. Enter stands for the keypad's Next key. */
export async function addEqualBill(page: Page, amountText: string, title: string): Promise<void> {
  await pressButton(page, "Add bill");
  await typeInFocusedField(page, "Amount", amountText);
  await page.keyboard.press("Enter");
  await typeInFocusedField(page, "Title", title);
  await pressButton(page, "Save bill");
}
