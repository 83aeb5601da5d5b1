import { expect, type Page } from "@playwright/test";
import { getVisibleText, pressButton, selectTab } from "./actions";
import { answerFileChooser } from "./media";

export function chooseCalendarFile(
  page: Page,
  name: string,
  content: string | Buffer,
): Promise<void> {
  const file = { name, mimeType: "text/calendar", buffer: Buffer.from(content) };
  return answerFileChooser(page, () => pressButton(page, /^Choose a(nother)? file$/), file);
}

export async function openShareScreen(page: Page): Promise<void> {
  await selectTab(page, "Academics");
  await pressButton(page, /^Share/);
}

/** Holds a QR with `text` in front of the scanner until it opens the preview. */
export async function scanQr(page: Page, text: string): Promise<void> {
  await expect(async () => {
    await page.evaluate(
      (detail) => dispatchEvent(new CustomEvent("previewQrScan", { detail })),
      text,
    );
    await expect(getVisibleText(page, "Pick your classes")).toBeVisible({ timeout: 500 });
  }).toPass();
}

/** Also waits for the QR, which loads on first use. */
export async function readShareCode(page: Page): Promise<string> {
  await page
    .getByRole("img", { name: /^QR for/ })
    .locator("svg")
    .waitFor();
  return page.getByTestId("short-code").innerText();
}
