import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { type Options, stringify } from 'csv-stringify/sync';
import type { Transaction, TransactionPage } from '../../core/inbox/api';
import type { Db } from '../db/tables';
import { listTransactions } from './listing';

const HEADINGS = [
  'Date',
  'Merchant',
  'Amount',
  'Account',
  'Status',
  'Reviewed',
  'Note',
  'Bank',
  'Last digits',
  'Bank text',
];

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
  const accounts = await db
    .selectFrom('accounts')
    .leftJoin('institutions', 'institutions.id', 'accounts.institution_id')
    .select(['accounts.id', 'accounts.name', 'accounts.mask', 'institutions.name as bank'])
    .where('accounts.member_id', '=', memberId)
    .execute();
  const accountsById = new Map(accounts.map((account) => [account.id, account]));
  const recordOf = (item: Transaction) => {
    const { date, merchant, amountCents, accountId, state, note, bankText } = item;
    const account = accountsById.get(accountId);
    const reviewed = state === 'reviewed' ? 'Yes' : 'No';
    // With its dots, so that a spreadsheet keeps a leading zero.
    const digits = account?.mask && `••${account.mask}`;
    return [
      date,
      merchant,
      amountCents,
      account?.name,
      statusOf(item),
      reviewed,
      note,
      account?.bank,
      digits,
      bankText,
    ];
  };
  yield stringify([HEADINGS], { ...FOR_SPREADSHEETS, bom: true });
  for (let cursor: string | null = ''; cursor !== null; await nextTurn()) {
    const page: TransactionPage = await listTransactions(db, memberId, { cursor, size: 'long' });
    yield stringify(page.items.map(recordOf), FOR_SPREADSHEETS);
    cursor = page.nextCursor;
  }
}

export const transactionsCsv = (db: Db, memberId: string): Readable =>
  Readable.from(csvPages(db, memberId), { objectMode: false });
