import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import type { BrowserContextOptions, Locator, Page } from 'playwright-core';
import { twoDigits } from '../core/days';
import { eventually } from '../server/testing/time';
import { checkAccess, cutOffApi, see, shown, tap, worldFor } from './testing/browser';
import { textbox } from './testing/entrance';
import { checkLayout, doubleTextSize } from './testing/layout';
import { swipe, touch } from './testing/swipe';

const DESKTOP = { hasTouch: false, viewport: { width: 1100, height: 800 } };

const row = (scope: Page | Locator, merchant: string) =>
  scope.getByRole('button', { name: new RegExp(`^${merchant} \\$`) });

/** An open inbox of "Shop 1" to "Shop `count`", the highest on top. */
async function inboxOf(t: TestContext, count: number, device?: BrowserContextOptions & { quickThumbs?: boolean }) {
  const world = await worldFor(t);
  const { me, pine } = await world.linkedMember({
    history(bank) {
      for (let shop = 1; shop <= count; shop += 1) bank.add('card', -5_00, `Shop ${shop}`, { past: true });
    },
  });
  const page = await world.open(me, { path: '/app/inbox', ...device });
  await see(page, `${count} to review`);
  const serverHasReviewed = (...merchants: string[]) =>
    eventually(async () => {
      const { items } = await me.call('GET', '/transactions?state=reviewed');
      assert.deepEqual(
        items.map(({ merchant }) => merchant),
        merchants,
      );
    });
  return { world, me, pine, page, serverHasReviewed };
}

test('check 7, swipe to review: of 3, one swiped right leaves 2 and appears under Reviewed', async (t) => {
  const { page, serverHasReviewed } = await inboxOf(t, 3);
  await checkAccess(page);
  await swipe(row(page, 'Shop 2'), 'right');
  await see(page, '2 to review');
  await page.getByRole('tab', { name: 'Inbox, 2 to review' }).waitFor();
  await serverHasReviewed('Shop 2');

  await row(page, 'Shop 2').waitFor({ state: 'hidden' });
  await tap(page, 'Select');
  await page.getByRole('checkbox').first().tap();
  await see(page, '1 selected');
  await checkAccess(page);

  await tap(page, 'Reviewed', 'radio');
  await row(page, 'Shop 2').tap();
  await see(page, 'Posted · Reviewed');
  await checkAccess(page);
});

test('check 9, offline review: the banner shows, a swipe works, and the server has it after reconnecting', async (t) => {
  const { page, serverHasReviewed } = await inboxOf(t, 1);
  await page.context().setOffline(true);
  await see(page, 'You’re offline');
  await swipe(row(page, 'Shop 1'), 'right');
  await see(page, 'All caught up.');
  await see(page, /^1 change will be sent/);
  await checkAccess(page);
  await serverHasReviewed();

  await page.context().setOffline(false);
  await serverHasReviewed('Shop 1');
  await shown(page, 'You’re offline').waitFor({ state: 'hidden' });
});

test('a long inbox at rest animates nothing, and a row is not dimmed as pressed while it is swiped', async (t) => {
  const { page } = await inboxOf(t, 230);
  const finger = await touch(row(page, 'Shop 229'), 0.2);
  await finger.move(60);
  await finger.move(20);
  await page.waitForFunction(
    (held) => getComputedStyle(held!).opacity === '1',
    await row(page, 'Shop 229').elementHandle(),
  );
  await page.waitForFunction(() => document.getAnimations().length === 0);
  await finger.lift();
});

test('after a swipe, scrolling to the end shows every other row and none of them open', async (t) => {
  const { page, serverHasReviewed } = await inboxOf(t, 130);
  await swipe(row(page, 'Shop 129'), 'right');
  await row(page, 'Shop 129').waitFor({ state: 'hidden' });
  const finger = await touch(row(page, 'Shop 127'));
  await finger.move(6, -120);
  await finger.lift();

  const list = page.getByTestId('transactions');
  assert.ok((await list.evaluate((scroller) => scroller.scrollTop)) > 0, 'a finger scrolls the list');
  await list.evaluate((scroller) => void (scroller.scrollTop = 0));
  await row(page, 'Shop 130').waitFor();
  const lefts = new Map<number, number>();
  await eventually(async () => {
    const drawn = await row(page, 'Shop \\d+').evaluateAll((rows) => {
      const places = rows.map((one) => [Number(/\d+/.exec(one.textContent!)), one.getBoundingClientRect().x] as const);
      const shops = places.map(([shop]) => shop);
      rows[shops.indexOf(Math.min(...shops))].scrollIntoView();
      return places;
    });
    for (const [shop, left] of drawn) lefts.set(shop, left);
    assert.equal(lefts.size, 129);
  }, 40);
  assert.equal(lefts.has(129), false);
  assert.equal(new Set(lefts.values()).size, 1);
  await serverHasReviewed('Shop 129');
});

test('a left swipe begun as a sync adds a row above opens the sheet for the row touched', async (t) => {
  const { world, me, pine, page } = await inboxOf(t, 60);
  const finger = await touch(row(page, 'Shop 59'), 0.8);
  await finger.move(-60);
  await see(page, 'Remind me');
  pine.add('card', -3_00, 'Latecomer');
  await world.sync(pine);
  await page.evaluate("document.dispatchEvent(new Event('visibilitychange'))");
  await see(page, '61 to review');
  await finger.move(-140);
  await finger.lift();

  await see(page.getByRole('dialog'), /^Shop 59\b/);
  await tap(page, 'Set reminder');
  await eventually(async () => assert.equal((await me.snapshot()).reminders[0]?.transaction.merchant, 'Shop 59'));
  await row(page, 'Latecomer').waitFor();
});

test('a swipe with a mouse opens nothing, and keys clear the inbox without one', async (t) => {
  const { page, serverHasReviewed } = await inboxOf(t, 5, DESKTOP);
  const box = (await row(page, 'Shop 5').boundingBox())!;
  await page.mouse.move(box.x + 80, box.y + 30);
  await page.mouse.down();
  await page.mouse.move(box.x + 300, box.y + 30, { steps: 8 });
  await page.mouse.up();
  await row(page, 'Shop 5').waitFor({ state: 'hidden' });
  await serverHasReviewed('Shop 5');
  assert.match(page.url(), /\/app\/inbox$/);

  const type = async (...keys: string[]) => {
    for (const key of keys) await page.keyboard.press(key);
  };
  await type('j', 'j', 'e', 'e');
  await serverHasReviewed('Shop 5', 'Shop 3', 'Shop 2');
  await type('z');
  await serverHasReviewed('Shop 5', 'Shop 3');
  await type('/', 'q');
  await see(page, 'No matches.');
  await type('Backspace', 'Escape', 'r');
  await see(page.getByRole('dialog'), /^Shop 1\b/);
  await tap(page, 'Close');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await type('k', 'Enter');
  await see(page, '2 of 3');
  await type('e');
  await see(page, '2 of 2');
  await serverHasReviewed('Shop 5', 'Shop 3', 'Shop 2');
});

test('quick swipes all count', async (t) => {
  const { page, serverHasReviewed } = await inboxOf(t, 6, { quickThumbs: true });
  // The tip would go after the first swipe, and move the rows.
  await tap(page, 'Hide this tip');
  await page.getByText('Swipe right to review').waitFor({ state: 'hidden' });
  const boxes = await Promise.all([6, 5, 4].map(async (shop) => (await row(page, `Shop ${shop}`).boundingBox())!));
  for (const { x, y } of boxes.reverse()) {
    await page.mouse.move(x + 80, y + 25);
    await page.mouse.down();
    await page.mouse.move(x + 300, y + 25, { steps: 3 });
    await page.mouse.up();
  }
  await see(page, '3 to review');
  await serverHasReviewed('Shop 6', 'Shop 5', 'Shop 4');
});

/** Four days of a household: a fee and a double charge, a card payment, pay, and everyday spending. */
async function busyInbox(t: TestContext) {
  const world = await worldFor(t);
  const { me } = await world.linkedMember({
    history(bank) {
      const on = (day: number, account: string, cents: number, merchant: string) =>
        bank.add(account, cents, merchant, { past: true, date: `2027-03-${twoDigits(day)}` });
      on(8, 'checking', -12_00, 'Monthly service fee');
      for (const cents of [-64_20, -64_20]) on(9, 'card', cents, 'Harbor Hardware');
      on(9, 'checking', 1290_10, 'Alder Payroll');
      for (const merchant of ['Ridge Fuel', 'Fern Gym', 'Lantern Noodles']) on(9, 'card', -38_40, merchant);
      on(10, 'checking', -250_00, 'Maple Card Payment');
      on(10, 'card', 250_00, 'Payment Received');
      for (const day of [7, 10]) on(day, 'card', -6_75, 'Juniper Cafe');
      on(10, 'checking', -42_10, 'Corner Grocer');
    },
  });
  return { world, me };
}

test('at least eight rows show, and what is worth a look outlasts "Review the other 9"', async (t) => {
  const { world, me } = await busyInbox(t);
  const page = await world.open(me, { path: '/app/inbox' });
  await see(page, 'Everyday Checking → Maple Card · Mar\u00a010');
  const foot = (await page.getByRole('tablist').boundingBox())!.y;
  const bottoms = await page
    .locator('[id^=row-]')
    .evaluateAll((rows) => rows.map((one) => one.getBoundingClientRect().bottom));
  assert.ok(bottoms.filter((bottom) => bottom > 0 && bottom <= foot).length >= 8);

  await tap(page, 'Review the other 9');
  await see(page, '2 to review');
  await tap(page, 'That’s fine: Monthly service fee');
  await swipe(row(page, 'Harbor Hardware'), 'right');
  await see(page, 'The last seven days');
  await see(page, '+$1,290.10');
  await checkAccess(page);
});

test('the inbox’s pages hold in the dark, at 320 wide and with text twice as large', async (t) => {
  const { world, me } = await busyInbox(t);
  const { items } = await me.call('GET', '/transactions');
  const page = await world.open(me, { colorScheme: 'dark', viewport: { width: 320, height: 700 } });
  await doubleTextSize(page);
  const [double, transfer] = [items.find(({ flag }) => flag), items.find(({ transferId }) => transferId)];
  const pages = {
    '/app/inbox': 'Worth a look',
    [`/app/transactions/${double.id}`]: 'Wait for a refund',
    [`/app/transactions/${double.id}/visits`]: '2 visits this month, $128.40',
    [`/app/transactions/${transfer.id}`]: 'This isn’t a transfer',
    [`/app/accounts/${double.accountId}/activity`]: 'Juniper Cafe',
  };
  for (const [path, sign] of Object.entries(pages)) {
    await page.goto(path);
    await see(page, sign);
    await checkAccess(page);
    await checkLayout(page);
  }
});

test('the notice for a refused note keeps all of its text in a few lines', async (t) => {
  const { world, page } = await inboxOf(t, 1);
  world.faults.refuse('PATCH /transactions', 409, { code: 'conflict', message: 'That can’t be kept.' });
  await row(page, 'Shop 1').tap();
  await page.getByRole('textbox', { name: 'Note' }).fill(`${'A long story.\n'.repeat(100)}The end.`);
  await see(page, 'Not saved');
  const notice = page.getByRole('status').filter({ hasText: 'The end.', visible: true });
  assert.ok((await notice.boundingBox())!.height < 160);
  await tap(notice, 'Dismiss');
  await notice.waitFor({ state: 'hidden' });
});

test('a note that is being typed follows its transaction when the bank makes it one with its hold', async (t) => {
  const world = await worldFor(t);
  const { me, pine } = await world.linkedMember();
  const hold = pine.add('card', -12_00, 'Juniper Cafe', { pending: true });
  await world.sync(pine);
  pine.add('card', -12_00, 'Juniper Cafe');
  await world.sync(pine);
  const posting = (await me.snapshot()).inbox.items.find(({ pending }) => !pending)!;
  const page = await world.open(me, { path: `/app/transactions/${posting.id}` });
  await textbox(page, 'Note').waitFor();
  const reconnect = await cutOffApi(page);
  await textbox(page, 'Note').fill('With Sam');
  await see(page, /^1 change will be sent/);

  pine.remove(hold);
  await world.sync(pine);
  await reconnect();
  await page.reload();
  await eventually(async () => {
    const notes = (await me.snapshot()).inbox.items.map(({ note }) => note);
    assert.deepEqual([notes, await textbox(page, 'Note').inputValue()], [['With Sam'], 'With Sam']);
  });
});
