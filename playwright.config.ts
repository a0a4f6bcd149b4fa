import { defineConfig } from '@playwright/test';
import { execSync } from 'node:child_process';

const PORT = 8099;

export default defineConfig({
  testDir: 'e2e',
  timeout: 240_000,
  expect: { timeout: 20_000 },
  workers: 1,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ??
        execSync('command -v chromium || command -v chromium-browser').toString().trim(),
    },
  },
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    // Answers once the preview's bundle is built.
    url: `http://localhost:${PORT}/dev/browser.bundle?platform=web&dev=true&transform.reactCompiler=true`,
    timeout: 600_000,
  },
});
