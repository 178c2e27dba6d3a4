import { BankTrouble, type Trouble } from '../bankProvider';

const CODES: Record<Exclude<Trouble, 'hiccup'>, string[]> = {
  outage: ['INSTITUTION_DOWN', 'INSTITUTION_NOT_RESPONDING', 'INSTITUTION_NOT_AVAILABLE'],
  loginExpired: [
    'ITEM_LOGIN_REQUIRED',
    'ACCESS_NOT_GRANTED',
    'NO_ACCOUNTS',
    'ITEM_LOCKED',
    'PASSWORD_RESET_REQUIRED',
    'USER_SETUP_REQUIRED',
    'USER_PERMISSION_REVOKED',
    'INVALID_CREDENTIALS',
    'ADDITIONAL_CONSENT_REQUIRED',
  ],
  unsupported: [
    'INSTITUTION_NO_LONGER_SUPPORTED',
    'INSTITUTION_REGISTRATION_REQUIRED',
    'UNAUTHORIZED_INSTITUTION',
    'ITEM_NOT_SUPPORTED',
    'MFA_NOT_SUPPORTED',
  ],
  gone: ['ITEM_NOT_FOUND', 'INVALID_PUBLIC_TOKEN', 'INVALID_LINK_TOKEN', 'INVALID_WEBHOOK_VERIFICATION_KEY_ID'],
  misconfigured: [
    'INVALID_API_KEYS',
    'INVALID_ACCESS_TOKEN',
    'INVALID_LINK_CUSTOMIZATION',
    'INVALID_FIELD',
    'INVALID_PRODUCT',
  ],
};

const TROUBLE_BY_CODE = new Map(
  Object.entries(CODES).flatMap(([trouble, codes]) => codes.map((code) => [code, trouble as Trouble] as const)),
);

/** An outage and an expired login share an HTTP status, so only Plaid's code tells them apart. */
export function troubleFromCode(code: unknown, requestId?: unknown): BankTrouble {
  const safeCode = typeof code === 'string' && /^[A-Z\d_]{1,80}$/.test(code) ? code : 'UNKNOWN_ERROR';
  const safeId = typeof requestId === 'string' && /^[\w-]{1,64}$/.test(requestId) ? requestId : undefined;
  return new BankTrouble(TROUBLE_BY_CODE.get(safeCode) ?? 'hiccup', safeCode, safeId);
}

export const unreadableReply = (): BankTrouble => troubleFromCode('UNREADABLE_REPLY');

/** A reply of the wrong shape can fail in any way while it is read. */
export function readOrRefuse<Result>(read: () => Result): Result {
  try {
    return read();
  } catch (error) {
    throw error instanceof BankTrouble ? error : unreadableReply();
  }
}
