import { execFileSync } from 'node:child_process';
import { chromium } from 'playwright-core';
import type { Member } from '../../core/members/api';

const QUIET_FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-quic',
  '--disable-sync',
];

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, locale: 'en-US' };

export function launchChromium(flags: string[] = []) {
  const executablePath = process.env.CHROMIUM || execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  return chromium.launch({ executablePath, args: [...QUIET_FLAGS, ...flags] });
}

export function signedInAs({ token, id, email, role }: Member & { token: string }) {
  return Object.entries({ token, session: { member: { id, email, role }, onboarding: false } }).map(
    ([name, value]) => ({
      name: `mindful/v1/device/${name}`,
      value: JSON.stringify(value),
    }),
  );
}
