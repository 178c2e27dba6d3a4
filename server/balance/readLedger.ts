import type { Ledger } from '../../core/balance/smartBalance';
import type { Settings } from '../../core/members/api';
import { readBillsPart } from '../bills/snapshotPart';
import type { ChangeInView } from '../members/following';
import { accountsPartOf, readHoldings } from '../members/holdings';
import { settingsOf } from '../members/memberRows';
import type { MemberView } from '../members/readMember';
import { readBalancePart } from './snapshotPart';

/** All that the number is made from. */
export async function readLedger(view: MemberView): Promise<Ledger & { settings: Settings }> {
  return {
    settings: settingsOf(view.member),
    ...accountsPartOf(view),
    ...(await readBillsPart(view)),
    ...(await readBalancePart(view)),
  };
}

/** The same for a follower, whose view was taken before the carried debts followed the change. */
export async function ledgerWithin(change: ChangeInView): Promise<Ledger> {
  const { tx, member, installation, accounts } = change;
  if (accounts.every(({ carriedCents }) => carriedCents === null)) return readLedger(change);
  return readLedger({ ...change, ...(await readHoldings(tx, member.id, installation)) });
}
