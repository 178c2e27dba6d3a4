import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Page } from 'playwright-core';
import { eventually } from '../server/testing/time';
import { checkAccess, cutOffApi, openTab, see, seeNo, tap } from './testing/browser';
import { afterDinner, card, field, REMINDERS, row } from './testing/reminders';
import { swipe } from './testing/swipe';

async function getSomeBack(page: Page, amount: string) {
  await tap(card(page), 'Got some back');
  await field(page, 'Amount').fill(amount);
  await tap(page, 'Count it');
}

test('check 8, reminder: one dated today on a −60 shows under Reminders as 60, and done removes it', async (t) => {
  const { world, me, onServer } = await afterDinner(t);
  const page = await world.open(me, { path: '/app/inbox' });

  await swipe(row(page, 'Lantern Noodles'), 'left');
  await see(page, 'Wednesday, March 17 at 9:00 AM');
  await tap(page, 'Today', 'radio');
  await see(page, 'Right away, as it’s past 9:00 AM');
  await checkAccess(page);
  await tap(page, 'Set reminder');
  await see(page, 'A gentle reminder: $60.00 for Lantern Noodles');

  await tap(page, 'Reminders', 'radio');
  await see(card(page), '$60.00');
  await see(card(page), 'Reminder today');
  await onServer(([one]) => assert.deepEqual([one?.dueDate, one?.amountCents], ['2027-03-10', 60_00]));
  await see(page, '1 to review');

  await tap(card(page), 'Done');
  await see(page, 'No reminders.');
  await onServer((reminders) => assert.deepEqual(reminders, []));
  await checkAccess(page);

  await tap(page, 'Undo');
  await see(card(page), '$60.00');
  await onServer((reminders) => assert.equal(reminders.length, 1));
});

test('a dinner is repaid in two parts, one typed and one by the deposit’s question', async (t) => {
  const { world, me, pine, remind, onServer } = await afterDinner(t);
  await remind();
  const page = await world.open(me);

  await tap(page, /^From Sam.*\$60\.00$/);
  await getSomeBack(page, '25');
  await see(card(page), '$25.00 back');
  await see(card(page), '$35.00');

  pine.add('checking', 50_00, 'Zelle from SAM LEE');
  await world.sync(pine);
  await see(card(page), 'Was this from Sam?');
  await checkAccess(page);

  await tap(page, 'To review', 'radio');
  await row(page, 'Zelle from SAM LEE').click();
  await tap(page, 'Yes, count it');
  const repaid = page.getByRole('group', { name: 'Repaid for Lantern Noodles' });
  await see(repaid, '$35.00');
  await see(repaid, 'Nothing more is owed');
  await onServer(([one]) => assert.equal(one?.remainingCents, 0));
  await checkAccess(page);

  await tap(repaid, 'Done');
  await onServer((reminders) => assert.deepEqual(reminders, []));
  await page.reload();
  await see(repaid, 'Marked done');
  await see(repaid, '$35.00');
});

test('a “No” is remembered, and the deposit can still be tied by hand and undone later', async (t) => {
  const { world, me, pine, remind, onServer } = await afterDinner(t);
  await remind();
  pine.add('checking', 20_00, 'Sam’s Hardware refund');
  await world.sync(pine);
  const page = await world.open(me, { path: REMINDERS });

  await tap(card(page), 'No');
  await seeNo(page, 'Was this from Sam?');
  await onServer(([one]) => assert.deepEqual(one.likelyRepayments, []));

  const other = await world.open(me, { path: REMINDERS });
  await see(card(other), '$60.00');
  await seeNo(other, 'Was this from Sam?');
  await tap(card(other), 'Got some back');
  await tap(other, 'Show more deposits');
  await tap(other, /^Sam’s Hardware refund/, 'radio');
  await see(other, '$40.00 to go.');
  await checkAccess(other);
  await tap(other, 'Count it');
  await onServer(([one]) => assert.ok(one.repayments[0]?.transactionId));

  await other.reload();
  await tap(other, '$20.00 back of $60.00, repayments');
  await tap(other, 'Undo the $20.00 repayment');
  await seeNo(card(other), '$20.00 back');
  await onServer(([one]) => assert.deepEqual([one.remainingCents, one.likelyRepayments], [60_00, []]));
});

test('a reminder is set, edited, snoozed, repaid and closed offline, and the server gets all of it', async (t) => {
  const { world, me } = await afterDinner(t);
  const page = await world.open(me, { path: '/app/inbox' });
  await row(page, 'Lantern Noodles').waitFor();
  const reconnect = await cutOffApi(page);

  await swipe(row(page, 'Lantern Noodles'), 'left');
  await tap(page, 'Half');
  await tap(page, 'Set reminder');
  await see(page, 'You’re offline');
  await tap(page, 'Reminders', 'radio');
  await see(page, 'No name given');
  await tap(card(page), 'Edit');
  await field(page, 'From whom').fill('Priya');
  await tap(page, 'Save reminder');
  await tap(card(page), 'Snooze');
  await see(card(page), 'Reminder Mar 24');
  await getSomeBack(page, '10');
  await see(card(page), '$10.00 back');

  await page.reload();
  await see(page, 'Priya');
  await getSomeBack(page, '20');
  await see(card(page), 'Nothing more is owed');
  await tap(card(page), 'Done');
  await see(page, /^6 changes will be sent/);

  await reconnect();
  await page.reload();
  const { db } = world.context;
  await eventually(async () => {
    const saved = await db.selectFrom('reminders').select(['state', 'due_date', 'half', 'from_whom']).execute();
    assert.deepEqual(saved, [{ state: 'done', due_date: '2027-03-24', half: 1, from_whom: 'Priya' }]);
  });
  const repayments = await db.selectFrom('repayments').select('amount_cents').orderBy('amount_cents').execute();
  assert.deepEqual(repayments, [{ amount_cents: 10_00 }, { amount_cents: 20_00 }]);
  await see(page, 'No reminders.');
});

test('a reminder whose date passed before it was sent is kept, dated today', async (t) => {
  const { world, me, onServer } = await afterDinner(t);
  const page = await world.open(me, { path: '/app/inbox' });
  await row(page, 'Lantern Noodles').waitFor();
  const reconnect = await cutOffApi(page);

  await swipe(row(page, 'Lantern Noodles'), 'left');
  await tap(page, 'Pick a date', 'radio');
  await field(page, 'Date').fill('2027-03-09');
  await tap(page, 'Set reminder');
  await see(page, 'Choose today or a later day.');
  await field(page, 'Date').fill('2027-03-11');
  await tap(page, 'Set reminder');
  await see(page, 'Reminder set for tomorrow');

  await world.travel('2027-03-13T20:00:00Z');
  await page.goto(REMINDERS);
  await see(card(page), 'Waiting since Mar 11');

  await reconnect();
  await page.reload();
  await see(card(page), 'Reminder today');
  await onServer(([one]) => assert.equal(one?.dueDate, '2027-03-13'));
  await seeNo(page, /wasn’t saved$/);
});

test('Share copies the message, or shows it where the browser has no clipboard', async (t) => {
  const { world, me, remind } = await afterDinner(t);
  await remind({ amountCents: 35_00 });
  const page = await world.open(me, { permissions: ['clipboard-read', 'clipboard-write'] });
  await openTab(page, 'Inbox');
  await tap(page, 'Reminders', 'radio');

  await tap(card(page), 'Share');
  await see(page, /^Message copied/);
  const copied = await page.evaluate<string>('navigator.clipboard.readText()');
  assert.match(copied, /^Hi Sam, .*Lantern Noodles.*\$35\.00/);

  await page.reload();
  await page.evaluate('delete Navigator.prototype.clipboard');
  await tap(card(page), 'Share');
  assert.equal(await field(page, 'Message').inputValue(), copied);
  await checkAccess(page);
});
