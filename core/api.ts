/** ISO 8601, in UTC. */
export type Instant = string;

export interface Refusal {
  code: string;
  /** Fit to show to a member. */
  message: string;
  fields?: Record<string, string>;
}

export interface Listing<Item> {
  items: Item[];
}
