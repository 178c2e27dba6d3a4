// The second line of an alert.
import type { PriceChange } from '../bills/api';
import type { LookReason } from '../inbox/api';
import { REASON_WORDS } from '../inbox/flagWords';
import { formatCents } from '../money';
import { countOf, singleLine } from '../text';

interface BillPaid {
  billName: string;
  part: boolean;
  price: PriceChange | null;
  returned: boolean;
}

export interface Meaning {
  bill?: BillPaid;
  flag?: LookReason | null;
  transferId?: string | null;
  /** How many other transactions the bank sent or changed along with it. The number holds those too. */
  others?: number;
}

/** The smart balance before and after a change. Null is no number. */
export interface NumberMove {
  fromCents: number | null;
  toCents: number | null;
}

function billWords({ billName, part, price, returned }: BillPaid): string {
  if (returned) return `The payment for ${billName} came back.`;
  if (part) return `That was part of ${billName}.`;
  if (!price) return `That was ${billName}.`;
  return `That was ${billName}, ${price.toCents > price.fromCents ? 'up' : 'down'} from ${formatCents(price.fromCents)}.`;
}

function numberWords({ fromCents, toCents }: NumberMove, others: number): string | null {
  if (toCents === null) return null;
  const lead = others ? `After this and ${countOf(others, 'other')}, your` : 'Your';
  return `${lead} smart balance is ${toCents === fromCents ? 'still' : 'now'} ${formatCents(toCents)}.`;
}

/** Null when there is nothing to add. */
export function meaningWords({ bill, flag, transferId, others = 0 }: Meaning, move: NumberMove): string | null {
  const toldWithBill = bill && (flag === 'returned' || (flag === 'priceRise' && bill.price));
  const sentences = [
    bill && billWords(bill),
    !bill && transferId && 'That was between your own accounts.',
    flag && !toldWithBill && `${REASON_WORDS[flag]}.`,
    numberWords(move, others),
  ];
  return singleLine(sentences.filter(Boolean).join(' ')) || null;
}
