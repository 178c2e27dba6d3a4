import type { Account, Institution } from './api';

type Logins = readonly Pick<Institution, 'id' | 'retired' | 'sharedAccountIds'>[];

const isListedBy = (login: Logins[number], account: Account): boolean =>
  !account.closed && (account.institutionId === login.id || login.sharedAccountIds.includes(account.id));

/** Why the member cannot say that these two are one account, or null when they can. */
export function whyNotJoinable(one: Account, other: Account, institutions: Logins): string | null {
  if (one.id === other.id) return 'Choose another account.';
  const isRetired = (account: Account): boolean =>
    institutions.some(({ id, retired }) => retired && id === account.institutionId);
  if (isRetired(one) || isRetired(other)) return 'One of these is no longer connected, so they can’t be joined.';
  if (one.type !== other.type || one.foreign !== other.foreign) {
    return 'These are different types of account. Give them the same type first.';
  }
  const sideBySide = !one.keptByHand && institutions.some((each) => isListedBy(each, one) && isListedBy(each, other));
  return sideBySide ? 'Your bank lists these as two open accounts. You can leave one out of the balance.' : null;
}
