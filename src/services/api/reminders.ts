import type { Listing } from '../../../core/api';
import type { Deposit, Reminder, ReminderChange, ReminderRequest, Repayment } from '../../../core/reminders/api';
import type { Http } from '../http';

export async function postReminder(http: Http, transactionId: string, request: ReminderRequest): Promise<Reminder> {
  return (await http.post<Reminder>(`/transactions/${transactionId}/reminder`, request)).data;
}

export async function patchReminder(http: Http, id: string, change: ReminderChange): Promise<void> {
  await http.patch(`/reminders/${id}`, change);
}

export async function putRepayment(http: Http, reminderId: string, repayment: Repayment): Promise<void> {
  const { id, amountCents, transactionId } = repayment;
  await http.put(`/reminders/${reminderId}/repayments/${id}`, { amountCents, transactionId });
}

export async function deleteRepayment(http: Http, reminderId: string, repaymentId: string): Promise<void> {
  await http.delete(`/reminders/${reminderId}/repayments/${repaymentId}`);
}

export async function putDeclinedDeposit(http: Http, reminderId: string, transactionId: string): Promise<void> {
  await http.put(`/reminders/${reminderId}/declined/${transactionId}`, {});
}

export async function getRecentDeposits(http: Http): Promise<Deposit[]> {
  return (await http.get<Listing<Deposit>>('/deposits')).data.items;
}

export async function getRepaidReminders(http: Http, depositId: string): Promise<Reminder[]> {
  return (await http.get<Listing<Reminder>>(`/deposits/${depositId}/reminders`)).data.items;
}
