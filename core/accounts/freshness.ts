import type { Account, Institution } from './api';

export function oldestData(institutions: readonly Institution[], counted: readonly Account[]): string | null {
  const behindNumber = institutions.filter(({ id }) => counted.some(({ institutionId }) => institutionId === id));
  const contacts = behindNumber.flatMap(({ dataAsOf, lastSyncAt }) => dataAsOf ?? lastSyncAt ?? []);
  return [...contacts, ...counted.flatMap(({ balanceAsOf }) => balanceAsOf ?? [])].sort()[0] ?? null;
}
