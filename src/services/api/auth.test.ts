import { startServer } from '../../testing/phone';
import { postCredentials } from './auth';

jest.mock('../../utils/deviceClock', () => ({ deviceZone: () => 'Mars/Olympus' }));

test('a device in a zone that the server does not know can still sign up', async () => {
  await startServer();
  const { member } = await postCredentials('signup', { email: 'robin@example.com', password: 'a long quiet password' });
  expect(member.email).toBe('robin@example.com');
});
