// The system starts this now and then, with or without the app. It has to be defined as the bundle loads.
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { tryToRefresh } from '../memberScope';
import { SessionKeeper } from '../sessionKeeper';
import { lastForgottenToken } from '../storedSession';
import { AlertPresenter } from './alertPresenter';
import { inTurn } from './inTurn';
import { readOutbox } from './outboxReceiver';

const TASK = 'catch-up-on-alerts';
/** The shortest that either system accepts. */
const INTERVAL_MINUTES = 15;

let openPresenter: AlertPresenter | null = null;

/** While the app is running, the task works through its presenter. Returns the function that ends that. */
export function shareWithBackgroundTask(presenter: AlertPresenter): () => void {
  openPresenter = presenter;
  // With background refresh turned off, the app still catches up whenever it opens.
  registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }).catch(() => undefined);
  return () => {
    if (openPresenter === presenter) openPresenter = null;
  };
}

async function catchUp(presenter: AlertPresenter): Promise<void> {
  await tryToRefresh(presenter.scope);
  await presenter.followSnapshot();
  await readOutbox(presenter.scope, async (messages) => {
    if (!(await presenter.notify(messages))) throw new Error('The messages wait for the app to open.');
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
    await catchUp(new AlertPresenter(state.scope));
  } finally {
    stop();
    keeper.suspend();
  }
}

defineTask(TASK, async () => {
  try {
    await (openPresenter ? catchUp(openPresenter) : catchUpAlone());
    return BackgroundTaskResult.Success;
  } catch {
    return BackgroundTaskResult.Failed;
  } finally {
    // After a 401 the device is being cleared, and the system may freeze the app as soon as this returns.
    await inTurn(async () => undefined);
  }
});
