/** For one member. */
export const ACCOUNT_LIMITS = {
  /** Closed ones and those kept by hand included. */
  accounts: 150,
  keptByHand: 20,
  /** Visits to the provider's page. Each is remembered for two days. */
  recentLinks: 200,
  doubtsShown: 10,
} as const;
