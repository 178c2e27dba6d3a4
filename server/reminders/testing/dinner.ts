import assert from 'node:assert/strict';
import type { TestContext } from 'node:test';
import type { PushMessage } from '../../../core/alerts/api';
import type { Reminder } from '../../../core/reminders/api';
import { everyday } from '../../testing/seed';
import { eventually } from '../../testing/time';

/** A member who paid $60 at Lantern Noodles on 10 March. */
export async function dinner(t: TestContext) {
  const scene = await everyday(t);
  const { me, bank } = scene;
  const meal = await bank.addOne('Lantern Noodles', -6000);
  const open = async () => (await me.snapshot()).reminders;
  return {
    ...scene,
    meal,
    open,
    offered: async () => (await open()).map(({ likelyRepayments }) => likelyRepayments.map(({ merchant }) => merchant)),
    remind: (fields: object = {}, id = meal) =>
      me.call<Reminder>('POST', `/transactions/${id}/reminder`, { dueDate: '2027-03-14', ...fields }),
    messages: async (): Promise<PushMessage[]> => (await me.call('GET', '/push/messages')).messages,
    allRung: () => eventually(async () => assert.ok((await open()).every(({ notifiedAt }) => notifiedAt))),
  };
}
