// Banks, accounts and statement files.
import assert from 'node:assert/strict';
import type { FileChooser, Page } from 'playwright-core';
import type { Snapshot } from '../../../core/snapshot';
import { table } from '../../../server/statements/testing/files';
import { keptAccount } from '../../../server/statements/testing/keeper';
import { eventually } from '../../../server/testing/time';
import { endVisit } from '../bankTab';
import { see } from '../browser';
import type { Journey } from './journey';

const CHANGE = ['PATCH /accounts/:id'];
const FILE = ['POST /statements'];

const accounts = (snapshot: Snapshot) =>
  snapshot.accounts
    .map(({ name, type }) => `${name} ${type}`)
    .sort()
    .join(', ');

const counts = ({ institutions, accounts: all, accountDoubts, unconfirmedAccountIds }: Snapshot) =>
  `${institutions.length} logins, ${all.length} accounts, ${accountDoubts.length + unconfirmedAccountIds.length} to ask`;

const UNCLEAR_CARD = table(
  'Date,Description,Amount',
  '03/01/2027,ORCHID FLORIST,60.00',
  '03/02/2027,BIRCH BOOKS,20.00',
);

export const ACCOUNTS: Journey[] = [
  {
    name: 'an account is kept by hand, renamed, retyped and removed',
    arrange: async (world) => ({ me: await world.newMember(), path: '/app/accounts' }),
    look: (snapshot) => `${accounts(snapshot)} ${snapshot.accounts[0]?.balanceCents ?? ''}`.trim(),
    actions: [
      { tap: 'Add from a file, or by hand' },
      { tap: 'Type a balance instead' },
      {
        tap: 'Add account',
        type: { Name: 'Jar', 'Balance today': '120' },
        sends: ['POST /accounts'],
        shows: /^Added\./,
        leaves: 'Jar checking 12000',
      },
      { tap: 'Manage Jar' },
      { tap: 'Savings', role: 'radio', sends: CHANGE, shows: /^Savings always stay out/, leaves: 'Jar savings 12000' },
      { tap: 'Rename' },
      { tap: 'Save', type: { Name: 'Tin' }, sends: CHANGE, shows: 'Rename', leaves: 'Tin savings 12000' },
      { tap: /^Update its balance/ },
      {
        tap: 'Save balance',
        type: { 'Balance today': '95' },
        sends: CHANGE,
        shows: 'Balance saved.',
        leaves: 'Tin savings 9500',
      },
      { tap: 'Manage Tin' },
      { tap: 'Remove this account' },
      {
        tap: 'Remove',
        sends: ['DELETE /accounts/:id'],
        wayBack: [{ tap: 'Manage Tin' }, { tap: 'Remove this account' }],
        shows: 'Tin was removed.',
        leaves: '',
      },
    ],
  },
  {
    name: 'a file is asked about, added and undone',
    arrange: async (world) => ({ me: await world.newMember(), path: '/app/import' }),
    look: async (snapshot, me) => `${accounts(snapshot)}, ${(await me.call('GET', '/transactions')).items.length} rows`,
    actions: [
      {
        tap: 'Choose a file',
        opens: 'filechooser',
        there: (picker: FileChooser) =>
          picker.setFiles({ name: 'card.csv', mimeType: 'text/csv', buffer: Buffer.from(UNCLEAR_CARD) }),
      },
      { tap: /^Money out/ },
      { tap: /^Credit card New account/ },
      { tap: 'Done', type: { Name: 'Visa' }, shows: 'Visa' },
      { tap: 'Add 2 transactions', sends: FILE, shows: 'Added 2 transactions.', leaves: 'Visa creditCard, 2 rows' },
      { tap: 'Save balance', type: { 'Owed today': '80' }, sends: CHANGE, hides: 'One more thing' },
      { tap: 'Accounts', role: 'tab' },
      { tap: 'Manage Visa' },
      { tap: /^Update its balance/ },
      {
        tap: 'Undo card.csv',
        sends: ['DELETE /accounts/:id/statements/:importId'],
        shows: /^That import is undone/,
        leaves: 'Visa creditCard, 0 rows',
      },
    ],
  },
  {
    name: 'two accounts are joined, and a bank is updated and removed',
    async arrange(world) {
      const me = await world.newMember();
      await keptAccount(world, me, { balanceCents: 1200_00 });
      await world.link(me, world.bank('Pine Bank'));
      return { me, path: '/' };
    },
    look: counts,
    actions: [
      { tap: 'Yes, the same' },
      {
        tap: 'Join them',
        sends: ['PUT /accounts/:id/same-as/:otherId'],
        shows: 'They’re one account now.',
        leaves: '1 logins, 2 accounts, 0 to ask',
      },
      { tap: 'Accounts', role: 'tab' },
      { tap: 'Manage Pine Bank' },
      {
        tap: /^Check for updates/,
        sends: ['POST /institutions/refresh'],
        wayBack: [{ tap: 'Manage Pine Bank' }],
        shows: 'This is the latest we have.',
      },
      { tap: 'Manage Pine Bank' },
      { tap: 'Remove this bank' },
      {
        tap: 'Remove',
        sends: ['DELETE /institutions/:id'],
        wayBack: [{ tap: 'Manage Pine Bank' }, { tap: 'Remove this bank' }],
        shows: 'Pine Bank was removed.',
        leaves: '0 logins, 0 accounts, 0 to ask',
      },
    ],
  },
  {
    name: 'the types of a bank that was linked unwatched are confirmed',
    async arrange(world) {
      const me = await world.newMember();
      await world.finishLink([world.bank('Pine Bank')], (await me.call('POST', '/links', {})).url);
      await eventually(async () => assert.equal(counts(await me.snapshot()), '1 logins, 2 accounts, 2 to ask'));
      return { me, path: '/' };
    },
    look: counts,
    actions: [
      { tap: 'Change them' },
      { tap: 'Close' },
      {
        tap: 'They’re right',
        sends: ['POST /accounts/confirm'],
        hides: 'Change them',
        leaves: '1 logins, 2 accounts, 0 to ask',
      },
    ],
  },
  {
    name: 'a login that looks different is the same one',
    async arrange(world) {
      const { me, pine } = await world.linkedMember();
      pine.loseConnections();
      for (const account of Object.values(pine.accounts)) Object.assign(account, { mask: '1111', balanceCents: 70_00 });
      await world.link(me, pine);
      return { me, path: '/' };
    },
    look: counts,
    actions: [
      {
        tap: 'Yes, the same',
        sends: ['PUT /institutions/:id/same-as/:otherId'],
        shows: 'It’s one login again.',
        leaves: '1 logins, 2 accounts, 0 to ask',
      },
    ],
  },
];

/** These open a bank's own pages, so they need the practice bank. */
export const PRACTICE: Journey[] = [
  {
    name: 'a bank is linked, and its practice page opened',
    arrange: async (world) => ({ me: await world.newMember(), path: '/' }),
    look: counts,
    actions: [
      { tap: 'Link an account' },
      {
        tap: 'Summit Trail Cards',
        sends: ['POST /links'],
        wayBack: [{ tap: 'Choose another bank' }],
        opens: 'popup',
        there: (tab: Page) => endVisit(tab, 'Connect'),
        shows: '1 account linked',
        leaves: '1 logins, 1 accounts, 0 to ask',
      },
      { tap: 'Done', hides: '1 account linked' },
      { tap: 'Not now' },
      { tap: 'Accounts', role: 'tab' },
      {
        tap: /^Open the practice bank/,
        sends: ['POST /institutions/:id/practice-page'],
        opens: 'popup',
        there: (tab: Page) => see(tab, 'Expire the login'),
      },
    ],
  },
];
