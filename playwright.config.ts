import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  CHROMIUM_PATH,
  DATABASE_NAME,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/environment';

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    launchOptions: { executablePath: CHROMIUM_PATH },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
    { name: 'benchmark', testDir: 'benchmarks', testMatch: '*.benchmark.ts', timeout: 0 },
  ],
  webServer: [
    {
      command: `serve --no-clipboard --no-request-logging --listen ${PREVIEW_PORT} dev/preview/dist`,
      url: PREVIEW_URL,
      env: { NO_UPDATE_CHECK: '1' },
    },
    {
      command: `poetry -C server run python -m dev.run_server --database-name ${DATABASE_NAME}`,
      url: `${API_URL}/health`,
      env: { PORT: String(API_PORT), RATE_LIMIT: '100000/minute' },
      stderr: 'ignore',
    },
  ],
});
