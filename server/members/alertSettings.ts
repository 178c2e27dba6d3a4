import type { Insertable, Selectable } from 'kysely';
import type { AlertSettings } from '../../core/alerts/api';
import { toFlag } from '../db/columns';
import type { AlertColumns } from '../db/tables/alerts';

export const FIRST_ALERT_SETTINGS: AlertSettings = {
  notifyOut: true,
  notifyIn: true,
  notifyMinAmountCents: 0,
  notifyShortfall: true,
  lowBalanceCents: null,
  hideAlertDetails: false,
  quietHours: null,
};

export function alertSettingsOf(row: Selectable<AlertColumns>): AlertSettings {
  return {
    notifyOut: row.notify_out === 1,
    notifyIn: row.notify_in === 1,
    notifyMinAmountCents: row.notify_min_amount_cents,
    notifyShortfall: row.notify_shortfall === 1,
    lowBalanceCents: row.low_balance_cents,
    hideAlertDetails: row.hide_alert_details === 1,
    quietHours: row.quiet_start && row.quiet_end ? { start: row.quiet_start, end: row.quiet_end } : null,
  };
}

export function alertColumns(settings: AlertSettings): Insertable<AlertColumns> {
  return {
    notify_out: toFlag(settings.notifyOut),
    notify_in: toFlag(settings.notifyIn),
    notify_min_amount_cents: settings.notifyMinAmountCents,
    notify_shortfall: toFlag(settings.notifyShortfall),
    low_balance_cents: settings.lowBalanceCents,
    hide_alert_details: toFlag(settings.hideAlertDetails),
    quiet_start: settings.quietHours?.start ?? null,
    quiet_end: settings.quietHours?.end ?? null,
  };
}
