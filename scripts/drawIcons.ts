// Draws the app's icons and splash from assets/mark.svg, with the Chromium on PATH.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { chromium } from 'playwright-core';
import { PALETTES } from '../src/constants/palettes';

const BLUE = PALETTES.light.band;

const PICTURES = [
  { name: 'icon', size: 1024, scale: 1, tile: `background: ${BLUE}` },
  // Android crops an adaptive icon to its middle two thirds.
  { name: 'adaptive-icon', size: 1024, scale: 0.66, tile: '' },
  { name: 'notification-icon', size: 96, scale: 1.4, tile: '' },
  { name: 'splash', size: 512, scale: 1, tile: '' },
  { name: 'favicon', size: 64, scale: 1.15, tile: `background: ${BLUE}; border-radius: 22%` },
];

async function drawIcons(): Promise<void> {
  const mark = readFileSync('assets/mark.svg', 'utf8');
  const executablePath = execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  const browser = await chromium.launch({ executablePath });
  const page = await browser.newPage();
  for (const { name, size, scale, tile } of PICTURES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<style>svg { display: block; scale: ${scale} }</style>
       <div style="position: fixed; inset: 0; overflow: hidden; ${tile}">${mark}</div>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
    console.log(`Drew assets/${name}.png`);
  }
  await browser.close();
}

void drawIcons();
