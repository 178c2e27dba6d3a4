// Works an account's balance out afresh from what was typed and imported, so the order of imports never matters.
import { sql } from 'kysely';
import { type Day, earlierDay, laterDay, shiftDay } from '../../core/days';
import { sumCents } from '../../core/money';
import type { FileRow, WantedBalance } from '../../core/statements/api';
import { hasGapSince, holdsCountAfter, type KnownBalance, newestBalance } from '../../core/statements/balance';
import type { Millis } from '../db/columns';
import { equalsUnindexed } from '../db/portable';
import type { Row } from '../db/tables';
import { setKeptBalance } from '../ledger/keptAccounts';
import type { MemberChange } from '../members/changeMember';
import { hourOnDay } from '../members/clock';
import { closingBalancesOf, type ImportRow } from './importRows';

/** Money in that is dated further ahead than a long weekend has not arrived. */
const DAYS_AHEAD = 4;

export type KeptAccount = Pick<Row<'accounts'>, 'id' | 'typed_cents' | 'typed_on' | 'typed_at'>;
type Viewer = Pick<MemberChange, 'tx' | 'member' | 'today'>;

/** For a preview: each of a file's rows, with the stored row that it is, if any. */
export type Unsaved = readonly { row: FileRow; storedId: string | null }[];

export interface KeptBalance {
  latest: { currentCents: number; heldCents: number; date: Day; asOf: Millis } | null;
  wanted: WantedBalance['reason'] | null;
}

const liveRows = ({ tx, member }: Viewer, accountId: string) =>
  tx
    .selectFrom('transactions')
    .where('member_id', '=', member.id)
    .where(equalsUnindexed('account_id', accountId))
    .where('released_from', 'is', null);

async function typedBalance(
  viewer: Viewer,
  account: KeptAccount,
): Promise<{ known: KnownBalance; rowsSince: number } | null> {
  const { id, typed_cents: cents, typed_on: date, typed_at: givenAt } = account;
  if (cents === null || date === null || givenAt === null) return null;
  const thatDay = await liveRows(viewer, id).where('date', '=', date).select(['created_at', 'pending']).execute();
  const before = thatDay.filter(({ created_at }) => created_at <= givenAt);
  const rowsThatDay = before.filter(({ pending }) => !pending).length;
  return {
    known: { cents, date, rowsThatDay, givenAt, givenOn: date, typed: true },
    rowsSince: thatDay.length - before.length,
  };
}

export async function workOutBalance(
  viewer: Viewer,
  account: KeptAccount,
  imports: readonly ImportRow[],
  unsaved: Unsaved = [],
): Promise<KeptBalance> {
  const { tx, member, today } = viewer;
  const typed = await typedBalance(viewer, account);
  const known = newestBalance<KnownBalance>([...closingBalancesOf(imports), ...(typed ? [typed.known] : [])]);
  if (!known) return { latest: null, wanted: imports.length ? 'none' : null };

  const lastArrivedDay = shiftDay(today, DAYS_AHEAD);
  const later = await liveRows(viewer, account.id)
    .where('date', '>', known.date)
    .where('pending', '=', 0)
    .where((eb) => eb.or([eb('amount_cents', '<', 0), eb('date', '<=', lastArrivedDay)]))
    .select(sql<number | null>`cast(sum(amount_cents) as bigint)`.as('cents'))
    .executeTakeFirstOrThrow();
  const storedHolds = await tx
    .selectFrom('transactions')
    .where('account_id', '=', account.id)
    .where('pending', '=', sql.lit(1))
    .where('released_from', 'is', null)
    .select(['id', 'date', 'amount_cents as amountCents'])
    .execute();

  const holds = new Map<unknown, { date: Day; amountCents: number }>(storedHolds.map((hold) => [hold.id, hold]));
  let currentCents = known.cents + (later.cents ?? 0);
  for (const { row, storedId } of unsaved) {
    if (storedId && !holds.delete(storedId)) continue;
    if (row.pending) holds.set(row, row);
    else if (row.date > known.date && (row.amountCents < 0 || row.date <= lastArrivedDay))
      currentCents += row.amountCents;
  }

  const lastRowDay = imports.map(({ through_day }) => through_day).reduce(laterDay, known.date);
  const date = earlierDay(lastRowDay, today);
  const heldAfter = holdsCountAfter(known, date);
  const heldCents = sumCents([...holds.values()], (hold) =>
    hold.date > heldAfter ? Math.max(0, -hold.amountCents) : 0,
  );
  const givenAt =
    date === known.givenOn ? known.givenAt : imports.findLast(({ imported_on }) => imported_on === date)?.created_at;
  const asOf = givenAt ?? Math.min(hourOnDay(member, date, 12), Date.now());

  const sameDay =
    known.typed && (typed?.rowsSince || unsaved.some(({ row, storedId }) => !storedId && row.date === known.date));
  const gap = hasGapSince(
    known.date,
    imports.map(({ from_day, through_day }) => ({ from: from_day, through: through_day })),
  );
  return { latest: { currentCents, heldCents, date, asOf }, wanted: gap ? 'gap' : sameDay ? 'sameDay' : null };
}

export async function saveBalance(
  change: MemberChange,
  account: Row<'accounts'>,
  imports: readonly ImportRow[],
): Promise<KeptBalance> {
  const { tx, member } = change;
  const balance = await workOutBalance(change, account, imports);
  await setKeptBalance(change, account, balance.latest ?? { currentCents: null, heldCents: 0, asOf: null });
  await tx.deleteFrom('wanted_balances').where('account_id', '=', account.id).execute();
  if (balance.wanted) {
    const wanted = { account_id: account.id, member_id: member.id, reason: balance.wanted, typed_at: account.typed_at };
    await tx.insertInto('wanted_balances').values(wanted).execute();
  }
  return balance;
}
