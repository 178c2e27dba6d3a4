import { render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { serverAddress } from './serverAddress';

beforeEach(() => void jest.replaceProperty(globalThis as never, '__DEV__', false as never));
afterEach(() => jest.restoreAllMocks());

test.each([
  ['', /without a server address/],
  ['http://127.0.0.1:8080', /must start with https/],
])('a release build with the address "%s" says what to fix and talks to no one', async (address, advice) => {
  process.env.EXPO_PUBLIC_API_URL = address;
  render(<App />);
  expect(await screen.findByText(advice)).toBeOnTheScreen();
  expect(serverAddress).toThrow(advice);
});

test('an HTTPS address is taken as it is typed', () => {
  process.env.EXPO_PUBLIC_API_URL = ' https://money.example.com/ ';
  expect(serverAddress()).toBe('https://money.example.com');
});
