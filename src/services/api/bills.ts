import type { BillDecision, BillFields, Occurrence } from '../../../core/bills/api';
import type { Http } from '../http';

export async function postBill(http: Http, fields: Partial<BillFields>): Promise<void> {
  await http.post('/bills', fields);
}

export async function patchBill(http: Http, id: string, fields: Partial<BillFields>): Promise<void> {
  await http.patch(`/bills/${id}`, fields);
}

export async function deleteBill(http: Http, id: string): Promise<void> {
  await http.delete(`/bills/${id}`);
}

export async function putBillDecision(http: Http, occurrence: Occurrence, decision: BillDecision): Promise<void> {
  await http.put(`/bills/${occurrence.billId}/occurrences/${occurrence.dueDate}`, decision);
}
