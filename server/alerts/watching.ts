// Keeps an eye on the number, after every change and each morning.
import { HEADS_UP_HOUR, lowBalanceAlert, watchLine } from '../../core/alerts/headsUps';
import type { NumberMove } from '../../core/alerts/meaning';
import { hasKnownBalance, type Ledger, smartBalanceOf } from '../../core/balance/smartBalance';
import { shiftDay } from '../../core/days';
import { type Millis, toFlag } from '../db/columns';
import { type OfMember, prepared } from '../db/prepared';
import type { Row } from '../db/tables';
import { alertSettingsOf } from '../members/alertSettings';
import { hourOnDay } from '../members/clock';
import type { MemberView } from '../members/readMember';
import type { MessageDraft } from '../push/outbox';

type Watch = Pick<Row<'members'>, 'last_number_cents' | 'told_low' | 'morning_look_at'>;

const saveWatch = prepared((db, { memberId, ...watch }: OfMember & Watch) =>
  db.updateTable('members').set(watch).where('id', '=', memberId),
);

export const thisMorning = ({ member, today }: MemberView): Millis => hourOnDay(member, today, HEADS_UP_HOUR);

/** Null for a member who has nothing to be told of. */
export function nextMorningLook(view: MemberView, { bills }: Ledger): Millis | null {
  const { member, today } = view;
  if (member.low_balance_cents === null && !(member.notify_shortfall && bills.length)) return null;
  const nine = thisMorning(view);
  return nine > Date.now() ? nine : hourOnDay(member, shiftDay(today, 1), HEADS_UP_HOUR);
}

/** Notes the number and when to look next. Gives how the number moved, and the heads-up if it fell below the line. */
export async function watchNumber(
  { tx, member, today }: MemberView,
  ledger: Ledger,
  nextLookAt: Millis | null,
): Promise<{ move: NumberMove; headsUps: MessageDraft[] }> {
  const picture = smartBalanceOf(ledger, today);
  const toCents = hasKnownBalance(picture) ? picture.balance.totalCents : null;
  const move = { fromCents: member.last_number_cents, toCents };
  const lineCents = member.low_balance_cents;
  const { fell, told } = watchLine(lineCents, move, member.told_low === 1);

  const watch: Watch = { last_number_cents: toCents, told_low: toFlag(told), morning_look_at: nextLookAt };
  const changed = Object.entries(watch).some(([column, value]) => member[column as keyof Watch] !== value);
  if (changed) await saveWatch(tx, { memberId: member.id, ...watch });
  return { move, headsUps: fell ? [lowBalanceAlert(toCents ?? 0, lineCents ?? 0, alertSettingsOf(member))] : [] };
}
