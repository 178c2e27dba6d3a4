// Decides what a connection's list of accounts means, going by the provider's ids alone. Pure.
import { isSpendingType } from '../../core/accounts/counting';
import { type Day, shiftDay } from '../../core/days';
import { type Millis, toFlag } from '../db/columns';
import type { Row } from '../db/tables';
import type { AccountRow, SharedAccountRow } from '../db/tables/ledger';
import type { HoldingRows } from '../members/holdings';
import type { BankAccount } from '../providers/bankProvider';
import { readingOf, withBalance } from './balances';
import { newAccount } from './newAccount';

export interface AccountListing {
  login: Row<'institutions'>;
  listed: readonly BankAccount[];
  /** When the provider read it at the bank. */
  asOf: Millis;
}

interface AccountsInput extends AccountListing, HoldingRows {
  /** How many new accounts the member has room for. Any more are passed over. */
  room: number;
  today: Day;
  now: Millis;
  newId: () => string;
}

export interface AccountsPlan {
  /** Every account that this connection feeds, or fed until now. */
  rows: AccountRow[];
  /** This connection's shares, and one for each login that it takes an account from. */
  shares: SharedAccountRow[];
  /** The provider's ids of the accounts that it starts to feed. */
  joining: string[];
  /** The ids of those that came with a balance. */
  freshIds: Set<string>;
}

/** Banks report a purchase days after its date. */
const DAYS_STILL_NEWS = 7;

/** For an account that goes on under new ids, where what the old ones had not brought yet is still news. */
export const quietMidStream = (account: AccountRow, today: Day): Day =>
  account.quiet_through ?? shiftDay(today, -DAYS_STILL_NEWS - 1);

/** The login that feeds an account, as one that only shares it. */
export function shareOf({ id, member_id, institution_id, provider_account_id }: AccountRow): SharedAccountRow {
  return { account_id: id, member_id, institution_id, provider_account_id };
}

/** A joint account passes to another login that lists it. */
export function handedOver(account: AccountRow, shares: readonly SharedAccountRow[]): AccountRow | undefined {
  const heir = shares.find((each) => each.account_id === account.id && each.institution_id !== account.institution_id);
  return heir && { ...account, institution_id: heir.institution_id, provider_account_id: '' };
}

export const asClosed = (account: AccountRow, now: Millis): AccountRow => ({
  ...account,
  closed: 1,
  closed_at: account.closed_at ?? now,
});

export function planAccounts(input: AccountsInput): AccountsPlan {
  const { login, accounts, shares, today, now } = input;
  const plan: AccountsPlan = { rows: [], shares: [], joining: [], freshIds: new Set() };
  const unlisted = new Set(accounts.filter(({ institution_id }) => institution_id === login.id));
  const hasLapsed = (row: AccountRow): boolean =>
    input.logins.some(({ id, status }) => id === row.institution_id && status === 'needsReauth');
  let { room } = input;

  for (const listed of input.listed) {
    const here = { institution_id: login.id, provider_account_id: listed.id };
    const isHere = (each: AccountRow | SharedAccountRow): boolean =>
      each.institution_id === login.id && each.provider_account_id === listed.id;
    const share = shares.find(isHere);
    let row = accounts.find((each) => isHere(each) || each.id === share?.account_id);
    if (row) unlisted.delete(row);

    if (!row) {
      if (room-- <= 0) continue;
      const { name, mask, type } = listed;
      const given = { id: input.newId(), member_id: login.member_id, ...here, name, mask, type };
      row = { ...newAccount(given, accounts, today, now), debt: toFlag(listed.debt), quiet_through: today };
      plan.joining.push(listed.id);
    } else if (!isHere(row)) {
      const isAnothers = row.institution_id !== login.id && !row.closed;
      if (isAnothers && !hasLapsed(row)) {
        plan.shares.push({ ...shareOf(row), ...here });
        continue;
      }
      if (isAnothers && row.provider_account_id) plan.shares.push(shareOf(row));
      row = { ...row, ...here, generation: row.generation + 1, quiet_through: quietMidStream(row, today) };
      plan.joining.push(listed.id);
    } else if (row.closed) {
      // What happened while it was not listed is not news.
      row = { ...row, quiet_through: row.quiet_through ?? shiftDay(today, -1) };
    }
    const reading = readingOf(listed, input.asOf);
    if (reading) plan.freshIds.add(row.id);
    plan.rows.push(withBalance({ ...described(row, listed), ...reading }));
  }

  for (const row of unlisted) plan.rows.push(handedOver(row, shares) ?? asClosed(row, now));
  return plan;
}

function described(row: AccountRow, listed: BankAccount): AccountRow {
  const foreign = listed.currency === null ? row.foreign_currency : toFlag(listed.currency !== 'USD');
  const type = foreign ? 'other' : row.type_chosen ? row.type : listed.type;
  return {
    ...row,
    name: listed.name,
    mask: listed.mask,
    type,
    bank_type: listed.type,
    included: isSpendingType(type) ? row.included : 0,
    closed: 0,
    closed_at: null,
    foreign_currency: foreign,
  };
}
