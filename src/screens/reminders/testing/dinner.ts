import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Reminder } from '../../../../core/reminders/api';
import { openApp, openTab, startServer, tap } from '../../../testing/phone';

/** A member who was charged at Lantern Noodles on 10 March. */
export async function afterDinner({ cents = -60_00, pending = false, now = undefined as string | undefined } = {}) {
  const server = await startServer({ now });
  const { me, pine } = await server.linkedMember();
  const charge = pine.add('card', cents, 'Lantern Noodles', { pending });
  await server.sync(pine);
  const [dinner] = (await me.snapshot()).inbox.items;

  return {
    server,
    me,
    pine,
    charge,
    remind: (terms: object = {}, transactionId = dinner.id) =>
      me.call('POST', `/transactions/${transactionId}/reminder`, { dueDate: '2027-03-17', fromWhom: 'Sam', ...terms }),
    async openSheet() {
      await openApp(me);
      await openTab('Inbox');
      await tap(/^Lantern Noodles,/);
      await tap('Remind me to get reimbursed');
    },
    async openReminders() {
      await openApp(me);
      await openTab('Inbox');
      await tap('Reminders', 'radio');
    },
    expectSaved: (fields: Partial<Reminder>) =>
      waitFor(async () => {
        const { reminders } = await me.snapshot();
        expect(reminders.find(({ transactionId }) => transactionId === dinner.id)).toMatchObject(fields);
      }),
  };
}

export const type = (label: string, text: string) => fireEvent.changeText(screen.getByLabelText(label), text);
