import type { Member, Settings } from '../../core/api';
import { toFlag } from '../db/columns';
import type { Row } from '../db/tables';

type MemberRow = Row<'members'>;
type Bookkeeping = 'revision' | 'ledger_revision' | 'last_arrival' | 'last_message' | 'to_review_count';
type SettingsColumns = Omit<MemberRow, keyof Member | Bookkeeping | 'password_hash' | 'created_at'>;

export const FIRST_SETTINGS: Settings = {
  notifyOut: true,
  notifyIn: true,
  notifyMinAmountCents: 0,
  hideAlertDetails: false,
  quietHours: null,
  billWindow: 'next30',
  payday: null,
  subtractCards: true,
  subtractBills: true,
  countUntilPaid: false,
  cushionCents: 0,
  timeZone: 'UTC',
  pushToken: null,
};

export const memberOf = ({ id, email, role }: MemberRow): Member => ({ id, email, role });

export function settingsOf(row: SettingsColumns): Settings {
  return {
    notifyOut: row.notify_out === 1,
    notifyIn: row.notify_in === 1,
    notifyMinAmountCents: row.notify_min_amount_cents,
    hideAlertDetails: row.hide_alert_details === 1,
    quietHours: row.quiet_start && row.quiet_end ? { start: row.quiet_start, end: row.quiet_end } : null,
    billWindow: row.bill_window,
    payday: row.payday_date && row.payday_every ? { date: row.payday_date, every: row.payday_every } : null,
    subtractCards: row.subtract_cards === 1,
    subtractBills: row.subtract_bills === 1,
    countUntilPaid: row.count_until_paid === 1,
    cushionCents: row.cushion_cents,
    timeZone: row.time_zone,
    pushToken: row.push_token,
  };
}

export function settingsColumns(settings: Settings): SettingsColumns {
  return {
    notify_out: toFlag(settings.notifyOut),
    notify_in: toFlag(settings.notifyIn),
    notify_min_amount_cents: settings.notifyMinAmountCents,
    hide_alert_details: toFlag(settings.hideAlertDetails),
    quiet_start: settings.quietHours?.start ?? null,
    quiet_end: settings.quietHours?.end ?? null,
    bill_window: settings.billWindow,
    payday_date: settings.payday?.date ?? null,
    payday_every: settings.payday?.every ?? null,
    subtract_cards: toFlag(settings.subtractCards),
    subtract_bills: toFlag(settings.subtractBills),
    count_until_paid: toFlag(settings.countUntilPaid),
    cushion_cents: settings.cushionCents,
    time_zone: settings.timeZone,
    push_token: settings.pushToken,
  };
}
