import type { Listing } from '../../../core/api';
import type {
  FoundTotals,
  ReviewState,
  Transaction,
  TransactionDetails,
  TransactionPage,
  WeekSummary,
} from '../../../core/inbox/api';
import type { ListFilter, PageRequest, TransactionChange } from '../../../core/inbox/schemas';
import type { Http } from '../http';

const pathOf = (id: string): string => `/transactions/${encodeURIComponent(id)}`;

export async function getTransactionPage(http: Http, params: PageRequest): Promise<TransactionPage> {
  return (await http.get<TransactionPage>('/transactions', { params })).data;
}

export async function getTransaction(http: Http, id: string): Promise<TransactionDetails> {
  return (await http.get<TransactionDetails>(pathOf(id))).data;
}

export async function getTotals(http: Http, params: ListFilter): Promise<FoundTotals> {
  return (await http.get<FoundTotals>('/transactions/totals', { params })).data;
}

export async function getWeek(http: Http): Promise<WeekSummary> {
  return (await http.get<WeekSummary>('/transactions/week')).data;
}

export async function getVisits(http: Http, id: string): Promise<TransactionPage> {
  return { ...(await http.get<Listing<Transaction>>(`${pathOf(id)}/visits`)).data, nextCursor: null };
}

export async function putNotTransfer(http: Http, id: string, otherId: string): Promise<void> {
  await http.put(`${pathOf(id)}/not-transfers/${otherId}`, {});
}

export async function deleteNotTransfer(http: Http, id: string, otherId: string): Promise<void> {
  await http.delete(`${pathOf(id)}/not-transfers/${otherId}`);
}

export async function postReview(http: Http, ids: string[], state: ReviewState): Promise<void> {
  await http.post('/transactions/review', { ids, state });
}

export async function putReviewBatch(http: Http, batchId: string, throughArrival: number): Promise<void> {
  await http.put(`/review-batches/${batchId}`, { throughArrival });
}

export async function deleteReviewBatch(http: Http, batchId: string): Promise<void> {
  await http.delete(`/review-batches/${batchId}`);
}

export async function patchNote(http: Http, id: string, { note, replaces }: TransactionChange): Promise<void> {
  await http.patch(pathOf(id), { note, replaces });
}
