import { defineConfig } from "@playwright/test";
import flowConfig from "./playwright.config";

export default defineConfig(flowConfig, {
  testDir: "screenshots",
  globalSetup: ["./support/previewServer.ts", "./support/seedBackend.ts"],
  timeout: 300_000,
});
