import path from "node:path";
import { defineConfig } from "@playwright/test";
import which from "which";
import "../dev/backend/applyTestEnvironment";
import { ROOT_DIRECTORY, TEST_PROFILE } from "../dev/backend/profiles";
import { PREVIEW_URL } from "./support/previewServer";

function findChromium(): string {
  const executablePath = [
    process.env.CHROMIUM_PATH,
    "chromium-headless-shell",
    "chromium",
    "chromium-browser",
    "google-chrome",
  ]
    .map((command) => command && which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) throw new Error("Chromium is not on PATH, and CHROMIUM_PATH is not set");
  return executablePath;
}

export default defineConfig({
  testDir: "flows",
  outputDir: path.join(ROOT_DIRECTORY, "test-results", String(TEST_PROFILE.basePort)),
  globalSetup: "./support/previewServer.ts",
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  reporter: "list",
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: "en-IN",
    contextOptions: { reducedMotion: "reduce" },
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      args: ["--disable-gpu", "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1"],
    },
  },
});
