import type { AccountChange, AccountDoubt, JoinPreview } from '../../../core/accounts/api';
import type { Http } from '../http';

export async function patchAccount(http: Http, id: string, change: AccountChange): Promise<void> {
  await http.patch(`/accounts/${id}`, change);
}

export async function deleteAccount(http: Http, id: string): Promise<void> {
  await http.delete(`/accounts/${id}`);
}

export async function postConfirmation(http: Http, ids: string[]): Promise<void> {
  await http.post('/accounts/confirm', { ids });
}

export async function getJoinPreview(http: Http, id: string, otherId: string): Promise<JoinPreview> {
  return (await http.get<JoinPreview>(`/accounts/${id}/same-as/${otherId}`)).data;
}

export async function putSameness(http: Http, { about, newerId, olderId }: AccountDoubt, same: boolean): Promise<void> {
  await http.put(`/${about === 'login' ? 'institutions' : 'accounts'}/${newerId}/same-as/${olderId}`, { same });
}
