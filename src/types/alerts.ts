/** `unavailable` is a browser that has no notifications to allow. */
export type AlertPermission = 'allowed' | 'undecided' | 'denied' | 'unavailable';

/** What a tap opens. A test alert opens nothing. */
export type AlertTarget = { transactionId: string } | { list: 'toReview' | 'reminders' } | null;

/** One thing for the member to see: a message, or the summary of several. */
export interface Alert {
  id: string;
  body: string;
  target: AlertTarget;
}
