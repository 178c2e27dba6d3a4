// What a table's columns add to the question of which way each amount goes.
import { applySigns, type Clues, type Spending } from '../reading/signs';
import { directionOfKind, directionOfText, readsAsCardPaid, readsAsEveryday } from '../reading/vocabulary';
import type { CsvRow } from './rows';
import { linksOf } from './runningBalance';

const ROWS_SAMPLED = 1_000;

/** Each of two columns has a usual sign. A row with the other sign is a reversal, which goes the other way. */
export function signBySide(rows: readonly CsvRow[]): null {
  for (const side of ['out', 'in'] as const) {
    const here = rows.filter((row) => row.side === side);
    const negatives = here.filter(({ amountCents }) => amountCents < 0).length;
    const usualSign = 2 * negatives > here.length ? -1 : 1;
    for (const row of here) row.amountCents *= side === 'out' ? -usualSign : usualSign;
  }
  return null;
}

/** For one column of amounts. `order` is the one that the dates show. */
export function signByClues(rows: readonly CsvRow[], order: number, clues: Clues): Spending | null {
  const sample = rows.slice(0, ROWS_SAMPLED).filter(({ pending }) => !pending);
  const mostlyPositive = 2 * sample.filter(({ amountCents }) => amountCents > 0).length > sample.length;
  const { relation } = linksOf(sample, order);
  // A card's balance can have either sign, so it proves nothing of the amounts'.
  const couldBeDebt =
    clues.onCard ||
    clues.usual === 'positive' ||
    (clues.typeGuessed && relation > 0 && mostlyPositive) ||
    sample.some(({ merchant }) => readsAsCardPaid(merchant));
  if (couldBeDebt) return applySigns(rows, clues);

  if (rows.some(({ amountCents }) => amountCents < 0)) {
    return applySigns(rows, { ...clues, proven: relation ? (relation > 0 ? 'negative' : 'positive') : undefined });
  }
  const steps = (order ? [order] : [1, -1]).map((each) => stepsOf(rows, each));
  const [directions = []] = steps.sort((one, other) => other.filter(Boolean).length - one.filter(Boolean).length);
  // One row has no chain to go by, but banks that give a balance nearly all sign their amounts.
  const hasBalances = !clues.typeGuessed && rows.some(({ balanceCents }) => balanceCents !== null);
  if (rows.length === 1 && hasBalances) return applySigns(rows, { ...clues, usual: 'negative' });
  if (!directions.includes(-1))
    return applySigns(rows, { ...clues, proven: relation > 0 && !rows.some(readsAsOut) ? 'negative' : undefined });
  rows.forEach((row, index) =>
    row.kinds.push(['debit', '', 'credit'][(directions[index] || directionInWords(row)) + 1] ?? ''),
  );
  return applySigns(rows, clues);
}

/** For amounts with no sign: which way the balance moved by each, or 0 where it doesn't show. */
function stepsOf(rows: readonly CsvRow[], order: number): number[] {
  return rows.map(({ amountCents, balanceCents }, index) => {
    const before = rows[index - order]?.balanceCents ?? null;
    if (before === null || balanceCents === null) return 0;
    return Math.abs(balanceCents - before) === amountCents ? Math.sign(balanceCents - before) : 0;
  });
}

const directionInKinds = ({ kinds }: CsvRow): number =>
  kinds.map((kind) => directionOfKind(kind, false)).find(Boolean) ?? 0;

const readsAsOut = (row: CsvRow): boolean => directionInKinds(row) < 0;

const directionInWords = (row: CsvRow): number =>
  directionInKinds(row) || directionOfText(row.merchant, false) || (readsAsEveryday(row.merchant) ? -1 : 0);
