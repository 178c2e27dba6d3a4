import { readAmount } from '../reading/amounts';
import type { Asker } from '../reading/asker';
import { linksOf } from './runningBalance';
import { chooseColumn, type Column, MOST_OPTIONS, withRole } from './sampledColumns';

export interface MoneyColumns {
  money: { amount: number } | { out: number; in: number };
  balance?: number;
}

export function moneyByHeading(all: readonly Column[], asker: Asker): MoneyColumns | undefined {
  const [[out], [into], named] = [withRole(all, 'out'), withRole(all, 'in'), withRole(all, 'amount')];
  const filled = named.filter(({ values }) => values.length);
  if (out && into && (out.values.length || into.values.length || !filled.length)) {
    return { money: { out: out.index, in: into.index } };
  }
  const [best = named[0]] = filled;
  if (!best) return undefined;
  const rivals = filled.filter(({ rank, cells }) => rank === best.rank && cells.join() !== best.cells.join());
  return { money: { amount: rivals.length ? chooseColumn(asker, 'amountColumn', [best, ...rivals]) : best.index } };
}

const centsIn = ({ cells }: Column): (number | null)[] => cells.map((cell) => readAmount(cell));

/** How a column moves with these amounts, as `linksOf` gives it. Two rows can agree by chance. */
function relationTo(balance: Column, amounts: readonly (number | null)[]): number {
  const rows = centsIn(balance).map((balanceCents, row) => ({ amountCents: amounts[row] ?? 0, balanceCents }));
  return rows.length > 2 ? linksOf(rows).relation : 0;
}

/** Whether each row fills just one of the two. */
function takeTurns([one, other]: readonly [Column, Column]): boolean {
  const others = centsIn(other);
  return centsIn(one).every((cents, row) => !cents !== !others[row]);
}

/** Of the columns that hold numbers. */
export function moneyByContent(numbers: readonly Column[], asker: Asker): MoneyColumns {
  // Check and reference numbers have no cents and no sign. Nor have whole dollars, once a spreadsheet has saved them.
  const written = numbers.filter(({ values }) => values.some((value) => !/^\d+$/.test(value))).slice(0, MOST_OPTIONS);
  const moneyLike = numbers.filter(
    (column) => column.role || written.some((other) => other === column || takeTurns([column, other])),
  );
  const candidates = (moneyLike.length ? moneyLike : numbers).slice(0, MOST_OPTIONS);
  const pairs = candidates.flatMap((one) =>
    candidates.flatMap((other) => (one === other ? [] : [[one, other] as const])),
  );

  const split = pairs.find(takeTurns);
  if (split) return splitColumns(split, candidates, asker);

  const chained = pairs.find(([amount, balance]) => relationTo(balance, centsIn(amount)));
  if (chained) return { money: { amount: chained[0].index }, balance: chained[1].index };
  // Whole numbers under a heading that we don't know may not be money at all.
  const [sole, rival] = candidates;
  const likely = !rival && (!sole?.heading || moneyLike.length) ? sole : undefined;
  return { money: { amount: chooseColumn(asker, 'amountColumn', candidates, likely) } };
}

/** Two columns of which each row fills one. A heading, minus signs or a running balance can show which is which. */
function splitColumns(
  [first, second]: readonly [Column, Column],
  candidates: readonly Column[],
  asker: Asker,
): MoneyColumns {
  const seconds = centsIn(second);
  const firstAsOut = centsIn(first).map((cents, row) => Math.abs(seconds[row] ?? 0) - Math.abs(cents ?? 0));
  const balance = candidates.find((each) => each !== first && each !== second && relationTo(each, firstAsOut));
  const isNegative = (column: Column): boolean => centsIn(column).some((cents) => (cents ?? 0) < 0);
  const byHeading = [first, second].find(({ role }) => role === 'out') ?? (first.role ? second : second.role && first);
  // A card's debt grows with the second column where a balance would, so only the usual order is believed.
  const shown = (isNegative(first) && !isNegative(second)) || (balance && relationTo(balance, firstAsOut) > 0);
  const out = chooseColumn(asker, 'outColumn', [first, second], byHeading ?? (shown ? first : undefined));
  return { money: { out, in: first.index + second.index - out }, ...(balance && { balance: balance.index }) };
}
