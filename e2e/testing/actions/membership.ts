// Signing in and out, settings, alerts and support.
import type { Snapshot } from '../../../core/snapshot';
import { setRole } from '../../../server/commands/members';
import { PASSWORD, type TestMember } from '../../../server/testing/client';
import { NEWCOMER } from '../entrance';
import type { Journey, World } from './journey';

const SETTINGS = ['PUT /settings'];

async function conversations(_: Snapshot, me: TestMember) {
  const threads = await Promise.all(
    (await me.call('GET', '/support/threads')).items.map(({ id }) => me.call('GET', `/support/threads/${id}`)),
  );
  return threads
    .map(({ status, unread, messages }) => `${status} ${messages.length}${unread ? ' unread' : ''}`)
    .sort()
    .join(', ');
}

async function staffMember(world: World) {
  const me = await world.newMember();
  await setRole(world.context.db, me.email, 'staff');
  return me;
}

const ask = (me: TestMember, text: string) => me.call('POST', '/support/threads', { category: 'problem', text });

export const MEMBERSHIP: Journey[] = [
  {
    name: 'a visitor signs up, out and in',
    arrange: async (world) => ({ me: await world.newMember(), path: '/', signedOut: true }),
    look: () => '',
    actions: [
      { tap: 'Create an account', shows: 'Create your account' },
      { tap: 'Create account', type: NEWCOMER, sends: ['POST /auth/signup'], shows: 'Glad you’re here' },
      { tap: 'Skip for now', shows: 'Link an account to see your balance.' },
      { tap: 'Settings', role: 'tab' },
      { tap: 'Sign out', sends: ['POST /auth/logout'] },
      { tap: 'Forgot your password?', shows: /new password/ },
      { tap: 'Sign in', type: NEWCOMER, sends: ['POST /auth/login'], shows: 'Link an account to see your balance.' },
    ],
  },
  {
    name: 'a member changes their password, exports and leaves',
    arrange: async (world) => ({ me: (await world.linkedMember()).me, path: '/app/settings' }),
    look: () => 'signed in',
    actions: [
      { tap: 'Dark', role: 'radio' },
      { tap: 'Change password' },
      {
        tap: 'Save new password',
        type: { 'Current password': PASSWORD, 'New password': 'another quiet password' },
        sends: ['PUT /me/password'],
        shows: 'Your password is changed.',
      },
      { tap: /^Export my transactions/, opens: 'download' },
      { tap: 'Delete account' },
      { tap: 'Cancel' },
      { tap: 'Delete account' },
      {
        tap: 'Delete everything',
        sends: ['DELETE /me'],
        shows: /^Your account has been deleted/,
        leaves: 'signed out',
      },
    ],
  },
  {
    name: 'alerts are tuned and tested',
    arrange: async (world) => ({ me: (await world.linkedMember()).me, path: '/app/settings' }),
    async look({ settings, accounts }, me) {
      const on = {
        out: settings.notifyOut,
        quiet: settings.quietHours,
        muted: accounts.some(({ alertsMuted }) => alertsMuted),
      };
      const { items } = await me.call('GET', '/push/recent');
      return [...Object.keys(on).filter((name) => on[name]), ...items.map(({ kind }) => kind)].join(' ');
    },
    actions: [
      { tap: /^Alerts/ },
      { tap: 'Money out', role: 'switch', sends: SETTINGS, leaves: '' },
      { tap: /^Maple Card/, role: 'switch', sends: ['PATCH /accounts/:id'], leaves: 'muted' },
      { tap: /^Quiet hours/, role: 'switch', sends: SETTINGS, leaves: 'quiet muted' },
      { tap: 'Send a test alert', sends: ['POST /push/test'], shows: /^Test: /, leaves: 'quiet muted test' },
      { tap: 'Dismiss', hides: /^Test: / },
      { tap: 'Recent alerts', shows: /^Test: / },
    ],
  },
  {
    name: 'a member reads a reply, answers it and starts a conversation',
    async arrange(world) {
      const me = await world.newMember();
      const { id } = await ask(me, 'My card is missing.');
      await (await staffMember(world)).call('POST', `/staff/threads/${id}/messages`, { text: 'Link it again.' });
      return { me, path: '/app/support' };
    },
    look: conversations,
    actions: [
      { tap: /Link it again/, sends: ['POST /support/threads/:id/read'], leaves: 'answered 2' },
      {
        tap: 'Send reply',
        type: { Reply: 'That worked.' },
        sends: ['POST /support/threads/:id/messages'],
        shows: 'Open',
        leaves: 'open 3',
      },
      { tap: 'Back' },
      { tap: 'New message' },
      {
        tap: 'Send',
        type: { Message: 'Thank you.' },
        sends: ['POST /support/threads'],
        shows: /^Sent\./,
        leaves: 'open 1, open 3',
      },
    ],
  },
  {
    name: 'staff reply and resolve',
    async arrange(world) {
      const me = await staffMember(world);
      await ask(me, 'My number looks off.');
      return { me, path: '/app/staff' };
    },
    look: conversations,
    actions: [
      { tap: /My number looks off/ },
      {
        tap: 'Send reply',
        type: { Reply: 'We’re on it.' },
        sends: ['POST /staff/threads/:id/messages'],
        shows: 'Answered',
        leaves: 'answered 2 unread',
      },
      {
        tap: 'Mark resolved',
        sends: ['PATCH /staff/threads/:id'],
        shows: 'Marked as resolved.',
        leaves: 'resolved 2 unread',
      },
    ],
  },
];
