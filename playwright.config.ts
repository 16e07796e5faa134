import { defineConfig } from '@playwright/test';
import { chromiumPath } from './scripts/chromium';

const PORT = 8391;

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: 'reports/browser',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: [['list'], ['json', { outputFile: 'reports/browser.json' }]],
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath() },
  },
  webServer: { command: `npm run serve:web -- --port ${PORT}`, port: PORT },
});
