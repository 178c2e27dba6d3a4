import type { Ledger } from '../../core/balance/smartBalance';
import type { FindingPart } from '../../core/finding/api';
import type { MemberView } from '../members/readMember';

export async function readFindingPart(_view: MemberView, _ledger: Ledger): Promise<FindingPart> {
  return {};
}
