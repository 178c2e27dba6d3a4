// Which column is which: by its heading, failing that by what it holds, and failing that by asking.
import { isAmount } from '../reading/amounts';
import type { Asker } from '../reading/asker';
import { isDate, readDate } from '../reading/dates';
import { otherCurrency } from '../reading/problems';
import { directionOfKind, foreignCurrencyIn } from '../reading/vocabulary';
import { plainHeading, type Role } from './headings';
import type { Layout } from './layouts';
import { moneyByContent, moneyByHeading, type MoneyColumns } from './moneyColumns';
import { chooseColumn, type Column, mostly, sampleColumns, withRole } from './sampledColumns';
import type { Table } from './table';

export interface Columns extends MoneyColumns {
  /** The day that a row posted, which is the day that balances and other formats go by. */
  posted?: number;
  date: number;
  /** The best name first. */
  texts: number[];
  kinds: number[];
  status?: number;
  check?: number;
  category?: number;
  currency?: number;
  account?: number;
}

const indexesOf = (columns: readonly Column[]): number[] => columns.map(({ index }) => index);

export function findColumns(table: Table, layout: Layout | undefined, asker: Asker): Columns {
  const all = sampleColumns(table);
  const first = (role: Role): number | undefined => withRole(all, role)[0]?.index;
  const unnamed = all.filter(({ role, values }) => !role && values.length);
  const dates = unnamed.filter((column) => mostly(column, isDate));
  const numbers = unnamed.filter((column) => !dates.includes(column) && mostly(column, isAmount));
  const words = unnamed.filter((column) => !dates.includes(column) && !numbers.includes(column));

  const posted = withRole(all, 'posted').find((column) => mostly(column, (value) => /\d/.test(value)));
  const namedDate = withRole(all, 'date').find(({ values }) => values.length) ?? posted;
  const date =
    namedDate?.index ??
    first('date') ??
    first('posted') ??
    chooseColumn(asker, 'dateColumn', dates, postingDate(dates));

  const money =
    moneyByHeading(all, asker) ??
    moneyByContent(
      [...numbers, ...withRole(all, 'out', 'in')].sort((one, other) => one.index - other.index),
      asker,
    );
  const currency = Object.values(money.money)
    .map((index) => foreignCurrencyIn(table.headings[index] ?? ''))
    .find(Boolean);
  if (currency) throw otherCurrency(currency);

  // "Details" and "Transaction" head a description at one bank, and DEBIT or CREDIT at another.
  const worded = [...withRole(all, 'name', 'text', 'memo'), ...words];
  const looseKinds =
    worded.length > 1 ? worded.filter((column) => (!column.role || column.rank > 0) && readsAsKinds(column)) : [];
  const codes = words.find(
    ({ heading, values }) => !heading && values.every((value) => value === foreignCurrencyIn(value)),
  );
  return {
    posted: posted?.index,
    date,
    balance: first('balance'),
    ...money,
    texts: textColumns(
      worded.filter((column) => !looseKinds.includes(column)),
      layout,
      asker,
    ),
    kinds: indexesOf([...withRole(all, 'kind'), ...looseKinds]),
    status: first('status'),
    check: first('check'),
    category: first('category'),
    currency: first('currency') ?? codes?.index,
    // Each holder of one card account has a number of their own.
    account: first('holder') === undefined ? first('account') : undefined,
  };
}

const readsAsKinds = (column: Column): boolean =>
  mostly(column, (value) => /^[a-z_/+-]{1,12}$/i.test(value) && directionOfKind(value, false) !== 0);

/** The one that is never before the others. */
function postingDate(dates: readonly Column[]): Column | undefined {
  const dayAt = ({ cells }: Column, row: number): string => readDate(cells[row] ?? '') ?? '';
  const isLatest = (column: Column): boolean =>
    dates.every((other) => column.cells.every((_, row) => dayAt(column, row) >= dayAt(other, row)));
  return dates.slice(0, 3).find((column) => (dates.length === 1 || !column.heading) && isLatest(column));
}

function textColumns(worded: readonly Column[], layout: Layout | undefined, asker: Asker): number[] {
  if (layout?.text) return indexesOf(worded.filter(({ heading }) => plainHeading(heading) === layout.text));
  const named = worded.filter(({ role, values }) => role && values.length);
  // Beside a description, a "Name" that hardly changes is the member's own.
  const described = named.some(({ role, rank }) => role === 'text' && rank === 0);
  const isOwnName = ({ heading, values }: Column): boolean =>
    described && plainHeading(heading) === 'name' && new Set(values).size < 3;
  if (named.length) return indexesOf(named.filter((column) => !isOwnName(column)));

  const lettersIn = ({ values }: Column): number => [...new Set(values)].join('').replace(/\P{L}/gu, '').length;
  const choices = worded
    .filter((column) => lettersIn(column) > 1)
    .sort((one, other) => lettersIn(other) - lettersIn(one));
  const [fullest, next] = choices;
  if (!fullest) return [];
  return [
    chooseColumn(asker, 'textColumn', choices, !next || lettersIn(fullest) > 2 * lettersIn(next) ? fullest : undefined),
  ];
}
