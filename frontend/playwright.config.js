import {defineConfig} from '@playwright/test';
import which from 'which';
import {
  API_URL,
  FAKE_API_URL,
  PREVIEW_URL,
  webServer,
} from './e2e/support/servers';

const findChromium = () => {
  const executablePath = ['chromium', 'chromium-browser', 'google-chrome']
    .map(name => which.sync(name, {nothrow: true}))
    .find(Boolean);
  if (!executablePath) {
    console.error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
    );
    process.exit(1);
  }
  return executablePath;
};

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/test-results',
  fullyParallel: true,
  workers: 3,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 15_000},
  webServer,
  use: {
    baseURL: PREVIEW_URL,
    viewport: {width: 390, height: 844},
    colorScheme: 'dark',
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    },
  },
  projects: [
    {name: 'app', testIgnore: 'contract/**'},
    {name: 'contract-django', testDir: 'e2e/contract', use: {baseURL: API_URL}},
    {
      name: 'contract-fake',
      testDir: 'e2e/contract',
      use: {baseURL: FAKE_API_URL},
    },
  ],
});
