import { use, useEffect, useMemo, useSyncExternalStore } from 'react';
import type { PushReceiver } from '../../../core/alerts/pushChannel';
import { ToastsCoveredContext } from '../../contexts/ToasterContext';
import { openAlertTarget } from '../../navigation/openAlertTarget';
import { AlertDesk } from '../../services/alerts/alertDesk';
import { inFront } from '../../services/alerts/inFront';
import { listenForAlerts } from '../../services/alerts/listen';
import type { Alert } from '../../types/alerts';
import { useMemberScope } from '../members/useSession';

/** The alerts to show as toasts. They wait while the member could not see them. */
export function useIncomingAlerts(receiver?: PushReceiver): { alerts: Alert[]; dismiss: (id: string) => void } {
  const scope = useMemberScope();
  const desk = useMemo(() => new AlertDesk(scope), [scope]);
  useEffect(() => listenForAlerts(desk, receiver, openAlertTarget), [desk, receiver]);

  const { alerts, dismiss } = desk.toasts;
  const waiting = useSyncExternalStore(alerts.subscribe, alerts.get);
  const visible = useSyncExternalStore(inFront.subscribe, inFront.get);
  const covered = use(ToastsCoveredContext);
  return { alerts: visible && !covered ? waiting : [], dismiss };
}
