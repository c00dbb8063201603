import { defineConfig } from '@playwright/test';
import { chromiumOnPath } from './dev/stack/chromium';
import { TEST_PORTS } from './dev/stack/ports';

export default defineConfig({
  testDir: 'e2e',
  reporter: 'list',
  fullyParallel: true,
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 25_000 },
  // Run one after another: screens over an untouched demo first, and tests that change
  // something for everyone last.
  projects: [
    { name: 'screens', testDir: 'e2e/screens' },
    { name: 'flows', testMatch: 'e2e/{acceptance,flows}/*.spec.ts' },
    { name: 'alone', testDir: 'e2e/alone', workers: 1 },
  ].map((project) => ({
    ...project,
    outputDir: `.local/${TEST_PORTS.api}/failures/${project.name}`,
  })),
  use: {
    baseURL: process.env.EXPO_PUBLIC_SITE_URL,
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/Jamaica',
    locale: 'en-JM',
    actionTimeout: 25_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumOnPath() },
  },
});
