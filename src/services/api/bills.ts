import type { Listing } from '../../../core/api';
import type { BillDecision, BillPayment, Occurrence } from '../../../core/bills/api';
import type { BillChange, BillRequest } from '../../../core/bills/schemas';
import type { Http } from '../http';

export async function postBill(http: Http, request: BillRequest): Promise<void> {
  await http.post('/bills', request);
}

export async function patchBill(http: Http, id: string, change: BillChange): Promise<void> {
  await http.patch(`/bills/${id}`, change);
}

export async function deleteBill(http: Http, id: string): Promise<void> {
  await http.delete(`/bills/${id}`);
}

export async function putBillDecision(http: Http, occurrence: Occurrence, decision: BillDecision): Promise<void> {
  await http.put(`/bills/${occurrence.billId}/occurrences/${occurrence.dueDate}`, decision);
}

export async function getBillHistory(http: Http, id: string): Promise<Occurrence[]> {
  return (await http.get<Listing<Occurrence>>(`/bills/${id}/occurrences`)).data.items;
}

export async function getBillPayments(
  http: Http,
  transactionIds: readonly string[],
): Promise<Record<string, BillPayment>> {
  return (await http.get<Record<string, BillPayment>>('/bills/payments', { params: { ids: transactionIds.join() } }))
    .data;
}
