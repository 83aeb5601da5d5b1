import type { Page } from "@playwright/test";
import { pressButton, selectTab } from "./actions";
import { answerFileChooser } from "./media";

export function chooseCalendarFile(page: Page, name: string, text: string): Promise<void> {
  const file = { name, mimeType: "text/calendar", buffer: Buffer.from(text) };
  return answerFileChooser(page, () => pressButton(page, /^Choose a(nother)? file$/), file);
}

export async function openShareScreen(page: Page): Promise<void> {
  await selectTab(page, "Academics");
  await pressButton(page, /^Share/);
}

export function readShareCode(page: Page): Promise<string> {
  return page.getByTestId("short-code").innerText();
}
