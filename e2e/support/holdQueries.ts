import type { Page } from "@playwright/test";

/** Delays new Firestore queries until the returned function is called. */
export async function holdQueries(page: Page): Promise<() => void> {
  let releaseQueries = () => {};
  const release = new Promise<void>((resolve) => (releaseQueries = resolve));
  await page.route(/\/Listen\/channel/, (route) => release.then(() => route.continue()));
  return releaseQueries;
}
