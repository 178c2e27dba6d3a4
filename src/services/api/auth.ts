import type { SignedIn } from '../../../core/members/api';
import type { Credentials } from '../../../core/members/schemas';
import { deviceZone } from '../../utils/deviceClock';
import { failedWith } from '../../utils/requestFailure';
import { createHttp } from '../http';

const SIGN_OUT_TIMEOUT_MS = 5000;

export type Entrance = 'signup' | 'login';

export async function postCredentials(entrance: Entrance, credentials: Credentials): Promise<SignedIn> {
  const post = async (timeZone?: string): Promise<SignedIn> =>
    (await createHttp().post<SignedIn>(`/auth/${entrance}`, { ...credentials, timeZone })).data;
  return post(deviceZone()).catch((error: unknown) => {
    // A zone newer than the server's list must not keep anyone out.
    if (failedWith(error, 400) && error.fields.timeZone) return post();
    throw error;
  });
}

export async function endToken(token: string): Promise<void> {
  const headers = { Authorization: `Bearer ${token}` };
  await createHttp().post('/auth/logout', {}, { headers, timeout: SIGN_OUT_TIMEOUT_MS });
}
