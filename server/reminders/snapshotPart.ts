import type { RemindersPart } from '../../core/reminders/api';
import type { MemberView } from '../members/readMember';
import { readKnownPayers, readReminders } from './reading';
import { withLikelyRepayments } from './suggestions';

export async function readRemindersPart(view: MemberView): Promise<RemindersPart> {
  const { tx, member } = view;
  return {
    reminders: await withLikelyRepayments(view, await readReminders(tx, member.id, { open: true })),
    knownPayers: await readKnownPayers(tx, member.id),
  };
}
