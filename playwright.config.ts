import { defineConfig, type Project } from '@playwright/test';

const PHONE_VIEWPORT = { width: 390, height: 844 };

function createScreenshotProject(name: string, use: Project['use']): Project {
  return { name, testDir: 'test/screenshots', testMatch: '*.scenes.ts', use };
}

export default defineConfig({
  globalSetup: './test/browser/globalSetup.ts',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  reporter: 'list',
  use: {
    viewport: PHONE_VIEWPORT,
    locale: 'pt-BR',
    timezoneId: 'America/Cuiaba',
    actionTimeout: 20_000,
  },
  projects: [
    { name: 'journeys', testDir: 'test/browser', testMatch: '*.journey.ts' },
    createScreenshotProject('light', { colorScheme: 'light' }),
    createScreenshotProject('dark', { colorScheme: 'dark' }),
    createScreenshotProject('narrow', { viewport: { width: 320, height: 640 } }),
    createScreenshotProject('english', { locale: 'en-US', viewport: { width: 430, height: 932 } }),
  ],
});
