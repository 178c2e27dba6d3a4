export const INBOX_LIMITS = {
  /** How many of those worth a look the snapshot holds. The rest stay in the list, with their reasons. */
  looksShown: 20,
  /** The longest page that can be asked for. */
  longPage: 1000,
  selected: 10_000,
  visitsListed: 200,
  /** The earlier texts that a note's edit can name. */
  textsReplaced: 5,
} as const;
