import type { Ledger } from '../../core/balance/smartBalance';
import { type FindingPart, NO_OFFERS } from '../../core/finding/api';
import type { MemberView } from '../members/readMember';

export async function readFindingPart(_view: MemberView, _ledger: Ledger): Promise<FindingPart> {
  return { offers: NO_OFFERS };
}
