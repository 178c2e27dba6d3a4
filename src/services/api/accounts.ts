import type { Account } from '../../../core/accounts/api';
import type { Http } from '../http';

export type AccountChange = Partial<Pick<Account, 'includedInSmartBalance' | 'type' | 'alertsMuted'>>;

export async function patchAccount(http: Http, id: string, change: AccountChange): Promise<void> {
  await http.patch(`/accounts/${id}`, change);
}
