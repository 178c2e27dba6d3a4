import type { Day } from '../../core/days';
import type { Millis } from '../db/columns';
import type { AccountRow } from '../db/tables/ledger';

type Given = Pick<AccountRow, 'id' | 'member_id' | 'institution_id' | 'provider_account_id' | 'name' | 'mask' | 'type'>;

/** `known` are the accounts that the member had before. */
export function newAccount(given: Given, known: readonly AccountRow[], today: Day, now: Millis): AccountRow {
  return {
    type_chosen: 0,
    bank_type: null,
    balance_cents: null,
    balance_at: null,
    debt: 0,
    current_cents: null,
    available_cents: null,
    held_cents: 0,
    overdraft_cents: 0,
    typed_cents: null,
    typed_on: null,
    typed_at: null,
    carried_cents: null,
    included: 1,
    alerts_muted: 0,
    closed: 0,
    closed_at: null,
    foreign_currency: 0,
    appeared_at: Math.max(now, ...known.map(({ appeared_at }) => appeared_at + 1)),
    apart_from: '',
    unconfirmed: 0,
    linked_on: today,
    quiet_through: null,
    generation: 0,
    updated_at: now,
    ...given,
  };
}
