import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkAccess, openTab, see, tap, worldFor } from './testing/browser';

test('check 10, missing bank: staff see the open thread, and their reply answers it', async (t) => {
  const world = await worldFor(t);
  const me = await world.newMember();
  const colleague = await world.newMember();
  await world.context.db.updateTable('members').set({ role: 'staff' }).where('id', '=', colleague.id).execute();
  const myThreads = async () => (await me.call('GET', '/support/threads')).items;

  const page = await world.open(me, { path: '/app/accounts' });
  await tap(page, 'Can’t find my bank');
  await page.getByRole('radio', { name: 'Missing bank', checked: true }).waitFor();
  await page.getByRole('textbox', { name: 'Bank or credit union' }).fill('Small Town CU');
  await checkAccess(page);
  await tap(page, 'Send');
  await see(page, /^Sent\./);
  const [{ category, institutionName, status }] = await myThreads();
  assert.deepEqual([category, institutionName, status], ['missingInstitution', 'Small Town CU', 'open']);

  await openTab(page, 'Settings');
  await tap(page, /^Support/);
  await see(page, 'Open');
  await checkAccess(page);
  await tap(page, /Small Town CU/);

  const desk = await world.open(colleague, { path: '/app/settings' });
  await tap(desk, /^Staff console/);
  await see(desk, 'Open (1)');
  await checkAccess(desk);
  await tap(desk, /Missing bank: Small Town CU/);
  await desk.getByRole('textbox', { name: 'Reply' }).fill('We’re asking them now.');
  await tap(desk, 'Send reply');
  await see(desk, 'Answered');
  await checkAccess(desk);

  await see(page, 'We’re asking them now.');
  await see(page, 'Answered');

  await tap(desk, 'Back');
  await tap(desk, 'Answered (1)', 'radio');
  await tap(desk, /Small Town CU/);
  await tap(desk, 'Mark resolved');
  await see(desk, 'Answered (0)');
  assert.equal((await myThreads())[0].status, 'resolved');
});
