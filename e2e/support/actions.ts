import type { Locator, Page } from "@playwright/test";

export function pressButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  return scope.getByRole("button", { name, exact: true }).click();
}

/** Selects a bottom tab or a segment. */
export function selectTab(page: Page, name: string): Promise<void> {
  return page.getByRole("tab", { name }).click();
}

export function fillField(scope: Page | Locator, name: string, text: string): Promise<void> {
  return scope.getByRole("textbox", { name, exact: true }).fill(text);
}

/** Ignores the screens below the top one, which stay mounted. */
export function getVisibleText(scope: Page | Locator, text: string | RegExp): Locator {
  return scope
    .getByText(text)
    .locator("xpath=self::*[not(ancestor::*[@aria-hidden='true'])]")
    .filter({ visible: true })
    .first();
}

/** Answers the open date or time picker with `YYYY-MM-DD` or `HH:mm`. */
export async function answerPicker(page: Page, value: string): Promise<void> {
  const input = page.getByTestId("date-time-input");
  await input.fill(value);
  await pressButton(page.getByRole("dialog").filter({ has: input }), "Done");
}

export async function pickDateOrTime(page: Page, label: string, value: string): Promise<void> {
  await pressButton(page, new RegExp(`^${label},`));
  await answerPicker(page, value);
}

/** Presses the backdrop above the open sheet. */
export function dismissSheet(page: Page): Promise<void> {
  return page.getByRole("button", { name: "Dismiss" }).click({ position: { x: 20, y: 20 } });
}
