// Finds the table among a file's titles, summaries and small print.
import { isAmount } from '../reading/amounts';
import { isDate } from '../reading/dates';
import { noTable, otherCurrency } from '../reading/problems';
import { foreignCurrencyIn } from '../reading/vocabulary';
import { meaningOf, type Role } from './headings';
import type { CsvRecord } from './records';

const RECORDS_SEARCHED = 60;
const DATE_ROLES: Role[] = ['posted', 'date'];
const MONEY_ROLES: Role[] = ['amount', 'out', 'in'];

export interface Table {
  above: CsvRecord[];
  /** Empty when the file has none. */
  headings: string[];
  body: CsvRecord[];
}

export const looksLikeRow = ({ cells }: CsvRecord): boolean =>
  cells.some((cell, index) => isDate(cell) && cells.some((other, at) => at !== index && isAmount(other)));

const holdsValue = ({ cells }: CsvRecord): boolean => cells.some((cell) => isDate(cell) || isAmount(cell));
const filledCount = ({ cells }: CsvRecord): number => cells.filter(Boolean).length;

/** How well a record serves as the headings, or 0 if it names no date or no money. */
function headingScore(record: CsvRecord): number {
  const roles = new Set(record.cells.map((cell) => meaningOf(cell)?.role).filter(Boolean));
  const names = (wanted: Role[]): boolean => wanted.some((role) => roles.has(role));
  return names(DATE_ROLES) && names(MONEY_ROLES) && !record.cells.some(isDate) ? roles.size : 0;
}

export function findTable(records: readonly CsvRecord[]): Table {
  const top = records.slice(0, RECORDS_SEARCHED);
  const under = (at: number): Table => ({
    above: records.slice(0, at),
    headings: records[at]?.cells ?? [],
    body: records.slice(at + 1),
  });

  const scores = top.map(headingScore);
  const best = scores.indexOf(Math.max(...scores));
  // A file can list its pending rows first, under headings of their own.
  const first = scores.findIndex((score, at) => score && top.slice(at + 1, best).some(looksLikeRow) && score > 2);
  if (scores[best]) return under(first < 0 ? best : first);

  let start = top.findIndex(looksLikeRow);
  if (start < 0) {
    const currency = foreignCurrencyIn(top.find(({ cells }) => cells.some(isDate))?.cells.join() ?? '');
    throw currency ? otherCurrency(currency) : noTable();
  }
  // A damaged first row must be refused, not taken for a title.
  const isDamagedRow = (record?: CsvRecord): boolean => !!record && filledCount(record) > 2 && holdsValue(record);
  while (isDamagedRow(top[start - 1])) start -= 1;
  const width = top[start] ? filledCount(top[start] as CsvRecord) : 0;
  const unknown = top.findLastIndex(
    (record, at) => at < start && filledCount(record) >= width - 1 && filledCount(record) > 1 && !holdsValue(record),
  );
  if (unknown >= 0) return under(unknown);
  return { above: records.slice(0, start), headings: [], body: records.slice(start) };
}
