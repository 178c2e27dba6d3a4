import type { Page } from 'playwright-core';
import { PASSWORD } from '../../server/testing/client';
import { tap } from './browser';

export const NEWCOMER = { Email: 'robin@example.com', Password: PASSWORD };

export const textbox = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

/** Fills in the welcome page's form and sends it with `button`. */
export async function enter(page: Page, button: string, email: string, password = PASSWORD) {
  await textbox(page, 'Email').fill(email);
  await textbox(page, 'Password').fill(password);
  await tap(page, button);
}

/** From the welcome page to Onboarding, as the newcomer. */
export async function createAccount(page: Page) {
  await tap(page, 'Create an account');
  await enter(page, 'Create account', NEWCOMER.Email);
  await page.waitForURL('**/start');
}
