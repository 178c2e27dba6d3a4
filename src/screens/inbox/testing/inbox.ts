import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { Transaction } from '../../../../core/inbox/api';
import type { TestMember } from '../../../../server/testing/client';
import { checkConnection } from '../../../services/connection';
import { openApp, openTab, startServer } from '../../../testing/phone';

/** A member with "Shop 1" to "Shop `count`" to review, the highest on top. */
export async function memberWithShops(count: number) {
  const server = await startServer();
  const { me, pine } = await server.linkedMember({
    history(bank) {
      for (let shop = 1; shop <= count; shop += 1) bank.add('card', -5_00, `Shop ${shop}`, { past: true });
    },
  });

  async function goOffline() {
    const reconnect = server.faults.cutOff();
    await waitFor(async () => {
      await checkConnection();
      expect(onlineManager.isOnline()).toBe(false);
    });
    return reconnect;
  }

  return { server, me, pine, goOffline };
}

export async function openInbox(me?: TestMember) {
  await openApp(me);
  await openTab('Inbox');
}

export const rowName = (merchant: string) => new RegExp(`^${merchant}, `);
export const findRow = (merchant: string) => screen.findByLabelText(rowName(merchant));
/** Not `toBeNull`, which spends seconds printing the element each time that it is still there. */
export const untilGone = (query: () => unknown) => waitFor(() => expect(Boolean(query())).toBe(false));
export const seeNoRow = (merchant: string) => untilGone(() => screen.queryByLabelText(rowName(merchant)));

export async function press(label: string | RegExp) {
  const control = await screen.findByLabelText(label);
  await act(async () => void fireEvent.press(control));
}

/** Drags a row `by` points, to the right unless negative. */
export async function swipe(merchant: string, by = 200, ending: State = State.END) {
  const id = (await findRow(merchant)).props.id.replace('row-', '');
  await act(async () => {
    fireGestureHandler(getByGestureTestId(`swipe-${id}`), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: by / 2 },
      { state: State.ACTIVE, translationX: by },
      { state: ending, translationX: by, velocityX: 0 },
    ]);
  });
}

export async function review(...merchants: string[]) {
  for (const merchant of merchants) {
    await swipe(merchant);
    await seeNoRow(merchant);
  }
}

export const pullToRefresh = () => act(async () => void fireEvent(screen.getByTestId('transactions'), 'refresh'));

export async function search(text: string) {
  if (screen.queryByLabelText('Search')) await press('Search');
  fireEvent.changeText(screen.getByLabelText(/^Search by/), text);
}

export async function onServer(me: TestMember, query: string): Promise<Transaction[]> {
  return (await me.call('GET', `/transactions?${query}`)).items;
}

export const serverHasReviewed = (me: TestMember, ...merchants: string[]) =>
  waitFor(async () =>
    expect((await onServer(me, 'state=reviewed')).map(({ merchant }) => merchant)).toEqual(merchants),
  );
