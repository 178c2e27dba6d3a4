import type { ReviewState, TransactionDetails, TransactionPage } from '../../../core/inbox/api';
import type { Http } from '../http';

interface PageRequest {
  state?: ReviewState;
  q?: string;
  cursor?: string;
}

export async function getTransactionPage(http: Http, params: PageRequest): Promise<TransactionPage> {
  return (await http.get<TransactionPage>('/transactions', { params })).data;
}

export async function getTransaction(http: Http, id: string): Promise<TransactionDetails> {
  return (await http.get<TransactionDetails>(`/transactions/${encodeURIComponent(id)}`)).data;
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

export async function patchNote(http: Http, id: string, note: string | null): Promise<void> {
  await http.patch(`/transactions/${id}`, { note });
}
