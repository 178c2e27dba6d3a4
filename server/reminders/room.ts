import { LIMITS_OF_USE } from '../../core/limits';
import { sumCents } from '../../core/money';
import type { Reminder } from '../../core/reminders/api';
import { REMINDER_LIMITS } from '../../core/reminders/limits';
import { conflict, limitReached } from '../http/refusals';
import type { MemberChange } from '../members/changeMember';
import { IS_OPEN, splitOf } from './reading';
import { saveReminders } from './saving';

interface Load {
  reminders: number;
  people: number;
  repayments: number;
}

function loadOf(reminders: readonly Reminder[]): Load {
  const open = reminders.filter(({ state }) => state === 'open');
  return {
    reminders: open.length,
    people: sumCents(open, ({ split, shares }) => (split ? shares.length : 0)),
    repayments: sumCents(open, ({ repayments }) => repayments.length),
  };
}

const ROOM: [keyof Load, number, string][] = [
  ['reminders', LIMITS_OF_USE.openRemindersPerMember, 'open reminders'],
  ['people', REMINDER_LIMITS.peopleInSplits, 'people in your open splits'],
  ['repayments', REMINDER_LIMITS.repayments, 'repayments on your open reminders'],
];

/** For what the member asks: it is refused if it goes over a limit, or opens a second reminder on a transaction. */
export async function saveIfRoom(
  change: MemberChange,
  before: readonly Reminder[],
  after: readonly Reminder[],
): Promise<void> {
  const { repaymentsPerReminder } = LIMITS_OF_USE;
  if (after.some(({ repayments }) => repayments.length > repaymentsPerReminder))
    throw limitReached(`A reminder can hold up to ${repaymentsPerReminder} repayments.`);
  const [was, is] = [loadOf(before), loadOf(after)];
  const growing = ROOM.filter(([part]) => is[part] > was[part]);
  if (growing.length) {
    const open = await change.tx
      .selectFrom('reminders')
      .select(({ selectFrom }) => [
        'id',
        'transaction_id',
        'split',
        selectFrom('repayments')
          .select(({ fn }) => fn.countAll<number>().as('count'))
          .whereRef('repayments.member_id', '=', 'reminders.member_id')
          .whereRef('reminder_id', '=', 'reminders.id')
          .as('repayments'),
      ])
      .where('member_id', '=', change.member.id)
      .where(IS_OPEN)
      .execute();
    const hasRival = ({ id, state, transactionId }: Reminder): boolean =>
      state === 'open' && open.some((row) => row.transaction_id === transactionId && row.id !== id);
    if (after.some(hasRival)) throw conflict('This transaction already has another open reminder.');
    const held: Load = {
      reminders: open.length,
      people: sumCents(open, (row) => splitOf(row)?.people.length ?? 0),
      repayments: sumCents(open, (row) => row.repayments ?? 0),
    };
    for (const [part, limit, what] of growing) {
      if (held[part] + is[part] - was[part] > limit)
        throw limitReached(`You can have up to ${limit} ${what}. Mark one done to make room.`);
    }
  }
  await saveReminders(change, before, after);
}
