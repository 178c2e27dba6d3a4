// Keeps the two sides of each transfer tied to each other, and in one review state.
import { sql } from 'kysely';
import { spanAround } from '../../core/inbox/order';
import {
  type OwnAccounts,
  pairTransfers,
  possibleSides,
  TRANSFER_DAYS,
  transferFit,
  type TransferSide,
} from '../../core/movements/transfers';
import type { Movement } from '../../core/movements/api';
import { equalsUnindexed, isAnyOf } from '../db/portable';
import { type OfMember, prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import { notFound } from '../http/refusals';
import type { MemberChange } from '../members/changeMember';
import { type ChangeInView, followLedger, type LedgerFollower } from '../members/following';
import { MOVEMENT_COLUMNS, movementOf, TRANSACTION_COLUMNS, transactionOf } from '../transactions/transactionRows';
import type { Span } from './purchases';

const ALL_TIME: Span = { from: '0000-01-01', through: '9999-12-31' };
/** More is most of a history. */
const MOST_NEWS_TO_SIFT = 5_000;
const UNTIED = { transfer_id: null, transfer_account_id: null };

const sides = (db: Db) =>
  db
    .selectFrom('transactions')
    .select([
      ...MOVEMENT_COLUMNS,
      'state',
      'released_from',
      'review_batch',
      'transfer_id',
      'transfer_account_id',
      'not_transfer_id',
    ]);

type SideRow = Awaited<ReturnType<ReturnType<typeof sides>['executeTakeFirstOrThrow']>>;
type Side = TransferSide & { row: SideRow };

const sideOf = (row: SideRow): Side => Object.assign(movementOf(row), { notWithId: row.not_transfer_id, row });

const singles = (db: Db, { memberId, from, through }: OfMember & Span) =>
  sides(db)
    .where('member_id', '=', memberId)
    .where('date', '>=', from)
    .where('date', '<=', through)
    .where('transfer_id', 'is', null)
    .where('released_from', 'is', null);

const readSingleInflows = prepared((db, span: OfMember & Span) =>
  singles(db, span).where('amount_cents', '>', sql.lit(0)),
);
const readSingleOutflows = prepared((db, span: OfMember & Span & { amounts: number[] }) =>
  singles(db, span).where(isAnyOf(db, 'amount_cents', span.amounts)),
);
const tied = (db: Db) => sides(db).where('transfer_id', 'is not', null);
const readAllTied = prepared((db, { memberId }: OfMember) => tied(db).where('member_id', '=', memberId));
const readTiedTo = prepared((db, { ids }: { ids: string[] }) => tied(db).where(isAnyOf(db, 'transfer_id', ids)));

interface Tie {
  id: string;
  otherId: string;
  otherAccountId: string;
}

const tie = prepared((db, { id, otherId, otherAccountId }: Tie) =>
  db
    .updateTable('transactions')
    .set({ transfer_id: otherId, transfer_account_id: otherAccountId, flag: null })
    .where('id', '=', id),
);

async function untie(tx: Db, ids: readonly string[]): Promise<void> {
  if (ids.length)
    await tx
      .updateTable('transactions')
      .set(UNTIED)
      .where(isAnyOf(tx, 'id', ids))
      .execute();
}

/** A side is reviewed if the other already was. */
async function shareReview(tx: Db, side: Side, { row: { state, review_batch } }: Side): Promise<void> {
  if (state !== 'reviewed' || side.row.state === 'reviewed') return;
  await tx.updateTable('transactions').set({ state, review_batch }).where('id', '=', side.id).execute();
}

function ownAccounts({ institutions, liveAccounts }: ChangeInView): OwnAccounts {
  const bankNames = new Map<string | null, string>(institutions.map(({ id, name }) => [id, name]));
  return new Map(
    liveAccounts.map((account) => [account.id, { ...account, bankName: bankNames.get(account.institutionId) }]),
  );
}

function stillOneTransfer(side: Side, other: Side, accounts: OwnAccounts): boolean {
  const tiedTo = ({ row }: Side, to: Side): boolean =>
    !row.released_from && row.transfer_id === to.id && row.transfer_account_id === to.accountId;
  const fit = transferFit(side, other, accounts) || transferFit(other, side, accounts);
  return fit > 0 && tiedTo(side, other) && tiedTo(other, side);
}

/** Unties those of these pairs that are a transfer no longer, and gives their sides. */
async function untieBroken(tx: Db, rows: SideRow[], accounts: OwnAccounts): Promise<Side[]> {
  const byId = new Map(rows.map((row) => [row.id, sideOf(row)]));
  const broken: Side[] = [];
  for (const side of byId.values()) {
    const other = byId.get(side.row.transfer_id ?? '');
    if (other && stillOneTransfer(side, other, accounts)) await shareReview(tx, side, other);
    else broken.push(side);
  }
  await untie(
    tx,
    broken.map(({ id }) => id),
  );
  return broken;
}

async function readPairsOf(tx: Db, ids: string[]): Promise<SideRow[]> {
  const others = ids.length ? await readTiedTo(tx, { ids }) : [];
  return others.length ? [...others, ...(await readTiedTo(tx, { ids: others.map(({ id }) => id) }))] : [];
}

/** Looks among all that is single or, given `moved`, only near those. Inflows are few, so they lead the search. */
async function tieSingles({ tx, member }: MemberChange, accounts: OwnAccounts, moved?: Movement[]): Promise<void> {
  const span = { memberId: member.id, ...(moved ? spanAround(moved, TRANSFER_DAYS) : ALL_TIME) };
  const rows = await readSingleInflows(tx, span);
  const sizes = moved && rows.length ? new Set(moved.map(({ amountCents }) => Math.abs(amountCents))) : undefined;
  const inflows = possibleSides(rows.filter((row) => sizes?.has(row.amount_cents) ?? true).map(sideOf), accounts);
  if (!inflows.length) return;
  const amounts = [...new Set(inflows.map(({ amountCents }) => -amountCents))];
  const outflows = (await readSingleOutflows(tx, { ...span, amounts })).map(sideOf);

  for (const { outflow, inflow } of pairTransfers([...outflows, ...inflows], accounts)) {
    await tie(tx, { id: outflow.id, otherId: inflow.id, otherAccountId: inflow.accountId });
    await tie(tx, { id: inflow.id, otherId: outflow.id, otherAccountId: outflow.accountId });
    await shareReview(tx, outflow, inflow);
    await shareReview(tx, inflow, outflow);
  }
}

export const transferFollower: LedgerFollower = {
  async beforeMerger({ tx }, { transactions }) {
    const pairs = await readPairsOf(tx, [...transactions.keys()]);
    await untie(
      tx,
      pairs.map(({ id }) => id),
    );
  },

  async follow(change, { added, changed, reshaped }) {
    if (!added.length && !changed.length && !reshaped) return;
    const { tx, member } = change;
    const accounts = ownAccounts(change);
    const changedNow = changed.map(({ after }) => after);
    const pairs = reshaped
      ? await readAllTied(tx, { memberId: member.id })
      : await readPairsOf(
          tx,
          changedNow.map(({ id }) => id),
        );
    const freed = await untieBroken(tx, pairs, accounts);
    const everywhere = reshaped || added.length > MOST_NEWS_TO_SIFT;
    if (accounts.size > 1)
      await tieSingles(change, accounts, everywhere ? undefined : [...added, ...changedNow, ...freed]);
  },
};

/** The member says that these two are no transfer or, with `refused` off, takes that back. */
export async function refuseTransfer(
  change: MemberChange,
  [id, otherId]: [string, string],
  refused: boolean,
): Promise<void> {
  const { tx, member } = change;
  const rows = await tx
    .updateTable('transactions')
    .set({ not_transfer_id: refused ? sql`case when id = ${id} then ${otherId} else ${id} end` : null })
    .where('id', 'in', [id, otherId])
    .where(equalsUnindexed('member_id', member.id))
    .returning(TRANSACTION_COLUMNS)
    .execute();
  if (rows.length < 2) throw notFound('transaction');
  await followLedger(change, { changed: rows.map(transactionOf).map((entry) => ({ before: entry, after: entry })) });
}
