import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SEEDED } from '../../core/testing/seeded';
import type { BankChange, BankTransaction } from '../providers/bankProvider';
import { gone, hold, ledger, posted } from './testing/planner';

const purchase = fc.record({
  ending: fc.constantFrom(
    'direct',
    'held',
    'released',
    'sameId',
    'named',
    'unnamed',
    'rehold',
    'corrected',
    'reversed',
  ),
  cents: fc.constantFrom(500, 1000, 1200),
  tipPercent: fc.constantFrom(0, 20, 30),
  removalFirst: fc.boolean(),
  repeats: fc.boolean(),
});

/** What the bank sends about one purchase, and how it must end up. An inner list comes in one sync. */
function story({ ending, cents, tipPercent, removalFirst, repeats }, index: number) {
  const merchant = ['unnamed', 'released', 'reversed'].includes(ending)
    ? 'Shop'.padEnd(5 + index, 'z')
    : 'Juniper Cafe';
  const [heldId, postedId, final] = [`h${index}`, `p${index}`, -cents - (cents * tipPercent) / 100];
  const held = hold(heldId, -cents, { merchant });
  const last = posted(ending === 'sameId' ? heldId : postedId, final, { merchant });
  const swap = (next: BankTransaction, oldId = heldId) => (removalFirst ? [gone(oldId), next] : [next, gone(oldId)]);
  const named = { ...last, pendingId: heldId };
  const [changes, outcome] = {
    direct: [[last, ...(repeats ? [last] : [])], `${final} posted`],
    held: [[held, ...(repeats ? [held] : [])], `${-cents} pending`],
    released: [[held, gone(heldId)], `${-cents} released`],
    sameId: [[held, last, ...(repeats ? [held] : [])], `${final} posted`],
    named: [[held, ...swap(named), ...(repeats ? [held, named] : [])], `${final} posted`],
    unnamed: [[held, [gone(heldId), last]], `${final} posted`],
    rehold: [
      [
        held,
        ...swap({ ...held, id: `r${index}`, pendingId: heldId }),
        ...swap({ ...last, pendingId: `r${index}` }, `r${index}`),
      ],
      `${final} posted`,
    ],
    corrected: [[{ ...last, amountCents: -cents }, last], `${final} posted`],
    reversed: [[last, gone(postedId)], `${final} released`],
  }[ending];
  // A purchase that names no hold may rightly be taken for a like hold that has gone, so these stand apart.
  const apart = ['direct', 'corrected', 'held', 'sameId'].includes(ending);
  const own = changes.map((change) => (apart && 'id' in change ? { ...change, merchant: 'Metro Loop' } : change));
  return { changes: own as (BankChange | BankChange[])[], outcome: outcome as string };
}

/** Shuffles the stories together, each in its own order, and cuts the result into syncs. */
const feed = fc
  .tuple(
    fc.array(purchase, { minLength: 1, maxLength: 10 }),
    fc.infiniteStream(fc.nat()),
    fc.integer({ min: 1, max: 12 }),
  )
  .map(([purchases, dice, cutOneIn]) => {
    const stories = purchases.map(story);
    let queues = stories.map(({ changes }) => [...changes]);
    const syncs: BankChange[][] = [[]];
    while ((queues = queues.filter((queue) => queue.length)).length) {
      syncs.at(-1).push(...[queues[dice.next().value % queues.length].shift()].flat());
      if (dice.next().value % cutOneIn === 0) syncs.push([]);
    }
    return { syncs, outcomes: stories.map(({ outcome }) => outcome).sort() };
  });

test('however changes are cut into syncs, each purchase is one transaction with at most one alert', async () => {
  await fc.assert(
    fc.asyncProperty(feed, async ({ syncs, outcomes }) => {
      const { sync, shown, all, alerts } = ledger();
      for (const changes of syncs) await sync(changes);
      assert.deepEqual(shown().sort(), outcomes);
      assert.equal(new Set(alerts).size, alerts.length);
      for (const row of all().filter((each) => !each.released_from)) {
        assert.deepEqual([alerts.includes(row.id), row.state], [true, 'toReview']);
      }
    }),
    SEEDED,
  );
});

test('telling a ledger again under new ids, in any order and any waves, adds nothing and alerts nobody', async () => {
  await fc.assert(
    fc.asyncProperty(feed, fc.nat(), fc.boolean(), async ({ syncs }, cut, reversed) => {
      const { sync, relink, shown, all, alerts } = ledger();
      for (const changes of syncs) await sync(changes);
      const before = [shown(), [...alerts]];
      const again = all()
        .filter((row) => !row.released_from)
        .map((row) =>
          posted(`new-${row.id}`, row.amount_cents, { merchant: row.merchant, pending: row.pending === 1 }),
        );
      if (reversed) again.reverse();
      relink();
      await sync(again.splice(0, cut % (again.length + 1)), false);
      await sync(again);
      assert.deepEqual([shown(), alerts], before);
    }),
    SEEDED,
  );
});

test('an unchanged repeat plans nothing', async () => {
  const { sync } = ledger();
  const changes = [hold('h', -500), posted('p', -700)];
  await sync(changes);
  const { added, changed, alerts } = await sync(changes);
  assert.deepEqual([added, changed, alerts], [[], [], []]);
});

test('a hold and its tip in one pass alert once, for the posted amount, and remember the hold', async () => {
  const { alerts } = await ledger().sync([hold('h', -5000), posted('p', -6000, { pendingId: 'h' }), gone('h')]);
  assert.deepEqual(
    alerts.map((row) => [row.amount_cents, row.earlier_amount_cents, row.earlier_pending]),
    [[-6000, -5000, 1]],
  );
});

test('an unnamed posting takes the hold with its exact amount, or else the nearest in date', async () => {
  const { sync, shown } = ledger();
  await sync([hold('a', -5000), hold('b', -5500, { date: '2027-03-08' }), hold('c', -4900, { date: '2027-03-04' })]);
  await sync([gone('a'), gone('b'), gone('c'), posted('p', -5500), posted('q', -6000, { date: '2027-03-04' })]);
  assert.deepEqual(shown(), ['-5000 released', '-5500 posted', '-6000 posted']);
});

test('two tipped holds both find their postings, even when one posting equals the other hold', async () => {
  const { sync, shown, alerts } = ledger();
  await sync([hold('a', -5000), hold('b', -6000)]);
  await sync([gone('a'), gone('b'), posted('p', -6000), posted('q', -7200)]);
  assert.deepEqual([shown(), alerts.length], [['-6000 posted', '-7200 posted'], 2]);
});

test('a posting that names a hold outranks one that only looks like it', async () => {
  const { sync, shown } = ledger();
  await sync([hold('h', -5000)]);
  await sync([posted('like', -5000), gone('h'), posted('named', -5600, { pendingId: 'h' })]);
  assert.deepEqual(shown(), ['-5600 posted', '-5000 posted']);
});

test('a released hold does not swallow a refund, or a like purchase in a later sync', async () => {
  const { sync, shown, alerts } = ledger();
  await sync([hold('h', -500)]);
  await sync([gone('h'), posted('refund', 500)]);
  await sync([posted('later', -500, { date: '2027-03-11' })]);
  assert.deepEqual([shown(), alerts.length], [['-500 released', '500 posted', '-500 posted'], 3]);
});

test('a new connection cannot name a released hold, so its like posting brings it back', async () => {
  const { sync, relink, shown } = ledger();
  await sync([hold('h', -500)]);
  await sync([gone('h')]);
  relink();
  await sync([posted('tipped', -600, { date: '2027-03-12' })]);
  assert.deepEqual(shown(), ['-600 posted']);
});

test('a hold that posts as two charges is two transactions', async () => {
  const { sync, shown } = ledger();
  await sync([hold('h', -9000)]);
  await sync([posted('p', -4000, { pendingId: 'h' }), posted('q', -5000, { pendingId: 'h' }), gone('h')]);
  assert.deepEqual(shown(), ['-4000 posted', '-5000 posted']);
});

test('a hold that comes after its own posting is ignored', async () => {
  const { sync, shown } = ledger();
  await sync([posted('p', -600, { pendingId: 'h' })]);
  await sync([hold('h', -500)]);
  assert.deepEqual(shown(), ['-600 posted']);
});

test('only a hold that was too small alerts later', async () => {
  const { sync, account, alerts, all } = ledger({ notifyMinAmountCents: 5500 });
  await sync([hold('small', -5000), posted('smallPosted', -5000)]);
  account.alerts_muted = 1;
  await sync([hold('muted', -7000), posted('mutedPosted', -7000)]);
  account.alerts_muted = 0;
  await sync([
    posted('small', -6000),
    posted('smallPosted', -6000),
    posted('muted', -7500),
    posted('mutedPosted', -7000),
  ]);
  assert.deepEqual(alerts, [all()[0].id]);
});

test('a hold in the first download stays quiet even if it posts under a later date in the same pass', async () => {
  const { sync, account, alerts } = ledger();
  account.quiet_through = '2027-03-10';
  await sync([hold('h', -500), posted('p', -500, { pendingId: 'h', date: '2027-03-11' }), gone('h')]);
  assert.deepEqual(alerts, []);
});

test('a new connection that still shows a hold does not bring it back once it has posted', async () => {
  const { sync, relink, shown, alerts } = ledger();
  await sync([hold('h', -5000)]);
  await sync([posted('p', -6000, { pendingId: 'h' }), gone('h')]);
  relink();
  await sync([hold('new-h', -5000)]);
  await sync([posted('new-p', -6000, { pendingId: 'new-h' }), gone('new-h')]);
  assert.deepEqual([shown(), alerts.length], [['-6000 posted'], 1]);
});
