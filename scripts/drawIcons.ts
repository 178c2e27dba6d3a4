// Draws the app's icons and splash from assets/mark.svg, with the Chromium on PATH.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { chromium } from 'playwright-core';
import { PALETTES } from '../src/constants/palettes';

const SQUARE = `background: ${PALETTES.light.band}`;
const ROUNDED = `${SQUARE}; border-radius: 22%`;

const PICTURES = [
  { path: 'assets/icon.png', size: 1024, scale: 1, tile: SQUARE },
  // Android crops an adaptive icon to its middle two thirds.
  { path: 'assets/adaptive-icon.png', size: 1024, scale: 0.66, tile: '' },
  { path: 'assets/notification-icon.png', size: 96, scale: 1.4, tile: '' },
  { path: 'assets/splash.png', size: 512, scale: 1, tile: '' },
  { path: 'assets/favicon.png', size: 64, scale: 1.15, tile: ROUNDED },
  { path: 'public/icons/192.png', size: 192, scale: 1, tile: ROUNDED },
  { path: 'public/icons/512.png', size: 512, scale: 1, tile: ROUNDED },
  { path: 'public/icons/maskable.png', size: 512, scale: 0.8, tile: SQUARE },
  { path: 'public/icons/apple.png', size: 180, scale: 1, tile: SQUARE },
  { path: 'public/icons/badge.png', size: 96, scale: 1.4, tile: '' },
];

async function drawIcons(): Promise<void> {
  const mark = readFileSync('assets/mark.svg', 'utf8');
  const executablePath = execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  const browser = await chromium.launch({ executablePath });
  const page = await browser.newPage();
  for (const { path, size, scale, tile } of PICTURES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<style>svg { display: block; scale: ${scale} }</style>
       <div style="position: fixed; inset: 0; overflow: hidden; ${tile}">${mark}</div>`,
    );
    await page.screenshot({ path, omitBackground: true });
    console.log(`Drew ${path}`);
  }
  await browser.close();
}

void drawIcons();
