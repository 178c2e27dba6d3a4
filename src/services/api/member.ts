import type { PasswordChange } from '../../../core/members/schemas';
import { failedWith } from '../../utils/requestFailure';
import type { Http } from '../http';

const EXPORT_TIMEOUT_MS = 120_000;

export async function putPassword(http: Http, change: PasswordChange): Promise<void> {
  await http.put('/me/password', change);
}

/** As bytes, since decoding would drop the mark by which a spreadsheet knows the file is UTF-8. */
export async function getTransactionsCsv(http: Http): Promise<ArrayBuffer> {
  const options = { responseType: 'arraybuffer', timeout: EXPORT_TIMEOUT_MS } as const;
  return (await http.get<ArrayBuffer>('/me/transactions.csv', options)).data;
}

export async function deleteMember(http: Http): Promise<void> {
  await http.delete('/me');
}

export function isSignInOver(http: Http): Promise<boolean> {
  return http.get('/snapshot').then(
    () => false,
    (error: unknown) => failedWith(error, 401),
  );
}
