import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Page } from 'playwright-core';
import { addBill, homeShows, totalDueIs } from './testing/balance';
import { checkAccess, cutOffApi, see, seeNo, tap, worldFor } from './testing/browser';

const BILLS = { path: '/app/bills' };
const cardOf = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const undoFromToast = (page: Page) => tap(page.getByRole('region', { name: 'Latest message' }), 'Undo');

test('a bill is added with nothing linked, then edited and deleted', async (t) => {
  const world = await worldFor(t);
  const page = await world.open(await world.newMember());
  await tap(page, 'Start with your bills');
  await see(page, 'Add rent, phone, subscriptions…');
  await checkAccess(page);

  await tap(page, 'Add a bill');
  await page.getByLabel('Amount').fill('12.345');
  await page.getByLabel('Due day').fill('32');
  await tap(page, 'Add bill');
  await see(page, 'Give this bill a name.');
  await see(page, 'Use at most two digits after the point, like 12.50.');
  await see(page, 'Choose a day from 1 to 31.');
  await checkAccess(page);
  await tap(page, 'Close');
  await tap(page, 'Keep editing');
  await page.getByLabel('Name').fill(' Rent ');
  await page.getByLabel('Amount').fill('1,200');
  await page.getByLabel('Due day').fill('31st');
  await page.keyboard.press('Enter');
  await totalDueIs(page, '$1,200.00');

  await tap(cardOf(page, 'Rent, Mar 31'), /^Rent/);
  await tap(page, /^Edit bill/);
  await page.getByLabel('Amount').fill('1250');
  await tap(page, 'Save');
  await totalDueIs(page, '$1,250.00');

  await tap(cardOf(page, 'Rent, Mar 31'), /^Rent/);
  await tap(page, /^Edit bill/);
  await tap(page, 'Delete bill');
  await see(page, 'Delete Rent?');
  await tap(page, 'Delete');
  await see(page, 'Add rent, phone, subscriptions…');
});

test('a question and a match can each be answered, and every answer taken back', async (t) => {
  const world = await worldFor(t);
  const { me, pine } = await world.linkedMember();
  await addBill(me, 'Glow Electric', 90_00, 14);
  await addBill(me, 'Phone', 45_00, 20);
  pine.add('checking', -96_40, 'Glow Electric Co');
  pine.add('checking', -45_00, 'Birch Books');
  await world.sync(pine);
  const page = await world.open(me, BILLS);
  const [glow, phone] = [cardOf(page, 'Glow Electric, Mar 14'), cardOf(page, 'Phone, Mar 20')];
  await totalDueIs(page, '$90.00');
  await checkAccess(page);

  await tap(glow, 'Yes, it’s paid');
  await see(glow, 'Paid by Glow Electric Co, $96.40');
  await totalDueIs(page, '$0.00');
  await tap(glow, 'Undo');
  await tap(glow, 'No');
  await seeNo(glow, 'Was this Glow Electric?');
  await see(page, 'Glow Electric Co won’t count as paying Glow Electric');
  await undoFromToast(page);
  await see(glow, 'Was this Glow Electric?');

  await tap(phone, 'Not this one');
  await totalDueIs(page, '$135.00');
  await page.reload();
  await tap(phone, 'Undo');
  await see(phone, 'Matched to Birch Books');
  await totalDueIs(page, '$90.00');
});

test('last month’s bill still waits, and can be skipped, marked paid or given its payment', async (t) => {
  const world = await worldFor(t);
  const { me, pine } = await world.linkedMember();
  await addBill(me, 'Rent', 800_00, 30);
  await world.travel('2027-04-02T18:00:00Z');
  pine.add('checking', -810_00, 'Check 1042');
  await world.sync(pine);
  const page = await world.open(me);
  await tap(page, /hasn’t left yet/);
  const rent = cardOf(page, 'Rent, Mar 30');

  await tap(rent, 'Skip');
  await see(rent, 'You skipped this month');
  await undoFromToast(page);
  await tap(rent, 'Mark paid');
  await see(page, 'Paid for March');
  await tap(rent, 'Undo');
  await see(rent, 'Due Mar 30, hasn’t left yet');

  await tap(rent, /^Rent/);
  await page.goBack();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await tap(page, /hasn’t left yet/);
  await tap(rent, /^Rent/);
  await checkAccess(page);
  await tap(page, /^Choose the payment/);
  await page.getByLabel('Search payments').fill('check');
  await checkAccess(page);
  await tap(page.getByRole('dialog'), /^Check 1042/);
  await see(rent, 'Paid by Check 1042, $810.00');

  world.faults.fail('PUT /bills');
  await tap(rent, 'Undo');
  await see(page, /went wrong/);
  await cutOffApi(page);
  await page.reload();
  await rent.getByRole('button', { name: 'Undo', disabled: true }).waitFor();
  await page.getByRole('button', { name: 'Add a bill', disabled: true }).waitFor();
});

test('a transaction becomes a bill, which stays out of the number when it pays a card', async (t) => {
  const world = await worldFor(t);
  const { me } = await world.linkedMember({
    history: (pine) => pine.add('checking', -50_00, 'Maple Autopay', { past: true, date: '2027-03-05' }),
  });
  const page = await world.open(me);
  await tap(page, /^Maple Autopay/);
  await tap(page, 'Make this a monthly bill');
  assert.equal(await page.getByLabel('Due day').inputValue(), '5');
  await page.getByRole('radio', { name: 'Everyday Checking', checked: true }).waitFor();
  await tap(page, /^This pays a card/, 'switch');
  await checkAccess(page);
  await tap(page, 'Add bill');
  await see(page, 'Maple Autopay added');
  await see(page, 'Edit this monthly bill');

  await page.goto(BILLS.path);
  await see(cardOf(page, 'Maple Autopay, Apr 5'), 'Already counted in Maple Card');
  await see(cardOf(page, 'Maple Autopay, Mar 5'), 'Paid Mar 5');
  await tap(page, 'Back');
  await homeShows(page, '$900.00');
});
