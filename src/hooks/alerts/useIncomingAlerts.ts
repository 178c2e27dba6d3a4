import { use, useEffect, useMemo, useSyncExternalStore } from 'react';
import type { PushReceiver } from '../../../core/alerts/pushChannel';
import { ToastsCoveredContext } from '../../contexts/ToasterContext';
import { openAlertTarget } from '../../navigation/openAlertTarget';
import { AlertPresenter } from '../../services/alerts/alertPresenter';
import { inFront } from '../../services/alerts/inFront';
import { listenForAlerts } from '../../services/alerts/listen';
import type { Alert } from '../../types/alerts';
import { useMemberScope } from '../members/useSession';

/** The alerts to show as toasts. They wait while the member could not see them. */
export function useIncomingAlerts(receiver?: PushReceiver): { alerts: Alert[]; dismiss: (id: string) => void } {
  const scope = useMemberScope();
  const presenter = useMemo(() => new AlertPresenter(scope), [scope]);
  useEffect(() => listenForAlerts(presenter, receiver, openAlertTarget), [presenter, receiver]);

  const { alerts, dismiss } = presenter.toasts;
  const waiting = useSyncExternalStore(alerts.subscribe, alerts.get);
  const visible = useSyncExternalStore(inFront.subscribe, inFront.get);
  const covered = use(ToastsCoveredContext);
  return { alerts: visible && !covered ? waiting : [], dismiss };
}
