// Decides what a connection's list of accounts means for the accounts that the member already has. Pure.
import { isSpendingType } from '../../core/accounts/counting';
import { type Day, shiftDay } from '../../core/days';
import { balanceOf, readingOf } from '../banks/balances';
import { toFlag } from '../db/columns';
import type { AccountRow, SharedAccountRow } from '../db/tables/ledger';
import type { BankAccount } from '../providers/bankProvider';
import { takePairs } from './pairing';

interface AccountsInput {
  institution: { id: string; member_id: string };
  listed: readonly BankAccount[];
  /** The member's accounts at this bank, through any login, and who shares them. */
  known: readonly AccountRow[];
  shares: readonly SharedAccountRow[];
  /** The other logins that are waiting for the member to sign in again. */
  lapsedIds: ReadonlySet<string>;
  today: Day;
  newId: () => string;
}

export interface AccountsPlan {
  /** Every account that this connection feeds, or fed until now. */
  rows: AccountRow[];
  /** This connection's shares, and one for each login that it takes an account from. */
  shares: SharedAccountRow[];
  /** The provider's ids of the accounts that it starts to feed. */
  joining: string[];
}

/** Banks report a purchase days after its date. */
const DAYS_STILL_NEWS = 7;

type Named = Pick<BankAccount, 'name' | 'mask'>;

/** How one account is recognised under two connections to a bank. */
export const accountLabel = ({ name, mask }: Named): string => `${mask ?? ''} ${name.toLowerCase()}`;

export function planAccounts(input: AccountsInput): AccountsPlan {
  const { institution, today } = input;
  const plan: AccountsPlan = { rows: [], shares: [], joining: [] };
  const matches = matchAccounts(input);
  const share = (institution_id: string, provider_account_id: string, { id, member_id }: AccountRow): number =>
    plan.shares.push({ institution_id, provider_account_id, account_id: id, member_id });

  for (const listed of input.listed) {
    let row = matches.get(listed);
    const ours = row?.institution_id === institution.id;
    if (row && !ours && !row.closed) {
      if (!input.lapsedIds.has(row.institution_id)) {
        share(institution.id, listed.id, row);
        continue;
      }
      if (row.provider_account_id) share(row.institution_id, row.provider_account_id, row);
    }
    if (!row || !ours || row.provider_account_id !== listed.id) {
      plan.joining.push(listed.id);
      // A login that was already sharing the account takes over mid-stream, so recent items are still news.
      const midStream = input.shares.some(isShareOf(institution.id, listed));
      const quiet_through = midStream ? (row?.quiet_through ?? shiftDay(today, -DAYS_STILL_NEWS - 1)) : today;
      row = row ? { ...row, generation: row.generation + 1, quiet_through } : newAccount(input, listed);
    } else if (row.closed) {
      // What happened while it was not listed is not news.
      row = { ...row, quiet_through: row.quiet_through ?? shiftDay(today, -1) };
    }
    plan.rows.push({ ...described(row, listed), institution_id: institution.id });
  }

  const stillListed = new Set(matches.values());
  for (const row of input.known) {
    if (row.institution_id !== institution.id || stillListed.has(row)) continue;
    const heir = input.shares.find((each) => each.account_id === row.id && each.institution_id !== institution.id);
    plan.rows.push(
      heir ? { ...row, institution_id: heir.institution_id, provider_account_id: '' } : { ...row, closed: 1 },
    );
  }
  return plan;
}

const isShareOf =
  (institutionId: string, listed: BankAccount) =>
  (share: SharedAccountRow): boolean =>
    share.institution_id === institutionId && share.provider_account_id === listed.id;

/** By the provider's id where we know it, and otherwise by name and mask, this login's own accounts first. */
function matchAccounts({ institution, listed, known, shares }: AccountsInput): Map<BankAccount, AccountRow> {
  const isOurs = (row: AccountRow): boolean => row.institution_id === institution.id;
  const unmatched = new Set(listed);
  const free = new Set([...known].sort((one, other) => +isOurs(other) - +isOurs(one) || one.closed - other.closed));
  const idHere = (row: AccountRow): string =>
    shares.find((share) => share.institution_id === institution.id && share.account_id === row.id)
      ?.provider_account_id ?? (isOurs(row) ? row.provider_account_id : '');
  return new Map([
    ...takePairs(unmatched, free, ({ id }) => id, idHere),
    ...takePairs(
      unmatched,
      free,
      (account) => `${account.type} ${accountLabel(account)}`,
      (row) => `${row.type} ${accountLabel(row)}`,
    ),
    ...takePairs(unmatched, free, accountLabel, accountLabel),
  ]);
}

function newAccount({ institution, today, newId }: AccountsInput, listed: BankAccount): AccountRow {
  return {
    id: newId(),
    member_id: institution.member_id,
    institution_id: institution.id,
    provider_account_id: listed.id,
    name: listed.name,
    mask: listed.mask,
    type: listed.type,
    type_chosen: 0,
    balance_cents: null,
    debt: toFlag(listed.debt),
    current_cents: null,
    available_cents: null,
    held_cents: 0,
    included: 1,
    alerts_muted: 0,
    closed: 0,
    foreign_currency: 0,
    linked_on: today,
    quiet_through: today,
    generation: 0,
    updated_at: 0,
  };
}

function described(row: AccountRow, listed: BankAccount): AccountRow {
  const foreign = listed.currency === null ? row.foreign_currency : toFlag(listed.currency !== 'USD');
  const type = foreign ? 'other' : row.type_chosen ? row.type : listed.type;
  return {
    ...row,
    provider_account_id: listed.id,
    name: listed.name,
    mask: listed.mask,
    type,
    included: isSpendingType(type) ? row.included : 0,
    closed: 0,
    foreign_currency: foreign,
  };
}

/** `listed` is missing for an account that the bank no longer lists. */
export function withBalance(row: AccountRow, listed: BankAccount | undefined, heldCents: number): AccountRow {
  const read = { ...row, ...(listed && readingOf(listed, heldCents)) };
  return { ...read, balance_cents: row.foreign_currency ? null : balanceOf(read) };
}
