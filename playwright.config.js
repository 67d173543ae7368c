import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { getLaunchOptions } from "./dev/server/chromium.js";
import { TEST_TIME_ZONE } from "./dev/testing/testData.js";

// Fixtures convert instants to local times, which must be the browser's.
process.env.TZ = TEST_TIME_ZONE;

export default defineConfig({
  testDir: "e2e",
  outputDir: "build/e2e",
  globalSetup: "./e2e/support/globalSetup.js",
  fullyParallel: true,
  // The default is half of the cores, and one worker leaves two cores partly idle.
  workers: Math.max(2, Math.floor(availableParallelism() / 2)),
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: TEST_TIME_ZONE,
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
});
