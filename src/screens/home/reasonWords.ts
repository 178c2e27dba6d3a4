import type { BillReason, NewMovement, Reason } from '../../../core/balance/reasons';
import { type Day, daysBetween } from '../../../core/days';
import { longDay, shortDay } from '../../../core/dayWords';
import { formatCents } from '../../../core/money';
import { readsAsCash, readsAsFee, readsAsPersonToPerson, readsAsTransfer } from '../../../core/movements/kinds';
import { payeeName } from '../../../core/movements/payee';
import { countOf } from '../../../core/text';
import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/palettes';

interface ReasonWords {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail?: string;
}

const CALENDAR = 'calendar-clear-outline';

/** What follows "since". */
export function sinceWords(day: Day, today: Day): string {
  const days = daysBetween(day, today);
  if (days < 2) return days < 1 ? 'earlier today' : 'yesterday';
  return days < 7 ? (longDay(day).split(',')[0] ?? '') : shortDay(day, today);
}

export const changeWords = (cents: number): string =>
  cents ? `${cents < 0 ? 'Down' : 'Up'} ${formatCents(Math.abs(cents))}` : 'No change';

/** "Corner Grocer and 2 more", the largest first. */
function whoWords(movements: readonly NewMovement[]): string | undefined {
  const [largest] = [...movements].sort((one, other) => Math.abs(other.amountCents) - Math.abs(one.amountCents));
  const others = movements.length > 1 ? ` and ${movements.length - 1} more` : '';
  return largest && payeeName(largest.merchant) + others;
}

const isPurchase = (movement: NewMovement): boolean =>
  ![readsAsFee, readsAsCash, readsAsTransfer, readsAsPersonToPerson].some((readsAs) => readsAs(movement));

const spendingTitle = (movements: readonly NewMovement[]): string =>
  movements.every(isPurchase) ? countOf(movements.length, 'purchase') : 'Money out';

function paidDetail({ cents, fromCents, toCents }: BillReason): string {
  if (!cents) return 'Already set aside';
  if (!toCents) return 'No longer set aside';
  return fromCents
    ? `${formatCents(toCents)} left, and ${formatCents(fromCents)} was set aside`
    : 'It wasn’t set aside when you last looked';
}

function billWords(reason: BillReason): ReasonWords {
  const { cause, name, dueDate, fromCents, toCents } = reason;
  const due = `Due ${shortDay(dueDate)}`;
  switch (cause) {
    case 'paid':
      return { icon: 'checkmark', tone: 'green', title: `${name} was paid`, detail: paidDetail(reason) };
    case 'partPaid':
      return { icon: 'checkmark', tone: 'green', title: `Part of ${name} was paid`, detail: paidDetail(reason) };
    case 'paidDown': {
      const detail = reason.cents < 0 ? 'The extra brought your debt down' : 'Already counted';
      return { icon: 'checkmark', tone: 'green', title: `${name} was paid`, detail };
    }
    case 'price': {
      const title = `${name} costs ${toCents > fromCents ? 'more' : 'less'}`;
      return {
        icon: 'pricetag-outline',
        tone: 'amber',
        title,
        detail: `${formatCents(fromCents)} to ${formatCents(toCents)}`,
      };
    }
    case 'unpaid':
      return { icon: 'return-down-back-outline', title: `${name} is set aside again`, detail: due };
    case 'inView':
      return { icon: CALENDAR, title: `${name} came into view`, detail: due };
    case 'added':
      return { icon: CALENDAR, title: `${name} was added`, detail: due };
    case 'spread':
      return { icon: 'layers-outline', title: `Put by for ${name}`, detail: due };
    case 'waiting':
      return {
        icon: 'hourglass-outline',
        title: `${name} is waiting`,
        detail: 'Shown under the number until it leaves',
      };
    case 'removed':
      return { icon: CALENDAR, title: `${name} was removed` };
    case 'dropped':
      return { icon: CALENDAR, title: `${name} is no longer set aside`, detail: `It was due ${shortDay(dueDate)}` };
  }
}

/** `itemised` is false when the transactions could not be fetched. */
export function reasonWords(reason: Reason, itemised: boolean): ReasonWords {
  switch (reason.cause) {
    case 'purchases':
      return {
        icon: 'bag-outline',
        title: spendingTitle(reason.movements),
        detail: whoWords(reason.movements),
      };
    case 'moneyIn':
      return { icon: 'arrow-down', tone: 'green', title: 'Money in', detail: whoWords(reason.movements) };
    case 'transfers':
      return { icon: 'swap-horizontal-outline', title: 'Moved between your accounts' };
    case 'cardPayments':
      if (!reason.movements.length) return { icon: 'card-outline', title: 'What counts on your cards' };
      return { icon: 'card-outline', title: 'Paid to a card', detail: reason.cents ? undefined : 'Already counted' };
    case 'interest':
      return { icon: 'card-outline', title: 'Card interest and fees', detail: 'Added to what you’re paying down' };
    case 'accountIn':
      return { icon: 'wallet-outline', title: `${reason.name} now counts` };
    case 'accountOut':
      return { icon: 'wallet-outline', title: `${reason.name} no longer counts` };
    case 'keptBack':
      return {
        icon: 'lock-closed-outline',
        title: `${reason.cents < 0 ? 'More' : 'Less'} kept back`,
        detail: 'For bills after payday',
      };
    case 'formula':
      return { icon: 'options-outline', title: 'You changed the formula' };
    case 'balances':
      return itemised
        ? { icon: 'sync-outline', title: 'Balance updates', detail: 'Such as a tip, or a hold that ended' }
        : { icon: 'sync-outline', title: 'Spending and money in', detail: 'The details need a connection' };
    default:
      return billWords(reason);
  }
}
