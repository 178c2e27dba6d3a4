/** `unavailable` is a browser that has no notifications to allow. */
export type AlertPermission = 'allowed' | 'undecided' | 'denied' | 'unavailable';

/** What a tap opens. A test alert opens nothing. */
export type AlertTarget =
  { transactionId: string } | { billId: string } | { list: 'toReview' | 'reminders' } | 'home' | null;

/** One thing for the member to see: a message, one payer's reminders, or the summary of many. */
export interface Alert {
  id: string;
  body: string;
  detail: string | null;
  target: AlertTarget;
}
