import { startServer } from '../../testing/phone';
import { createHttp } from '../http';
import { getTransactionsCsv } from './member';

test('a refused export gives the server’s reason, and a 401 ends the sign-in', async () => {
  const { faults, newMember } = await startServer();
  const { token } = await newMember();
  const onUnauthorized = jest.fn();
  const download = (bearer = token) =>
    getTransactionsCsv(createHttp({ token: bearer, signal: new AbortController().signal, onUnauthorized }));

  const refusal = { code: 'tooMany', message: 'That’s a lot at once. Try again in a minute.' };
  const allow = faults.refuse('GET /me/transactions.csv', 429, refusal);
  await expect(download()).rejects.toMatchObject({ status: 429, ...refusal });
  expect(onUnauthorized).not.toHaveBeenCalled();
  allow();

  await expect(download('ended')).rejects.toMatchObject({ status: 401 });
  expect(onUnauthorized).toHaveBeenCalledTimes(1);

  faults.answerWithPage('GET /me/transactions.csv');
  await expect(download()).rejects.toMatchObject({ status: null });
});
