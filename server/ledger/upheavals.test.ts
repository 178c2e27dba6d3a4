import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SEEDED } from '../../core/testing/seeded';
import { signUp } from '../testing/client';
import { feedOf, unlinkedScene } from '../testing/feedScene';
import { EVERYDAY_ACCOUNTS } from '../testing/scriptedBank';
import { eventually } from '../testing/time';

const MEMBERS = 16;
const ACCOUNTS = {
  ...EVERYDAY_ACCOUNTS,
  spare: { name: 'Spare', type: 'checking', balanceCents: 5000_00, mask: '6010' },
} as const;

const step = fc.record({
  deed: fc.constantFrom('spend', 'spend', 'hold', 'post', 'remind', 'rename', 'newDigits', 'reissue', 'relink', 'lose'),
  /** The save fails at its very end, as when the server dies, and is taken up again. */
  crashes: fc.nat(3).map((n) => n === 0),
  die: fc.nat(59),
});
const lives = fc.sample(fc.array(step, { minLength: 12, maxLength: 12 }), { ...SEEDED, numRuns: MEMBERS });

test('renames, relinks, reissued ids and crashes never double or lose an account, row, note, reminder or alert', async (t) => {
  const { server } = await unlinkedScene(t);
  const crashing = new Set<string>();
  const last = server.context.followers.at(-1);
  const follow = last.follow.bind(last);
  t.mock.method(server.context.log, 'error', () => {});
  t.mock.method(last, 'follow', async (change, news) => {
    await follow(change, news);
    if (crashing.delete(change.member.id)) throw new Error('The server died.');
  });

  async function live(steps: (typeof lives)[number]) {
    const me = feedOf(await signUp(server));
    const pine = server.bank('Pine Bank', ACCOUNTS);
    await server.link(me, pine);
    await me.call('PATCH', `/accounts/${(await me.account('Spare')).id}`, { includedInSmartBalance: false });
    const accountIds = (await me.snapshot()).accounts.map(({ id }) => id);
    const expected = { totalCents: 900_00, rowIds: [] as string[], rows: 0, reminded: new Set<string>() };

    for (const [index, { deed, crashes, die }] of steps.entries()) {
      const pick = <Item>(items: Item[]) => items[die % items.length];
      const key = pick(Object.keys(pine.accounts));
      const hold = pick(pine.entries.filter(({ pending }) => pending));
      const reissueAccount = (digits: boolean) =>
        pine.reissueAccount(key, digits ? { mask: `10${index}` } : { name: `Name ${index}` });

      if (deed === 'spend' || deed === 'hold') {
        const options = { pending: deed === 'hold', date: die % 4 ? '2027-03-10' : '2027-03-09' };
        pine.add(key, -5_00, die % 5 ? 'Metro Loop' : 'Juniper Cafe', options);
        expected.rows++;
        if (!key.startsWith('spare')) expected.totalCents -= 5_00;
      }
      if (deed === 'post' && hold) pine.post(hold, { id: pick(['named', 'unnamed', 'same'] as const) });
      if (deed === 'rename' || deed === 'newDigits') reissueAccount(deed === 'newDigits');
      if (deed === 'reissue') for (const entry of pine.entries) pine.reissue(entry);
      if (deed === 'remind' && expected.rows) {
        const id = pick(expected.rowIds);
        await me.call('PATCH', `/transactions/${id}`, { note: id });
        await me.call('POST', `/transactions/${id}/reminder`, { dueDate: '2027-04-01' });
        expected.reminded.add(id);
      }
      if (deed === 'lose') {
        pine.loseConnections();
        reissueAccount(die % 2 === 0);
      }
      if (deed === 'lose' || deed === 'relink') await server.link(me, pine);
      if (crashes) crashing.add(me.id);
      await server.sync(pine);
      if (crashes) await server.sync(pine);

      const story = JSON.stringify(steps.slice(0, index + 1));
      const [{ institutions, accounts, reminders, smartBalance }, rows] = [
        await me.snapshot(),
        await me.transactions(),
      ];
      const kept = expected.rowIds.filter((id) => rows.some((row) => row.id === id && !row.released));
      const reminded = [...expected.reminded].sort();
      assert.deepEqual(
        [institutions.length, accounts.map(({ id }) => id), smartBalance.totalCents],
        [1, accountIds, expected.totalCents],
        story,
      );
      assert.deepEqual(
        [rows.length, kept, (await me.alerts()).length],
        [expected.rows, expected.rowIds, expected.rows],
        story,
      );
      assert.deepEqual(rows.flatMap(({ note }) => note ?? []).sort(), reminded, story);
      assert.deepEqual(reminders.map(({ transactionId }) => transactionId).sort(), reminded, story);
      expected.rowIds = rows.map(({ id }) => id);
    }
    await eventually(() => assert.equal(pine.liveConnections.length, 1));
  }

  await Promise.all(lives.map(live));
});
