import type { AccountsPart } from '../../core/accounts/api';
import { countableAccounts } from '../../core/accounts/counting';
import { oldestData } from '../../core/accounts/freshness';
import { type Day, daysBetween } from '../../core/days';
import { deviceDay } from './deviceClock';

/** Banks take a day or two to show what happened. */
const DAYS_TO_SHOW = 2;

/**
 * Whether the app has seen an account's days until after `day`, and so can tell that something did not happen on it.
 * With no account named, any checking account will do.
 */
export function hasSeenPast({ accounts, institutions }: AccountsPart, accountId: string | null, day: Day): boolean {
  const places = countableAccounts(accounts, institutions).filter(({ id, type }) =>
    accountId ? id === accountId : type === 'checking',
  );
  const isSeen = (at: string | null): boolean => !at || daysBetween(day, deviceDay(new Date(at))) >= DAYS_TO_SHOW;
  return !places.length || places.some((account) => isSeen(oldestData(institutions, [account])));
}
