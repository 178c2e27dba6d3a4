import { pipeline, Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { type Options, stringify } from 'csv-stringify';
import type { Transaction, TransactionPage } from '../../core/api';
import type { Db } from '../db/tables';
import { listTransactions } from './listing';

const ROWS_AT_A_TIME = 1000;

const FOR_SPREADSHEETS: Options = {
  bom: true,
  header: true,
  columns: ['Date', 'Merchant', 'Amount', 'Account', 'Status', 'Reviewed', 'Note'],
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

async function* records(db: Db, memberId: string): AsyncGenerator<(string | number | null | undefined)[]> {
  const accounts = await db.selectFrom('accounts').select(['id', 'name']).where('member_id', '=', memberId).execute();
  const nameOf = new Map(accounts.map(({ id, name }) => [id, name]));
  for (let cursor: string | null = ''; cursor !== null; await nextTurn()) {
    const page: TransactionPage = await listTransactions(db, memberId, { cursor }, ROWS_AT_A_TIME);
    for (const item of page.items) {
      const { date, merchant, amountCents, accountId, state, note } = item;
      yield [
        date,
        merchant,
        amountCents,
        nameOf.get(accountId),
        statusOf(item),
        state === 'reviewed' ? 'Yes' : 'No',
        note,
      ];
    }
    cursor = page.nextCursor;
  }
}

/** A failure ends the returned stream with that error, which is where the reply hears of it. */
export function transactionsCsv(db: Db, memberId: string): Readable {
  return pipeline(Readable.from(records(db, memberId)), stringify(FOR_SPREADSHEETS), () => {});
}
