/** A member's outbox keeps 30 days of messages, and no more than this many. */
export const MOST_MESSAGES_KEPT = 20_000;
