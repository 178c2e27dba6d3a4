// The system starts this now and then, with or without the app. It has to be defined as the bundle loads.
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { tryToRefresh } from '../memberScope';
import { SessionKeeper } from '../sessionKeeper';
import { lastForgottenToken } from '../storedSession';
import { AlertDesk } from './alertDesk';
import { inTurn } from './inTurn';
import { readOutbox } from './outboxReceiver';

const TASK = 'catch-up-on-alerts';
/** The shortest that either system accepts. */
const INTERVAL_MINUTES = 15;

let openDesk: AlertDesk | null = null;

/** While the app is running, the task works through its desk. Returns the function that ends that. */
export function shareWithBackgroundTask(desk: AlertDesk): () => void {
  openDesk = desk;
  // With background refresh turned off, the app still catches up whenever it opens.
  registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }).catch(() => undefined);
  return () => {
    if (openDesk === desk) openDesk = null;
  };
}

async function catchUp(desk: AlertDesk): Promise<void> {
  await tryToRefresh(desk.scope);
  await desk.followSnapshot();
  await readOutbox(desk.scope, async (messages) => {
    if (!(await desk.notify(messages))) throw new Error('The messages wait for the app to open.');
  });
}

async function catchUpAlone(): Promise<void> {
  const keeper = new SessionKeeper();
  await keeper.resume();
  const state = keeper.state.get();
  if (state.status !== 'signedIn') return;
  // The member can open the app and sign out while this runs.
  const stop = lastForgottenToken.subscribe(() => state.scope.close());
  try {
    await catchUp(new AlertDesk(state.scope));
  } finally {
    stop();
    keeper.suspend();
  }
}

defineTask(TASK, async () => {
  try {
    await (openDesk ? catchUp(openDesk) : catchUpAlone());
    return BackgroundTaskResult.Success;
  } catch {
    return BackgroundTaskResult.Failed;
  } finally {
    // After a 401 the device is being cleared, and the system may freeze the app as soon as this returns.
    await inTurn(async () => undefined);
  }
});
