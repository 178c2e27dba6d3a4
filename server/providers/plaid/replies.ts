// Plaid's replies in our terms. Anything that does not hold together is refused whole.
import type { AccountBase, ItemGetResponse, LinkTokenGetResponse, Transaction, TransactionsSyncResponse } from 'plaid';
import type { AccountType } from '../../../core/accounts/api';
import { type Day, isDay } from '../../../core/days';
import { centsFromDollars } from '../../../core/money';
import { remembering, singleLine } from '../../../core/text';
import type { BankAccount, BankChange, BankTransaction, LinkVisit } from '../bankProvider';
import { readCategory } from './categories';
import { readOrRefuse, troubleFromCode, unreadableReply } from './troubles';

const LONGEST_TEXT = 200;
const LARGEST_DOLLARS = 1e11;
const HALF_CHARACTERS = /\p{Surrogate}/gu;
const TOKEN_SHAPE = /^[^\0]{1,2048}$/;

const CHECKING_SUBTYPES = ['checking', 'limited purpose checking', 'cash management', 'prepaid', 'paypal'];
const SAVINGS_SUBTYPES = ['savings', 'money market', 'cd', 'hsa'];

export function readToken(value: unknown): string {
  if (typeof value !== 'string' || !TOKEN_SHAPE.test(value)) throw unreadableReply();
  return value;
}

// A download repeats a few accounts and merchants. Remembered, each is held in memory once.
const readAccountId = remembering(readToken);
const boundedLine = remembering((text) => {
  const line = singleLine(text.replace(HALF_CHARACTERS, ''));
  if (line.length <= LONGEST_TEXT) return line || null;
  return `${line.slice(0, LONGEST_TEXT - 1).replace(HALF_CHARACTERS, '')}…`;
});

/** One bounded line that both databases can store, or null when nothing is left. */
export function readText(value: unknown): string | null {
  if (value === null || value === undefined) return null;
  if (typeof value !== 'string') throw unreadableReply();
  return boundedLine(value);
}

function readCents(dollars: unknown): number {
  if (typeof dollars !== 'number' || !(Math.abs(dollars) < LARGEST_DOLLARS)) throw unreadableReply();
  return centsFromDollars(dollars);
}

// A download repeats the same few hundred days, and the calendar bounds this set.
const checkedDays = new Set<Day>();

function readDay(value: unknown): Day {
  if (typeof value !== 'string' || !(checkedDays.has(value) || isDay(value))) throw unreadableReply();
  checkedDays.add(value);
  return value;
}

const readBalance = (dollars: unknown): number | null =>
  dollars === null || dollars === undefined ? null : readCents(dollars);

function accountTypeOf(type: string, subtype: string): AccountType {
  if (type === 'credit') return 'creditCard';
  if (type === 'investment' || type === 'brokerage') return 'investment';
  if (type === 'depository' && CHECKING_SUBTYPES.includes(subtype)) return 'checking';
  return type === 'depository' && SAVINGS_SUBTYPES.includes(subtype) ? 'savings' : 'other';
}

function readAccount({ balances, ...account }: AccountBase): BankAccount {
  const type = readToken(account.type);
  return {
    id: readToken(account.account_id),
    name: readText(account.name) ?? readText(account.official_name) ?? 'Account',
    mask: readText(account.mask),
    type: accountTypeOf(type, account.subtype ?? ''),
    debt: type === 'credit' || type === 'loan',
    currency: readText(balances.iso_currency_code ?? balances.unofficial_currency_code),
    currentCents: readBalance(balances.current),
    availableCents: readBalance(balances.available),
    ...(type === 'depository' && balances.limit && { overdraftCents: Math.abs(readCents(balances.limit)) }),
  };
}

export function readAccounts({ accounts }: { accounts: AccountBase[] }): BankAccount[] {
  return [...new Map(accounts.map(readAccount).map((account) => [account.id, account])).values()];
}

/** A row in another currency is left out. The account's balance holds what it cost. */
const isInDollars = (row: Transaction): boolean =>
  (row.iso_currency_code ?? row.unofficial_currency_code ?? 'USD') === 'USD';

function readTransaction(row: Transaction): BankTransaction {
  if (typeof row.pending !== 'boolean') throw unreadableReply();
  const bankText = readText(row.name);
  const merchant = readText(row.merchant_name) ?? bankText ?? 'Unnamed transaction';
  return {
    id: readToken(row.transaction_id),
    accountId: readAccountId(row.account_id),
    pendingId: row.pending_transaction_id ? readToken(row.pending_transaction_id) : null,
    // Plaid counts money out as positive.
    amountCents: 0 - readCents(row.amount),
    merchant,
    date: readDay(row.authorized_date ?? row.date),
    pending: row.pending,
    bankText: bankText === merchant ? null : bankText,
    category: readCategory(row.personal_finance_category),
  };
}

export interface ChangePage {
  /** Put off, so that it can be done while the next page is on its way. */
  readRows(): BankChange[];
  /** Null until Plaid has anything to give. */
  cursor: string | null;
  more: boolean;
  historyComplete: boolean;
}

export function readChangePage(page: TransactionsSyncResponse): ChangePage {
  if (typeof page.has_more !== 'boolean') throw unreadableReply();
  return {
    readRows: () =>
      readOrRefuse(() => [
        ...page.added.filter(isInDollars).map(readTransaction),
        ...page.modified.filter(isInDollars).map(readTransaction),
        ...page.removed.map((row) => ({ removedId: readToken(row.transaction_id) })),
      ]),
    cursor: page.next_cursor === '' ? null : readToken(page.next_cursor),
    more: page.has_more,
    historyComplete: String(page.transactions_update_status) === 'HISTORICAL_UPDATE_COMPLETE',
  };
}

interface ItemFacts {
  bankId: string | null;
  bankName: string | null;
  dataAsOf: number | null;
}

export function readItem({ item, status }: ItemGetResponse): ItemFacts {
  // Plaid goes on serving its stored data after a login has lapsed, so the item's own error has to be heard.
  const lapse = item.error && troubleFromCode(item.error.error_code);
  if (lapse && lapse.trouble !== 'hiccup' && lapse.trouble !== 'outage') throw lapse;
  return {
    bankId: readText(item.institution_id),
    bankName: readText(item.institution_name),
    dataAsOf: Math.min(Date.parse(status?.transactions?.last_successful_update ?? ''), Date.now()) || null,
  };
}

/** One link can be visited several times, such as in the app and then in a browser. */
export function readVisit({ link_sessions: sessions = [] }: LinkTokenGetResponse): LinkVisit {
  const added = sessions.flatMap(({ results }) => results?.item_add_results ?? []);
  const publicTokens = added.map((result) => readToken(result.public_token));
  const ended = sessions.filter((session) => session.finished_at || session.exit);
  if (ended.some(({ exit, results }) => !exit || results?.item_add_results?.length)) {
    return { state: 'finished', publicTokens };
  }
  if (!ended.length || ended.length < sessions.length) return { state: 'open', publicTokens };
  return { state: ended.some(({ exit }) => exit?.error) ? 'unavailable' : 'cancelled', publicTokens };
}
