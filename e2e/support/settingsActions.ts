import type { Page } from "@playwright/test";
import { getVisibleText, pressButton } from "./actions";

/** From Policies. The preview's in-app browser is a popup. */
export async function openPolicyPage(page: Page, title: string): Promise<Page> {
  const popup = page.waitForEvent("popup");
  await page.getByRole("link", { name: title }).click();
  return popup;
}

/** From Settings. Fails the download of the licence list, which its error boundary then catches. */
export async function crashLicenseScreen(page: Page): Promise<void> {
  await page.route(/licenses/, (route) => route.abort());
  await pressButton(page, "Open-source licences");
  await getVisibleText(page, "This screen hit a problem").waitFor();
}
