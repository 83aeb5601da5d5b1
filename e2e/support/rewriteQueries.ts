import type { Page } from "@playwright/test";

/**
 * Replaces the string `oldValue` in new Firestore queries. With another collection name the rules
 * deny the query, and with another filter value it has no results.
 */
export async function rewriteQueries(page: Page, oldValue: string, newValue: string) {
  const encodeValue = (value: string) => encodeURIComponent(JSON.stringify(value));
  await page.route(/\/Listen\/channel/, (route) => {
    const body = route.request().postData();
    return route.continue({
      postData: body?.replaceAll(encodeValue(oldValue), encodeValue(newValue)),
    });
  });
}
