// All that is particular to one bank. A file that fits none of these is read from its headings and rows alone.
import type { AccountType } from '../../../core/accounts/api';
import type { Spending } from '../reading/signs';
import { meaningOf, plainHeading } from './headings';

export interface Layout {
  bank: string;
  /** Headings that it has, as `plainHeading` gives them. */
  has: string[];
  /** It has no others. */
  only?: boolean;
  /** Words above its headings. */
  title?: RegExp;
  type?: AccountType;
  spending?: Spending;
  /** The heading of its descriptions, where the obvious one holds something else. */
  text?: string;
  /** Its rows mix the wallet's own money with that of the cards and banks behind it. */
  wallet?: boolean;
}

const CARD = 'creditCard';

const LAYOUTS: Layout[] = [
  { bank: 'Chase', has: ['details', 'posting date', 'check or slip'], type: 'checking', spending: 'negative' },
  {
    bank: 'Chase',
    has: ['transaction date', 'post date', 'category', 'type', 'amount'],
    type: CARD,
    spending: 'negative',
  },
  { bank: 'Chase', has: ['type', 'trans date', 'post date', 'amount'], type: CARD, spending: 'negative' },
  { bank: 'Bank of America', has: ['date', 'description', 'amount', 'running bal'], only: true, type: 'checking' },
  {
    bank: 'Bank of America',
    has: ['posted date', 'reference number', 'payee', 'address'],
    type: CARD,
    spending: 'negative',
  },
  { bank: 'Wells Fargo', has: ['date', 'description', 'amount', 'check', 'status'], only: true, spending: 'negative' },
  { bank: 'Capital One', has: ['posted date', 'card no', 'debit', 'credit'], type: CARD },
  { bank: 'Capital One', has: ['account number', 'transaction description', 'transaction amount'], type: 'checking' },
  { bank: 'Citi', has: ['status', 'date', 'description', 'debit', 'credit'], only: true },
  { bank: 'Amex', has: ['appears on your statement as'], type: CARD, spending: 'positive' },
  { bank: 'Amex', has: ['card member', 'amount'], type: CARD, spending: 'positive' },
  { bank: 'Discover', has: ['trans date', 'post date', 'amount', 'category'], type: CARD, spending: 'positive' },
  { bank: 'Apple', has: ['clearing date', 'merchant', 'amount'], type: CARD, spending: 'positive' },
  { bank: 'Barclays', has: ['transaction date', 'amount'], title: /barclays/i, type: CARD, spending: 'negative' },
  { bank: 'U.S. Bank', has: ['date', 'transaction', 'name', 'memo', 'amount'], only: true, spending: 'negative' },
  {
    bank: 'USAA',
    has: ['date', 'description', 'original description', 'category', 'amount', 'status'],
    only: true,
    spending: 'negative',
  },
  {
    bank: 'Ally',
    has: ['date', 'time', 'amount', 'type', 'description'],
    only: true,
    type: 'checking',
    spending: 'negative',
  },
  { bank: 'Schwab', has: ['check number', 'withdrawal', 'deposit', 'running balance'], type: 'checking' },
  { bank: 'Navy Federal', has: ['credit debit indicator', 'type group'] },
  {
    bank: 'SoFi',
    has: ['date', 'description', 'type', 'amount', 'current balance', 'status'],
    only: true,
    type: 'checking',
  },
  { bank: 'TD Bank', has: ['bank rtn', 'account running balance'], type: 'checking' },
  { bank: 'Fidelity', has: ['run date', 'action'], type: 'checking', spending: 'negative', text: 'action' },
  { bank: 'Venmo', has: ['datetime', 'amount total'], wallet: true },
  { bank: 'Cash App', has: ['net amount', 'asset type'], wallet: true },
  { bank: 'PayPal', has: ['gross', 'fee', 'net'], wallet: true },
  { bank: 'PayPal', has: ['time zone', 'receipt id'], wallet: true },
];

/** With no headings, and a star in its third column. */
const STARRED: Layout = { bank: 'Wells Fargo', has: [], spending: 'negative' };

/** Boilerplate that a bank puts in every memo. */
export const BOILERPLATE = /Download from usbank\.com\.?/i;

export function layoutOf(headings: readonly string[], title: string, firstRow: readonly string[]): Layout | undefined {
  const hasBalance = headings.some((heading) => meaningOf(heading)?.role === 'balance');
  const plain = new Set(headings.map(plainHeading).filter(Boolean));
  if (!plain.size) return firstRow[2] === '*' ? STARRED : undefined;
  return LAYOUTS.find(
    (layout) =>
      layout.has.every((heading) => plain.has(heading)) &&
      !(layout.type === CARD && hasBalance) &&
      (!layout.only || plain.size === layout.has.length) &&
      (layout.title?.test(title) ?? true),
  );
}
