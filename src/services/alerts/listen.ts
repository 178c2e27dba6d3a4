// Connects the open app to its push channel, its snapshot and the system.
import type { PushReceiver } from '../../../core/alerts/pushChannel';
import type { AlertTarget } from '../../types/alerts';
import { putSettings } from '../api/settings';
import type { MemberScope } from '../memberScope';
import { otherTabs } from '../otherTabs';
import type { AlertDesk } from './alertDesk';
import { shareWithBackgroundTask } from './backgroundTask';
import { inFront } from './inFront';
import { notifier } from './notifier';
import { createOutboxReceiver, CURSOR_ENTRY } from './outboxReceiver';
import { knownPermission } from './permission';

/** Returns the function that stops it. */
export function listenForAlerts(
  desk: AlertDesk,
  given: PushReceiver | undefined,
  open: (target: AlertTarget) => void,
): () => void {
  const { scope } = desk;
  const receiver = given ?? createOutboxReceiver(scope);
  const stops = [
    notifier.onTap((tap) => void desk.takeTap(tap, () => open(tap.target))),
    followSnapshot(desk),
    storeToken(scope, receiver),
    shareWithBackgroundTask(desk),
    receiver.onReceive((messages, missed) => desk.receive(messages, missed).finally(() => void scope.refresh())),
    // A window beside the one that listens shows the same number.
    otherTabs.onStored(CURSOR_ENTRY, (present) => present && inFront.get() && void scope.refresh()),
  ];
  return () => stops.forEach((stop) => stop());
}

function followSnapshot(desk: AlertDesk): () => void {
  const { snapshots, queue } = desk.scope;
  let running = false;
  let stale = false;
  async function follow(): Promise<void> {
    stale = true;
    if (running) return;
    running = true;
    while (stale) {
      stale = false;
      // The next change tries again, and the server's message covers a reminder that could not be scheduled.
      await desk.followSnapshot().catch(() => undefined);
    }
    running = false;
  }
  void follow();
  // The zone and the permission can both change while the app is away.
  const stops = [snapshots.view, queue.state, knownPermission].map((source) => source.subscribe(follow));
  stops.push(notifier.onReturn(follow));
  return () => stops.forEach((stop) => stop());
}

/** At most one write each time the app opens, so that two devices do not keep taking the token from each other. */
function storeToken({ http, snapshots }: MemberScope, receiver: PushReceiver): () => void {
  const token = receiver.register();
  let stored = false;
  async function store(): Promise<void> {
    const pushToken = await token;
    const { snapshot, failure } = snapshots.view.get();
    if (stored || failure || !snapshot || snapshot.settings.pushToken === pushToken) return;
    stored = true;
    await putSettings(http, { pushToken }).catch(() => (stored = false));
  }
  const attempt = (): void => void store().catch(() => undefined);
  attempt();
  return snapshots.view.subscribe(attempt);
}
