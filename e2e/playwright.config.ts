import { execFileSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, APP_PORT, APP_URL } from './support/addresses';

const SERVER_START_TIMEOUT_MS = 900_000;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 30_000,
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ??
        execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
    },
  },
  projects: [
    { name: 'e2e', testDir: 'tests' },
    { name: 'screenshots', testDir: 'captures' },
    { name: 'bench', testDir: 'bench', timeout: 900_000 },
  ],
  webServer: [
    {
      command: 'go run ./dev -temporary-database',
      cwd: '../apps/backend',
      env: {
        LISTEN_ADDRESS: `127.0.0.1:${API_PORT}`,
        PUBLIC_URL: API_URL,
        PREVIEW_ORIGIN: APP_URL,
        TZ: 'UTC',
      },
      url: `${API_URL}/health/ready`,
      timeout: SERVER_START_TIMEOUT_MS,
      gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
    },
    {
      command: `sirv ../apps/mobile/dev/dist --quiet --host 127.0.0.1 --port ${APP_PORT}`,
      url: APP_URL,
    },
  ],
});
