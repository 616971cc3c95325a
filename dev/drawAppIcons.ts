/** Draws the app icons and splash images in assets/. Usage: npx tsx dev/drawAppIcons.ts */

import { type Colors, darkColors, lightColors } from '@/constants/colors';
import { LOGO_PATH } from '@/constants/logo';
import { chromium } from '@playwright/test';

import { findChromium } from '../test/browser/findChromium';

const SIZE_PX = 1024;
/** Android's launcher masks everything outside the middle 61% of an adaptive icon. */
const ADAPTIVE_SCALE = 0.5;
const ICON_SCALE = 0.72;

function drawLogo(fill: string, scale: number): string {
  const offset = 50 * (1 - scale);
  return `<path d="${LOGO_PATH}" fill="${fill}" fill-rule="evenodd" transform="translate(${offset} ${offset}) scale(${scale})"/>`;
}

function defineGradient({ brand, accent }: Colors): string {
  return `<linearGradient id="brand" x2="1" y2="1"><stop stop-color="${brand}"/><stop offset="1" stop-color="${accent}"/></linearGradient>`;
}

function drawBackground(colors: Colors): string {
  return `${defineGradient(colors)}<rect width="100" height="100" fill="url(#brand)"/>`;
}

function drawGradientLogo(colors: Colors, scale: number): string {
  return defineGradient(colors) + drawLogo('url(#brand)', scale);
}

const IMAGES = {
  icon: drawBackground(lightColors) + drawLogo(lightColors.onBrand, ICON_SCALE),
  'icon-dark': drawGradientLogo(darkColors, ICON_SCALE),
  'adaptive-background': drawBackground(lightColors),
  // One colour on transparency, so it is the monochrome layer too.
  'adaptive-foreground': drawLogo(lightColors.onBrand, ADAPTIVE_SCALE),
  splash: drawGradientLogo(lightColors, ICON_SCALE),
};

async function drawImages(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
  for (const [name, shapes] of Object.entries(IMAGES)) {
    await page.setContent(
      `<svg viewBox="0 0 100 100" style="position: fixed; inset: 0">${shapes}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void drawImages();
