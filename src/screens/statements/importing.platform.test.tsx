import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { openApp, openTab, startServer, tap } from '../../testing/phone';

const mockCopies = new Map<string, { text: string; size?: number }>();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///cache' } },
  Directory: class {},
  File: function File(uri: string) {
    const { text, size = text.length } = mockCopies.get(uri)!;
    return {
      size,
      exists: true,
      arrayBuffer: async () => Uint8Array.from(text, (letter) => letter.charCodeAt(0)).buffer,
      delete: () => mockCopies.delete(uri),
    };
  },
}));

function willPick(name: string, text: string, size?: number) {
  const uri = `file:///cache/${name}`;
  mockCopies.set(uri, { text, size });
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets: [{ name, uri, lastModified: 0 }] });
}

test('a file from the phone’s picker is previewed and added, and no copy of it stays', async () => {
  const server = await startServer();
  const me = await server.newMember();
  await openApp(me);
  await openTab('Accounts');
  await tap(/file/);

  willPick('huge.csv', '', 11 * 1024 * 1024);
  await tap('Choose a file');
  await screen.findByText(/over 10 MB/);

  willPick('march.csv', 'Date,Description,Amount,Balance\n03/08/2027,WREN MOBILE,-45.00,955.00\n');
  await tap('Choose another file');
  await screen.findByText('$955.00');
  expect([mockCopies.size, (await me.snapshot()).accounts]).toEqual([0, []]);

  await tap('Add 1 transaction');
  await screen.findByText('Added 1 transaction.');
  expect((await me.snapshot()).smartBalance?.totalCents).toBe(955_00);
});
