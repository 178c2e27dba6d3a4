import assert from 'node:assert/strict';
import type { Page } from 'playwright-core';

const TOUCH_TARGET = 44;
const ROLES = ['button', 'link', 'tab', 'radio', 'switch', 'checkbox'];
const CONTROLS = ['button', 'a', 'input', 'textarea', ...ROLES.map((role) => `[role=${role}]`)].join();
/** How react-native-web marks text. */
const TEXTS = '[dir=auto]';

const boxesOf = (page: Page, selector: string) =>
  page
    .locator(selector)
    .filter({ visible: true })
    .evaluateAll((parts) =>
      parts
        .filter((part) => !part.closest('[aria-hidden=true]'))
        .map((part) => {
          const { left, right, width, height } = part.getBoundingClientRect();
          const [start, end, least] = [left, right, Math.min(width, height)].map(Math.round);
          return { name: part.ariaLabel ?? part.textContent, start, end, least };
        }),
    );

/** Fails on a control that is too small for a thumb, and on anything that runs off the side of the screen. */
export async function checkLayout(page: Page) {
  const controls = await boxesOf(page, CONTROLS);
  assert.ok(controls.length > 0);
  const small = controls.filter(({ least }) => least < TOUCH_TARGET);
  const { width } = page.viewportSize()!;
  const outside = [...controls, ...(await boxesOf(page, TEXTS))].filter(({ start, end }) => start < 0 || end > width);
  assert.deepEqual({ small, outside }, { small: [], outside: [] });
}

/** Sets the browser's own font size, for pages loaded from now on. */
export async function doubleTextSize(page: Page) {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.enable');
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
}
