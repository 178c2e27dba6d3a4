import { type Day, monthOf } from '../../../core/days';
import { monthName } from '../../../core/dayWords';
import type { Transaction } from '../../../core/inbox/api';
import { type SpendingKind, spendingKindOf } from '../../../core/inbox/spendingKinds';
import { formatCents } from '../../../core/money';
import { countOf } from '../../../core/text';
import type { Details } from '../../hooks/inbox/useTransaction';

/** Nobody visits these. */
const PAID_FROM_AFAR: readonly (SpendingKind | null)[] = ['home', 'utilities', 'services'];

/** "4 visits this month, $61.20". */
export function visitWords(transaction: Transaction, { visits, paidBill }: Details, today: Day): string | null {
  if (!visits) return null;
  const what = paidBill || PAID_FROM_AFAR.includes(spendingKindOf(transaction)) ? 'payment' : 'visit';
  const when = monthOf(transaction.date) === monthOf(today) ? 'this month' : `in ${monthName(transaction.date)}`;
  return `${countOf(visits.count, what)} ${when}, ${formatCents(visits.totalCents)}`;
}

/** What a reason for a look means for this transaction. */
export function lookAdvice({ flag, amountCents, earlier }: Transaction, { paidBill, returnedBill }: Details): string {
  const amount = formatCents(Math.abs(amountCents));
  switch (flag) {
    case 'fee':
      return 'If it’s a surprise, you can ask your bank about it.';
    case 'duplicate':
      return `There’s another ${amount} charge from this place. If you paid only once, you can ask them for a refund.`;
    case 'priceRise':
      return paidBill?.earlierPriceCents
        ? `${paidBill.name} was ${formatCents(paidBill.earlierPriceCents)}, and this time it was ${amount}.`
        : `This time it was ${amount}.`;
    case 'returned':
      return returnedBill
        ? `It no longer counts as paying ${returnedBill.name}.`
        : 'Whatever it was for may still need paying.';
    case 'grew':
      return `It was held at ${formatCents(Math.abs(earlier?.amountCents ?? 0))} and posted at ${amount}. That’s common with fuel, hotels and tips.`;
    default:
      return 'It’s larger than most of your purchases. If you don’t recognize it, your bank can help.';
  }
}
