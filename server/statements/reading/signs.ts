// Which way each amount goes.
import { formatCents } from '../../../core/money';
import type { FileQuestion } from '../../../core/statements/api';
import { remembering } from '../../../core/text';
import type { Asker, Evidence } from './asker';
import { noDirections, unreadableLine } from './problems';
import { directionOfKind, directionOfText, readsAsEveryday } from './vocabulary';

export type Spending = 'negative' | 'positive';

export interface WrittenRow {
  /** As the file has it until `applySigns` has run, and then as money. */
  amountCents: number;
  merchant: string;
  /** Its type columns. */
  kinds: string[];
  line(): number;
}

export interface Clues {
  onCard: boolean;
  /** The account's type is only what the file suggests. */
  typeGuessed?: boolean;
  /** The sign of money out, where the format or a running balance proves it. */
  proven?: Spending;
  /** The sign of money out in this bank's layout. */
  usual?: Spending;
  asker: Asker;
}

const ROWS_WEIGHED = 1_000;

/** Turns one column of amounts into money: negative out, positive in. Gives the sign that money out had, if any. */
export function applySigns(rows: readonly WrittenRow[], clues: Clues): Spending | null {
  const unsigned = rows.every(({ amountCents }) => amountCents > 0);
  if (unsigned && !clues.proven && signByKind(rows, clues)) return null;
  const sample = rows.slice(0, ROWS_WEIGHED);
  const evidence = clues.proven ? { plain: clues.proven } : weigh(sample, clues, unsigned);
  const spending = clues.asker.settle(signQuestion(sample), evidence) as Spending;
  if (spending === 'positive') for (const row of rows) row.amountCents = -row.amountCents;
  return spending;
}

/** Uses the type column that speaks for most rows. Gives false when the amounts must speak for themselves. */
function signByKind(rows: readonly WrittenRow[], { onCard, usual }: Clues): boolean {
  const directionOf = remembering((kind) => directionOfKind(kind, onCard));
  const columns = (rows[0]?.kinds ?? []).map((_, column) => {
    const kinds = rows.map((row) => row.kinds[column] ?? '');
    // A file that marks only its credits leaves the debits blank.
    const marksCredits = kinds.includes('CR') && kinds.every((kind) => kind === 'CR' || !kind);
    return kinds.map((kind) => (marksCredits && !kind ? -1 : directionOf(kind)));
  });
  const silentRows = (directions: number[]): number => directions.filter((direction) => !direction).length;
  const [directions] = columns.sort((one, other) => silentRows(one) - silentRows(other));
  if (!directions?.some(Boolean)) return false;

  const silent = rows.find((_, index) => !directions[index]);
  if (silent && usual && !directions.includes(usual === 'negative' ? -1 : 1)) return false;
  if (silent) throw unreadableLine(silent.line(), 'it doesn’t say whether the money came in or went out');
  rows.forEach((row, index) => (row.amountCents *= directions[index] ?? 1));
  return true;
}

function weigh(rows: readonly WrittenRow[], { onCard, typeGuessed, usual }: Clues, unsigned: boolean): Evidence {
  const said = { negative: 0, positive: 0 };
  const hinted = { negative: 0, positive: 0 };
  const count = { negative: 0, positive: 0 };
  for (const { amountCents, merchant, kinds } of rows) {
    const sign = amountCents < 0 ? 'negative' : 'positive';
    const direction =
      kinds.map((kind) => directionOfKind(kind, onCard)).find(Boolean) ?? directionOfText(merchant, onCard);
    count[sign] += 1;
    if (direction) said[direction * amountCents > 0 ? 'negative' : 'positive'] += 1;
    else if (readsAsEveryday(merchant)) hinted[sign] += 1;
  }
  const against = (spending: Spending): Spending => (spending === 'negative' ? 'positive' : 'negative');
  const support = (spending: Spending): number => 2 * said[spending] + hinted[spending];

  if (usual && !unsigned) {
    const other = against(usual);
    const outweighed = support(other) > support(usual);
    const contradicted = said[other] > 2 * said[usual] || (!said[usual] && count[other] > 3 * count[usual]);
    return outweighed && contradicted ? {} : { plain: usual };
  }
  if (unsigned && said.negative && support('positive') >= said.negative) throw noDirections();
  if (usual === 'positive' && !said.negative) return { plain: usual };

  if (!onCard) {
    if (support('positive') > support('negative')) return {};
    // One deposit among rows with no sign says nothing of the others.
    if (unsigned) return usual === 'negative' || 2 * said.negative >= rows.length ? { likely: 'negative' } : {};
    const mostlyIn = count.positive >= (typeGuessed ? 1 : 4) * count.negative && !support('negative');
    return mostlyIn ? {} : { plain: said.negative > said.positive ? 'negative' : undefined, likely: 'negative' };
  }

  // Cards differ, so the rows must agree: by what they say, or because most of a card's rows are purchases.
  for (const spending of ['negative', 'positive'] as const) {
    const other = against(spending);
    const mostly = count[spending] >= Math.max(spending === 'negative' ? 2 : 3, 3 * count[other]);
    const outnumbered = count[other] >= 3 && count[other] >= 3 * count[spending] && said[spending] < count[spending];
    if (said[spending] > 3 * said[other] && support(spending) > support(other) && !outnumbered)
      return { plain: spending };
    if (mostly && !said[other] && hinted[spending] >= hinted[other]) return { likely: spending };
  }
  return {};
}

/** Asks about the row that the member is likeliest to know. */
function signQuestion(rows: readonly WrittenRow[]): FileQuestion {
  const { merchant = '', amountCents = 0 } = rows.find((row) => readsAsEveryday(row.merchant)) ?? rows[0] ?? {};
  const [out, into] = amountCents < 0 ? ['negative', 'positive'] : ['positive', 'negative'];
  return {
    name: 'spending',
    text: `Was ${formatCents(Math.abs(amountCents))} for “${merchant}” money out or money in?`,
    detail: 'Banks differ on which sign is spending. Your answer settles every row, and we’ll remember it.',
    options: [
      { value: out, label: 'Money out', hint: 'A purchase, a bill or a fee' },
      { value: into, label: 'Money in', hint: 'A deposit, a refund or a card being paid' },
    ],
  };
}
