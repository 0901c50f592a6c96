import { defineConfig } from "@playwright/test";

import { getLaunchOptions } from "./scripts/preview/chromium";

export default defineConfig({
  testDir: "tests/browser",
  globalSetup: "./tests/browser/globalSetup.js",
  timeout: 240_000,
  expect: { timeout: 60_000 },
  workers: 1,
  reporter: "list",
  use: {
    launchOptions: getLaunchOptions(),
    locale: "en-GB",
    viewport: { width: 390, height: 844 },
  },
});
