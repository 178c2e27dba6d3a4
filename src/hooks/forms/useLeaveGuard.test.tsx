import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEventAsync, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { ActionButton } from '../../components/common/ActionButton';
import { StackPage } from '../../components/common/StackPage';
import { TabPage } from '../../components/common/TabPage';
import { ConfirmationProvider } from '../../contexts/ConfirmationContext';
import { useLeaveGuard } from './useLeaveGuard';

const Stack = createNativeStackNavigator();
const List = () => <TabPage title="List" />;

function Editor() {
  const leave = useLeaveGuard(true);
  return <StackPage modal title="Editor" footer={<ActionButton label="Save" onPress={() => leave()} />} />;
}

const press = async (name: string) => fireEventAsync.press(await screen.findByRole('button', { name }));
const editorCloses = () => waitFor(() => expect(screen.queryByText('Editor')).toBeNull());

beforeEach(async () => {
  await renderAsync(
    <ConfirmationProvider>
      <NavigationContainer initialState={{ routes: [{ name: 'List' }, { name: 'Editor' }] }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="List" component={List} />
          <Stack.Screen name="Editor" component={Editor} />
        </Stack.Navigator>
      </NavigationContainer>
    </ConfirmationProvider>,
  );
});

test('a screen with unsaved changes closes only once the member agrees', async () => {
  await press('Close');
  await press('Keep editing');
  expect(await screen.findByText('Editor')).toBeOnTheScreen();

  await press('Close');
  await press('Leave');
  await editorCloses();
});

test('it closes without asking after a save', async () => {
  await press('Save');
  await editorCloses();
  expect(screen.queryByText('Leave without saving?')).toBeNull();
});
