// Rows with more cells than the rest, because a comma in one of them was not quoted.
import { isAmount } from '../reading/amounts';
import { isDate } from '../reading/dates';
import { unreadableLine } from '../reading/problems';
import type { Columns } from './columns';
import type { CsvRecord } from './records';
import { looksLikeRow } from './table';

const PARTED_THOUSANDS = /^\D{0,3}\d{1,3},\d{3}(?:\.\d+)?\)?$/;

const isWords = (cell: string): boolean => /\p{L}/u.test(cell) && !isAmount(cell);

/** Gives a record's cells with a parted description joined again. Any other surplus could shift an amount, and is refused. */
export function fitter(
  headings: readonly string[],
  sample: readonly CsvRecord[],
  columns: Columns,
  delimiter: string,
): (record: CsvRecord) => string[] {
  const widths = sample
    .filter(looksLikeRow)
    .map(({ cells }) => cells.length)
    .sort((one, other) => one - other);
  const common = widths[Math.floor((widths.length - 1) / 2)] ?? 0;
  const named = headings.length || common;
  const numbers = [...Object.values(columns.money), ...(columns.balance === undefined ? [] : [columns.balance])];
  const [text] = columns.texts;

  return ({ line, cells }) => {
    if (cells.length <= named) return cells;
    const spills = cells.slice(named).some(Boolean);
    // Some banks end every row with a comma.
    const surplus = spills
      ? Math.min(cells.findLastIndex(Boolean) + 1, cells.length - Math.max(0, common - named)) - named
      : cells.length - Math.max(named, common);
    if (surplus <= 0 && !spills) return cells;

    const count = Math.max(1, surplus);
    const parts = text === undefined ? [] : cells.slice(text, text + 1 + count);
    const shifted = spills || numbers.some((index) => isWords(cells[index] ?? ''));
    if (text !== undefined && shifted && parts.length > count && parts.slice(1).every(isWords)) {
      return cells.toSpliced(text, parts.length, parts.join(`${delimiter} `).replace(/^"(.*)"$/, '$1'));
    }
    const partsNumber = numbers.some((index) => PARTED_THOUSANDS.test(`${cells[index]},${cells[index + 1]}`));
    if ((spills || partsNumber) && cells.some(isDate))
      throw unreadableLine(line, 'it has more columns than the others');
    return cells;
  };
}
