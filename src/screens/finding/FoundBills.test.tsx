import { act, screen, waitFor } from '@testing-library/react-native';
import { monthly } from '../../../core/finding/testing/builders';
import type { ScriptedBank } from '../../../server/testing/scriptedBank';
import { navigationRef } from '../../navigation/navigationRef';
import { openApp, startServer, tap } from '../../testing/phone';

const onPage = (name: string) => waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe(name));
const followALink = () => act(async () => navigationRef.navigate('FoundBills', { afterHistory: true }));

function phoneBill(pine: ScriptedBank) {
  for (const date of monthly('20')) pine.add('checking', -45_00, 'Wren Mobile', { date, past: true });
}

test('after a link it waits for the older history, and then shows what that holds', async () => {
  const server = await startServer();
  const { me, pine } = await server.linkedMember({
    history: (bank) => phoneBill(Object.assign(bank, { firstWaveFrom: '2027-02-10', historyComplete: false })),
  });
  await openApp(me);
  await screen.findByText('$900.00');
  await followALink();
  await screen.findByText('Looking for your bills');

  pine.sendOlderHistory();
  await server.sync(pine);
  await screen.findByText('$855.00');
  await tap('These look right');
  await onPage('Home');
  expect((await me.snapshot()).bills).toMatchObject([{ name: 'Wren Mobile', amountCents: 45_00 }]);
});

test('after a link that shows no bills it gets out of the way', async () => {
  const { me } = await (await startServer()).linkedMember();
  await openApp(me);
  await screen.findByText('$900.00');
  await followALink();
  await onPage('Home');
});

test('a failed answer says so and keeps the ticks, and the next try goes through', async () => {
  const server = await startServer();
  const { me } = await server.linkedMember({ history: phoneBill });
  await openApp(me);
  await tap(/^We found 1 bill/);
  await tap('Wren Mobile', 'checkbox');
  server.faults.fail('POST /bills/suggestions/dismiss');
  await tap('None of these');
  await screen.findByRole('alert');
  expect(screen.getByRole('checkbox', { name: 'Wren Mobile' })).not.toBeChecked();

  server.faults.clear();
  await tap('None of these');
  await onPage('Home');
  expect(await me.snapshot()).toMatchObject({ bills: [], offers: { bills: [] } });
});
