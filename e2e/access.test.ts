import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Locator, Page } from 'playwright-core';
import { endVisit, tabOpenedBy } from './testing/bankTab';
import { checkAccess, cutOffApi, openTab, practiceWorldFor, see, shown, tap, worldFor } from './testing/browser';
import { createAccount } from './testing/entrance';
import { checkLayout, doubleTextSize } from './testing/layout';
import { sampleMonth } from './testing/sampleMonth';

const SMALL_PHONE = { path: 'about:blank', viewport: { width: 320, height: 640 }, reducedMotion: 'reduce' } as const;

/** An address or a button to press, then some text that shows once the screen is ready. */
type Stop = [way: string | { press: string | RegExp }, ready: string | RegExp];

async function inspect(page: Page) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await checkAccess(page);
  }
  await checkLayout(page);
}

async function walk(page: Page, stops: Stop[], check = inspect) {
  for (const [way, ready] of stops) {
    if (typeof way === 'string') await page.goto(`/app/${way}`);
    else await page.getByRole('button', { name: way.press, exact: true }).first().click();
    await see(page, ready);
    await check(page).catch((cause) => assert.fail(`At "${ready}": ${cause.message}`));
  }
}

const focusIsOn = (part: Locator) => part.and(part.page().locator(':focus')).waitFor();

test('every screen and sheet passes axe in light and dark, fits 320 points and has thumb-sized controls', async (t) => {
  const world = await worldFor(t);
  const { me, dinner } = await sampleMonth(world);
  await world.context.db.updateTable('members').set({ role: 'staff' }).where('id', '=', me.id).execute();
  const thread = await me.call('POST', '/support/threads', { category: 'feedback', text: 'Lovely.' });
  const page = await world.open(me, SMALL_PHONE);
  await page.addInitScript('delete Navigator.prototype.clipboard');

  await walk(page, [
    ['home', 'Days ahead'],
    ['formula', 'Accounts to count'],
    ['bills', 'Coming up'],
    [{ press: /^Phone/ }, 'To pay'],
    [{ press: /^March/ }, /^Choose the payment/],
    [{ press: /^Choose the payment/ }, 'What paid Phone?'],
    ['bill', 'Due day'],
    ['inbox', 'Corner Grocer'],
    [{ press: 'Select' }, '0 selected'],
    ['inbox?filter=reminders', 'Harbor Inn'],
    [{ press: 'Got some back' }, 'Transfer from Sam'],
    [`transactions/${dinner}`, 'From Sam'],
    [{ press: 'Share' }, 'Share a reminder'],
    [{ press: 'Close' }, 'From Sam'],
    [{ press: 'Edit' }, 'Edit reminder'],
    ['accounts', 'Rainy Day'],
    [{ press: 'Manage Rainy Day' }, 'What type of account is this?'],
    ['accounts', 'Rainy Day'],
    [{ press: 'Manage Pine Bank' }, 'Remove this bank'],
    ['link', 'Find your bank'],
    ['settings', 'Staff console'],
    [{ press: 'Delete account' }, 'Delete your account?'],
    ['alerts', 'Tell me about'],
    ['alerts/recent', /Juniper Cafe$/],
    ['password', 'Current password'],
    ['support', 'Lovely.'],
    [`support/${thread.id}`, 'Send reply'],
    ['message', 'What’s this about?'],
    ['staff', 'Find by email'],
    [`staff/${thread.id}`, 'Mark resolved'],
  ]);
});

test('so do the way in, linking a bank and the empty screens', async (t) => {
  const world = await practiceWorldFor(t);
  const page = await world.open(undefined, SMALL_PHONE);
  await walk(page, [['welcome', 'Forgot your password?']]);
  await createAccount(page);
  await inspect(page);
  await tap(page, 'Link your first account');
  const bankTab = await tabOpenedBy(page, 'Pine Bank');
  await see(page, 'Open the bank’s page');
  await inspect(page);
  await endVisit(bankTab, 'Connect');
  await see(page, '3 accounts linked');
  await inspect(page);

  await walk(await world.open(await world.newMember(), SMALL_PHONE), [
    ['home', 'Start with your bills'],
    ['inbox', 'Nothing to review'],
    ['accounts', 'No accounts yet'],
    ['practice/gone', 'Try again'],
  ]);
});

test('text follows the browser’s font size, and at twice the size an amount keeps to one line', async (t) => {
  const world = await worldFor(t);
  const { me, dinner } = await sampleMonth(world);
  const page = await world.open(me, SMALL_PHONE);
  await doubleTextSize(page);
  const stops: Stop[] = [
    ['home', 'Days ahead'],
    ['formula', 'Accounts to count'],
    ['bills', 'Coming up'],
    ['inbox?filter=reminders', 'Owed to you'],
    [`transactions/${dinner}`, 'From Sam'],
  ];
  await walk(page, stops, checkLayout);

  assert.match((await shown(page, 'From Sam').getAttribute('style')) ?? '', /font-size: 32px/);
  const amount = await shown(page, '−$60.00').boundingBox();
  assert.ok(amount && amount.height < amount.width / 3);
});

test('at twice the size a page of plain text scrolls by keyboard, and being offline takes one line', async (t) => {
  const world = await worldFor(t);
  const { me } = await world.linkedMember({
    history: (bank) => Array.from({ length: 100 }, (_, n) => bank.add('card', -1_00, `Shop ${n}`)),
  });
  const page = await world.open(me, SMALL_PHONE);
  await doubleTextSize(page);
  await walk(page, [
    ['import', 'Choose a file'],
    ['home', '99+'],
  ]);
  await cutOffApi(page);
  await page.reload();
  await see(page, 'You’re offline');
  const banner = await page.getByRole('status').filter({ hasText: 'You’re offline' }).boundingBox();
  assert.ok(banner && banner.height < SMALL_PHONE.viewport.height / 8);
});

test('the focus follows the keyboard into a page or a sheet, and back out', async (t) => {
  const world = await worldFor(t);
  const { me } = await sampleMonth(world);
  const page = await world.open(me, { hasTouch: false });
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const title = (name: string) => page.getByRole('heading', { name, level: 1 });

  await button('Bills').press('Enter');
  await focusIsOn(title('Bills'));
  await button(/^Phone/).press('Enter');
  await focusIsOn(title('Phone'));
  await button(/^March/).press('Enter');
  await focusIsOn(page.getByRole('dialog').getByRole('button', { name: 'Close' }));
  await page.keyboard.press('Escape');
  await focusIsOn(button(/^March/));
  await button('Back').press('Enter');
  await focusIsOn(button(/^Phone/));
  await button('Back').press('Enter');
  await focusIsOn(button('Bills'));

  await openTab(page, 'Accounts');
  await focusIsOn(title('Accounts'));
  await page.keyboard.press('Shift+Tab');
  assert.equal(await page.locator('[aria-hidden=true] :focus').count(), 0, 'a hidden page took the focus');
});
