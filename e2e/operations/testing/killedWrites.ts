// The writes that touch many rows at once, each cut off at a seeded statement and then sent again.
import assert from 'node:assert/strict';
import type { TestContext } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { longFile, postFile } from '../../../server/statements/testing/keeper';
import { clientOf, signUp } from '../../../server/testing/client';
import { diceFrom, ROUNDS, SEED } from './dice';
import { type Installation, installation, type ServerProcess } from './installation';

const MEMBER_LOCK = 'update "members" set "revision"';
const PAST_MONTHS = ['2026-10', '2026-11', '2026-12', '2027-01', '2027-02'];

/** Three bills, and a trip of three charges that one deposit repays. */
const STATEMENT = [
  'Date,Description,Amount',
  ...PAST_MONTHS.flatMap((month) => [
    `${month}-14,Cedar Court Rent,-800.00`,
    `${month}-18,Glow Electric,-90.00`,
    `${month}-22,Tern Mobile,-45.00`,
    `${month}-25,Alder Payroll,1900.00`,
  ]),
  '2027-03-01,Harbor Inn,-240.00',
  '2027-03-02,Kestrel Air,-310.00',
  '2027-03-03,Metro Cab,-50.00',
  '2027-03-08,Alder Expenses,600.00',
].join('\n');

const LONG_FILE_ROWS = 3100;

type Send = (server: ServerProcess) => Promise<{ status: number }>;
/** `transactions` is how many the write takes at least. */
type CutOff = <State>(send: Send, look: () => Promise<State>, transactions?: number) => Promise<State>;

/** A file that makes its own account, and the undoing and removing of it, which all commit in parts. */
async function oneLongHistory(site: Installation, cutOff: CutOff, importTransactions: number) {
  const member = await signUp(site.running()[0]);
  const me = (server = site.running()[0]) => clientOf(server, member.token);
  const look = async () => {
    const { count } = await me().call('GET', '/transactions/totals');
    return { count, accounts: (await me().snapshot()).accounts.length };
  };
  const send = (importId: string) => (server: ServerProcess) =>
    postFile(server, member, '/statements', longFile(LONG_FILE_ROWS), { importId, type: 'checking' });
  // Its first try may have been finished after the kill.
  const remove = (path: string) => async (server: ServerProcess) => {
    const { status } = await me(server).attempt('DELETE', path);
    return { status: status === 404 ? 204 : status };
  };

  assert.deepEqual(await cutOff(send('first'), look, importTransactions), { count: LONG_FILE_ROWS, accounts: 1 });
  const path = `/accounts/${(await me().snapshot()).accounts[0].id}`;
  assert.deepEqual(await cutOff(remove(`${path}/statements/first`), look, 3), { count: 0, accounts: 1 });
  await postFile(site.running()[0], member, `${path}/statements`, longFile(LONG_FILE_ROWS));
  assert.deepEqual(await cutOff(remove(path), look, 3), { count: 0, accounts: 0 });
}

async function oneMember(site: Installation, cutOff: CutOff) {
  const { token } = await signUp(site.running()[0]);
  const me = (server = site.running()[0]) => clientOf(server, token);
  const rows = async (): Promise<any[]> => (await me().call('GET', '/transactions')).items;
  const account = await me().call('POST', '/accounts', { name: 'Checking', type: 'checking', balanceCents: 3000_00 });

  const imported = await cutOff(
    ({ url }) =>
      fetch(`${url}/accounts/${account.id}/statements`, {
        method: 'POST',
        headers: { authorization: `Bearer ${token}`, 'content-type': 'application/octet-stream' },
        body: STATEMENT,
      }),
    async () => (await rows()).map(({ date, merchant }) => `${date} ${merchant}`),
  );
  assert.equal(imported.length, 24);

  const ids = (await me().call('GET', '/bills/suggestions')).items.map(({ id }: any) => id);
  const bills = await cutOff(
    (server) => me(server).attempt('POST', '/bills/suggestions/accept', { ids }),
    async () => (await me().snapshot()).bills.map(({ name }) => name).sort(),
  );
  assert.deepEqual(bills, ['Cedar Court Rent', 'Glow Electric', 'Tern Mobile']);

  const [deposit, ...trip] = (await rows()).slice(0, 4);
  for (const { id } of trip) await me().call('POST', `/transactions/${id}/reminder`, { id, dueDate: '2027-06-01' });
  const reminderIds = trip.map(({ id }) => id);
  const settled = await cutOff(
    (server) => me(server).attempt('POST', `/deposits/${deposit.id}/settle`, { reminderIds }),
    async () => {
      const { items } = await me().call('GET', `/deposits/${deposit.id}/reminders`);
      return items
        .map(({ state, repayments }: any) => `${state} ${repayments.map((each: any) => each.amountCents)}`)
        .sort();
    },
  );
  assert.deepEqual(settled, ['done 24000', 'done 31000', 'done 5000']);
}

export async function surviveKilledWrites(
  t: TestContext,
  database: Parameters<typeof installation>[1],
  processes: number,
) {
  t.diagnostic(`FAULT_SEED=${SEED}`);
  const dice = diceFrom(`${SEED} ${database} writes`);
  const site = await installation(t, database);
  await Promise.all(Array.from({ length: processes }, () => site.start()));

  /** The kill leaves the write whole or not begun, and sending it again leaves it there once. */
  const cutOff: CutOff = async (send, look, transactions = 1) => {
    const before = await look();
    const target = dice.pick(site.running());
    const further = dice.pick([dice.between(1, 12), dice.between(13, 40), 1000]);
    await target.order({ tripwire: { statement: MEMBER_LOCK, letBy: dice.between(0, transactions - 1), further } });
    await assert.rejects(send(target));
    assert.equal((await target.ended).signal, 'SIGKILL');
    await site.start();
    const afterKill = await look();
    assert.ok((await send(dice.pick(site.running()))).status < 300);
    const after = await look();
    if (!isDeepStrictEqual(afterKill, before)) assert.deepEqual(afterKill, after, 'a write was half saved, or doubled');
    return after;
  };

  for (let round = 0; round < ROUNDS; round++) await oneMember(site, cutOff);
  for (let round = 0; round < ROUNDS; round++) await oneLongHistory(site, cutOff, database === 'SQLite' ? 6 : 1);
}
