// Reads each record under the headings. One that is neither a transaction nor plainly something else refuses the file.
import type { Day } from '../../../core/days';
import { sumCents } from '../../../core/money';
import type { FileRow } from '../../../core/statements/api';
import { remembering } from '../../../core/text';
import { type DecimalMark, decimalMarkOf, markedDirection, readAmount } from '../reading/amounts';
import { type DateOrder, readDateCell } from '../reading/dates';
import { eachInTurns } from '../../ledger/turns';
import { otherCurrency, unreadableLine, unreadableValue } from '../reading/problems';
import type { WrittenRow } from '../reading/signs';
import type { ReadingHints } from '../reading/statement';
import { categoryOf, postingStateOf } from '../reading/vocabulary';
import { wordingOf } from '../reading/wording';
import type { Columns } from './columns';
import { dateOrderFor } from './dateOrder';
import { fitter } from './fitting';
import { meaningOf } from './headings';
import { BOILERPLATE } from './layouts';
import type { CsvRecord } from './records';
import type { Table } from './table';

export interface CsvRow extends FileRow, WrittenRow {
  balanceCents: number | null;
  /** Which of two columns had its amount. */
  side?: 'out' | 'in';
  account: string;
}

const SECTION = /^(pending|posted|cleared|scheduled)(?: transactions| activity)?:?$/i;
const SUMMARY = /^(?:(?:sub|grand )?totals?\b|sum\b|net (?:change|total)|(?:\w+ ){0,2}balance\b)/i;
const BALANCE_ROW =
  /^(?:(?:beginning|opening|starting|previous|ending|closing|daily)(?: ledger)? bal(?:ance|\.)?|balance (?:brought |carried )?forward)(?: as of.*| on .*|:)?$/i;
const TOTAL = /^(?:grand )?totals?:?$/i;
const NOTICE = /\b(?:rate change|interest rate|apy|annual percentage|fee waive[rd])\b/i;
const PENDING_DATE = /^(?:pending|processing)\b[\s:-]*/i;
const NO_VALUE = /^(?:[-–—]+|\$\s*-|n\/?a|null|none)$/i;
const HAS_CENTS = /\d[.,]\d\d\b/;
const ROWS_SAMPLED = 500;

const cellAt = (cells: readonly string[], index?: number): string => (index === undefined ? '' : (cells[index] ?? ''));

function valueAt(cells: readonly string[], index?: number): string {
  const cell = cellAt(cells, index);
  return cell.length < 5 && NO_VALUE.test(cell) ? '' : cell;
}

interface Rows {
  rows: CsvRow[];
  /** The records that are not transactions. */
  asides: CsvRecord[];
  mark: DecimalMark | undefined;
  order: DateOrder;
}

export async function readRows(
  { headings, body }: Table,
  columns: Columns,
  delimiter: string,
  hints: ReadingHints,
): Promise<Rows> {
  const moneyColumns = Object.values(columns.money);
  const dateTextOf = (cells: readonly string[]): string =>
    valueAt(cells, columns.posted).replace(PENDING_DATE, '') || valueAt(cells, columns.date).replace(PENDING_DATE, '');
  const dateTexts = new Set<string>();
  await eachInTurns(body, ({ cells }) => void dateTexts.add(dateTextOf(cells).replace(/[ T]\d\d?:.*/s, '')));
  const order = dateOrderFor([...dateTexts].slice(0, 10 * ROWS_SAMPLED), hints);
  const mark = decimalMarkOf(
    body
      .slice(0, ROWS_SAMPLED)
      .flatMap(({ cells }) => [...moneyColumns, columns.balance].map((index) => cellAt(cells, index))),
  );
  const dayOf = remembering((text): Day | null => readDateCell(text, order));
  const [categoryFor, postingStateFor] = [remembering(categoryOf), remembering(postingStateOf)];
  const wordingFor = remembering((joined) => {
    const [account, ...texts] = joined.split('\0');
    return wordingOf(texts, account);
  });
  const fit = fitter(headings, body.slice(0, ROWS_SAMPLED), columns, delimiter);
  const lastDated = body.findLast(({ cells }) => dayOf(dateTextOf(cells)))?.line ?? 0;
  const statusIsFlag = /^pending$/i.test(cellAt(headings, columns.status));

  const rows: CsvRow[] = [];
  const asides: CsvRecord[] = [];
  let section = '';
  await eachInTurns(body, (record) => {
    const { line } = record;
    const cells = fit(record);
    const dateText = dateTextOf(cells);
    const amounts = moneyColumns.map((index) => valueAt(cells, index));
    const flagged = statusIsFlag && /^(?:true|yes|y|1)$/i.test(cellAt(cells, columns.status));
    const datePending =
      PENDING_DATE.test(cellAt(cells, columns.posted)) || PENDING_DATE.test(cellAt(cells, columns.date));
    const date = dayOf(dateText) ?? (datePending && !dateText && amounts.some(Boolean) ? hints.today : null);
    const postingState = postingStateFor(cellAt(cells, columns.status) || section);
    if (!date) {
      const hasAmount = amounts.some((text) => readAmount(text, mark) !== null);
      if (hasAmount && postingState === 'void') return;
      if (!isAside(record, hasAmount, line > lastDated)) throw unreadableValue(line, 'date', dateText);
      section = SECTION.exec(cells.find(Boolean) ?? '')?.[1] ?? section;
      return void asides.push(record);
    }
    if (postingState === 'void') return;
    const currency = cellAt(cells, columns.currency);
    if (currency && !/^(?:US\$?|USD|\$|US Dollars?|840)$/i.test(currency)) throw otherCurrency(currency);

    const texts = columns.texts.map((index) => cellAt(cells, index).replace(BOILERPLATE, ''));
    const isTotal = line === lastDated && TOTAL.test(texts[0] ?? '') && addsUp(amounts, rows, mark);
    if (isTotal || BALANCE_ROW.test(texts[0] ?? '')) return void asides.push(record);
    if (!amounts.some(Boolean) && texts.some((text) => NOTICE.test(text))) return;
    const [amountCents, side] = amountOf(amounts, line, mark);
    if (amountCents === 0) return;

    const kinds = columns.kinds.map((index) => cellAt(cells, index));
    const check = cellAt(cells, columns.check);
    if (!texts.some(Boolean)) texts.push(Number(check) ? `Check ${check}` : (kinds[0] ?? ''));
    const account = cellAt(cells, columns.account);
    const unposted = columns.posted !== undefined && !valueAt(cells, columns.posted) && !cellAt(cells, columns.status);
    const { merchant, bankText } = wordingFor([account, ...texts].join('\0'));
    const balance = valueAt(cells, columns.balance);
    const balanceCents = balance ? readAmount(balance, mark) : null;
    rows.push({
      date,
      amountCents,
      merchant,
      bankText,
      category: categoryFor(cellAt(cells, columns.category)),
      pending: postingState === 'pending' || flagged || datePending || unposted,
      balanceCents: balanceCents && markedDirection(balance) < 0 ? -balanceCents : balanceCents,
      side,
      account,
      kinds: [['DR', '', 'CR'][markedDirection(amounts[0] ?? '') + 1] ?? '', ...kinds],
      line: () => line,
    });
  });
  return { rows, asides, mark, order };
}

/** A title, a total, the headings again, or small print after the last row. */
function isAside({ cells }: CsvRecord, hasAmount: boolean, afterTheRows: boolean): boolean {
  const filled = cells.filter(Boolean);
  const [first = ''] = filled;
  if (SUMMARY.test(first) || filled.filter(meaningOf).length > filled.length / 2) return true;
  // A spreadsheet's sum, with no label.
  if (afterTheRows && filled.every((cell) => readAmount(cell) !== null)) return true;
  const startsAsRow = /^["']?\d{1,4}[-/.]\d/.test(first) || /^\d+[-/.]?$/.test(first);
  if (hasAmount || startsAsRow || filled.some((cell) => cell.length < 20 && HAS_CENTS.test(cell))) return false;
  return afterTheRows || (filled.length === 1 && !HAS_CENTS.test(first));
}

/** Whether these are the sums of the rows above, as a shop can be called Total too. */
function addsUp(texts: readonly string[], rows: readonly CsvRow[], mark?: DecimalMark): boolean {
  const written = sumCents(texts, (text) => readAmount(text, mark) ?? 0);
  return rows.length > 1 && written === sumCents(rows, ({ amountCents }) => amountCents);
}

function amountOf(texts: readonly string[], line: number, mark?: DecimalMark): [cents: number, side?: CsvRow['side']] {
  if (!texts.some(Boolean)) throw unreadableValue(line, 'amount', '');
  const [first = 0, second = 0] = texts.map((text) => {
    const cents = text ? readAmount(text, mark) : 0;
    if (cents === null) throw unreadableValue(line, 'amount', text);
    return cents;
  });
  if (texts.length === 1) return [first];
  if (first && second) throw unreadableLine(line, 'it has both money out and money in');
  return first ? [first, 'out'] : [second, 'in'];
}
