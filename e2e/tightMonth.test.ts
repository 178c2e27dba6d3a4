import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EVERYDAY_ACCOUNTS } from '../server/testing/scriptedBank';
import { addBill, balanceCard, homeShows, previewShows } from './testing/balance';
import { checkAccess, see, seeNo, tap, worldFor } from './testing/browser';
import { checkLayout, doubleTextSize } from './testing/layout';

const PAYDAY = { date: '2027-03-19', every: 'twoWeeks', amountCents: 1000_00 };
const owing = (balanceCents: number) => ({ ...EVERYDAY_ACCOUNTS, card: { ...EVERYDAY_ACCOUNTS.card, balanceCents } });

test('pay that is typed in Formula shows in the days ahead and the amount a day, and never in the number', async (t) => {
  const world = await worldFor(t);
  const { me } = await world.linkedMember();
  await addBill(me, 'Phone', 100_00, 15);
  await addBill(me, 'Rent', 1500_00, 1);
  const page = await world.open(me, { path: '/app/formula' });
  await tap(page, /^Plan with my pay/, 'switch');
  await page.getByLabel('Payday', { exact: true }).fill('2027-03-19');
  await page.getByLabel('Pay you can count on').fill('1,000');
  await previewShows(page, '−$700.00');
  await checkAccess(page);
  await tap(page, 'Save');

  await homeShows(page, '−$700.00');
  await see(page, 'Your pay on Mar 19 covers this.');
  await see(page, '$13.04 a day keeps every bill covered.');
  await see(page, 'Lowest $300.00');
  const chart = page.getByRole('img', { name: /^From \$900.00 now/ });
  const { width } = (await chart.boundingBox())!;
  await chart.click({ position: { x: (width * 9) / 30, y: 20 } });
  await see(page, 'Mar 19: Your pay, +$1,000.00. $1,800.00 left.');
  await tap(page, 'List');
  await see(page, 'Apr 1 · the lowest day');
  await checkAccess(page);
});

test('interest leads to paying the card down, and the reasons for a change add up', async (t) => {
  const world = await worldFor(t);
  const { me, pine } = await world.linkedMember({
    accounts: owing(4000_00),
    history: (bank) => bank.add('card', -61_00, 'Interest Charge', { date: '2027-03-02', past: true }),
  });
  const page = await world.open(me);
  await homeShows(page, '−$2,800.00');
  await tap(page, 'Yes, set it up');
  await tap(page, 'Save');
  await see(page, 'Enter what you pay each month.');
  await page.getByLabel('Monthly payment').fill('120');
  await page.getByLabel('Due day').fill('12');
  await previewShows(page, '$1,080.00');
  await checkAccess(page);
  await tap(page, 'Save');
  await homeShows(page, '$1,080.00');
  await seeNo(page, 'Are you paying Maple Card down?');

  await world.travel('2027-03-13T18:00:00Z');
  pine.add('card', -50_00, 'Birch Books');
  pine.add('checking', -120_00, 'Maple Card Payment', { category: 'cardPayment' });
  await world.sync(pine);
  await page.reload();
  await homeShows(page, '$910.00');
  await see(balanceCard(page), '$3,930.00 owed in all · $120.00 paid down');
  await tap(page, 'Down $170.00 since Wednesday');
  const reasons = page.getByRole('dialog').getByRole('listitem');
  await reasons.first().waitFor();
  assert.deepEqual(
    (await reasons.allInnerTexts()).map((text) => text.replace(/^[^\w]+/u, '').split('\n')),
    [
      ['1 purchase', 'Birch Books', '−$50.00'],
      ['Maple Card payment came into view', 'Due Apr 12', '−$120.00'],
      ['Maple Card payment was paid', 'Already set aside', 'No change'],
    ],
  );
  await checkAccess(page);
  await tap(page.getByRole('dialog'), 'Close');
  await seeNo(page, /^Down \$/);
});

test('Home asks one question at a time, the one that moves the number most', async (t) => {
  const world = await worldFor(t);
  const { me, pine } = await world.linkedMember({ accounts: owing(240_00) });
  await me.call('PUT', '/settings', { payday: PAYDAY });
  await world.travel('2027-03-22T18:00:00Z');
  pine.add('card', -6_00, 'Interest Charge');
  pine.add('checking', 600_00, 'Alder Payroll', { date: '2027-03-19', category: 'pay' });
  await world.sync(pine);
  const page = await world.open(me);
  await see(page, 'Has your pay changed?');
  await seeNo(page, 'Are you paying Maple Card down?');
  await checkAccess(page);
  await tap(page, '1 more to check');
  await tap(page, 'I pay it in full');
  await seeNo(page, '1 more to check');
  await tap(page, 'Use $600.00');
  await seeNo(page, 'Has your pay changed?');
  assert.equal((await me.snapshot()).settings.payday?.amountCents, 600_00);
});

test('Home asks about missing pay or a bill only once it has seen those days', async (t) => {
  const world = await worldFor(t);
  const { me, pine } = await world.linkedMember();
  await me.call('PUT', '/settings', { payday: PAYDAY });
  await addBill(me, 'Phone', 45_00, 12);
  pine.trouble = 'outage';
  await world.travel('2027-03-24T18:00:00Z');
  const page = await world.open(me);
  await see(page, /^Phone, \$45.00, may have left since the last update/);
  assert.equal(await balanceCard(page).getByRole('group').count(), 0);

  pine.trouble = null;
  pine.add('checking', PAYDAY.amountCents, 'Alder Payroll', { date: '2027-03-19', category: 'pay' });
  await world.sync(pine);
  await see(page, 'Was Phone paid?');
  await seeNo(page, /more to check/);
});

test('Formula follows a change from another device, and its Save sends only what changed here', async (t) => {
  const world = await worldFor(t);
  const { me } = await world.linkedMember();
  const page = await world.open(me, { path: '/app/formula' });
  await tap(page, /^Subtract card balances/, 'switch');
  await me.call('PUT', '/settings', { cushionCents: 50_00 });
  await previewShows(page, '$1,150.00');
  const sent = page.waitForRequest((request) => request.method() === 'PUT' && request.url().endsWith('/settings'));
  await tap(page, 'Save');
  assert.deepEqual((await sent).postDataJSON(), { subtractCards: false });
  await homeShows(page, '$1,150.00');
});

test('seven-figure amounts fit on Home and in Formula, at 320 wide and 200% text', async (t) => {
  const world = await worldFor(t);
  const { me } = await world.linkedMember({ accounts: owing(9_876_543_21) });
  await addBill(me, 'Rent', 2_345_678_90, 1);
  await me.call('PUT', '/settings', { cushionCents: 1_234_567_89, payday: { ...PAYDAY, amountCents: 3_000_000_00 } });
  const page = await world.open(me, { viewport: { width: 320, height: 640 } });
  await doubleTextSize(page);
  await page.reload();
  await tap(page, 'List');
  await checkLayout(page);
  await tap(page, 'Adjust the formula');
  await previewShows(page, '−$13,455,590.00');
  await checkLayout(page);
  const cutOff = await page
    .locator('input')
    .evaluateAll((inputs) =>
      inputs.filter((input) => input.scrollWidth > input.clientWidth).map((input) => input.ariaLabel),
    );
  assert.deepEqual(cutOff, []);
});
