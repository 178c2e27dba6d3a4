// Connects the open app to its push channel, its snapshot and the system.
import type { PushReceiver } from '../../../core/alerts/pushChannel';
import type { AlertTarget } from '../../types/alerts';
import { putSettings } from '../api/settings';
import type { MemberScope } from '../memberScope';
import type { AlertPresenter } from './alertPresenter';
import { shareWithBackgroundTask } from './backgroundTask';
import { followRevisions } from './liveScreens';
import { notifier } from './notifier';
import { createOutboxReceiver } from './outboxReceiver';
import { oneAtATime } from './oneAtATime';
import { knownPermission } from './permission';

/** Returns the function that stops it. */
export function listenForAlerts(
  presenter: AlertPresenter,
  given: PushReceiver | undefined,
  open: (target: AlertTarget) => void,
): () => void {
  const { scope } = presenter;
  const revisions = followRevisions(scope);
  const receiver = given ?? createOutboxReceiver({ ...scope, onRevision: revisions.hear });
  const stops = [
    notifier.onTap((tap) => void presenter.takeTap(tap, () => open(tap.target))),
    followSnapshot(presenter),
    storeToken(scope, receiver),
    shareWithBackgroundTask(presenter),
    // Only the outbox reports revisions. On another channel, a message is the one sign of a change.
    receiver.onReceive((messages, missed) =>
      presenter.receive(messages, missed).finally(() => given && void scope.refresh()),
    ),
    revisions.stop,
  ];
  return () => stops.forEach((stop) => stop());
}

function followSnapshot(presenter: AlertPresenter): () => void {
  const { snapshots, queue } = presenter.scope;
  // The next change tries again, and the server's message covers a reminder that could not be scheduled.
  const follow = oneAtATime(() => presenter.followSnapshot());
  follow();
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
