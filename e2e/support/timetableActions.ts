import type { Locator, Page } from "@playwright/test";
import { pressButton } from "./actions";

export function getClassBlock(page: Page, subjectName: string, dayName: string): Locator {
  return page.getByRole("button", { name: `${subjectName} · ${dayName}` });
}

export async function selectTimetableOption(page: Page, label: string): Promise<void> {
  await pressButton(page, "Timetable options");
  await pressButton(page, new RegExp(`^${label}`));
}

/** Picks `name` in the list that the row `label` of the holiday import opens. */
export async function selectHolidayArea(page: Page, label: string, name: string): Promise<void> {
  await pressButton(page, new RegExp(`^${label}`));
  await page.getByRole("textbox", { name: "Search" }).fill(name);
  await pressButton(page, name);
}
