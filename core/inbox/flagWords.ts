import type { LookReason } from './api';

/** Why an item is worth a look, short enough for one line of a row. */
export const REASON_WORDS: Record<LookReason, string> = {
  fee: 'A bank fee or interest',
  duplicate: 'Charged twice in two days',
  priceRise: 'This bill’s price went up',
  returned: 'A payment came back',
  largeNew: 'A large first charge here',
  grew: 'Much more than its hold',
};
