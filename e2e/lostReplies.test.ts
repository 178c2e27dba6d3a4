import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Page } from 'playwright-core';
import { serverFor } from '../server/testing/testServer';
import { eventually } from '../server/testing/time';
import { type Action, type Control, isTo, type Manner, reach, TOAST, writeOf } from './testing/actions/journey';
import { EVERY_ACTION, testEveryAction } from './testing/actions/table';
import { see, seeNo, tap, worldFor } from './testing/browser';

const NO_REPLY = /We couldn’t reach the server/;
const UNTRUE = /(wasn’t|not|couldn’t be) (saved|sent)|went wrong|already an account|isn’t your current/i;

/** The device keeps these and sends them again by itself. */
const QUEUED = /^\w+ \/(transactions(?!.*not-transfers)|review-batches|reminders|deposits)/;
/** The app learns how these ended without their reply, or has no need to. */
const NEVER_RETRIED = ['DELETE /me', 'POST /auth/logout', 'POST /support/threads/:id/read'];

/** The reads that would tell a screen that its write was made. */
const NEWS = /\/(snapshot|statements|threads)/;

const NOT_SENT_BY_THE_APP = {
  'POST /webhooks/bank': 'the bank provider sends it',
  'POST /accounts/:id/statements': 'it is for other programs, and the app imports through POST /statements',
  'POST /practice/link': 'a form on the practice bank’s own page',
  'POST /practice/bank': 'a form on the practice bank’s own page',
};

/** The server acts on every write. The page loses the replies that `loses` picks, and hears no news until `news` resolves. */
async function poorConnection(page: Page) {
  const line = {
    loses: (_write: string) => false,
    lost: [] as string[],
    answered: [] as string[],
    news: Promise.resolve(),
  };
  await page.route(
    ({ pathname }) => !/^\/(health|_expo|assets)/.test(pathname),
    async (route) => {
      const write = writeOf(route.request());
      if (NEWS.test(route.request().url()) && !write) await line.news;
      if (!write) return route.continue();
      const lost = line.loses(write);
      const response = await route.fetch();
      await (lost ? route.abort('connectionreset') : route.fulfill({ response }));
      (lost ? line.lost : line.answered).push(write);
    },
  );
  return line;
}

const withLostReplies: Manner = async (page) => {
  const line = await poorConnection(page);
  const press = async (control: Control) => (await reach(page, control)).press(control.role ? 'Space' : 'Enter');
  const counted = (writes: string[], sends: string[]) =>
    eventually(() =>
      assert.ok(
        new Set(writes.filter((write) => sends.some((route) => isTo(route, write)))).size >= sends.length,
        `only ${writes}`,
      ),
    );

  /** Until the last try the screen hears nothing, so it still offers what has already been done. */
  async function failUntilLastTry(action: Action, sends: string[]) {
    await reach(page, action);
    let letNewsIn = () => {};
    line.news = new Promise((resolve) => (letNewsIn = resolve));
    for (const route of sends) {
      line.loses = (write) => isTo(route, write);
      await press(action);
      await counted(line.lost, [route]);
      await see(page, NO_REPLY);
      await seeNo(page, UNTRUE);
      for (const control of action.wayBack ?? []) await press(control);
    }
    line.loses = () => false;
    return letNewsIn;
  }

  return async (action) => {
    const { sends = [], opens, there } = action;
    [line.lost, line.answered] = [[], []];
    const byHand = sends.length > 0 && !sends.some((route) => QUEUED.test(route) || NEVER_RETRIED.includes(route));
    // The app repeats a write once at once, so two replies go missing before it has to wait.
    line.loses = (write) => line.lost.filter((each) => each === write).length < 2;
    const letNewsIn = byHand ? await failUntilLastTry(action, sends) : undefined;

    // A failure's toast takes the place of the one that offered Undo.
    const control = byHand && action.in === TOAST ? { tap: 'Try again', in: TOAST } : action;
    const [opened] = await Promise.all([opens && page.waitForEvent(opens as 'popup'), press(control)]);
    await counted(line.lost, sends);
    if (byHand || sends.some((route) => QUEUED.test(route))) await counted(line.answered, sends);
    letNewsIn?.();
    await there?.(opened);
    await seeNo(page, NO_REPLY);
    assert.equal(await page.getByText(UNTRUE).count(), 0);
  };
};

testEveryAction('a write whose reply is lost, and that is tried again, has one effect', withLostReplies);

test('the table reaches every route that the app can write to', async (t) => {
  const writes: string[] = [];
  await serverFor(t, {
    prepare: (app) =>
      app.addHook('onRoute', ({ method, url }) => void writes.push(...[method].flat().map((each) => `${each} ${url}`))),
  });
  const reached = new Set(EVERY_ACTION.flatMap(({ sends = [] }) => sends));
  const missed = writes.filter((route) => !/^(GET|HEAD|OPTIONS)/.test(route) && !reached.has(route));
  assert.deepEqual(missed.sort(), Object.keys(NOT_SENT_BY_THE_APP).sort());
});

test('one lost reply goes unnoticed', async (t) => {
  const world = await worldFor(t);
  const { me } = await world.linkedMember();
  const page = await world.open(me, { path: '/app/accounts' });
  const line = await poorConnection(page);
  line.loses = () => line.lost.length === 0;

  for (const button of ['Manage Pine Bank', 'Remove this bank', 'Remove']) await tap(page, button);
  await see(page, 'Pine Bank was removed.');
  assert.deepEqual([line.lost.length, line.answered.length], [1, 1]);
});

test('an account that is corrected after a lost reply is added once, as corrected', async (t) => {
  const world = await worldFor(t);
  const me = await world.newMember();
  const page = await world.open(me, { path: '/app/keep' });
  const balance = page.getByRole('textbox', { name: 'Balance today' });
  const hearAgain = world.faults.loseReply('POST /accounts');
  await page.getByRole('textbox', { name: 'Name' }).fill('Jar');
  await balance.fill('120');
  await tap(page, 'Add account');
  await see(page, NO_REPLY);

  hearAgain();
  await balance.fill('210');
  await tap(page, 'Add account');
  await see(page, /^Added\./);
  assert.deepEqual(
    (await me.snapshot()).accounts.map(({ balanceCents }) => balanceCents),
    [210_00],
  );
});
