import { test as base, expect, type BrowserContext, type Page } from "@playwright/test";
import { TEST_PROFILE } from "../../dev/backend/profiles";
import { installAirplaneMode } from "./airplaneMode";

interface Fixtures {
  /**
   * Opens the app on a new device, which has its own storage. With a `userId` it is signed in and
   * shows Today. `page.reload()` restarts the app.
   */
  openDevice: (userId?: string) => Promise<Page>;
}

/** react-native-web can report the layout of a FlashList row after the row has been unmounted. */
const LATE_LAYOUT_MESSAGE = "index out of bounds, not enough layouts";
const LAUNCH_TIMEOUT_MS = 90_000;

/** A phone draws the scripts that our fonts lack in a sans-serif, and Chromium in a serif. */
async function setFallbackFont(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send("Page.setFontFamilies", { fontFamilies: { standard: "Arial" } });
}

export const test = base.extend<Fixtures>({
  openDevice: async ({ browser }, provideFixture) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: string[] = [];

    await provideFixture(async (userId) => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on("pageerror", (error) => {
        if (error.message !== LATE_LAYOUT_MESSAGE)
          uncaughtErrors.push(error.stack ?? error.message);
      });
      await installAirplaneMode(page);
      await setFallbackFont(page);
      // Keeps a running Metro from reloading the page during a test.
      await page.routeWebSocket(/\/(hot|message)/, () => undefined);

      const query = new URLSearchParams({ basePort: String(TEST_PROFILE.basePort) });
      if (userId) query.set("login", userId);
      await page.goto(`/?${query.toString()}`, { timeout: LAUNCH_TIMEOUT_MS });
      if (userId) await page.getByRole("tab", { name: "Today" }).waitFor();
      return page;
    });

    for (const context of contexts) await context.close();
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
