import type { Page } from "@playwright/test";
import type { PushScript } from "../../dev/fakes/FakePushService";

/** Restarts the app with its fake `PushService` following `script`. */
export async function restartWithPushScript(page: Page, script: PushScript): Promise<void> {
  await page.addInitScript((pushScript) => {
    globalThis.previewPushScript = pushScript;
  }, script);
  await page.reload();
}

export function listScheduledNotifications(page: Page) {
  return page.evaluate(() => previewPushService.scheduledNotifications);
}
