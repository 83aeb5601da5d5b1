import type { Page } from "@playwright/test";
import { TEST_PROFILE } from "../../dev/backend/profiles";

const { auth, firestore, functions } = TEST_PROFILE.ports;
const BACKEND_URL_PATTERN = new RegExp(
  `^http://127\\.0\\.0\\.1:(${auth}|${firestore}|${functions})/`,
);

/** Makes `navigator.onLine` follow a flag that outlasts a reload. */
export async function installAirplaneMode(page: Page): Promise<void> {
  await page.addInitScript(() => {
    Object.defineProperty(navigator, "onLine", {
      get: () => sessionStorage.getItem("airplaneMode") !== "true",
    });
  });
}

/** Cuts the app off from the backend. The preview stays reachable, so the app can be restarted. */
export async function setAirplaneMode(page: Page, isEnabled: boolean): Promise<void> {
  if (isEnabled) {
    await page.route(BACKEND_URL_PATTERN, (route) => route.abort("internetdisconnected"));
  } else {
    await page.unroute(BACKEND_URL_PATTERN);
  }
  await page.evaluate((isOffline) => {
    sessionStorage.setItem("airplaneMode", String(isOffline));
    // Aborts the streams that are already open.
    if (isOffline) window.stop();
    dispatchEvent(new Event(isOffline ? "offline" : "online"));
  }, isEnabled);
}
