import assert from 'node:assert/strict';
import type { Page } from 'playwright-core';
import { tap } from './browser';

export async function tabOpenedBy(page: Page, button: string | RegExp) {
  const [tab] = await Promise.all([page.context().waitForEvent('page'), tap(page, button)]);
  return tab;
}

/** The app closes the tab soon after, which on a slow machine is before the click is reported. */
export const endVisit = (tab: Page, button: string) =>
  tap(tab, button).catch((error) => assert.ok(tab.isClosed(), error));
