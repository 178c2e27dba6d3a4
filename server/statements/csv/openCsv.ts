import { setImmediate as nextTurn } from 'node:timers/promises';
import type { AccountType } from '../../../core/accounts/api';
import { laterDay } from '../../../core/days';
import { groupBy } from '../../../core/groupBy';
import { STATEMENT_LIMITS } from '../../../core/statements/limits';
import { compareText } from '../../../core/text';
import { digest } from '../../secrets/digest';
import { cutShort, noRows, tooManyRows, unreadableLine, walletFile } from '../reading/problems';
import { bareRows, type OpenFile, type ReadingHints, type Statement } from '../reading/statement';
import { readsAsCardPaid } from '../reading/vocabulary';
import { whichAccount } from '../reading/whichAccount';
import { cleanText, lastFour } from '../reading/wording';
import { findColumns } from './columns';
import { signByClues, signBySide } from './directions';
import { meaningOf, plainHeading } from './headings';
import { type Layout, layoutOf } from './layouts';
import { assertDollarsIn, maskIn, notesOf, statedBalance } from './notes';
import { delimiterOf, readRecords } from './records';
import { type CsvRow, readRows } from './rows';
import { closingCents, dateOrderOf, linksOf } from './runningBalance';
import { findTable, looksLikeRow, type Table } from './table';

const ROWS_SAMPLED = 1_000;

interface Csv {
  table: Table;
  delimiter: string;
  layout: Layout | undefined;
  /** The lines above the table. */
  notes: string[];
}

export async function openCsv(text: string): Promise<OpenFile> {
  const delimiter = delimiterOf(text);
  const table = findTable(await readRecords(text, delimiter));
  const { above, headings, body } = table;
  const notes = notesOf(above, delimiter);
  const [first] = body;
  if (!first) throw noRows();
  const layout = layoutOf(headings, notes.join(' '), first.cells);
  if (layout?.wallet) throw walletFile(layout.bank);
  assertDollarsIn(notes);
  const strayRow = above.find((record) => isRowOf(record.cells, first.cells) && looksLikeRow(record));
  if (strayRow) throw unreadableLine(strayRow.line, 'it is a transaction above the headings');
  if (!text.endsWith('\n')) assertLastRowWhole(table);

  const accountColumn = headings.findIndex((heading) => meaningOf(heading)?.role === 'account');
  const numbers = new Set(body.slice(0, ROWS_SAMPLED).map(({ cells }) => lastFour(cells[accountColumn] ?? '')));
  return {
    layout: digest(headings.map(plainHeading).join().replace(/,+$/, '') || `${first.cells.length} columns`),
    bank: layout?.bank ?? null,
    masks: [maskIn(notes), ...numbers].flatMap((mask) => mask ?? []),
    read: (hints) => readCsv({ table, delimiter, layout, notes }, hints),
  };
}

/** Whether each cell starts with a letter where a known row's does. */
function isRowOf(cells: readonly string[], row: readonly string[]): boolean {
  const isWord = (cell = ''): boolean => /^\p{L}/u.test(cell);
  return (
    cells.length === row.length && cells.every((cell, at) => !cell || !row[at] || isWord(cell) === isWord(row[at]))
  );
}

/** A download that stopped in its last line leaves that line with fewer cells, or fewer decimals, than all the others. */
function assertLastRowWhole({ headings, body }: Table): void {
  const last = body.at(-1);
  if (!last || !last.cells.some((cell) => /^\d+[-/.]?(?:\d+[-/.]?){0,2}$/.test(cell))) return;
  const others = body
    .slice(-ROWS_SAMPLED, -1)
    .filter(looksLikeRow)
    .map(({ cells }) => cells);
  const width = others.length ? Math.min(...others.map(({ length }) => length)) : headings.length;
  const column = last.cells.length - 1;
  const endsInCents = (cell = ''): boolean => /[.,]\d\d$/.test(cell);
  const ending = last.cells[column] ?? '';
  const lostDecimals =
    others.length > 0 && others.every((cells) => endsInCents(cells[column])) && ending !== '' && !endsInCents(ending);
  if (lostDecimals || (last.cells.length < width && last.cells.length > 1)) throw cutShort(last.line);
}

async function readCsv({ table, delimiter, layout, notes }: Csv, hints: ReadingHints): Promise<Statement> {
  const columns = findColumns(table, layout, hints.asker);
  const read = await readRows(table, columns, delimiter, hints);
  if (read.rows.length > STATEMENT_LIMITS.rowsPerFile) throw tooManyRows();
  // Some files name the account on its first row only.
  let named = read.rows.find(({ account }) => account)?.account ?? '';
  const accounts = [...groupBy(read.rows, ({ account }) => (named = account || named))].map(([number, rows]) => {
    const mask = lastFour(number);
    return {
      rows,
      mask,
      label: mask ? `Account …${mask}` : cleanText(number).slice(0, 60),
      rowCount: rows.length,
    };
  });
  const { rows, mask } = whichAccount(accounts, hints) ?? {};
  if (!rows) throw noRows();

  await nextTurn();
  const posted = rows.filter(({ pending }) => !pending);
  const dateOrder = dateOrderOf(posted.map(({ date }) => date));
  const shownType = hints.type ?? layout?.type ?? typeShownBy(table.headings, rows);
  const typeGuessed = !hints.type && !layout?.type;
  const clues = { onCard: shownType === 'creditCard', typeGuessed, usual: layout?.spending, asker: hints.asker };
  const spending = 'out' in columns.money ? signBySide(rows) : signByClues(rows, dateOrder, clues);
  // Only cards write spending with no sign.
  const type = typeGuessed && spending === 'positive' ? 'creditCard' : shownType;
  const onCard = type === 'creditCard';

  await nextTurn();
  const { relation, order } = linksOf(posted.slice(0, ROWS_SAMPLED), dateOrder);
  const balanceSign = relation || (onCard ? -1 : 1);
  if (balanceSign < 0) for (const row of posted) row.balanceCents &&= -row.balanceCents;
  for (const list of [rows, posted]) {
    if (order < 0) list.reverse();
    list.sort((one, other) => compareText(one.date, other.date));
  }

  const lastDay = posted.at(-1)?.date ?? '';
  const stated =
    accounts.length > 1 ? null : statedBalance([...notes, ...notesOf(read.asides, delimiter)], read.order, read.mark);
  const isCurrent = stated && (stated.date ?? lastDay) >= lastDay;
  const cents = isCurrent ? stated.cents * balanceSign || 0 : closingCents(posted, order !== 0);
  const date = laterDay((isCurrent && stated.date) || '', lastDay);
  // Unused credit moves as an overpaid card's balance would, so that is believed only of a chain that also shows debt.
  const showsDebt = relation !== 0 && posted.some(startsInDebt);
  const unsure = cents === null || !date || (onCard && cents > 0 && !showsDebt);
  return { rows: await bareRows(rows), closing: unsure ? null : { cents, date }, type, mask: mask ?? maskIn(notes) };
}

const startsInDebt = ({ balanceCents, amountCents }: CsvRow): boolean =>
  balanceCents !== null && balanceCents < amountCents;

function typeShownBy(headings: readonly string[], rows: readonly CsvRow[]): AccountType {
  const roles = headings.map((heading) => meaningOf(heading)?.role);
  const sample = rows.slice(0, ROWS_SAMPLED);
  const paid = sample.some(({ merchant }) => readsAsCardPaid(merchant));
  const namesCard = roles.includes('holder') || (roles.includes('card') && !roles.includes('check'));
  return paid || (namesCard && !roles.includes('balance')) ? 'creditCard' : 'checking';
}
