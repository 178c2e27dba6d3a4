export const BILL_LIMITS = {
  paymentsPerOccurrence: 20,
  /** The oldest is forgotten to make room. */
  rejectionsPerBill: 50,
  /** How far from today an occurrence can be marked. */
  daysToMark: 730,
  occurrencesInHistory: 24,
  /** Past this many, the snapshot leaves out those that are over and done with. */
  occurrencesInSnapshot: 400,
} as const;
