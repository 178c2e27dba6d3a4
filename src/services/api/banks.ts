import type { BankChoice, LinkProgress, LinkRequest, LinkStarted } from '../../../core/accounts/api';
import type { Listing } from '../../../core/api';
import type { Http } from '../http';

export async function getBanks(http: Http, q: string): Promise<BankChoice[]> {
  return (await http.get<Listing<BankChoice>>('/banks', { params: { q } })).data.items;
}

export async function postLink(http: Http, request: LinkRequest): Promise<LinkStarted> {
  return (await http.post<LinkStarted>('/links', request)).data;
}

export async function getLink(http: Http, id: string): Promise<LinkProgress> {
  return (await http.get<LinkProgress>(`/links/${id}`)).data;
}

export async function deleteInstitution(http: Http, id: string): Promise<void> {
  await http.delete(`/institutions/${id}`);
}

export async function postPracticePage(http: Http, institutionId: string): Promise<string> {
  return (await http.post<{ url: string }>(`/institutions/${institutionId}/practice-page`, {})).data.url;
}

export async function refreshInstitutions(http: Http): Promise<void> {
  await http.post('/institutions/refresh', {});
}
