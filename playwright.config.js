const { defineConfig } = require('@playwright/test');
const { findBrowser } = require('./scripts/browser');

// Not the preview's own port, so that tests can run beside an open preview.
const PORT = process.env.TEST_PORT ?? '5273';
const baseURL = `http://127.0.0.1:${PORT}`;

module.exports = defineConfig({
  testDir: 'test/e2e',
  // Outages and latency are the whole server's.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findBrowser() },
  },
  webServer: {
    command: 'npm run preview',
    env: { PORT, LINNET_NETWORK: 'loopback', LINNET_AI: 'stand-in' },
    url: `${baseURL}/dev/accounts`,
    timeout: 300_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
  },
});
