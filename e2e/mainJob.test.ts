import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatCents, sumCents } from '../core/money';
import { signIn } from '../server/testing/client';
import { eventually } from '../server/testing/time';
import { homeShows } from './testing/balance';
import { endVisit, tabOpenedBy } from './testing/bankTab';
import { openTab, practiceWorldFor, see, shown, tap } from './testing/browser';
import { createAccount, NEWCOMER } from './testing/entrance';
import { swipe } from './testing/swipe';

const ALERT = '$42.10 left Everyday Checking · Corner Grocer';

test('sign up, link the practice bank, accept its bills, spend, hear of it once and swipe it to reviewed', async (t) => {
  const world = await practiceWorldFor(t);
  const page = await world.open();
  await createAccount(page);

  await tap(page, 'Link your first account');
  await endVisit(await tabOpenedBy(page, 'Pine Bank'), 'Connect');
  await see(page, '3 accounts linked');
  await tap(page, 'Done');
  await see(page, 'We found 9 bills');
  await tap(page, 'These look right');
  await see(page, '9 bills and your pay added');

  const me = await signIn(world, NEWCOMER.Email);
  const { accounts, bills, inbox } = await eventually(async () => {
    const snapshot = await me.snapshot();
    assert.ok(snapshot.inbox.toReviewCount > 0);
    return snapshot;
  });
  const balanceOf = (name: string) => accounts.find((account) => account.name === name)!.balanceCents;
  // In the next 30 days: one of each monthly bill, the half-yearly insurance and four weeks of child care.
  const billsCents = sumCents(bills, ({ amountCents, schedule }) => amountCents * (schedule.every === 'week' ? 4 : 1));
  const left = balanceOf('Everyday Checking') - balanceOf('Maple Card') - billsCents;
  await homeShows(page, formatCents(left));

  await openTab(page, 'Accounts');
  const bank = await tabOpenedBy(page, /^Open the practice bank/);
  await tap(bank, 'Spend');
  const alerts = page.getByRole('region', { name: 'New alerts' });
  await see(alerts, ALERT);
  assert.equal(await shown(alerts, ALERT).count(), 1);
  await bank.close();

  await openTab(page, 'Home');
  await homeShows(page, formatCents(left - 42_10));
  await openTab(page, 'Inbox');
  await see(page, `${inbox.toReviewCount + 1} to review`);
  await swipe(page.getByRole('button', { name: /^Corner Grocer .*\$42\.10 out/ }), 'right');
  await see(page, `${inbox.toReviewCount} to review`);

  const { messages } = await me.call('GET', '/push/messages');
  assert.deepEqual(
    messages.map(({ body }) => body),
    [ALERT],
  );
  await eventually(async () =>
    assert.equal((await me.call('GET', `/transactions/${messages[0].transactionId}`)).state, 'reviewed'),
  );
});
