import { LIMITS_OF_USE } from '../../core/limits';
import { sumCents } from '../../core/money';
import type { Reminder } from '../../core/reminders/api';
import { REMINDER_LIMITS } from '../../core/reminders/limits';
import { isAnyOf } from '../db/portable';
import { type OfMember, prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import { conflict, limitReached } from '../http/refusals';
import type { MemberChange } from '../members/changeMember';
import { IS_OPEN, splitOf } from './reading';
import { saveReminders } from './saving';

const openOnes = (db: Db, memberId: string) =>
  db.selectFrom('reminders').where('reminders.member_id', '=', memberId).where(IS_OPEN);

const countOpen = prepared((db, { memberId, on }: OfMember & { on?: string[] }) => {
  const counted = openOnes(db, memberId).select(({ fn }) => fn.countAll<number>().as('count'));
  return on ? counted.where(isAnyOf(db, 'transaction_id', on)) : counted;
});

const countRepayments = prepared((db, { memberId }: OfMember) =>
  openOnes(db, memberId)
    .innerJoin('repayments as paid', (join) =>
      join.onRef('paid.member_id', '=', 'reminders.member_id').onRef('paid.reminder_id', '=', 'reminders.id'),
    )
    .select(({ fn }) => fn.countAll<number>().as('count')),
);

async function countPeople(db: Db, { memberId }: OfMember): Promise<{ count: number }[]> {
  const rows = await openOnes(db, memberId).select('split').where('split', 'is not', null).execute();
  return rows.map((row) => ({ count: splitOf(row)?.people.length ?? 0 }));
}

interface Bound {
  what: string;
  limit: number;
  takenBy(reminder: Reminder): number;
  readHeld(db: Db, whose: OfMember): Promise<{ count: number }[]>;
}

const BOUNDS: Bound[] = [
  { what: 'open reminders', limit: LIMITS_OF_USE.openRemindersPerMember, takenBy: () => 1, readHeld: countOpen },
  {
    what: 'people in your open splits',
    limit: REMINDER_LIMITS.peopleInSplits,
    takenBy: ({ split, shares }) => (split ? shares.length : 0),
    readHeld: countPeople,
  },
  {
    what: 'repayments on your open reminders',
    limit: REMINDER_LIMITS.repayments,
    takenBy: ({ repayments }) => repayments.length,
    readHeld: countRepayments,
  },
];

const isOpen = ({ state }: Reminder): boolean => state === 'open';
const total = (rows: { count: number }[]): number => sumCents(rows, ({ count }) => count);

/** For what the member asks: it is refused if it goes over a limit, or opens a second reminder on a transaction. */
export async function saveIfRoom(
  change: MemberChange,
  before: readonly Reminder[],
  after: readonly Reminder[],
): Promise<void> {
  const { tx } = change;
  const memberId = change.member.id;
  const { repaymentsPerReminder } = LIMITS_OF_USE;
  if (after.some(({ repayments }) => repayments.length > repaymentsPerReminder))
    throw limitReached(`A reminder can hold up to ${repaymentsPerReminder} repayments.`);

  const [was, is] = [before.filter(isOpen), after.filter(isOpen)];
  const on = is.filter(({ id }) => !was.some((open) => open.id === id)).map(({ transactionId }) => transactionId);
  if (on.length && (new Set(on).size < on.length || total(await countOpen(tx, { memberId, on }))))
    throw conflict('This transaction already has another open reminder.');

  for (const { what, limit, takenBy, readHeld } of BOUNDS) {
    const added = sumCents(is, takenBy) - sumCents(was, takenBy);
    if (added > 0 && added + total(await readHeld(tx, { memberId })) > limit)
      throw limitReached(`You can have up to ${limit} ${what}. Mark one done to make room.`);
  }
  await saveReminders(change, before, after);
}
