import path from "node:path";
import AxeBuilder from "@axe-core/playwright";
import { expect, type Page, type ViewportSize } from "@playwright/test";
import { ROOT_DIRECTORY } from "../../dev/backend/profiles";
import { PREVIEW_URL } from "./previewServer";

interface Variant {
  name: string;
  colorScheme: "light" | "dark";
  size: ViewportSize;
}

const STANDARD_SIZE = { width: 390, height: 844 };
const SMALL_SIZE = { width: 320, height: 568 };
export const DESKTOP_SIZE = { width: 1440, height: 900 };
const TRANSITION_DURATION_MS = 500;

// Tests continue in the last variant of a list.
const PHONE_VARIANTS: Variant[] = [
  { name: "small-light", colorScheme: "light", size: SMALL_SIZE },
  { name: "small-dark", colorScheme: "dark", size: SMALL_SIZE },
  { name: "dark", colorScheme: "dark", size: STANDARD_SIZE },
  { name: "light", colorScheme: "light", size: STANDARD_SIZE },
];
const COMPUTER_VARIANTS: Variant[] = [
  { name: "narrow", colorScheme: "light", size: STANDARD_SIZE },
  { name: "laptop", colorScheme: "light", size: { width: 1200, height: 900 } },
  { name: "dark", colorScheme: "dark", size: DESKTOP_SIZE },
  { name: "light", colorScheme: "light", size: DESKTOP_SIZE },
];

/** The rules that also hold for a native app. */
const PHONE_ACCESSIBILITY_RULES = [
  "color-contrast",
  "button-name",
  "link-name",
  "label",
  "aria-command-name",
  "aria-input-field-name",
  "aria-toggle-field-name",
];

/** A phone aligns right-to-left text with the layout, and a browser with the script. */
const TEXT_ALIGNMENT_CSS = `div[dir="auto"]:dir(rtl):not(.text-center) { text-align: left; }`;

async function applyVariant(page: Page, { size, colorScheme }: Variant): Promise<void> {
  await page.setViewportSize(size);
  await page.emulateMedia({ colorScheme });
}

/** Playwright scrolls a control into view while its sheet opens, even in a view that only clips. */
function resetClippedViews(page: Page): Promise<void> {
  return page.locator("[role=dialog] div").evaluateAll((views) => {
    for (const view of views) {
      if (getComputedStyle(view).overflowY === "hidden") view.scrollTop = 0;
    }
  });
}

function getScreenshotPath(name: string, variant: Variant): string {
  return path.join(ROOT_DIRECTORY, "screenshots", `${name}.${variant.name}.png`);
}

async function expectNoViolations(axeBuilder: AxeBuilder, screenshotPath: string): Promise<void> {
  const { violations } = await axeBuilder.setLegacyMode().analyze();
  const descriptions = violations.flatMap(({ nodes }) =>
    nodes.map((node) => `${node.failureSummary} ${node.html}`),
  );
  expect.soft(descriptions, path.basename(screenshotPath)).toEqual([]);
}

/** Saves `screenshots/<name>.<variant>.png` for each variant, and checks labels and contrast. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  if (page.url().startsWith(PREVIEW_URL)) await page.addStyleTag({ content: TEXT_ALIGNMENT_CSS });
  // A sheet that is resized during its animation ends at the position for the previous size.
  if (await page.getByRole("dialog").count()) await page.waitForTimeout(TRANSITION_DURATION_MS);
  for (const variant of PHONE_VARIANTS) {
    const screenshotPath = getScreenshotPath(name, variant);
    await applyVariant(page, variant);
    await page.waitForTimeout(TRANSITION_DURATION_MS);
    await resetClippedViews(page);
    await page.screenshot({ path: screenshotPath });
    if (variant.size === STANDARD_SIZE) {
      const axeBuilder = new AxeBuilder({ page }).withRules(PHONE_ACCESSIBILITY_RULES);
      await expectNoViolations(axeBuilder, screenshotPath);
    }
  }
}

/** Saves a web page at its full height, and checks it against WCAG 2 AA. */
export async function capturePage(page: Page, name: string): Promise<void> {
  for (const variant of COMPUTER_VARIANTS) {
    const screenshotPath = getScreenshotPath(name, variant);
    await applyVariant(page, variant);
    await page.screenshot({ path: screenshotPath, fullPage: true });
    const axeBuilder = new AxeBuilder({ page }).withTags(["wcag2a", "wcag2aa"]);
    await expectNoViolations(axeBuilder, screenshotPath);
  }
}
