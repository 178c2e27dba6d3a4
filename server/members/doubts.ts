// What the rules could not settle about a new account or login, so that the member is asked. Pure.
import type { AccountDoubt } from '../../core/accounts/api';
import type { Row } from '../db/tables';
import type { AccountRow } from '../db/tables/ledger';

type Login = Row<'institutions'>;

/** Seven days, whatever the time of day. */
export const SUCCESSION_MS = 7.5 * 86_400_000;

export const keptByHandId = (memberId: string): string => `kept-${memberId}`;
export const isKeptByHand = (row: AccountRow): boolean => row.institution_id === keptByHandId(row.member_id);

export const isInList = (idList: string, id: string): boolean => idList.split(' ').includes(id);

export const bankOf = (login: Pick<Login, 'provider' | 'provider_bank_id' | 'name'>): string =>
  `${login.provider} ${login.provider_bank_id ?? login.name}`;

export const mayReplace = (newer: Login, older: Login): boolean =>
  older.problem === 'linkAgain' && isInList(newer.may_replace, older.id);

export const areOfOneType = (one: AccountRow, other: AccountRow): boolean =>
  one.type === other.type || (one.bank_type !== null && one.bank_type === other.bank_type);

export const mayBeOne = (older: AccountRow, newer: AccountRow): boolean =>
  older.appeared_at < newer.appeared_at && !isInList(newer.apart_from, older.id);

/** Within one login, the older vanished at about the time that the newer appeared. */
export const isSucceededBy = (older: AccountRow, newer: AccountRow): boolean =>
  older.institution_id === newer.institution_id &&
  older.closed_at !== null &&
  Math.abs(older.closed_at - newer.appeared_at) <= SUCCESSION_MS;

/** Under two logins: at one bank, with the same digits or a name and nothing against it; at two, with both. */
function looksAlike(older: AccountRow, newer: AccountRow, olderLogin: Login, login: Login): boolean {
  if (login === olderLogin || older.closed) return false;
  const sameName = older.name === newer.name;
  if (bankOf(login) === bankOf(olderLogin)) return older.mask && newer.mask ? older.mask === newer.mask : sameName;
  return sameName && older.mask === newer.mask && (older.mask !== null || older.balance_cents === newer.balance_cents);
}

interface Doubts {
  doubts: AccountDoubt[];
  /** Checking that would count twice if the answer is yes. */
  heldOutIds: Set<string>;
}

/** Takes only the logins that are not retired. */
export function doubtsAmong(logins: readonly Login[], accounts: readonly AccountRow[]): Doubts {
  const doubts = logins.flatMap((newer) =>
    logins.flatMap((older): AccountDoubt[] =>
      mayReplace(newer, older) ? [{ about: 'login', newerId: newer.id, olderId: older.id }] : [],
    ),
  );
  const heldOutIds = new Set<string>();
  const loginOf = new Map(logins.map((login) => [login.id, login]));
  for (const newer of accounts) {
    const login = loginOf.get(newer.institution_id);
    if (!login || newer.closed || newer.foreign_currency || isKeptByHand(newer)) continue;
    for (const older of accounts) {
      const olderLogin = loginOf.get(older.institution_id);
      if (!olderLogin || older.type !== newer.type || older.foreign_currency || !mayBeOne(older, newer)) continue;
      const awaitsLoginAnswer = mayReplace(login, olderLogin);
      if ((awaitsLoginAnswer || isKeptByHand(older)) && older.type === 'checking') heldOutIds.add(older.id);
      const unclear = isKeptByHand(older) || isSucceededBy(older, newer) || looksAlike(older, newer, olderLogin, login);
      if (unclear && !awaitsLoginAnswer) doubts.push({ about: 'account', newerId: newer.id, olderId: older.id });
    }
  }
  return { doubts, heldOutIds };
}
