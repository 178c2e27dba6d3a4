import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import type { Page } from 'playwright-core';
import { eventually } from '../server/testing/time';
import { checkAccess, cutOffApi, openTab, see, seeNo, tap, worldFor } from './testing/browser';
import { createAccount, enter } from './testing/entrance';
import { setVisibility, workerReady } from './testing/webApp';

const GROCER = '$25.00 left Everyday Checking · Corner Grocer';
const ALLOWED = { permissions: ['notifications'], serviceWorkers: 'allow' as const };

const toasts = (page: Page) =>
  page.getByRole('region', { name: 'New alerts' }).getByRole('button', { name: /^(?!Dismiss)/ });

/** A world that knows which waits for messages the server is holding. */
async function listeningWorldFor(t: TestContext) {
  const world = await worldFor(t);
  const waits = new Map<unknown, string>();
  world.app.server.prependListener('request', ({ url = '' }, reply) => {
    const cursor = /^\/push\/messages\?after=(\d+)&wait=25&revision=\d+$/.exec(url)?.[1];
    if (!cursor) return;
    waits.set(reply, cursor);
    reply.on('close', () => waits.delete(reply));
  });
  /** Resolves once exactly that many pages are waiting, each having dealt with `after` messages. */
  const listening = (pages: number, after = 0) =>
    eventually(() => assert.deepEqual([...waits.values()], Array(pages).fill(String(after))));
  return { ...world, listening };
}

/** Ask only once the message has been dealt with: Chromium drops a notification that is asked for while it goes up. */
const notifications = (page: Page) =>
  page.evaluate<string[]>(`navigator.serviceWorker.ready
    .then((registration) => registration.getNotifications())
    .then((all) => all.map(({ body }) => body))`);

async function anotherTab(page: Page) {
  const tab = await page.context().newPage();
  await tab.goto('/');
  await tab.getByRole('tab', { name: /^Home/ }).waitFor();
  return tab;
}

test('check 5, outflow alert, and check 6, pending to posted: each of two devices shows one alert', async (t) => {
  const world = await listeningWorldFor(t);
  const { me, pine } = await world.linkedMember();
  const [onHome, onInbox] = [await world.open(me), await world.open(me, { path: '/app/inbox' })];
  await world.listening(2);

  const hold = pine.add('checking', -25_00, 'Corner Grocer', { pending: true });
  await world.sync(pine);
  for (const page of [onHome, onInbox]) {
    await see(page, GROCER);
    assert.equal(await toasts(page).count(), 1);
    await tap(page, 'Dismiss');
  }
  await see(onHome, '$875.00');
  await see(onInbox, '1 to review');

  pine.post(hold, { amountCents: -29_00, id: 'same' });
  pine.add('checking', 5_00, 'Sam <b>&amp;</b>\n<img src=x>');
  await world.sync(pine);
  const asText = '$5.00 arrived in Everyday Checking · Sam <b>&amp;</b> <img src=x>';
  for (const page of [onHome, onInbox]) {
    await see(page, asText);
    assert.equal(await toasts(page).count(), 1);
  }
  await see(onInbox, '−$29.00');
  await see(onInbox, '2 to review');
  await seeNo(onInbox, /Pending/);
  assert.equal((await me.call('GET', '/push/messages')).messages.length, 2);
});

test('a hidden tab notifies through the service worker, and two tabs show a message once', async (t) => {
  const world = await listeningWorldFor(t);
  const { me, pine } = await world.linkedMember();
  const page = await world.open(me, ALLOWED);
  await world.listening(1);
  await workerReady(page);
  await setVisibility(page, 'hidden');
  pine.add('checking', -25_00, 'Corner Grocer');
  await world.sync(pine);
  await world.listening(1, 1);
  assert.deepEqual(await notifications(page), [`${GROCER}\nYour smart balance is now $875.00.`]);
  await page.context().serviceWorkers()[0]!.evaluate(`registration.getNotifications().then(([notification]) =>
    dispatchEvent(new NotificationEvent('notificationclick', { notification })))`);
  await page.getByRole('button', { name: 'Mark reviewed' }).waitFor();

  const other = await anotherTab(page);
  await world.listening(2, 1);
  pine.add('card', -8_00, 'Lantern Noodles');
  await world.sync(pine);
  await world.listening(2, 2);
  await eventually(async () => assert.equal((await toasts(other).count()) + (await notifications(page)).length, 1));
});

test('seven tabs share one wait, show each message once, and carry on when the listening one closes', async (t) => {
  const world = await listeningWorldFor(t);
  const { me, pine } = await world.linkedMember();
  const first = await world.open(me, ALLOWED);
  const tabs = [first];
  await see(first, '$900.00');
  while (tabs.length < 7) tabs.push(await anotherTab(first));
  await world.listening(1);
  const spend = (merchant: string) => (pine.add('checking', -25_00, merchant), world.sync(pine));
  await workerReady(first);

  // Side by side, the one opened last shows the message and all follow the number.
  await spend('Corner Grocer');
  await tap(tabs.at(-1)!, 'Dismiss');
  await see(first, '$875.00');

  for (const tab of tabs) await setVisibility(tab, 'hidden');
  await world.listening(1, 1);
  await tabs.pop()!.close();
  await spend('Lantern Noodles');
  await world.listening(1, 2);
  assert.deepEqual(await notifications(first), [
    '$25.00 left Everyday Checking · Lantern Noodles\nYour smart balance is now $850.00.',
  ]);

  const front = tabs.at(-1)!;
  await setVisibility(front, 'visible');
  await see(front, '$850.00');
  await world.listening(2, 2);
  assert.equal(await toasts(front).count(), 0);
});

test('signing out in one tab, even offline, signs out the others, and they follow the next member', async (t) => {
  const world = await listeningWorldFor(t);
  const [{ me }, next] = [await world.linkedMember(), await world.newMember()];
  const page = await world.open(me);
  const other = await anotherTab(page);
  await setVisibility(other, 'hidden');
  await openTab(page, 'Settings');
  const reconnect = await cutOffApi(page);
  await tap(page, /^Sign out/);
  await other.getByLabel('Email').waitFor();
  await world.listening(0);
  assert.doesNotMatch(await other.evaluate('Object.keys(localStorage).join()'), new RegExp(me.id));

  await reconnect();
  await enter(page, 'Sign in', next.email);
  await see(other, 'Link an account to see your balance.');
});

test('a browser schedules nothing, so the server’s reminder shows, also over an open sheet', async (t) => {
  const world = await listeningWorldFor(t);
  const { me } = await world.linkedMember({ history: (pine) => pine.add('checking', -60_00, 'Lantern Noodles') });
  const { id } = (await me.snapshot()).inbox.items[0]!;
  const page = await world.open(me, { path: `/app/transactions/${id}`, ...ALLOWED });
  await tap(page, 'Remind me to get reimbursed');
  await world.listening(1);
  await me.call('POST', `/transactions/${id}/reminder`, { dueDate: '2027-03-10', amountCents: 35_00, fromWhom: 'Sam' });
  await see(page.getByRole('dialog'), 'A gentle reminder: $35.00 from Sam for Lantern Noodles');
  await tap(page, 'Dismiss');
  await tap(page.getByRole('dialog'), 'Close');
  assert.equal(await toasts(page).count(), 0);
});

test('a toast keeps off the note field', async (t) => {
  const world = await worldFor(t);
  const { me } = await world.linkedMember({ history: (pine) => pine.add('checking', -60_00, 'Lantern Noodles') });
  const page = await world.open(me, { path: `/app/transactions/${(await me.snapshot()).inbox.items[0]!.id}` });
  const note = page.getByRole('textbox', { name: 'Note' });
  await note.click();
  await me.call('POST', '/push/test');
  // The second is what a phone's keyboard leaves.
  for (const height of [844, 480]) {
    await page.setViewportSize({ width: 390, height });
    await note.scrollIntoViewIfNeeded();
    await eventually(async () => {
      const [field, toast] = [(await note.boundingBox())!, (await toasts(page).boundingBox())!];
      assert.ok(toast.y >= 0 && (toast.y + toast.height <= field.y || toast.y >= field.y + field.height));
    }, 3);
  }
});

test('preferences save as they change, and a test alert is listed among the recent ones', async (t) => {
  const world = await worldFor(t);
  const { me } = await world.linkedMember();
  const page = await world.open(me, { path: '/app/alerts' });
  await page.getByRole('textbox', { name: 'Minimum amount' }).fill('5');
  await page.keyboard.press('Enter');
  await tap(page, /^Quiet hours/, 'switch');
  await page.getByLabel('Until').fill('22:00');
  await see(page, 'Choose two different times.');
  await page.getByLabel('Until').fill('06:30');
  await see(page, 'No sound 10:00 PM to 6:30 AM');

  await tap(page, 'Send a test alert');
  // A toast that has the focus stays.
  await toasts(page).focus();
  await checkAccess(page);
  const { notifyMinAmountCents, quietHours } = (await me.snapshot()).settings;
  assert.deepEqual([notifyMinAmountCents, quietHours], [5_00, { start: '22:00', end: '06:30' }]);
  await tap(page, 'Dismiss');
  await tap(page, 'Recent alerts');
  await see(page, 'Test: $42.10 left Everyday Checking · Corner Grocer');
  await checkAccess(page);
});

test('Onboarding survives a reload and a refusal, and Settings then says where to look', async (t) => {
  const world = await worldFor(t);
  const page = await world.open();
  await page.context().grantPermissions([]);
  await createAccount(page);
  await see(page, /^Notifications are off, and that’s fine/);
  await checkAccess(page);

  await tap(page, 'Link your first account');
  await page.waitForURL('**/app/link');
  await page.reload();
  await tap(page, 'Close');
  await tap(page, 'Skip for now');
  await see(page, 'Link an account to see your balance.');
  await openTab(page, 'Settings');
  await see(page, /icon beside the address bar/);
});
