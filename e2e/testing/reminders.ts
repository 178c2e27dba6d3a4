import type { TestContext } from 'node:test';
import type { Page } from 'playwright-core';
import { eventually } from '../../server/testing/time';
import { worldFor } from './browser';

export const REMINDERS = '/app/inbox?filter=reminders';

/** A member who paid $60 at Lantern Noodles today, 10 March. */
export async function afterDinner(t: TestContext) {
  const world = await worldFor(t);
  const { me, pine } = await world.linkedMember({ history: (bank) => bank.add('card', -60_00, 'Lantern Noodles') });
  const [dinner] = (await me.snapshot()).inbox.items;
  const remind = (terms: object = {}) =>
    me.call('POST', `/transactions/${dinner.id}/reminder`, { dueDate: '2027-03-17', fromWhom: 'Sam', ...terms });
  const onServer = (check: (reminders) => void) => eventually(async () => check((await me.snapshot()).reminders));
  return { world, me, pine, remind, onServer };
}

export const row = (page: Page, merchant: string) => page.getByRole('button', { name: new RegExp(`^${merchant}`) });
export const card = (page: Page) => page.getByRole('group', { name: 'Reminder for Lantern Noodles' });
const sheet = (page: Page) => page.getByRole('dialog');
export const field = (page: Page, label: string) => sheet(page).getByLabel(label, { exact: true });
