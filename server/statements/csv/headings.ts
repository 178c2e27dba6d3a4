// What a column's heading means. Within a role, the likelier headings come first.
import { foldText } from '../../../core/text';
import { CURRENCY } from '../reading/vocabulary';

const HEADINGS = {
  posted: 'post(ed|ing)? (date|on|at), date posted, clear(ing|ed) date, book(ing|ed) date, posted',
  date: `(trans|transaction|txn|tran|trade) (date|time)( time)?, date( ?(and )?time)?, run date, activity date, effective date,
    process(ed|ing)? date, (purchase|payment|entry|value|settlement|completed) date, date of transaction, timestamp, day, fecha`,
  amount: `((transaction|trans|txn) )?(amount|amt), net amount, amount total, (debit credit|credit debit) amount,
    (billing|posted|signed) amount, net, value, sum, total, monto, importe`,
  out: `(debits?|withdrawals?|charges?|purchases?|money out|paid out|outflows?|spent|expenses?|out|subtractions?|dr)( amount| amt)?,
    amount (debit(ed)?|withdrawn|out), (withdrawals?|checks?) (and )?debits?, debits? withdrawals?`,
  in: `(credits?|deposits?|money in|paid in|inflows?|received|income|in|additions?|cr)( amount| amt)?,
    amount (credit(ed)?|deposited|in), (deposits?|payments?) (and )?credits?, credits? deposits?`,
  balance: `(account )?running (balance|bal|total), (current |ledger |account |ending |cash |daily |posted |new )?(balance|bal),
    balance after( transaction)?, daily posted balance, available balance, saldo`,
  name: 'merchant( name)?, payee( name)?, name, vendor, counterparty( name)?',
  text: `((transaction|trans|txn|full|simple) )?(description|desc), narrative, particulars, (transaction )?details?, action,
    transaction, activity, descripcion, concepto`,
  memo: 'original (description|statement), extended description, memo, notes?, additional info(rmation)?',
  kind: `(credit (or )?debit|debit (or )?credit|dr cr|cr dr|d c|c d)( indicator| flag| type)?, direction, indicator, sign,
    ((transaction|trans|txn|tran) )?type`,
  status: '((transaction|posting) )?status, state, cleared, pending',
  check: 'check( or slip| serial)?( number| no| num)?, chk ?(ref|num)?, serial number',
  category: '(transaction )?category, classification',
  currency: '((transaction|account) )?currency( code)?, ccy',
  account: '(account|acct)( number| no| num| id), account( name)?',
  card: 'card( no| number| ending)?, last 4( digits)?',
  holder: 'card ?(member|holder)( name)?, member name, purchased by',
} as const;

export type Role = keyof typeof HEADINGS;

export interface Meaning {
  role: Role;
  /** Lower is likelier. */
  rank: number;
}

const LONGEST = 60;

const PATTERNS = Object.entries(HEADINGS).flatMap(([role, words]) =>
  words.split(/,\s+/).map((each, rank) => ({ role: role as Role, rank, shape: new RegExp(`^(?:${each})$`) })),
);

/** Lower-case words, without a unit or a format in brackets. */
export function plainHeading(heading: string): string {
  const spaced = heading.slice(0, LONGEST).replace(/(?<=[a-z]{2})(?=[A-Z][a-z])/g, ' ');
  return foldText(spaced.replace(/\((?!total).*?\)/gi, ' ').replace(CURRENCY, ' '))
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

export function meaningOf(heading: string): Meaning | undefined {
  const plain = plainHeading(heading);
  return PATTERNS.find(({ shape }) => shape.test(plain));
}
