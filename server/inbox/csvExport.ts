import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { type Options, stringify } from 'csv-stringify/sync';
import type { Transaction } from '../../core/inbox/api';
import type { Context } from '../context';
import { type MemberView, readMember } from '../members/readMember';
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

function recordsOf(items: readonly Transaction[], { accounts, institutions }: MemberView): unknown[][] {
  const accountsById = new Map(accounts.map((account) => [account.id, account]));
  const bankNames = new Map<unknown, string>(institutions.map(({ id, name }) => [id, name]));
  return items.map((item) => {
    const { date, merchant, amountCents, accountId, state, note, bankText } = item;
    const { name, mask, institutionId } = accountsById.get(accountId) ?? {};
    const reviewed = state === 'reviewed' ? 'Yes' : 'No';
    // With its dots, so that a spreadsheet keeps a leading zero.
    const digits = mask && `••${mask}`;
    const bank = bankNames.get(institutionId);
    return [date, merchant, amountCents, name, statusOf(item), reviewed, note, bank, digits, bankText];
  });
}

async function readPage(view: MemberView, cursor: string): Promise<{ text: string; nextCursor: string | null }> {
  const { items, nextCursor } = await listTransactions(view.tx, view.member.id, { cursor, size: 'long' });
  return { text: stringify(recordsOf(items, view), FOR_SPREADSHEETS), nextCursor };
}

async function* csvPages(context: Context, memberId: string): AsyncGenerator<string> {
  const pageAt = (cursor: string) => readMember(context, memberId, (view) => readPage(view, cursor));
  yield stringify([HEADINGS], { ...FOR_SPREADSHEETS, bom: true });
  for (let cursor: string | null = ''; cursor !== null; await nextTurn()) {
    const { text, nextCursor } = await pageAt(cursor);
    yield text;
    cursor = nextCursor;
  }
}

export const transactionsCsv = (context: Context, memberId: string): Readable =>
  Readable.from(csvPages(context, memberId), { objectMode: false });
