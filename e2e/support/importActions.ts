import type { Page } from "@playwright/test";
import { pressButton, selectTab } from "./actions";

export async function chooseCalendarFile(page: Page, name: string, text: string): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, /^Choose a(nother)? file$/);
  await (
    await fileChooser
  ).setFiles({ name, mimeType: "text/calendar", buffer: Buffer.from(text) });
}

export async function openShareScreen(page: Page): Promise<void> {
  await selectTab(page, "Academics");
  await pressButton(page, /^Share/);
}

export function readShareCode(page: Page): Promise<string> {
  return page.getByTestId("short-code").innerText();
}
