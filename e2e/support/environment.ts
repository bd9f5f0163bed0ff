import type { PlaywrightTestConfig } from "@playwright/test";
import path from "node:path";
import which from "which";

/** E2E_PORT lets several checkouts run their tests at once. */
const apiPort = Number(process.env.E2E_PORT ?? 8180);
const previewPort = apiPort + 2;

export const API_URL = `http://127.0.0.1:${apiPort}`;
export const ROOT_DIRECTORY = path.resolve(__dirname, "../..");

/** Runs the dev server on an empty database and serves the exported preview. */
export const baseConfig: PlaywrightTestConfig = {
  outputDir: path.join(ROOT_DIRECTORY, "test-results"),
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL: `http://127.0.0.1:${previewPort}`,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    // Times are shown in Athens on every phone, so the browser is in another zone.
    timezoneId: "Europe/London",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: which.sync(process.env.CHROMIUM_PATH ?? "chromium") },
  },
  webServer: [
    {
      command: `go run ./dev -address 127.0.0.1:${apiPort} -database enedra_e2e_${apiPort} -reset`,
      cwd: path.join(ROOT_DIRECTORY, "server"),
      url: `${API_URL}/health`,
      timeout: 300_000,
    },
    {
      command: `npx sirv dev/dist --single --quiet --host 127.0.0.1 --port ${previewPort}`,
      cwd: ROOT_DIRECTORY,
      port: previewPort,
    },
  ],
};
