import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { test as base, type BrowserContext, chromium, type Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import * as features from '@/i18n/strings';

import { type CameraCode, writeCameraVideo } from './cameraFrames';
import { findChromium } from './findChromium';

const SAFE_AREA_INSETS = { top: 44, bottom: 24 };
const ANIMATION_DURATION_MS = 900;

interface Fixtures {
  /** What the camera sees during the test; set it with `test.use`. */
  cameraCode: CameraCode | null;
  /** The app's own strings in the project's language, so that one scene serves both. */
  t: TFunction;
  /** Saves the screen as NAME.PROJECT.png in SCREENSHOT_DIRECTORY. */
  capture: (name: string) => Promise<void>;
}

async function routeOutsideRequests(context: BrowserContext) {
  await context.route(
    (url) => !['localhost', '127.0.0.1'].includes(url.hostname),
    (route) => route.abort(),
  );
  // expo-camera loads its browser decoder from a CDN.
  await context.route('**/zxing_reader.wasm', (route) =>
    route.fulfill({ path: 'node_modules/zxing-wasm/dist/reader/zxing_reader.wasm' }),
  );
}

async function emulateSafeArea(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
}

export const test = base.extend<Fixtures>({
  cameraCode: [null, { option: true }],

  // The camera's video is a launch argument, so each test has a browser of its own.
  context: async ({ cameraCode, viewport, locale, colorScheme, timezoneId }, provide, testInfo) => {
    mkdirSync(testInfo.outputDir, { recursive: true });
    const videoPath = testInfo.outputPath('camera.y4m');
    writeCameraVideo(videoPath, cameraCode);
    const browser = await chromium.launch({
      executablePath: findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${videoPath}`,
      ],
    });
    const context = await browser.newContext({
      baseURL: process.env.TEST_APP_URL,
      permissions: ['camera'],
      deviceScaleFactor: 2,
      viewport,
      locale,
      colorScheme,
      timezoneId,
    });
    await routeOutsideRequests(context);
    // Fast Refresh would reload the page whenever a source file is saved during a test.
    await context.routeWebSocket(/\/hot$/, () => {});
    await provide(context);
    await browser.close();
  },

  page: async ({ context }, provide) => {
    const page = await context.newPage();
    page.on('pageerror', (error) => console.error(error));
    await emulateSafeArea(page);
    await provide(page);
  },

  t: async ({ locale }, provide) => {
    const language = locale === 'pt-BR' ? 'pt-BR' : 'en';
    const entries = Object.entries(features).map(([name, strings]) => [name, strings[language]]);
    const translate = await createInstance().init({
      lng: language,
      resources: { [language]: { translation: Object.fromEntries(entries) } },
      interpolation: { escapeValue: false },
    });
    await provide(translate);
  },

  capture: async ({ page }, provide, { project }) => {
    const outputDirectory = process.env.SCREENSHOT_DIRECTORY ?? project.outputDir;
    await provide(async (name) => {
      await page.mouse.move(0, 0);
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({
        path: path.join(outputDirectory, `${name}.${project.name}.png`),
        style: '[data-testid="dev-menu"] { visibility: hidden } * { outline: none !important }',
      });
    });
  },
});

export { expect } from '@playwright/test';
