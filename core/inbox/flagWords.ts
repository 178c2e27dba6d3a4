import type { LookReason } from './api';

/** Why an item is worth a look, short enough for one line of a row. */
export const REASON_WORDS: Record<LookReason, string> = {
  fee: 'A fee or interest from your bank',
  duplicate: 'The same charge twice in two days',
  priceRise: 'This bill’s price went up',
  returned: 'A payment came back',
  largeNew: 'A large first charge from this place',
  grew: 'Much more than it was while pending',
};
