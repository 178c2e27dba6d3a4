import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { openApp, startServer } from '../testing/phone';

async function memberWithTwoToReview() {
  const server = await startServer();
  const { me, pine } = await server.linkedMember();
  for (const merchant of ['Birch Books', 'Juniper Cafe']) pine.add('card', -10_00, merchant);
  await server.sync(pine);
  await openApp(me);
  await screen.findByRole('tab', { name: 'Inbox, 2 to review' });
  return { server, me };
}

test('a restart with no server shows what was last fetched', async () => {
  const { server } = await memberWithTwoToReview();
  server.faults.cutOff();
  await openApp();
  expect(await screen.findByRole('tab', { name: 'Inbox, 2 to review' })).toBeTruthy();
});

test('a sign-in that the server has ended leaves no tabs and nothing fetched on the device', async () => {
  const { me } = await memberWithTwoToReview();
  await me.call('POST', '/auth/logout');
  await openApp();
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
  expect(screen.queryByRole('tab')).toBeNull();
});
