import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { type Options, stringify } from 'csv-stringify/sync';
import type { Transaction, TransactionPage } from '../../core/inbox/api';
import type { Db } from '../db/tables';
import { transactionLister } from './listing';

const ROWS_AT_A_TIME = 1000;
const listLongPage = transactionLister(ROWS_AT_A_TIME);
const HEADINGS = ['Date', 'Merchant', 'Amount', 'Account', 'Status', 'Reviewed', 'Note'];

const FOR_SPREADSHEETS: Options = {
  record_delimiter: 'windows',
  quoted_string: true,
  escape_formulas: true,
  cast: {
    // A spreadsheet that trims a cell would find a formula behind leading space.
    string: (text) => text.trimStart(),
    // The minus sign of an amount is not the start of a formula.
    number: (cents) => ({ value: (cents / 100).toFixed(2), escape_formulas: false }),
  },
};

const statusOf = ({ released, pending }: Transaction): string =>
  released ? 'Released' : pending ? 'Pending' : 'Posted';

async function* csvPages(db: Db, memberId: string): AsyncGenerator<string> {
  const accounts = await db.selectFrom('accounts').select(['id', 'name']).where('member_id', '=', memberId).execute();
  const nameOf = new Map(accounts.map(({ id, name }) => [id, name]));
  const recordOf = (item: Transaction) => {
    const { date, merchant, amountCents, accountId, state, note } = item;
    return [
      date,
      merchant,
      amountCents,
      nameOf.get(accountId),
      statusOf(item),
      state === 'reviewed' ? 'Yes' : 'No',
      note,
    ];
  };
  yield stringify([HEADINGS], { ...FOR_SPREADSHEETS, bom: true });
  for (let cursor: string | null = ''; cursor !== null; await nextTurn()) {
    const page: TransactionPage = await listLongPage(db, memberId, { cursor });
    yield stringify(page.items.map(recordOf), FOR_SPREADSHEETS);
    cursor = page.nextCursor;
  }
}

export const transactionsCsv = (db: Db, memberId: string): Readable =>
  Readable.from(csvPages(db, memberId), { objectMode: false });
