import type { Listing } from '../../../core/api';
import type { Decline, Deposit, Reminder, Repayment } from '../../../core/reminders/api';
import type { ReminderChange, ReminderRequest, Settlement } from '../../../core/reminders/schemas';
import type { Http } from '../http';

export async function postReminder(http: Http, transactionId: string, request: ReminderRequest): Promise<Reminder> {
  return (await http.post<Reminder>(`/transactions/${transactionId}/reminder`, request)).data;
}

export async function patchReminder(http: Http, id: string, change: ReminderChange): Promise<void> {
  await http.patch(`/reminders/${id}`, change);
}

export async function putRepayment(http: Http, reminderId: string, repayment: Repayment): Promise<void> {
  const { id, amountCents, transactionId, shareId } = repayment;
  await http.put(`/reminders/${reminderId}/repayments/${id}`, { amountCents, transactionId, shareId });
}

export async function deleteRepayment(http: Http, reminderId: string, repaymentId: string): Promise<void> {
  await http.delete(`/reminders/${reminderId}/repayments/${repaymentId}`);
}

export async function putDeclinedDeposit(http: Http, reminderId: string, { depositId, about }: Decline): Promise<void> {
  await http.put(`/reminders/${reminderId}/declined/${depositId}`, { about });
}

export async function postSettlement(
  http: Http,
  depositId: string,
  action: 'settle' | 'unsettle',
  settlement: Settlement,
): Promise<void> {
  await http.post(`/deposits/${depositId}/${action}`, settlement);
}

export async function getRecentDeposits(http: Http): Promise<Deposit[]> {
  return (await http.get<Listing<Deposit>>('/deposits')).data.items;
}

/** Those that a deposit has repaid, or those that were set on a transaction. */
export async function getRemindersOf(http: Http, kind: 'deposits' | 'transactions', id: string): Promise<Reminder[]> {
  return (await http.get<Listing<Reminder>>(`/${kind}/${id}/reminders`)).data.items;
}
