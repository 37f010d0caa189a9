const { defineConfig } = require('@playwright/test');
const {
  launchOptions,
  phoneOptions,
} = require('./test/browser/support/Chromium');

const port = Number(process.env.PREVIEW_PORT ?? 4173);
const viteConfig = '--config dev/vite.config.mjs';

module.exports = defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  reporter: 'list',
  timeout: 180000,
  expect: { timeout: 20000 },
  use: {
    ...phoneOptions,
    launchOptions,
    baseURL: `http://localhost:${port}`,
    actionTimeout: 30000,
    navigationTimeout: 60000,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `npx vite build ${viteConfig} --logLevel error && npx vite preview ${viteConfig} --port ${port} --strictPort`,
    url: `http://localhost:${port}`,
    reuseExistingServer: !process.env.CI,
    timeout: 300000,
  },
});
