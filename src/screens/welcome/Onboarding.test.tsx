import { screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { navigationRef } from '../../navigation/navigationRef';
import { writeSession } from '../../services/storedSession';
import { moveAppTo } from '../../testing/appState';
import { openApp, openTab, startServer, tap } from '../../testing/phone';
import { notificationCentre as centre } from '../../testing/systemNotifications';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

const onHome = () => waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('Home'));

async function openOnboarding() {
  const server = await startServer();
  const me = await server.newMember();
  await writeSession({ token: me.token, member: me, onboarding: true });
  await openApp();
  await screen.findByText(/an alert can take a few hours/);
  return { server, me };
}

test('it asks for permission, and linking an account ends on Home', async () => {
  const { server, me } = await openOnboarding();
  await tap('Link your first account');
  await tap('Close');
  await screen.findByText(/^Notifications are on/);

  await tap('Link your first account');
  await server.link(me, server.bank());
  await moveAppTo('background');
  await moveAppTo('active');
  await waitFor(() => expect(screen.queryByText('Glad you’re here', { includeHiddenElements: true })).toBeNull());
  expect(navigationRef.getCurrentRoute()?.name).toBe('LinkAccount');
  await tap('Close');
  await onHome();
});

test('denied and skipped, Settings leads to the system’s settings and notices the return', async () => {
  await openOnboarding();
  centre.answer = 'denied';
  await tap('Turn on notifications');
  await screen.findByText(/^Notifications are off, and that’s fine/);
  await tap('Skip for now');
  await onHome();

  await openApp();
  await onHome();
  await openTab('Settings');
  await tap('Open system settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
  await moveAppTo('background');
  centre.permission = 'allowed';
  await moveAppTo('active');
  await waitFor(() => expect(screen.queryByText('Notifications are off')).toBeNull());
});

test.each([
  ['Turn on', 'allowed'],
  ['No', 'undecided'],
])('on a new phone Home offers notifications once, and “%s” leaves them %s', async (answer, permission) => {
  const offer = 'Turn on notifications on this phone?';
  const { me } = await (await startServer()).linkedMember();
  await openApp(me);
  await screen.findByText(offer);
  await tap(answer);
  await waitFor(() => expect(screen.queryByText(offer)).toBeNull());
  expect(centre.permission).toBe(permission);
});
