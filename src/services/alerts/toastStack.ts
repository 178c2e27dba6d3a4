import { replaceEqualDeep } from '@tanstack/react-query';
import type { PushMessage } from '../../../core/alerts/api';
import type { Alert } from '../../types/alerts';
import { type AlertOfMessages, type AlertSetting, alertsFor } from '../../utils/alertWords';
import { createStore, type Readable } from '../../utils/store';

export interface ToastStack {
  alerts: Readable<Alert[]>;
  add(messages: readonly PushMessage[]): void;
  dismiss(alertId: string): void;
}

/** The messages on screen as toasts. A fourth folds them all into one summary. */
export function createToastStack(setting: () => AlertSetting): ToastStack {
  const alerts = createStore<AlertOfMessages[]>([]);
  let messages: readonly PushMessage[] = [];

  return {
    alerts,
    add(more) {
      messages = [...messages, ...more];
      // A toast that stays keeps its identity, and so its timer.
      const before = new Map(alerts.get().map((alert) => [alert.id, alert]));
      alerts.set(alertsFor(messages, setting()).map((alert) => replaceEqualDeep(before.get(alert.id), alert)));
    },
    dismiss(alertId) {
      const gone = new Set(alerts.get().find(({ id }) => id === alertId)?.messageIds);
      messages = messages.filter(({ id }) => !gone.has(id));
      alerts.set(alerts.get().filter(({ id }) => id !== alertId));
    },
  };
}
