import assert from 'node:assert/strict';
import type { TestContext } from 'node:test';
import type { Account } from '../../../core/accounts/api';
import { shiftDay } from '../../../core/days';
import type { Transaction } from '../../../core/inbox/api';
import type { ImportOutcome } from '../../../core/statements/api';
import { signUp, type TestMember } from '../../testing/client';
import { serverFor } from '../../testing/testServer';
import { travel } from '../../testing/time';
import { TODAY } from './files';

type Query = Record<string, string>;

/** Ten rows a day back from 1 March, each with its own amount and merchant. Files that share numbers share rows. */
export function longFile(count: number, first = 0) {
  const row = (number: number) =>
    `${shiftDay('2027-03-01', -Math.floor(number / 10))},Shop ${number},-${(1 + number / 100).toFixed(2)}`;
  return ['Date,Description,Amount', ...Array.from({ length: count }, (_, index) => row(first + index))].join('\n');
}

export async function postFile(
  server: { url: string },
  { token }: TestMember,
  path: string,
  file: string | Buffer,
  query: Query = {},
) {
  const response = await fetch(`${server.url}${path}?${new URLSearchParams(query)}`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/octet-stream' },
    body: typeof file === 'string' ? file : new Uint8Array(file),
  });
  return { status: response.status, body: (await response.json()) as any };
}

/** An account kept by hand, with the calls that fill it and read it back. */
export async function keptAccount(server: { url: string }, me: TestMember, fields: object = {}) {
  const { id } = await me.call<Account>('POST', '/accounts', {
    name: 'Everyday Checking',
    type: 'checking',
    ...fields,
  });
  const path = `/accounts/${id}/statements`;
  const send = (file: string | Buffer, query?: Query) => postFile(server, me, path, file, query);
  const now = async () => (await me.snapshot()).accounts.find((account) => account.id === id)!;
  return {
    id,
    path,
    send,
    now,
    async take(file: string, query?: Query): Promise<ImportOutcome> {
      const { status, body } = await send(file, query);
      assert.equal(status, 200, JSON.stringify(body));
      return body;
    },
    balance: () => now().then(({ balanceKnown, balanceCents }) => (balanceKnown ? balanceCents : null)),
    type: (balanceCents: number) => me.call('PATCH', `/accounts/${id}`, { balanceCents }),
    wanted: async () => (await me.snapshot()).wantedBalances.find(({ accountId }) => accountId === id)?.reason,
    undo: (importId: string, query = '') => me.attempt('DELETE', `${path}/${importId}${query}`),
    async rows(): Promise<Transaction[]> {
      const { items } = await me.call<{ items: Transaction[] }>('GET', '/transactions');
      return items.filter(({ accountId }) => accountId === id);
    },
  };
}

export async function keeperFor(t: TestContext, fields?: object) {
  const moveTo = travel(t, `${TODAY}T18:00:00Z`);
  const server = await serverFor(t);
  const me = await signUp(server);
  return { server, me, moveTo, account: await keptAccount(server, me, fields) };
}
