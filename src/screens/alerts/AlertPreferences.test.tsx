import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openListening, rungWords } from '../../testing/alerts';
import { openTab, tap } from '../../testing/phone';

const toggle = (name: string) => screen.getByRole('switch', { name: new RegExp(`^${name}`) });
const flip = (name: string) => tap(new RegExp(`^${name}`), 'switch');

async function openPreferences() {
  const world = await openListening();
  await openTab('Settings');
  await tap(/^Alerts/);
  await screen.findByText('Tell me about');
  const saved = (settings: object) =>
    waitFor(async () => expect((await world.me.snapshot()).settings).toMatchObject(settings));
  return { ...world, saved };
}

test('changes show at once, are saved in order, and the sample and the test alert follow', async () => {
  const { server, me, saved } = await openPreferences();
  const { release } = server.faults.holdRequest('PUT /settings');
  for (const name of ['Money in', 'Money out', 'Money out', 'Hide details', 'Quiet hours', 'Maple Card'])
    await flip(name);
  expect(toggle('Money in')).not.toBeChecked();
  expect(toggle('Money out')).toBeChecked();
  for (const words of [
    'Money left one of your accounts.',
    'No sound 10:00 PM to 7:00 AM',
    'Muted. Still reaches your inbox.',
  ]) {
    expect(screen.getByText(words)).toBeTruthy();
  }

  await tap('Send a test alert');
  release();
  await waitFor(() => expect(rungWords()).toEqual(['Test: Money left one of your accounts.']));
  await saved({
    notifyIn: false,
    notifyOut: true,
    hideAlertDetails: true,
    quietHours: { start: '22:00', end: '07:00' },
  });
  expect((await me.snapshot()).accounts.filter(({ alertsMuted }) => alertsMuted)).toMatchObject([
    { name: 'Maple Card' },
  ]);
});

test('a change that fails goes back and says so, and offline nothing can be changed', async () => {
  const { server } = await openPreferences();
  const mend = server.faults.fail('PUT /settings');
  await flip('Money out');
  await screen.findByText(/^That change wasn’t saved/);
  expect(toggle('Money out')).toBeChecked();

  mend();
  server.faults.cutOff();
  await flip('Money in');
  await waitFor(() => expect(toggle('Money in')).toBeDisabled());
  expect(toggle('Money in')).toBeChecked();
  expect(screen.getByRole('button', { name: 'Send a test alert' })).toBeDisabled();
});

test('the minimum keeps what cannot be read, and saves on leaving the field or the screen', async () => {
  const { saved } = await openPreferences();
  const field = () => screen.getByLabelText('Minimum amount');
  const type = (text: string) => act(async () => fireEvent.changeText(field(), text));
  const leaveField = () => act(async () => fireEvent(field(), 'blur'));

  await type('12abc');
  await leaveField();
  await screen.findByText('Enter an amount like 12.50.');
  expect(field()).toHaveDisplayValue('12abc');

  await type('12,50');
  await leaveField();
  await saved({ notifyMinAmountCents: 12_50 });
  expect(field()).toHaveDisplayValue('$12.50');

  await type('');
  await tap('Back');
  await saved({ notifyMinAmountCents: 0 });
});

test('recent alerts start empty, gain each new one, follow “Hide details”, and open their transaction', async () => {
  const { me, spend } = await openPreferences();
  await tap('Recent alerts');
  await screen.findByText('All quiet.');
  await spend('Corner Grocer');
  await tap('Dismiss');
  await screen.findByRole('button', { name: /Corner Grocer, Your smart balance is now \$899\.00\. 10:0\d AM$/ });

  await me.call('PUT', '/settings', { hideAlertDetails: true });
  const hidden = await screen.findByRole('button', { name: /^Money left one of your accounts\., 10:0\d AM$/ });
  fireEvent.press(hidden);
  await screen.findByRole('button', { name: 'Mark reviewed' });
});

test('the two heads-ups are set here, and the line remembers its amount while it is off', async () => {
  const { saved } = await openPreferences();
  await flip('Before a bill');
  await flip('Below a line');
  await saved({ notifyShortfall: false, lowBalanceCents: 100_00 });
  await act(async () => fireEvent.changeText(screen.getByLabelText('Your line'), '250'));
  await act(async () => fireEvent(screen.getByLabelText('Your line'), 'blur'));
  await saved({ lowBalanceCents: 250_00 });
  await flip('Below a line');
  await saved({ lowBalanceCents: null });
  await flip('Below a line');
  await saved({ lowBalanceCents: 250_00 });
});
