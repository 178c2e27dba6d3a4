// The whole app under jest-expo, against the stand-in server. Both are cleared after each test.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { App } from '../../App';
import type { TestMember } from '../../server/testing/client';
import type * as StandInModule from '../../server/testing/standIn';
import { writeSession } from '../services/storedSession';

// The server runs in this process but outside jest's sandbox, whose globals are a phone's.
const nodeRequire = process.getBuiltinModule('node:module').createRequire(__filename);
nodeRequire('tsx/cjs');
const standIns: typeof StandInModule = nodeRequire('../../server/testing/standIn.ts');

const RealDate = Date;
let running: StandInModule.StandIn | undefined;

/** Starts the stand-in, and sets the phone's clock to follow its clock. */
export async function startServer(options?: StandInModule.StandInOptions) {
  const server = (running = await standIns.startStandIn(options));
  process.env.EXPO_PUBLIC_API_URL = server.url;
  globalThis.Date = new Proxy(RealDate, {
    construct: (target, parts) => Reflect.construct(target, parts.length ? parts : [server.now()]),
    get: (target, key) => (key === 'now' ? server.now : Reflect.get(target, key)),
  });
  return server;
}

/** Opens the app with what the device has stored, closing it first if it is open. Given a member, signed in as them. */
export async function openApp(me?: TestMember, props: ComponentProps<typeof App> = {}) {
  await closeApp();
  if (me)
    await writeSession({ token: me.token, member: { id: me.id, email: me.email, role: me.role }, onboarding: false });
  render(<App {...props} />);
  await act(async () => {});
}

export const closeApp = () => cleanupAsync();

export async function tap(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

export const openTab = (name: string) => tap(new RegExp(`^${name}`), 'tab');

// A whole app updates on replies and timers, at moments that no `act` can wrap.
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

afterEach(async () => {
  await closeApp();
  await running?.stop();
  running = undefined;
  globalThis.Date = RealDate;
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});
