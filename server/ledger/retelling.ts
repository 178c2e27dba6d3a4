// A new connection, a renamed account or a statement tells transactions that are known already, without their ids.
import { type Day, shiftDay } from '../../core/days';
import { remembering, tellingWords } from '../../core/text';
import { type Charge, merchantKey, twinKey } from './charges';
import { takePairs } from './pairing';

/** How far two tellings of one transaction can differ in date. */
export const DRIFT_DAYS = 3;
const MOST_WORDS = 6;

/** Two texts are alike when they have one of these in common. */
const marksOf = remembering((text: string): string[] => [
  merchantKey(text).replace(/[^\p{L}]/gu, '') || merchantKey(text),
  ...[...tellingWords(text)].slice(0, MOST_WORDS),
]);

/** From the day itself outwards. */
const daysAround = remembering((day: Day): Day[][] =>
  Array.from({ length: DRIFT_DAYS + 1 }, (_, days) => (days ? [shiftDay(day, -days), shiftDay(day, days)] : [day])),
);

function likeKeys({ accountId, amountCents, merchant, bankText }: Charge, dates: readonly Day[]): string[] {
  const marks = bankText ? [...marksOf(merchant), ...marksOf(bankText)] : marksOf(merchant);
  return dates.flatMap((date) => marks.map((mark) => `${accountId} ${amountCents} ${date} ${mark}`));
}

const sameStateKey = (charge: Charge): string[] => [`${charge.pending} ${charge.gone} ${twinKey(charge)}`];
const sameKey = (charge: Charge): string[] => [twinKey(charge)];

/**
 * Pairs one to one by account and amount: first on equal date and merchant, then within three days and on like text.
 * Only old rows that `mayDrift` take part in the second. It takes the pairs out of both sets.
 */
export async function pairRetold<Old, New>(
  olds: Set<Charge<Old>>,
  news: Set<Charge<New>>,
  mayDrift: (old: Charge<Old>) => boolean,
): Promise<[Old, New][]> {
  // A hold and a like posted charge each find their own first.
  const rounds = [
    await takePairs(news, olds, sameStateKey, sameStateKey),
    await takePairs(news, olds, sameKey, sameKey),
  ];

  const drifting = new Set([...olds].filter((old) => !old.gone && mayDrift(old)));
  for (let days = 0; days <= DRIFT_DAYS; days++) {
    const amounts = new Set([...drifting].map(({ amountCents }) => amountCents));
    const pairs = await takePairs(
      news,
      drifting,
      (told) => (amounts.has(told.amountCents) ? likeKeys(told, daysAround(told.date)[days] ?? []) : []),
      (old) => likeKeys(old, [old.date]),
    );
    for (const [, old] of pairs) olds.delete(old);
    rounds.push(pairs);
  }
  return rounds.flat().map(([told, old]) => [old.owner, told.owner]);
}
