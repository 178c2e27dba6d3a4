import { type Day, shiftDay } from '../../core/days';
import { toFlag } from '../db/columns';
import type { Row } from '../db/tables';
import type { AccountRow } from '../db/tables/ledger';
import type { BankTransaction } from '../providers/bankProvider';
import type { Report } from './foldChanges';

/** The columns of a transaction that its source decides. */
export const FEED_COLUMNS = [
  'account_id',
  'provider_txn_id',
  'hold_txn_id',
  'generation',
  'amount_cents',
  'merchant',
  'date',
  'pending',
  'state',
  'released_from',
  'alert_spent',
  'bank_text',
  'category',
  'earlier_amount_cents',
  'earlier_pending',
] as const;

export type FeedRow = Pick<Row<'transactions'>, 'id' | 'arrival' | 'created_at' | (typeof FEED_COLUMNS)[number]>;

/** All that a plan knows of an account. */
export const FED_ACCOUNT_COLUMNS = [
  'id',
  'provider_account_id',
  'closed',
  'alerts_muted',
  'linked_on',
  'quiet_through',
  'generation',
] as const;

export type FedAccount = Pick<AccountRow, (typeof FED_ACCOUNT_COLUMNS)[number]>;

/** A transaction while a plan works on it. */
export interface Draft {
  row: FeedRow;
  /** Null when it is new. */
  stored: FeedRow | null;
  account: FedAccount;
  /** Where the batch first mentioned it. */
  position: number;
}

export interface Arrival extends Report {
  account: FedAccount;
  reviewFrom: Day;
}

const DAYS_OF_RECENT_HISTORY = 7;

/** It is known only under an earlier connection's id. */
export const isInherited = ({ row, account }: Draft): boolean => row.generation < account.generation;

export const isQuiet = ({ quiet_through }: FedAccount, date: Day): boolean =>
  quiet_through !== null && date <= quiet_through;

/** Anything dated earlier arrives as reviewed. */
export const firstDayToReview = ({ linked_on }: FedAccount): Day => shiftDay(linked_on, -DAYS_OF_RECENT_HISTORY);

export const byPosition = (one: Draft, other: Draft): number => one.position - other.position;

export function draftOf(stored: FeedRow, account: FedAccount): Draft {
  return { row: { ...stored }, stored, account, position: Number.MAX_SAFE_INTEGER };
}

/** Its id, arrival and time are given once the plan is whole. */
export function newDraft(arrival: Arrival): Draft {
  const { account, position } = arrival;
  const first = arrival.hold ?? arrival.item;
  const old = first.date < arrival.reviewFrom;
  const row: FeedRow = {
    id: '',
    arrival: 0,
    created_at: 0,
    account_id: account.id,
    provider_txn_id: first.id,
    hold_txn_id: first.pendingId,
    generation: account.generation,
    amount_cents: first.amountCents,
    merchant: first.merchant,
    date: first.date,
    pending: toFlag(first.pending),
    state: old ? 'reviewed' : 'toReview',
    released_from: null,
    alert_spent: toFlag(old || isQuiet(account, first.date)),
    bank_text: first.bankText,
    category: first.category,
    earlier_amount_cents: null,
    earlier_pending: null,
  };
  const draft = { row, stored: null, account, position };
  if (arrival.hold) revise(draft, arrival);
  return draft;
}

/** Takes the bank's latest word and keeps all that the member did. */
export function revise(draft: Draft, { item, account, position }: Arrival): void {
  const { row } = draft;
  draft.position = Math.min(draft.position, position);
  if (item.pending && !row.pending) return rememberHold(row, item);
  draft.account = account;
  if (item.amountCents !== row.amount_cents) {
    row.earlier_amount_cents = row.amount_cents;
    row.earlier_pending = row.pending;
  }
  const replacesHold = row.pending && (!item.pending || row.provider_txn_id !== item.id);
  row.hold_txn_id = item.pendingId ?? (replacesHold ? row.provider_txn_id : row.hold_txn_id);
  row.provider_txn_id = item.id;
  row.account_id = account.id;
  row.generation = account.generation;
  row.amount_cents = item.amountCents;
  row.merchant = item.merchant;
  row.date = item.date;
  row.pending = toFlag(item.pending);
  row.bank_text = item.bankText;
  row.category = item.category;
  row.state = row.released_from ?? row.state;
  row.released_from = null;
}

/** What has posted never goes back to pending, even when a slower connection still shows the hold. */
function rememberHold(row: FeedRow, hold: BankTransaction): void {
  if (hold.id !== row.provider_txn_id) row.hold_txn_id = hold.id;
}

/** A stored row as if its bank were telling it now. */
export function arrivalOf(row: FeedRow, account: FedAccount): Arrival {
  const item: BankTransaction = {
    id: row.provider_txn_id,
    accountId: account.provider_account_id,
    pendingId: row.hold_txn_id,
    amountCents: row.amount_cents,
    merchant: row.merchant,
    date: row.date,
    pending: row.pending === 1,
    bankText: row.bank_text,
    category: row.category,
  };
  return { item, hold: null, position: Number.MAX_SAFE_INTEGER, account, reviewFrom: row.date };
}

export function release({ row }: Draft): void {
  row.released_from ??= row.state;
  row.state = 'reviewed';
}
