// Puts a bank's records straight into the database, for tests that are not about the feed.
import { sql } from 'kysely';
import type { AccountType } from '../../core/accounts/api';
import type { ReviewState } from '../../core/inbox/api';
import type { MovementCategory } from '../../core/movements/api';
import { foldText } from '../../core/text';
import type { Context } from '../context';
import { toFlag } from '../db/columns';
import { newId } from '../db/ids';
import { insertMany } from '../db/insertMany';
import { isAnyOf } from '../db/portable';
import type { Db, Row } from '../db/tables';
import { NEVER } from '../jobs/dueRows';
import { changeMember } from '../members/changeMember';
import { followLedger } from '../members/following';
import { transactionOf } from '../transactions/transactionRows';
import { signUp } from './client';
import { serverFor, type TestServerOptions } from './testServer';
import { travel } from './time';

interface SeededTransaction {
  merchant: string;
  amountCents: number;
  accountId?: string;
  date?: string;
  state?: ReviewState;
  pending?: boolean;
  bankText?: string;
  category?: MovementCategory;
}

async function readEntries(tx: Db, ids: string[]) {
  const rows = tx
    .selectFrom('transactions')
    .selectAll()
    .where(isAnyOf(tx, 'id', ids))
    .orderBy('arrival');
  return (await rows.execute()).map(transactionOf);
}

/** $1,200 in checking, $300 owed on a card and $5,000 in savings. It never syncs. */
export async function seedBank(context: Context, memberId: string, provider = context.provider.name) {
  const [institutionId, checking, card, savings] = [newId(), newId(), newId(), newId()];
  const accounts: [string, string, AccountType, number][] = [
    [checking, 'Everyday Checking', 'checking', 120_000],
    [card, 'Maple Card', 'creditCard', 30_000],
    [savings, 'Rainy Day', 'savings', 500_000],
  ];
  await changeMember(context, memberId, async ({ tx, today }) => {
    await insertMany(tx, 'institutions', [
      {
        id: institutionId,
        member_id: memberId,
        provider,
        provider_item_id: institutionId,
        sealed_token: context.sealer.seal(institutionId),
        name: 'Pine Bank',
        status: 'active',
        last_sync_at: Date.now(),
        next_sync_at: NEVER,
        failures: 0,
        created_at: Date.now(),
      },
    ]);
    const rows = accounts.map(
      ([id, name, type, cents]) =>
        ({
          id,
          member_id: memberId,
          institution_id: institutionId,
          provider_account_id: id,
          name,
          type,
          balance_cents: cents,
          included: toFlag(type !== 'savings'),
          alerts_muted: 0,
          closed: 0,
          foreign_currency: 0,
          linked_on: today,
          updated_at: Date.now(),
          type_chosen: 0,
          debt: toFlag(type === 'creditCard'),
          current_cents: cents,
          held_cents: 0,
          generation: 0,
        }) as const,
    );
    await insertMany(tx, 'accounts', rows);
  });

  /** Gives the new ids, in order. */
  function add(...items: SeededTransaction[]) {
    return changeMember(context, memberId, async (change) => {
      const { tx, member, today } = change;
      const rows = items.map(
        (item, index) =>
          ({
            id: newId(),
            member_id: memberId,
            account_id: item.accountId ?? checking,
            provider_txn_id: newId(),
            arrival: member.last_arrival + index + 1,
            amount_cents: item.amountCents,
            merchant: item.merchant,
            merchant_folded: foldText(`${item.merchant} ${item.bankText ?? ''}`),
            date: item.date ?? today,
            pending: toFlag(item.pending ?? false),
            state: item.state ?? 'toReview',
            alert_spent: 1,
            bank_text: item.bankText ?? null,
            category: item.category ?? null,
            created_at: Date.now(),
          }) as const,
      );
      await insertMany(tx, 'transactions', rows);
      await tx
        .updateTable('members')
        .set({ last_arrival: member.last_arrival + rows.length })
        .where('id', '=', memberId)
        .execute();
      const ids = rows.map(({ id }) => id);
      await followLedger(change, { added: await readEntries(tx, ids) });
      return ids;
    });
  }

  function amend(id: string, columns: Partial<Record<keyof Row<'transactions'>, any>>) {
    return changeMember(context, memberId, async (change) => {
      const { tx } = change;
      const [before] = await readEntries(tx, [id]);
      await tx.updateTable('transactions').set(columns).where('id', '=', id).execute();
      const [after] = await readEntries(tx, [id]);
      await followLedger(change, { changed: [{ before: before!, after: after! }] });
    });
  }

  return {
    institutionId,
    checking,
    card,
    savings,
    add,
    amend,
    addOne: async (merchant: string, amountCents: number, more: Partial<SeededTransaction> = {}) =>
      (await add({ merchant, amountCents, ...more }))[0]!,
    release: (id: string) => amend(id, { released_from: sql`state`, state: 'reviewed' }),
    restore: (id: string) => amend(id, { state: sql`released_from`, released_from: null }),
  };
}

/** A member in New York with that bank, at 10:00 on 10 March 2027. */
export async function everyday(t: Parameters<typeof travel>[0], options?: TestServerOptions) {
  const moveTo = travel(t, '2027-03-10T15:00:00Z');
  const server = await serverFor(t, options);
  const me = await signUp(server, { timeZone: 'America/New_York' });
  return { server, me, moveTo, bank: await seedBank(server.context, me.id) };
}
