// An erasure is noted on the member and then carried out in short transactions, so that no one else waits for it.
import { sql } from 'kysely';
import { isInRanges } from '../../core/statements/ranges';
import type { Context } from '../context';
import { freeBytes } from '../db/diskRoom';
import { equalsUnindexed, isAnyOf } from '../db/portable';
import type { Db, Row } from '../db/tables';
import { type Installation, type MemberChange, untilWhole } from '../members/changeMember';
import { type Erasure, followLedger } from '../members/following';
import { tidyKeptByHand } from './accountStore';
import { ROWS_PER_TRANSACTION, slicesInTurns } from './turns';

/** A row with its indexes takes under a kilobyte, and the log is cut back to 64 MiB. */
const ROOM = { bytesPerRow: 2_000, spareBytes: 128 * 2 ** 20 };

type Place = Pick<Row<'transactions'>, 'date' | 'arrival'>;

/** As `members.erasure` holds it. */
interface Noted extends Erasure {
  doneThrough?: Place;
}

export async function deleteTransactions(tx: Db, ids: readonly string[]): Promise<void> {
  await slicesInTurns(ids, (some) =>
    tx
      .deleteFrom('transactions')
      .where(isAnyOf(tx, 'id', some))
      .execute(),
  );
}

/** For a member who is being deleted. Gives true if there may be more. */
export async function deleteOldestTransactions({ tx, member }: MemberChange): Promise<boolean> {
  const theirs = tx.selectFrom('transactions').select('id').where('member_id', '=', member.id);
  const oldest = theirs.orderBy('date').orderBy('arrival').limit(ROWS_PER_TRANSACTION);
  const { numDeletedRows } = await tx.deleteFrom('transactions').where('id', 'in', oldest).executeTakeFirst();
  return numDeletedRows >= ROWS_PER_TRANSACTION;
}

/** A full disk would leave a change half done, and its member unable to read until there was room. */
export const hasRoomForParts = ({ settings }: Installation, rowsAdded = 0): boolean =>
  freeBytes(settings) > ROOM.spareBytes + rowsAdded * ROOM.bytesPerRow;

export const notedErasure = ({ member }: MemberChange): Noted =>
  member.erasure ? (JSON.parse(member.erasure) as Noted) : { accountIds: [] };

/** What is noted when the member's change ends, or is cut off, will be erased. Null calls it off. */
export async function noteErasure({ tx, member }: MemberChange, noted: Noted | null): Promise<void> {
  member.erasure = noted && JSON.stringify(noted);
  await tx.updateTable('members').set({ erasure: member.erasure }).where('id', '=', member.id).execute();
}

/** The last step of a change. The followers follow once all is gone, and `changeMember` ends only then. */
export async function erase(change: MemberChange, erasure: Erasure): Promise<void> {
  const { tx, member, installation } = change;
  for (const follower of installation.followers) await follower.beforeErasure?.(change, erasure);
  const onTheseAccounts = tx
    .selectFrom('transactions')
    .select('transactions.id')
    .where('transactions.id', '=', sql.ref<string>('outbox.transaction_id'))
    .where(isAnyOf(tx, 'account_id', erasure.accountIds));
  await tx
    .deleteFrom('outbox')
    .where('member_id', '=', member.id)
    .where(({ exists }) => exists(onTheseAccounts))
    .execute();
  await erasePart(change, erasure);
  if (!hasRoomForParts(installation)) while (member.erasure) await erasePart(change);
}

/** By date, which is the order of most indexes. */
function readNextRows({ tx, member }: MemberChange, noted: Noted): Promise<(Place & { id: string })[]> {
  const { accountIds, arrivals, doneThrough: { date, arrival } = { date: '', arrival: 0 } } = noted;
  return tx
    .selectFrom('transactions')
    .select(['id', 'date', 'arrival'])
    .where('member_id', '=', member.id)
    .where(sql<boolean>`(date, arrival) > (${date}, ${arrival})`)
    .where((eb) =>
      arrivals
        ? eb.between('arrival', arrivals[0]?.[0] ?? 0, arrivals.at(-1)?.[1] ?? 0)
        : eb.or(accountIds.map((id) => equalsUnindexed('account_id', id))),
    )
    .orderBy('date')
    .orderBy('arrival')
    .limit(ROWS_PER_TRANSACTION)
    .execute();
}

export async function erasePart(change: MemberChange, noted: Noted = notedErasure(change)): Promise<void> {
  const { tx, member, installation } = change;
  const { accountIds, loginId, arrivals } = noted;
  const rows = await readNextRows(change, noted);
  await deleteTransactions(
    tx,
    rows.flatMap(({ id, arrival }) => (!arrivals || isInRanges(arrivals, arrival) ? id : [])),
  );
  const last = rows[ROWS_PER_TRANSACTION - 1];
  if (last) return noteErasure(change, { ...noted, doneThrough: { date: last.date, arrival: last.arrival } });

  await tx
    .deleteFrom('accounts')
    .where(isAnyOf(tx, 'id', accountIds))
    .execute();
  if (loginId) await tx.deleteFrom('institutions').where('id', '=', loginId).execute();
  await tidyKeptByHand(tx, member.id);
  await noteErasure(change, null);
  for (const follower of installation.followers) await follower.afterErasure?.(change, noted);
  await followLedger(change, { reshaped: true });
}

/** Finishes those that a crash or a full disk cut off. */
export async function finishErasures(context: Context): Promise<void> {
  const members = await context.db.selectFrom('members').select('id').where('erasure', 'is not', null).execute();
  for (const { id } of members) {
    await untilWhole(context, id).catch((err: unknown) => context.log.error({ err, member: id }, 'An erasure failed'));
  }
}
