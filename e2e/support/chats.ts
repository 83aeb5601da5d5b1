import type { Locator, Page } from "@playwright/test";
import { fillField, pressButton, selectTab } from "./actions";

const LONG_PRESS_MS = 700;

export function getChatRow(page: Page, title: string): Locator {
  return page.getByRole("button", { name: new RegExp(`^${title}`) }).first();
}

export async function openChat(page: Page, title: string): Promise<void> {
  await selectTab(page, "Chats");
  await getChatRow(page, title).click();
  await page.getByRole("button", { name: "Back", exact: true }).waitFor();
}

export function openRowMenu(page: Page, title: string): Promise<void> {
  return getChatRow(page, title).click({ delay: LONG_PRESS_MS });
}

export async function sendText(page: Page, text: string): Promise<void> {
  await fillField(page, "Message", text);
  await pressButton(page, "Send");
}

/** The bubbles of the open conversation that contain `text`. */
export function getBubbles(page: Page, text = ""): Locator {
  return page.getByTestId("message-bubble").filter({ hasText: text, visible: true });
}

export function getStatusIcon(page: Page, text: string, status: string): Locator {
  return getBubbles(page, text).getByRole("img", { name: status, exact: true });
}

export function openMessageMenu(page: Page, text: string): Promise<void> {
  return getBubbles(page).getByText(text).first().click({ delay: LONG_PRESS_MS });
}
