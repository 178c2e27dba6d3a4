// One ledger written as different banks would write it.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { AccountType } from '../../../core/accounts/api';
import type { Day } from '../../../core/days';
import { formatCents } from '../../../core/money';
import type { Answers } from '../../../core/statements/schemas';
import { Asker } from '../reading/asker';
import { openFile } from '../reading/openFile';

export const TODAY = '2027-03-10';

export interface Line {
  date: Day;
  text: string;
  cents: number;
  /** After this row, signed as money. */
  balance: number;
}

export function withBalances(rows: Omit<Line, 'balance'>[], opening = 0): Line[] {
  let balance = opening;
  return rows.map((row) => ({ ...row, balance: (balance += row.cents) }));
}

export const sample = (name: string) => readFileSync(join(__dirname, 'samples', name), 'utf8');

export const table = (...lines: string[]) => lines.join('\r\n') + '\r\n';

export async function read(file: string | Uint8Array, type?: AccountType, answers?: Answers) {
  const opened = await openFile(typeof file === 'string' ? Buffer.from(file) : file);
  return opened.read({ today: TODAY, type, asker: new Asker(answers) });
}

const plain = (cents: number) => (cents / 100).toFixed(2);
const size = (cents: number) => plain(Math.abs(cents));
const dollars = (cents: number) => formatCents(cents).replace('−', '-');
const out = ({ cents }: Line) => (cents < 0 ? size(cents) : '');
const into = ({ cents }: Line) => (cents > 0 ? size(cents) : '');
const kind = ({ cents }: Line, ifOut: string, ifIn: string) => (cents < 0 ? ifOut : ifIn);
const us = (day: Day) => `${day.slice(5, 7)}/${day.slice(8)}/${day.slice(0, 4)}`;
const usShort = (day: Day) => `${Number(day.slice(5, 7))}/${Number(day.slice(8))}/${day.slice(2, 4)}`;

export interface Format {
  type: AccountType;
  hasBalance: boolean;
  write(lines: Line[]): string;
}

interface CsvShape {
  type?: AccountType;
  newestFirst?: boolean;
  delimiter?: string;
  above?: (lines: Line[]) => string[];
  below?: string[];
}

function csv(headings: string, cellsOf: (line: Line) => string[], shape: CsvShape = {}): Format {
  const { type = 'checking', newestFirst, delimiter = ',', above, below = [] } = shape;
  const quoted = (cell: string) => (/[,;"\n]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell);
  return {
    type,
    hasBalance: /bal/i.test(headings) || above !== undefined,
    write(lines) {
      const rows = (newestFirst ? lines.toReversed() : lines).map((line) => cellsOf(line).map(quoted).join(delimiter));
      return table(...(above?.(lines) ?? []), ...(headings ? [headings] : []), ...rows, ...below);
    },
  };
}

function ofx(type: AccountType, closesTags: boolean): Format {
  const tag = (name: string, value: string) => `<${name}>${value}${closesTags ? `</${name}>` : ''}`;
  const stamp = (day: Day) => `${day.replaceAll('-', '')}000000[-8:PST]`;
  const wrapper = type === 'creditCard' ? 'CCSTMTRS' : 'STMTRS';
  const entry = (line: Line) =>
    `<STMTTRN>${tag('TRNTYPE', kind(line, 'DEBIT', 'CREDIT'))}${tag('DTPOSTED', stamp(line.date))}${tag('TRNAMT', plain(line.cents))}` +
    `${tag('FITID', '1')}${tag('NAME', line.text.slice(0, 32))}${tag('MEMO', line.text)}</STMTTRN>`;
  return {
    type,
    hasBalance: true,
    write: (lines) =>
      table(
        closesTags ? '<?xml version="1.0"?><?OFX OFXHEADER="200"?>' : 'OFXHEADER:100',
        `<OFX><${wrapper}>${tag('CURDEF', 'USD')}${tag('ACCTID', '70014821')}<BANKTRANLIST>`,
        ...lines.map(entry),
        `</BANKTRANLIST><LEDGERBAL>${tag('BALAMT', plain(lines.at(-1)!.balance))}${tag('DTASOF', stamp(lines.at(-1)!.date))}</LEDGERBAL>`,
        `</${wrapper}></OFX>`,
      ),
  };
}

const CARD = { type: 'creditCard' } as const;
const DOWN = { newestFirst: true };

export const FORMATS = {
  'OFX 1': ofx('checking', false),
  'OFX 2': ofx('checking', true),
  'OFX card': ofx('creditCard', false),
  'Chase checking': csv(
    'Details,Posting Date,Description,Amount,Type,Balance,Check or Slip #',
    (l) => [kind(l, 'DEBIT', 'CREDIT'), us(l.date), l.text, plain(l.cents), 'MISC', plain(l.balance), '', ''],
    DOWN,
  ),
  'Chase card': csv(
    'Card,Transaction Date,Post Date,Description,Category,Type,Amount,Memo',
    (l) => ['4821', us(l.date), us(l.date), l.text, '', kind(l, 'Sale', 'Payment'), plain(l.cents), ''],
    CARD,
  ),
  'Bank of America checking': csv(
    'Date,Description,Amount,Running Bal.',
    (l) => [us(l.date), l.text, plain(l.cents), plain(l.balance)],
    {
      above: (lines) => [
        'Description,,Summary Amt.',
        `Ending balance as of ${us(lines.at(-1)!.date)},,"${dollars(lines.at(-1)!.balance)}"`,
        '',
      ],
    },
  ),
  'Bank of America card': csv(
    'Posted Date,Reference Number,Payee,Address,Amount',
    (l) => [us(l.date), '24692160000000000000001', l.text, 'PORTLAND OR', plain(l.cents)],
    CARD,
  ),
  'Wells Fargo, no headings': csv('', (l) => [us(l.date), plain(l.cents), '*', '', l.text], DOWN),
  'Wells Fargo card': csv(
    'DATE,DESCRIPTION,AMOUNT,CHECK #,STATUS',
    (l) => [us(l.date), l.text, plain(l.cents), '', 'Posted'],
    CARD,
  ),
  'Capital One card': csv(
    'Transaction Date,Posted Date,Card No.,Description,Category,Debit,Credit',
    (l) => [l.date, l.date, '4821', l.text, 'Other', out(l), into(l)],
    CARD,
  ),
  'Capital One checking': csv(
    'Account Number,Transaction Description,Transaction Date,Transaction Type,Transaction Amount,Balance',
    (l) => [
      '4821',
      l.text,
      usShort(l.date),
      kind(l, 'Debit', 'Credit'),
      String(Math.abs(l.cents) / 100),
      String(l.balance / 100),
    ],
    DOWN,
  ),
  Citi: csv(
    'Status,Date,Description,Debit,Credit,Member Name',
    (l) => ['Cleared', us(l.date), l.text, out(l), into(l) && `-${into(l)}`, 'ROBIN'],
    CARD,
  ),
  Amex: csv(
    'Date,Description,Card Member,Account #,Amount',
    (l) => [us(l.date), l.text, 'ROBIN', l.cents % 2 ? '-41007' : '-41015', plain(-l.cents)],
    CARD,
  ),
  Discover: csv(
    'Trans. Date,Post Date,Description,Amount,Category',
    (l) => [us(l.date), us(l.date), l.text, plain(-l.cents), 'Services'],
    CARD,
  ),
  Apple: csv(
    'Transaction Date,Clearing Date,Description,Merchant,Category,Type,Amount (USD),Purchased By',
    (l) => [
      us(l.date),
      us(l.date),
      `${l.text} OR USA`,
      l.text,
      'Other',
      kind(l, 'Purchase', 'Credit'),
      plain(-l.cents),
      'Robin',
    ],
    CARD,
  ),
  Barclays: csv(
    'Transaction Date,Description,Category,Amount,Card Last 4 Digits',
    (l) => [us(l.date), l.text, kind(l, 'DEBIT', 'CREDIT'), plain(l.cents), '="4821"'],
    {
      ...CARD,
      ...DOWN,
      above: (lines) => [
        'Barclays Bank Delaware',
        'Account Number: XXXXXXXXXXXX4821',
        `Account Balance as of March 10 2027:    ${dollars(-lines.at(-1)!.balance)}`,
        '',
      ],
    },
  ),
  'U.S. Bank': csv('Date,Transaction,Name,Memo,Amount', (l) => [
    l.date,
    kind(l, 'DEBIT', 'CREDIT'),
    l.text,
    'Download from usbank.com.',
    `${plain(l.cents)}00`,
  ]),
  PNC: csv('Date,Description,Withdrawals,Deposits,Balance', (l) => [
    us(l.date),
    l.text,
    out(l) && `$${out(l)}`,
    into(l) && `$${into(l)}`,
    dollars(l.balance),
  ]),
  'PNC, newer': csv(
    'Transaction Date,Transaction Description,Amount,Balance',
    (l) => [l.date, l.text, `${kind(l, '-', '+')} $${size(l.cents)}`, dollars(l.balance)],
    DOWN,
  ),
  Ally: csv(
    'Date, Time, Amount, Type, Description',
    (l) => [l.date, '01:02:03', plain(l.cents), kind(l, 'Withdrawal', 'Deposit'), l.text],
    DOWN,
  ),
  'Schwab, older': csv(
    '"Date","Type","Check #","Description","Withdrawal (-)","Deposit (+)","RunningBalance"\r\n"Posted Transactions"',
    (l) => [us(l.date), 'ACH', '', l.text, out(l), into(l), dollars(l.balance)],
    {
      ...DOWN,
      above: () => ['"Transactions  for Checking account XXXXXX-4821 as of 03/10/2027 09:00:00 AM"'],
    },
  ),
  'Navy Federal': csv(
    'Posting Date,Transaction Date,Amount,Credit Debit Indicator,type,Type Group,Instructed Currency,Instructed Amount,Description',
    (l) => [us(l.date), us(l.date), size(l.cents), kind(l, 'Debit', 'Credit'), 'POS', 'POS', 'EUR', '9.99', l.text],
  ),
  SoFi: csv(
    'Date,Description,Type,Amount,Current balance,Status',
    (l) => [l.date, l.text, kind(l, 'Debit Card', 'Direct Deposit'), plain(l.cents), plain(l.balance), 'Posted'],
    DOWN,
  ),
  TD: csv(
    'Date,Bank RTN,Account Number,Transaction Type,Description,Debit,Credit,Check Number,Account Running Balance',
    (l) => [l.date, '000000001', '7001004821', kind(l, 'DEBIT', 'DEP'), l.text, out(l), into(l), '', plain(l.balance)],
    DOWN,
  ),
  DCU: csv(
    'DATE,TRANSACTION TYPE,DESCRIPTION,AMOUNT,ID,MEMO,CURRENT BALANCE',
    (l) => [
      us(l.date),
      kind(l, 'Debit', 'Credit'),
      kind(l, 'Withdrawal', 'Deposit'),
      dollars(l.cents),
      '',
      l.text,
      dollars(l.balance),
    ],
    DOWN,
  ),
  Fidelity: csv(
    '\r\n\r\nRun Date,Action,Symbol,Description,Type,Quantity,Price ($),Amount ($),Settlement Date',
    (l) => [` ${us(l.date)}`, ` ${l.text}`, '', 'No Description', 'Cash', '0.000', '', plain(l.cents), ''],
    {
      ...DOWN,
      below: ['', '"This information is for your use only, and may change."', 'Date downloaded 03/10/2027 9:00 am'],
    },
  ),
  'A spreadsheet with decimal commas': csv(
    'date;DESCRIPTION; Amount ;Balance',
    (l) => [
      usShort(l.date),
      l.text,
      (l.cents < 0 ? `(${size(l.cents)})` : size(l.cents)).replace('.', ','),
      plain(l.balance).replace('.', ','),
    ],
    { delimiter: ';', below: [';;;'] },
  ),
} satisfies Record<string, Format>;
