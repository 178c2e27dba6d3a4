import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import { createStore } from '../../utils/store';
import { followRevisions } from './liveScreens';

beforeEach(() => void jest.useFakeTimers());
afterEach(async () => {
  jest.useRealTimers();
  await AsyncStorage.clear();
});

const settle = (ms = 1500) => jest.advanceTimersByTimeAsync(ms);

/** A device that has heard revision 10 and fetched what is on screen. */
async function device() {
  const state = createStore({ accepted: [], waiting: [] });
  const refresh = jest.fn(async () => {});
  const scope: any = {
    member: { id: 'me' },
    queue: { state },
    queries: new QueryClient(),
    signal: new AbortController().signal,
    refresh,
  };
  const { hear } = followRevisions(scope);
  hear(10);
  await settle();
  refresh.mockClear();
  const swipe = () => state.set({ ...state.get(), waiting: [{}] });
  const accept = () => state.set({ accepted: [...state.get().accepted, {}], waiting: [] });
  return { scope, hear, refresh, swipe, accept };
}

test('the device’s own changes fetch nothing, whether the reply or the news comes first', async () => {
  const { hear, refresh, swipe, accept } = await device();
  for (let revision = 11; revision < 31; revision++) {
    swipe();
    for (const event of revision % 2 ? [accept, hear] : [hear, accept]) {
      event(revision);
      await settle(60);
    }
  }
  await settle();
  expect(refresh).not.toHaveBeenCalled();
});

test('another device’s change among them is fetched', async () => {
  const { hear, refresh, swipe, accept } = await device();
  swipe();
  accept();
  hear(12);
  await settle();
  expect(refresh).toHaveBeenCalledTimes(1);
});

test('a change that is stuck, or that had nothing to do, hides no other', async () => {
  const { hear, refresh, swipe, accept } = await device();
  accept();
  await settle(3000);
  swipe();
  hear(11);
  await settle();
  expect(refresh).toHaveBeenCalledTimes(1);
});

test('a burst of changes is fetched a few times, the last after its end', async () => {
  const { hear, refresh } = await device();
  for (let revision = 11; revision <= 60; revision++) {
    await settle(20);
    hear(revision);
  }
  const during = refresh.mock.calls.length;
  await settle();
  expect([during, refresh.mock.calls.length]).toEqual([3, 4]);
});

test('at the next start only a revision that differs is fetched, also one that a restored backup put back', async () => {
  const { scope, refresh } = await device();
  for (const [revision, fetches] of [
    [10, 0],
    [7, 1],
  ]) {
    followRevisions(scope).hear(revision);
    await settle();
    expect(refresh).toHaveBeenCalledTimes(fetches);
  }
});
