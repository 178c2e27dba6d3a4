// Each round sets some work going, has the process that does it killed, and brings that process back.
import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { shiftDay } from '../../../core/days';
import { todayOf } from '../../../server/members/clock';
import type { Dice } from './dice';
import { type Installation, patiently, type ServerProcess } from './installation';
import type { Tripwire } from './probe';
import { type Marks, type TrackedMember, UNMARKED } from './trackedMember';

const THROUGH_THE_COMMIT = 1000;
const SYNC_STATEMENTS = ['"leased_until" = ', 'insert into "transactions"', 'insert into "outbox"'];
const RING_STATEMENTS = ['update "reminders" set "ring_at"', '"notified_at" = ', 'insert into "outbox"'];

export function killRounds(site: Installation, members: TrackedMember[], dice: Dice) {
  const counts: Record<string, number> = {};
  const count = (name: string, more = 1) => void (counts[name] = (counts[name] ?? 0) + more);
  const anyServer = () => dice.pick(site.running());
  const tripwireAt = (statement: string, letBy = 0): Tripwire => ({
    statement,
    letBy,
    further: dice.pick([0, 0, 1, 2, THROUGH_THE_COMMIT]),
  });

  /** Every process gets the tripwire, since any of them may take the work. */
  async function killDuring<Result>(name: string, tripwire: Tripwire, work: () => Promise<Result>) {
    const servers = site.running();
    await Promise.all(servers.map((server) => server.order({ tripwire })));
    const spareTheOthers = () => Promise.all(servers.map((server) => server.order({ tripwire: null })));
    const firstKill = patiently(() =>
      assert.ok(
        servers.some((each) => !each.isAlive()),
        `no process ran ${tripwire.statement}`,
      ),
    );
    const [result] = await Promise.all([work(), firstKill.then(spareTheOthers)]);
    for (const server of servers.filter((each) => !each.isAlive())) {
      const { signal, output } = await server.ended;
      assert.equal(signal, 'SIGKILL', output);
      count('kills');
      count(`kills during ${name}`);
      count(`kills ${/^Killed (.*)$/m.exec(output)[1]}`);
      await site.start();
    }
    await site.lapseLeases();
    return result;
  }

  function shop(member: TrackedMember) {
    const holds = [...member.purchases.values()].filter(({ pending }) => pending);
    for (const hold of dice.some(holds, 3)) {
      const amountCents = hold.amountCents - dice.pick([0, 50]);
      member.post(hold, { amountCents, id: dice.pick(['named', 'unnamed', 'same'] as const) });
    }
    for (let left = dice.between(1, 20); left > 0; left--) {
      member.spend(dice.between(2_00, 9_00), { pending: dice.between(1, 3) === 1 });
    }
  }

  async function syncs() {
    const target = anyServer();
    const unheard = await killDuring('syncs', tripwireAt(dice.pick(SYNC_STATEMENTS)), async () => {
      members.forEach(shop);
      const heard = await Promise.all(members.map(({ bank }) => site.notify(bank, target)));
      return members.filter((_, index) => !heard[index]);
    });
    // Plaid repeats only a webhook that was not acknowledged.
    for (const { bank } of unheard) assert.ok(await site.notify(bank, site.running()[0]));
  }

  async function plannedReviews(member: TrackedMember) {
    const chosen = dice.some(await member.on(anyServer()).transactions(), 12);
    const marksOf = (merchant: string) => member.marks.get(merchant) ?? UNMARKED;
    const singles = chosen.slice(0, 6).map(({ id, merchant }) => {
      const body: Marks = { state: dice.pick(['reviewed', 'toReview']), note: `Note ${dice.between(1, 1e9)}` };
      return { method: 'PATCH', path: `/transactions/${id}`, body, after: new Map([[merchant, body]]) };
    });
    const batches = [chosen.slice(6, 9), chosen.slice(9)].map((several) => ({
      method: 'POST',
      path: '/transactions/review',
      body: { ids: several.map(({ id }) => id), state: 'reviewed' },
      after: new Map(several.map(({ merchant }) => [merchant, { ...marksOf(merchant), state: 'reviewed' } as Marks])),
    }));
    return dice.some([...singles, ...batches], 8).map((write) => ({
      ...write,
      before: new Map([...write.after.keys()].map((merchant) => [merchant, marksOf(merchant)])),
      send: (server: ServerProcess) => member.on(server).attempt(write.method, write.path, write.body),
      firstTry: anyServer(),
      status: undefined as number | undefined,
    }));
  }

  async function reviews() {
    const queues: Awaited<ReturnType<typeof plannedReviews>>[] = [];
    for (const member of members) queues.push(await plannedReviews(member));
    await killDuring('reviews', tripwireAt('update "transactions"', dice.between(3, 11)), () =>
      Promise.all(
        queues.map(async (queue) => {
          for (const write of queue) write.status = (await write.send(write.firstTry).catch(() => null))?.status;
        }),
      ),
    );
    const [server] = site.running();
    for (const [index, member] of members.entries()) {
      const stored = await member.on(server).transactions();
      for (const { before, after, status, send } of queues[index]) {
        const touched = stored.filter(({ merchant }) => after.has(merchant));
        const found = new Map(touched.map(({ merchant, state, note }) => [merchant, { state, note }]));
        if (status) {
          assert.ok(status < 300, `a review was answered with ${status}`);
          assert.deepEqual(found, after, 'an acknowledged review was lost');
        } else {
          if (!isDeepStrictEqual(found, before)) assert.deepEqual(found, after, 'a review was half saved');
          assert.ok((await send(server)).status < 300);
        }
        count(status ? 'reviews acknowledged' : 'reviews sent again');
        for (const [merchant, marks] of after) member.marks.set(merchant, marks);
      }
    }
  }

  async function sends() {
    const tomorrow = shiftDay(todayOf({ time_zone: 'UTC' }), 1);
    for (const member of members) {
      const taken = new Set(member.rings.values());
      const free = (await member.on(anyServer()).transactions()).filter(({ merchant }) => !taken.has(merchant));
      for (const each of dice.some(free, dice.between(1, 4))) await member.remind(anyServer(), each, tomorrow);
    }
    const tripwire = tripwireAt(dice.pick(RING_STATEMENTS));
    await killDuring('9:00 sends', tripwire, () => site.moveClock(`${tomorrow}T09:00:00Z`));
  }

  return { rounds: [syncs, reviews, sends], counts, count };
}
