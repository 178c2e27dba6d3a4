// React Native's own mock of AppState never changes. With this one, a test can leave the app and come back.
import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(state: AppStateStatus) => void>();

beforeEach(() => {
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });
});

export async function moveAppTo(state: 'active' | 'background') {
  AppState.currentState = state;
  await act(async () => [...listeners].forEach((listener) => listener(state)));
}
