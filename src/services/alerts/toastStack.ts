import { replaceEqualDeep } from '@tanstack/react-query';
import type { PushMessage } from '../../../core/alerts/api';
import type { Alert } from '../../types/alerts';
import { alertsFor } from '../../utils/alertWords';
import { createStore, type Readable } from '../../utils/store';

interface ToastStack {
  alerts: Readable<Alert[]>;
  add(messages: readonly PushMessage[]): void;
  dismiss(alertId: string): void;
}

/** The messages on screen as toasts. A fourth folds them all into one summary. */
export function createToastStack(hidesDetails: () => boolean): ToastStack {
  const alerts = createStore<Alert[]>([]);
  let messages: readonly PushMessage[] = [];

  function keep(next: readonly PushMessage[]): void {
    messages = next;
    // A toast that stays keeps its identity, and so its timer.
    const before = new Map(alerts.get().map((alert) => [alert.id, alert]));
    alerts.set(alertsFor(messages, hidesDetails()).map((alert) => replaceEqualDeep(before.get(alert.id), alert)));
  }

  return {
    alerts,
    add: (more) => keep([...messages, ...more]),
    dismiss(alertId) {
      if (!alerts.get().some(({ id }) => id === alertId)) return;
      keep(alerts.get().length === 1 ? [] : messages.filter(({ id }) => id !== alertId));
    },
  };
}
