/** With the limit on open reminders, these bound the snapshot's part. */
export const REMINDER_LIMITS = {
  peoplePerSplit: 20,
  /** Over all of a member's open reminders, as is the next. */
  peopleInSplits: 200,
  repayments: 500,
  declinesPerReminder: 100,
  /** Done ones included. */
  perTransaction: 20,
  /** The latest are in the snapshot, and each stays on its transaction's page. */
  doneListed: 20,
  depositsListed: 100,
} as const;
