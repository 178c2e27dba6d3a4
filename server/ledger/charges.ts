// A transaction as it is compared with another, whichever source told it.
import type { Day } from '../../core/days';
import { foldText, remembering } from '../../core/text';
import type { BankTransaction } from '../providers/bankProvider';
import type { FeedRow } from './drafts';

export interface Charge<Owner = unknown> {
  accountId: string;
  amountCents: number;
  merchant: string;
  bankText: string | null;
  date: Day;
  pending: boolean;
  /** The bank has removed it. */
  gone: boolean;
  /** What it stands for. */
  owner: Owner;
}

export function chargeOfRow<Owner>(row: FeedRow, owner: Owner, accountId = row.account_id): Charge<Owner> {
  const { amount_cents: amountCents, merchant, bank_text: bankText, date } = row;
  const [pending, gone] = [row.pending === 1, row.released_from !== null];
  return { accountId, amountCents, merchant, bankText, date, pending, gone, owner };
}

export function chargeOfItem<Owner>(
  item: BankTransaction,
  owner: Owner,
  accountId: string,
  gone = false,
): Charge<Owner> {
  const { amountCents, merchant, bankText, date, pending } = item;
  return { accountId, amountCents, merchant, bankText, date, pending, gone, owner };
}

export const merchantKey = remembering((merchant: string): string => foldText(merchant).replace(/\s+/g, ' '));

/** Equal for charges on one account with equal date, amount and merchant. */
export const twinKey = ({ accountId, date, amountCents, merchant }: Charge): string =>
  `${accountId} ${date} ${amountCents} ${merchantKey(merchant)}`;

/** The first and the last day, or undefined when there are none. */
export function spanOf(dated: Iterable<{ date: Day }>): { from: Day; through: Day } | undefined {
  let span: { from: Day; through: Day } | undefined;
  for (const { date } of dated) {
    span ??= { from: date, through: date };
    if (date < span.from) span.from = date;
    if (date > span.through) span.through = date;
  }
  return span;
}
