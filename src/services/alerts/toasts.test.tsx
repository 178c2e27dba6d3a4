import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor, within } from '@testing-library/react-native';
import { Confirmation } from '../../components/modals/Confirmation';
import { Sheet } from '../../components/modals/Sheet';
import { navigationRef } from '../../navigation/navigationRef';
import { alertToasts, listening, openListening, rungWords, seeToasts, shops } from '../../testing/alerts';
import { moveAppTo } from '../../testing/appState';
import { openTab, tap } from '../../testing/phone';
import { notificationCentre as centre } from '../../testing/systemNotifications';

const GROCER = '$1.00 left Everyday Checking · Corner Grocer';

describe('in the open app', () => {
  test('three are each seen beside an Undo, a fourth makes a summary, and the badge follows', async () => {
    const { spend } = await openListening();
    await spend('Corner Grocer');
    await tap(`${GROCER} Your smart balance is now $899.00.`);
    await tap('Mark reviewed');
    await screen.findByRole('button', { name: 'Undo' });

    await spend(...shops(3));
    await seeToasts(...shops(3).map((shop, index) => `$${index + 1}.00 left Everyday Checking · ${shop}`));
    expect(screen.getByRole('button', { name: 'Undo' })).toBeTruthy();
    await spend('One more');
    await tap('4 new transactions, whenever you’re ready.');
    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Inbox', params: { filter: 'toReview' } });
    await waitFor(() => expect(centre.badge).toBe(4));
    expect(rungWords()).toEqual([]);
  });

  test('an alert shows over an open sheet or dialog, and a tap on it leaves that open', async () => {
    const { spend } = await openListening();
    await spend('Corner Grocer');
    await tap(/Corner Grocer Your smart/);
    await tap('Remind me to get reimbursed');
    await spend('Under a sheet');
    await within(screen.UNSAFE_getByType(Sheet)).findByLabelText('New alerts');
    await tap(/Under a sheet/);
    await tap('Close');
    await tap('Back');

    await openTab('Settings');
    await tap(/^Delete account/);
    await spend('Under a dialog');
    await within(screen.UNSAFE_getByType(Confirmation)).findByLabelText('New alerts');
    expect(alertToasts()).toEqual(['$1.00 left Everyday Checking · Under a dialog']);
  });

  test('a full disk does not make a message repeat', async () => {
    const { server, spend } = await openListening();
    const setItem = jest.mocked(AsyncStorage.setItem);
    const write = setItem.getMockImplementation();
    setItem.mockRejectedValue(new Error('disk full'));
    await spend('Corner Grocer');
    await seeToasts(GROCER);
    await tap('Dismiss');
    setItem.mockImplementation(write);
    await moveAppTo('active');
    await listening(server);
    await spend('Next');
    await waitFor(() => expect([...rungWords(), ...alertToasts()]).toEqual(['$1.00 left Everyday Checking · Next']));
  });
});
