export const FINDING_LIMITS = {
  /** The newest transactions that are looked through. */
  movements: 12_000,
  /** Enough for two payments of a yearly bill, whenever it is due. */
  historyDays: 800,
  /** Steady outflows that are kept for a member, bills included. */
  found: 300,
  /** Shown at once. The rest follow as these are answered. */
  offers: 40,
  /** Kept with each, newest first. */
  payments: 12,
  /** Of those, how many the snapshot carries. */
  paymentsShown: 6,
  /** The oldest dismissal is forgotten for a newer one. */
  dismissed: 500,
};
