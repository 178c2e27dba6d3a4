import type { Ledger } from '../../core/balance/smartBalance';
import { readBillsPart } from '../bills/snapshotPart';
import { accountsPartOf } from '../members/holdings';
import { settingsOf } from '../members/memberRows';
import type { MemberView } from '../members/readMember';
import { readSettlingPayments } from './settlingPayments';

/** All that the number is made from. */
export async function readLedger(view: MemberView): Promise<Ledger> {
  return {
    settings: settingsOf(view.member),
    ...accountsPartOf(view),
    ...(await readBillsPart(view)),
    settlingPayments: await readSettlingPayments(view),
  };
}
