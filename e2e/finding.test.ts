import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Page } from 'playwright-core';
import { every, monthly } from '../core/finding/testing/builders';
import type { ScriptedBank } from '../server/testing/scriptedBank';
import { homeShows } from './testing/balance';
import { checkAccess, see, seeNo, tap, worldFor } from './testing/browser';
import { checkLayout, doubleTextSize } from './testing/layout';

function aLife(pine: ScriptedBank) {
  const repeat = (account: string, cents: number, merchant: string, dates: string[]) =>
    dates.forEach((date) => pine.add(account, cents, merchant, { date, past: true }));
  repeat('checking', -600_00, 'OAKWOOD PROPERTY MANAGEMENT ACH REF 88123', [...monthly('01'), '2027-03-01']);
  repeat('checking', -45_00, 'Wren Mobile', monthly('20'));
  repeat('card', -15_49, 'Reel Stream', monthly('22'));
  repeat('checking', 1290_10, 'Alder Payroll', every(14, 4, '2027-03-05'));
}

const previewIs = (page: Page, amount: string) => see(page.getByRole('status'), amount);

test('from Home, an offer can be unticked or changed, the preview follows, and one tap settles them all', async (t) => {
  const world = await worldFor(t);
  const { me } = await world.linkedMember({ history: aLife });
  const page = await world.open(me);
  await tap(page, 'We found 3 bills $660.49 in all, not counted yet.');
  await previewIs(page, '$239.51');

  await tap(page, 'Reel Stream', 'checkbox');
  await previewIs(page, '$255.00');
  await see(page, 'We won’t suggest the unticked ones again.');
  await tap(page, /^Oakwood Property Management \$600\.00 Monthly · next Apr 1$/);
  await see(page, 'Monthly, on the 1st, from Everyday Checking');
  await see(page, 'Feb 1');
  await page.getByRole('textbox', { name: 'Name' }).fill('Rent');
  await page.getByRole('textbox', { name: 'Amount' }).fill('650');
  await tap(page, 'Keep it');
  await previewIs(page, '$205.00');

  await tap(page, 'These look right');
  await see(page, '2 bills and your pay added');
  await homeShows(page, '$205.00');
  await seeNo(page, /^We found/);
  const { bills, settings } = await me.snapshot();
  assert.deepEqual(
    [bills.map(({ name }) => name).sort(), settings.payday?.amountCents],
    [['Rent', 'Wren Mobile'], 1290_10],
  );
});

test('the found bills and an offer’s sheet pass axe in light and dark, and hold at 320 wide with large text', async (t) => {
  const world = await worldFor(t);
  const { me } = await world.linkedMember({ history: aLife });
  for (const colorScheme of ['light', 'dark'] as const) {
    const page = await world.open(me, { path: '/app/found', colorScheme, viewport: { width: 320, height: 640 } });
    if (colorScheme === 'dark') await doubleTextSize(page).then(() => page.reload());
    await tap(page, 'Reel Stream', 'checkbox');
    await checkAccess(page);
    await checkLayout(page);
    await tap(page, /^Wren Mobile \$45/);
    await see(page, 'The payments behind it');
    await checkAccess(page);
    await checkLayout(page);
  }
});
