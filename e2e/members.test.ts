import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { PASSWORD, signIn } from '../server/testing/client';
import { eventually } from '../server/testing/time';
import { checkAccess, openTab, see, seeNo, tap, worldFor } from './testing/browser';
import { enter, textbox } from './testing/entrance';

const EMPTY_HOME = 'Link an account to see your balance.';

test('signing up leads to Onboarding, and a later sign-in to Home', async (t) => {
  const world = await worldFor(t, { env: { CONTACT_EMAIL: 'help@example.com' } });
  const page = await world.open();
  await tap(page, 'Forgot your password?');
  await see(page, /Write to help@example.com/);
  await checkAccess(page);

  await tap(page, 'Create an account');
  await enter(page, 'Create account', ' Robin@Example.com ', 'short');
  await see(page, 'Use at least 10 characters.');
  await textbox(page, 'Password').fill(PASSWORD);
  await textbox(page, 'Password').press('Enter');
  await tap(page, 'Skip for now');
  await openTab(page, 'Settings');
  await see(page, 'robin@example.com');
  await seeNo(page, 'Staff console');
  await checkAccess(page);

  await tap(page, 'Sign out');
  await enter(page, 'Sign in', 'robin@example.com');
  await see(page, EMPTY_HOME);
});

test('check 11, account deletion: the same email starts again with the empty state', async (t) => {
  const world = await worldFor(t);
  const { me, pine } = await world.linkedMember();
  const page = await world.open(me, { path: '/app/settings' });
  await tap(page, 'Delete account');
  await checkAccess(page);
  await tap(page, 'Delete everything');
  await see(page, /Your account has been deleted/);
  await eventually(() => assert.deepEqual(pine.liveConnections, []));

  await enter(page, 'Sign in', me.email);
  await see(page, 'That email and password don’t match an account.');
  await tap(page, 'Create an account with this email');
  await tap(page, 'Skip for now');
  await see(page, EMPTY_HOME);
  await seeNo(page, /\$\d/);
});

test('a password change needs the current one and signs other devices out, kindly', async (t) => {
  const world = await worldFor(t);
  const me = await world.newMember();
  const elsewhere = await world.open(await signIn(world, me.email));
  await see(elsewhere, EMPTY_HOME);

  const page = await world.open(me, { path: '/app/settings' });
  await tap(page, 'Change password');
  await textbox(page, 'Current password').fill('not the right one');
  await textbox(page, 'New password').fill('another quiet password');
  await tap(page, 'Save new password');
  await see(page, 'That isn’t your current password.');
  await checkAccess(page);
  await textbox(page, 'Current password').fill(PASSWORD);
  await tap(page, 'Save new password');
  await see(page, 'Your password is changed.');

  await see(elsewhere, /Your sign-in has ended/);
  assert.equal(await textbox(elsewhere, 'Email').inputValue(), me.email);
  await textbox(elsewhere, 'Password').fill('another quiet password');
  await tap(elsewhere, 'Sign in');
  await see(elsewhere, EMPTY_HOME);
});

test('the export downloads a file that a spreadsheet reads as UTF-8 text', async (t) => {
  const world = await worldFor(t);
  const { me } = await world.linkedMember({ history: (pine) => pine.add('checking', -42_10, '=Café Olé') });
  const page = await world.open(me, { path: '/app/settings' });
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, /^Export my transactions/)]);

  assert.equal(download.suggestedFilename(), 'transactions-2027-03-10.csv');
  assert.match(await readFile(await download.path(), 'utf8'), /^\uFEFF"Date".*"'=Café Olé",-42\.10,/s);
});

test('a screen that fails to draw offers a way back that does not lead to it again', async (t) => {
  const world = await worldFor(t);
  const page = await world.open(await world.newMember());
  await page.route('**/support/threads', (route) => route.fulfill({ json: { items: [null] } }));
  await page.goto('/app/support');
  await see(page, 'Something went wrong on our side');
  await checkAccess(page);
  await tap(page, 'Back to the start');
  await see(page, EMPTY_HOME);
});
