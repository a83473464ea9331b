import { defineConfig } from "@playwright/test";

import { getChromiumOptions } from "./scripts/chromiumOptions";

const port = Number(process.env.PREVIEW_PORT ?? 8790);
const launchOptions = getChromiumOptions();

export default defineConfig({
  timeout: 240_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "UTC",
    actionTimeout: 30_000,
    launchOptions,
  },
  projects: [
    { name: "e2e", testDir: "e2e/flows" },
    {
      name: "screenshots",
      testDir: "e2e/screenshots",
      use: {
        deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
        reducedMotion: "reduce",
      },
    },
    {
      name: "timings",
      testDir: "e2e/timings",
      timeout: 900_000,
      use: {
        actionTimeout: 180_000,
        // Hermes has no JIT compiler.
        launchOptions: {
          ...launchOptions,
          args: [...(launchOptions.args ?? []), "--js-flags=--jitless"],
        },
      },
    },
  ],
  webServer: { command: `tsx scripts/servePreview.ts ${port}`, port },
});
