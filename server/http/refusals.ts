import type { Refusal } from '../../core/api';

/** Thrown anywhere under a route, it becomes the reply. Its message is shown to the member. */
export class Refused extends Error {
  constructor(
    readonly status: number,
    readonly refusal: Refusal,
    readonly retryAfterSeconds?: number,
  ) {
    super(refusal.code);
  }
}

const refuse =
  (status: number, code: string) =>
  (message: string): Refused =>
    new Refused(status, { code, message });

export const unreadable = refuse(400, 'invalid');
export const unauthorized = refuse(401, 'unauthorized');
export const forbidden = refuse(403, 'forbidden');
export const conflict = refuse(409, 'conflict');
/** For the limits in `LIMITS_OF_USE`, which waiting does not lift. */
export const limitReached = refuse(409, 'limitReached');
export const tooLarge = refuse(413, 'tooLarge');
export const unavailable = refuse(503, 'unavailable');

export function invalid(fields: Record<string, string>): Refused {
  const [message = 'Something here needs another look.'] = Object.values(fields);
  return new Refused(400, { code: 'invalid', message, fields });
}

export const notSignedIn = (): Refused => unauthorized('Please sign in again.');

/** Someone else's record gets the same answer as one that does not exist. */
export const notFound = (thing: string): Refused =>
  new Refused(404, { code: 'notFound', message: `We couldn’t find that ${thing}.` });

export const tooMany = (message: string, retryAfterSeconds: number): Refused =>
  new Refused(429, { code: 'tooMany', message }, retryAfterSeconds);
