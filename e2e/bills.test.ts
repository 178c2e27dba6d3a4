import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Page } from 'playwright-core';
import type { ScriptedBank } from '../server/testing/scriptedBank';
import { addBill, homeShows, totalDueIs } from './testing/balance';
import { checkAccess, cutOffApi, see, seeNo, tap, worldFor } from './testing/browser';
import { checkLayout, doubleTextSize } from './testing/layout';

const BILLS = { path: '/app/bills' };
const lineOf = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const nextPayment = (page: Page) => page.getByRole('region', { name: 'Next payment' });
const sheet = (page: Page) => page.getByRole('dialog');
const undoFromToast = (page: Page) => tap(page.getByRole('region', { name: 'Latest message' }), 'Undo');
const paid = (pine: ScriptedBank, merchant: string, payments: Record<string, number>) =>
  Object.entries(payments).map(([date, cents]) => pine.add('checking', -cents, merchant, { date, past: true }));

test('a bill is added with nothing linked, then put on another schedule and deleted', async (t) => {
  const world = await worldFor(t);
  const page = await world.open(await world.newMember(), BILLS);
  await see(page, 'Add rent, phone, subscriptions…');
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

  await tap(lineOf(page, 'Rent, Mar 31'), /^Rent/);
  await tap(page, 'Edit bill');
  await tap(page, 'Yearly', 'radio');
  await page.getByLabel('Due date').fill('2027-06-18');
  await tap(page, /^Spread it out/, 'switch');
  await tap(page, 'It has a last date', 'switch');
  await page.getByLabel('Last date', { exact: true }).fill('2027-06-01');
  await tap(page, 'Save');
  await see(page, 'Choose a last date that isn’t before the first.');
  await checkAccess(page);
  await page.getByLabel('Last date', { exact: true }).fill('2030-06-18');
  await tap(page, 'Save');
  await see(page, 'It’s spread out, with $871.24 set aside so far.');
  await see(page, 'Yearly, on Jun 18');

  await tap(page, 'Edit bill');
  await tap(page, 'Delete bill');
  await tap(page, 'Delete');
  await see(page, 'Add rent, phone, subscriptions…');
});

test('a question and a match can each be answered, and every answer taken back', async (t) => {
  const world = await worldFor(t);
  const { me, pine } = await world.linkedMember();
  await addBill(me, 'Glow Electric', 90_00, 14);
  await addBill(me, 'Phone', 45_00, 20);
  paid(pine, 'Glow Electric Co', { '2027-03-10': 96_40 });
  paid(pine, 'Birch Books', { '2027-03-10': 45_00 });
  await world.sync(pine);
  const page = await world.open(me, BILLS);
  const [glow, phone] = [lineOf(page, 'Glow Electric, Mar 14'), lineOf(page, 'Phone, Mar 20')];
  await totalDueIs(page, '$90.00');
  await checkAccess(page);

  await tap(glow, 'Yes, it’s paid');
  await tap(lineOf(page, 'Glow Electric costs more'), 'Got it');
  await see(glow, 'Paid by Glow Electric Co');
  await totalDueIs(page, '$0.00');
  await tap(glow, 'Undo');
  await tap(glow, 'No');
  await seeNo(glow, 'Was this Glow Electric?');
  await undoFromToast(page);
  await see(glow, 'Was this Glow Electric?');

  await tap(phone, 'Not this one');
  await totalDueIs(page, '$135.00');
  await tap(phone, /^Phone/);
  await tap(page, /^March/);
  await tap(sheet(page), /^Undo “Not this one”/);
  await see(nextPayment(page), 'Due Apr 20');
});

test('a late bill can be skipped or given its payments, and says which another bill holds', async (t) => {
  const world = await worldFor(t);
  const { me, pine } = await world.linkedMember();
  const rent = await addBill(me, 'Rent', 800_00, 30);
  await addBill(me, 'Wren Mobile', 45_00, 28);
  await world.travel('2027-04-02T18:00:00Z');
  paid(pine, 'Check 1042', { '2027-04-01': 500_00 });
  paid(pine, 'Check 1043', { '2027-04-02': 300_00 });
  paid(pine, 'Wren Mobile', { '2027-03-28': 45_00 });
  await world.sync(pine);
  const page = await world.open(me, { path: `/app/bills/${rent.id}` });

  await tap(page, 'Skip March');
  await see(page, 'Skipped, due Mar 30');
  await undoFromToast(page);
  await tap(page, /^March.*hasn’t left yet/);
  await checkAccess(page);
  await tap(page, /^Choose a part payment/);
  await see(page, 'Already pays Wren Mobile, due Mar 28');
  await checkAccess(page);
  await tap(sheet(page), /^Check 1042/);
  await see(nextPayment(page), '$300.00');
  await tap(page, 'Yes, it’s paid');
  await see(page, 'Paid Apr 2');

  world.faults.fail('PUT /bills');
  await tap(page, 'It’s paid');
  await see(page, /went wrong/);
  await cutOffApi(page);
  await page.reload();
  await see(page, 'Paid Apr 2');
  await page.getByRole('button', { name: 'It’s paid', disabled: true }).waitFor();
});

test('Home asks about a part payment, a return, a late bill and a new price, the largest first', async (t) => {
  const world = await worldFor(t);
  const bills = { 'Cedar Rent': 800_00, 'Car Loan': 300_00, 'Fern Gym': 29_00, 'Reel Stream': 15_49 };
  const { me, pine } = await world.linkedMember({
    history: (bank) => Object.entries(bills).map(([name, cents]) => paid(bank, name, { '2027-02-12': cents })),
  });
  for (const [name, cents] of Object.entries(bills)) await addBill(me, name, cents, 12);
  await world.travel('2027-03-23T18:00:00Z');
  paid(pine, 'Cedar Rent', { '2027-03-12': 400_00 });
  paid(pine, 'Car Loan', { '2027-03-12': 300_00, '2027-03-15': -300_00 });
  paid(pine, 'Reel Stream', { '2027-03-12': 17_99 });
  await world.sync(pine);
  await me.call('PUT', '/settings', { billWindow: 'restOfMonth' });
  const page = await world.open(me);
  await homeShows(page, '$171.00');

  await tap(lineOf(page, 'Was that all of Cedar Rent?'), 'That was all');
  await homeShows(page, '$571.00');
  await tap(lineOf(page, 'Your payment for Car Loan came back'), 'Got it');
  await checkAccess(page);
  await tap(lineOf(page, 'Was Fern Gym paid?'), 'It has stopped');
  await homeShows(page, '$600.00');
  await tap(lineOf(page, 'Reel Stream costs more'), 'Undo');
  await see(page, 'Reel Stream stays at $15.49');
});

test('a varying bill’s page shows its payments, also at 320 wide with large text', async (t) => {
  const world = await worldFor(t);
  const payments = { '2026-12-18': 131_20, '2027-01-19': 151_77, '2027-02-18': 118_05 };
  const { me } = await world.linkedMember({ history: (pine) => paid(pine, 'Glow Electric', payments) });
  const bill = await addBill(me, 'Glow Electric', 118_05, 18, { varies: true });
  const page = await world.open(me, { viewport: { width: 320, height: 640 }, colorScheme: 'dark' });
  await doubleTextSize(page);
  await page.goto(`/app/bills/${bill.id}`);
  await see(nextPayment(page), '$151.77');
  await page.getByRole('img', { name: 'Past payments: Dec 18, $131.20; Jan 18, $151.77; Feb 18, $118.05' }).waitFor();
  await checkLayout(page);
  await checkAccess(page);
  await tap(page, /^January/);
  await tap(sheet(page), /^Not this one/);
  await see(nextPayment(page), '$131.20');
  await page.goto('/app/bill');
  await see(page, 'Due day');
  await checkLayout(page);
});

test('a card payment becomes a bill that counts once', async (t) => {
  const world = await worldFor(t);
  const { me } = await world.linkedMember({
    history(pine) {
      pine.add('checking', -50_00, 'MAPLE CARD AUTOPAY 0305', {
        past: true,
        date: '2027-03-05',
        category: 'cardPayment',
      });
      pine.add('card', 50_00, 'Payment Received', { past: true, date: '2027-03-06' });
    },
  });
  const { items } = await me.call('GET', '/transactions?q=autopay');
  const page = await world.open(me, { path: `/app/transactions/${items[0].id}` });
  await tap(page, 'Make this a bill');
  assert.equal(await page.getByLabel('Due day').inputValue(), '5');
  await page.getByRole('switch', { name: /^This pays a card/, checked: true }).waitFor();
  await tap(page, 'Add bill');
  await tap(page, /^See this bill/);
  await see(page, 'Already counted in Maple Card, so it isn’t set aside again.');
  await see(page, 'Paid Mar 5');
  assert.equal((await me.snapshot()).smartBalance!.totalCents, 900_00);
});
