import { act, waitFor } from '@testing-library/react-native';
import { navigationRef } from '../../../navigation/navigationRef';
import { alertToasts, openListening, rungWords } from '../../../testing/alerts';
import { tap } from '../../../testing/phone';
import { notificationCentre as centre } from '../../../testing/systemNotifications';
import { unsentEntries } from '../../deviceStorage';

export const DUE = '2027-03-17';
export const NINE = '2027-03-17T16:00:00Z';
export const WORDS = 'A gentle reminder: $60.00 for Lantern Noodles';

export const scheduled = () =>
  [...centre.pending.values()].map(({ identifier, trigger }) => [identifier, trigger.date]);
export const everythingSeen = () => [...rungWords(), ...alertToasts()];

export async function openOnDinner() {
  const world = await openListening({ history: (pine) => pine.add('checking', -60_00, 'Lantern Noodles') });
  const { server, me } = world;
  const { id } = (await me.snapshot()).inbox.items[0]!;
  await act(async () => navigationRef.navigate('TransactionDetail', { id }));

  async function setReminder() {
    await tap('Remind me to get reimbursed');
    await tap('Set reminder');
    await waitFor(() => expect(scheduled()).toEqual([[expect.stringContaining(DUE), Date.parse(NINE)]]));
  }
  const onServer = async () => (await me.snapshot()).reminders[0];
  async function setAndSend() {
    await setReminder();
    await waitFor(async () => expect(await unsentEntries(me.id).readAll()).toEqual([]));
  }
  async function serverRings() {
    server.context.jobs.wake('reminders');
    await waitFor(async () => expect((await onServer())?.notifiedAt).toEqual(expect.any(String)));
  }
  const phoneRings = () => act(() => centre.ringDue());
  return { ...world, id, setReminder, setAndSend, onServer, serverRings, phoneRings };
}
