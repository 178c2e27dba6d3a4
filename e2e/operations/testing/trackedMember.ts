// A member with a bank, and a record kept apart from the server of all that they should find there.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type { LinkStarted } from '../../../core/accounts/api';
import type { MessagePage, PushMessage } from '../../../core/alerts/api';
import type { Transaction } from '../../../core/inbox/api';
import { reminderMessageId } from '../../../core/reminders/ringing';
import type { BankTransaction } from '../../../server/providers/bankProvider';
import { clientOf, signUp } from '../../../server/testing/client';
import { feedOf } from '../../../server/testing/feedScene';
import { EVERYDAY_ACCOUNTS } from '../../../server/testing/scriptedBank';
import { type Installation, patiently, type ServerProcess } from './installation';

export type Marks = Pick<Transaction, 'state' | 'note'>;

export const UNMARKED: Marks = { state: 'toReview', note: null };

export async function trackedMember({ plaid }: Installation, first: ServerProcess) {
  const member = await signUp(first);
  const on = (server: ServerProcess) => feedOf({ ...member, ...clientOf(server, member.token) });
  const bank = plaid.bank(`Bank ${plaid.provider.banks.length + 1}`, { checking: EVERYDAY_ACCOUNTS.checking });
  const { url } = await member.call<LinkStarted>('POST', '/links', {});
  await plaid.finishLink([bank], url);
  await patiently(async () => assert.ok((await on(first).institution())?.lastSyncAt));

  // Each purchase is at a merchant of its own, which is how it is known here.
  const purchases = new Map<string, BankTransaction>();
  const marks = new Map<string, Marks>();
  /** The merchant of each reminder's message, by the message's id. */
  const rings = new Map<string, string>();

  function spend(cents: number, { pending = false } = {}) {
    const merchant = `Shop ${purchases.size + 1}`;
    purchases.set(merchant, bank.add('checking', -cents, merchant, { pending }));
  }

  function post(hold: BankTransaction, options: Parameters<typeof bank.post>[1]) {
    purchases.set(hold.merchant, bank.post(hold, options));
  }

  async function remind(server: ServerProcess, { id, merchant }: Transaction, dueDate: string) {
    const reminder = { id: randomUUID(), dueDate };
    await on(server).call('POST', `/transactions/${id}/reminder`, reminder);
    rings.set(reminderMessageId(reminder.id, dueDate), merchant);
  }

  const poll = (server: ServerProcess, after: string, wait = 0) =>
    on(server).call<MessagePage>('GET', `/push/messages?after=${after}&wait=${wait}`);

  async function outbox(server: ServerProcess, after = '0'): Promise<PushMessage[]> {
    const { messages, cursor } = await poll(server, after);
    return messages.length ? [...messages, ...(await outbox(server, cursor))] : [];
  }

  /** Every purchase, mark, alert and reminder is there once, and the number is the bank's. */
  async function assertWhole(server: ServerProcess) {
    const line = ({ merchant, amountCents, pending }: Transaction | BankTransaction, { state, note }: Marks) =>
      [merchant, amountCents, pending, state, note].join(' | ');
    const transactions = await on(server).transactions();
    assert.deepEqual(
      transactions.map((each) => line(each, each)).sort(),
      [...purchases.values()].map((each) => line(each, marks.get(each.merchant) ?? UNMARKED)).sort(),
    );
    const merchants = new Map(transactions.map(({ id, merchant }) => [id, merchant]));
    assert.deepEqual(
      (await outbox(server))
        .map(({ id, kind, transactionId }) => `${kind === 'reminder' ? id : kind} ${merchants.get(transactionId)}`)
        .sort(),
      [...[...purchases.keys()].map((merchant) => ['moneyOut', merchant]), ...rings]
        .map((parts) => parts.join(' '))
        .sort(),
    );
    assert.equal(await on(server).total(), bank.listAccounts(bank.connections[0])[0].availableCents);
  }

  /** Resolves once a device is waiting on this process. `reply` is what it is then told. */
  async function startWaiting(server: ServerProcess) {
    // A poll starts to wait as soon as its sign-in has been read.
    await server.order({ watch: '"last_used_at" from "sessions"' });
    const waiting = server.hear('seen');
    const reply = poll(server, 'now', 25);
    assert.equal(await Promise.race([waiting, reply]), undefined, 'the poll ended before it was seen waiting');
    return { reply };
  }

  const becomesWhole = (server: ServerProcess) => patiently(() => assertWhole(server));
  return {
    on,
    bank,
    purchases,
    marks,
    rings,
    spend,
    post,
    remind,
    poll,
    outbox,
    assertWhole,
    becomesWhole,
    startWaiting,
  };
}

export type TrackedMember = Awaited<ReturnType<typeof trackedMember>>;
