import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Page } from 'playwright-core';
import { sample, table } from '../server/statements/testing/files';
import { keptAccount } from '../server/statements/testing/keeper';
import { homeShows } from './testing/balance';
import { checkAccess, openTab, practiceWorldFor, see, seeNo, tap } from './testing/browser';
import { createAccount } from './testing/entrance';
import { checkLayout, doubleTextSize } from './testing/layout';

const THREE_MONTHS = table(
  'Date,Description,Amount,Balance',
  '12/15/2026,OAKWOOD PROPERTIES,-1100.00,900.00',
  '12/31/2026,HARBOR HARDWARE REFUND,3700.00,4600.00',
  '01/15/2027,OAKWOOD PROPERTIES,-1100.00,3500.00',
  '02/15/2027,OAKWOOD PROPERTIES,-1100.00,2400.00',
  '03/09/2027,CORNER GROCER,-42.10,2357.90',
);
const UNCLEAR_CARD = table(
  'Date,Description,Amount',
  '03/01/2027,ORCHID FLORIST,60.00',
  '03/02/2027,BIRCH BOOKS,20.00',
);

async function choose(page: Page, button: string | RegExp, name: string, content: string) {
  const choosing = page.waitForEvent('filechooser');
  await tap(page, button);
  await (await choosing).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}

const drop = (page: Page, name: string, content: string) =>
  page.evaluate(`{
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(new File([${JSON.stringify(content)}], ${JSON.stringify(name)}));
    document.body.dispatchEvent(new DragEvent('drop', { dataTransfer, bubbles: true, cancelable: true }));
  }`);

async function check(page: Page) {
  await checkAccess(page);
  await checkLayout(page);
}

test('from a fresh start to a true number from a file, and two taps for the next file', async (t) => {
  const world = await practiceWorldFor(t);
  const page = await world.open();
  await createAccount(page);

  await choose(page, 'Or add a file from your bank', 'activity.csv', THREE_MONTHS);
  await see(page, '5 transactions · Dec 15 to Mar 9');
  await see(page, '$2,357.90');
  await check(page);
  await tap(page, 'Add 5 transactions');
  await tap(page, /^(These|This) looks? right/);
  await homeShows(page, '$1,257.90');

  await world.travel('2027-03-13T20:00:00Z');
  await page.reload();
  await choose(page, /^Last updated/, 'newer.csv', `${THREE_MONTHS}03/12/2027,RIDGE FUEL,-38.40,2319.50\r\n`);
  await tap(page, 'Add 1 transaction');
  await homeShows(page, '$1,219.50');
});

test('a dropped file is refused with its cause, or asks its one question and then for the balance', async (t) => {
  const world = await practiceWorldFor(t);
  const me = await world.newMember();
  await keptAccount(world, me, { balanceCents: 1000_00 });
  const page = await world.open(me, { path: '/app/import', colorScheme: 'dark' });
  await see(page, 'Choose it, or drop it here');
  await check(page);
  await drop(page, 'march.pdf', '%PDF-1.7');
  await see(page, /^This is a PDF/);
  await check(page);

  await drop(page, 'card.csv', UNCLEAR_CARD);
  await see(page, 'Was $60.00 for “ORCHID FLORIST” money out or money in?');
  await check(page);
  await tap(page, /^Money out/);
  await tap(page, /^Credit card New account/);
  await page.getByRole('textbox', { name: 'Name' }).fill('Maple Card');
  await check(page);
  await tap(page, 'Use a new account');
  await see(page, 'Maple Card');
  await tap(page, 'Something looks wrong');
  await check(page);
  await tap(page.getByRole('dialog'), 'Close');
  await tap(page, 'Add 2 transactions');

  await see(page, 'What do you owe on Maple Card today?');
  await check(page);
  await page.getByRole('textbox', { name: 'Owed today' }).fill('80');
  await tap(page, 'Save balance');
  await homeShows(page, '$920.00');
});

test('an account is typed in, updated and has an import undone, on a small screen with large text', async (t) => {
  const world = await practiceWorldFor(t);
  const me = await world.newMember();
  const account = await keptAccount(world, me);
  await account.take(sample('checking.csv'), { fileName: 'march.csv' });
  await me.call('PATCH', `/transactions/${(await account.rows())[0]!.id}`, { note: 'Family plan' });
  const page = await world.open(me, { viewport: { width: 320, height: 640 } });
  await doubleTextSize(page);

  await page.goto(`/app/kept/${account.id}`);
  await see(page, 'march.csv');
  await check(page);
  await choose(page, 'Add from a file', 'a-long-name-that-a-bank-gave-to-its-download.ofx', sample('checking.ofx'));
  await see(page, 'Already here');
  await check(page);
  await tap(page, 'Close');
  await tap(page, 'Undo march.csv');
  await tap(page, 'Undo import');
  await seeNo(page, 'march.csv');
  assert.deepEqual(await account.rows(), []);

  await page.getByRole('textbox', { name: 'Balance today' }).fill('25');
  await tap(page, 'It’s overdrawn by this much', 'switch');
  await tap(page, 'Save balance');
  await homeShows(page, '−$25.00');

  await openTab(page, 'Accounts');
  await tap(page, /file/);
  await tap(page, 'Type a balance instead');
  await page.getByRole('textbox', { name: 'Name' }).fill('Second Checking');
  await page.getByRole('textbox', { name: 'Balance today' }).fill('1,200');
  await check(page);
  await tap(page, 'Add account');
  await openTab(page, 'Home');
  await homeShows(page, '$1,175.00');
});
