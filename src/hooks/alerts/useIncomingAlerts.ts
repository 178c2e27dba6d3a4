import { use, useEffect, useSyncExternalStore } from 'react';
import type { PushReceiver } from '../../../core/alerts/pushChannel';
import { MemberScopeContext } from '../../contexts/MemberProvider';
import { openAlertTarget } from '../../navigation/openAlertTarget';
import { presenterOf } from '../../services/alerts/alertPresenter';
import { inFront } from '../../services/alerts/inFront';
import { listenForAlerts } from '../../services/alerts/listen';
import type { ToastStack } from '../../services/alerts/toastStack';
import type { Alert } from '../../types/alerts';
import { createStore } from '../../utils/store';
import { useMemberScope } from '../members/useSession';

const SIGNED_OUT: Omit<ToastStack, 'add'> = { alerts: createStore([]), dismiss() {} };

/** The sheets and dialogs that are open, from the bottom up. */
const layers = createStore<readonly string[]>([]);

export function useListeningForAlerts(receiver?: PushReceiver): void {
  const scope = useMemberScope();
  useEffect(() => listenForAlerts(presenterOf(scope), receiver, openAlertTarget), [scope, receiver]);
}

/** The alerts to show as toasts in this layer, where null is the page. They go to the top one, while it is in sight. */
export function useIncomingAlerts(layer: string | null): { alerts: Alert[]; dismiss: (id: string) => void } {
  const scope = use(MemberScopeContext);
  useEffect(() => {
    if (!layer) return;
    layers.set([...layers.get(), layer]);
    return () => layers.set(layers.get().filter((other) => other !== layer));
  }, [layer]);

  const { alerts, dismiss } = scope ? presenterOf(scope).toasts : SIGNED_OUT;
  const waiting = useSyncExternalStore(alerts.subscribe, alerts.get);
  const visible = useSyncExternalStore(inFront.subscribe, inFront.get);
  const onTop = useSyncExternalStore(layers.subscribe, () => (layers.get().at(-1) ?? null) === layer);
  return { alerts: visible && onTop ? waiting : [], dismiss };
}
