import path from "node:path";
import AxeBuilder from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";
import { ROOT_DIRECTORY } from "../../dev/backend/profiles";

const STANDARD_SIZE = { width: 390, height: 844 };
const SMALL_SIZE = { width: 320, height: 568 };
const TRANSITION_DURATION_MS = 500;

/** The last variant is the one that tests continue in. */
const VARIANTS = [
  { name: "small-light", colorScheme: "light", size: SMALL_SIZE },
  { name: "small-dark", colorScheme: "dark", size: SMALL_SIZE },
  { name: "dark", colorScheme: "dark", size: STANDARD_SIZE },
  { name: "light", colorScheme: "light", size: STANDARD_SIZE },
] as const;

const ACCESSIBILITY_RULES = [
  "color-contrast",
  "button-name",
  "link-name",
  "label",
  "aria-command-name",
  "aria-input-field-name",
  "aria-toggle-field-name",
];

async function listAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .withRules(ACCESSIBILITY_RULES)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ nodes }) =>
    nodes.map((node) => `${node.failureSummary} ${node.html}`),
  );
}

/** Saves `screenshots/<name>.<variant>.png` for each variant, and checks labels and contrast. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const variant of VARIANTS) {
    await page.setViewportSize(variant.size);
    await page.emulateMedia({ colorScheme: variant.colorScheme });
    await page.waitForTimeout(TRANSITION_DURATION_MS);
    const fileName = `${name}.${variant.name}.png`;
    await page.screenshot({ path: path.join(ROOT_DIRECTORY, "screenshots", fileName) });
    if (variant.size === STANDARD_SIZE) {
      expect.soft(await listAccessibilityViolations(page), fileName).toEqual([]);
    }
  }
}
