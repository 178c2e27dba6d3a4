import type { SignedIn } from '../../../core/api';
import { deviceZone } from '../../utils/deviceClock';
import { createHttp } from '../http';

const SIGN_OUT_TIMEOUT_MS = 5000;

export type Entrance = 'signup' | 'login';

export interface EmailAndPassword {
  email: string;
  password: string;
}

export async function postCredentials(entrance: Entrance, { email, password }: EmailAndPassword): Promise<SignedIn> {
  return (await createHttp().post<SignedIn>(`/auth/${entrance}`, { email, password, timeZone: deviceZone() })).data;
}

export async function endToken(token: string): Promise<void> {
  const headers = { Authorization: `Bearer ${token}` };
  await createHttp().post('/auth/logout', {}, { headers, timeout: SIGN_OUT_TIMEOUT_MS });
}
